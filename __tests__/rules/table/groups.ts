import { collection, query, where } from 'firebase/firestore';
import { MEMBERS, OWNER, type Rows } from '../testing/row';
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
    update: OWNER,
    allowedUpdates: {
      '40 Greek letters': { fields: { name: 'λ'.repeat(40) } },
      '20 emoji, which count as 40': { fields: { name: '🍕'.repeat(20) } },
    },
    refusedUpdates: {
      'a blank name': { fields: { name: ' ' } },
      '41 letters': { fields: { name: 'x'.repeat(41) } },
      '21 emoji': { fields: { name: '🍕'.repeat(21) } },
      'granting Group Premium': { fields: { groupPremiumUntil: 9e12 } },
    },
  },
};
