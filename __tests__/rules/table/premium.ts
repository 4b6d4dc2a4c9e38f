import { collection, query, where } from 'firebase/firestore';
import { OWNER, type Rows } from '../testing/row';

export const rows: Rows = {
  entitlements: {
    path: uid => `entitlements/of-${uid}`,
    record: userId => ({
      userId,
      product: 'premium_y',
      groupId: null,
      status: 'active',
      expiresAt: 9e12,
      statedAt: 1,
    }),
    query: (db, uid) =>
      query(collection(db, 'entitlements'), where('userId', '==', uid)),
    get: OWNER,
    list: OWNER,
  },
};
