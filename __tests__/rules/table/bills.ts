import { collectionGroup, query, where } from 'firebase/firestore';
import { MEMBERS, OWNER, type Rows } from '../testing/row';

const split = {
  creatorId: 'deleted',
  debtorIds: ['owner', 'member', 'exMember'],
  openFor: ['deleted', 'owner', 'member'],
  isSettled: false,
};

export const rows: Rows = {
  splits: {
    path: () => 'groups/g/splits/s',
    record: () => split,
    query: (db, uid) =>
      query(
        collectionGroup(db, 'splits'),
        where('openFor', 'array-contains', uid),
      ),
    get: MEMBERS,
    list: MEMBERS,
  },

  payments: {
    path: uid => `groups/g/splits/s/payments/${uid}`,
    record: userId => ({ userId, paid: true, markedBy: userId }),
    given: { 'groups/g/splits/s': split },
    change: { paid: false },
    get: MEMBERS,
    list: MEMBERS,
    create: MEMBERS,
    update: OWNER,
    refusedCreates: {
      'with nothing to pay': {
        given: { 'groups/g/splits/s': { ...split, debtorIds: ['member'] } },
      },
      'on a deleted split': { given: { 'groups/g/splits/s': null } },
      'in the payee’s name': { fields: { markedBy: split.creatorId } },
    },
  },

  paymentNames: {
    path: uid => `paymentNames/${uid}`,
    record: () => ({ venmo: 'maya-r', paypal: '' }),
    get: OWNER,
  },
};
