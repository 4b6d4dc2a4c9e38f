import { serverTimestamp } from 'firebase/firestore';
import { OWNER, SIGNED_IN, type Rows } from '../testing/row';

export const rows: Rows = {
  blocks: {
    path: uid => `users/${uid}/blocks/pest`,
    record: () => ({
      blockedId: 'pest',
      name: 'Pat',
      blockedAt: serverTimestamp(),
    }),
    get: OWNER,
    list: OWNER,
    create: SIGNED_IN,
    delete: OWNER,
    refusedCreates: {
      'somebody else’s id': { fields: { blockedId: 'member' } },
      'a name of 41 letters': { fields: { name: 'x'.repeat(41) } },
    },
  },
};
