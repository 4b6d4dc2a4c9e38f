import { collection, query, where } from 'firebase/firestore';
import { MEMBERS, type Rows } from '../testing/row';
import { group } from '../testing/world';

export const rows: Rows = {
  groups: {
    path: () => 'groups/g',
    record: ownerId => ({ ...group, ownerId }),
    query: (db, uid) =>
      query(
        collection(db, 'groups'),
        where('memberIds', 'array-contains', uid),
      ),
    change: { name: 'Supper club' },
    get: MEMBERS,
    list: MEMBERS,
  },
};
