import { OWNER, SIGNED_IN, type Rows } from '../testing/row';

export const rows: Rows = {
  favourites: {
    path: uid => `users/${uid}/favourites/a`,
    record: userId => ({ userId, placeId: 'a', addedAt: 1 }),
    change: { addedAt: 2 },
    get: OWNER,
    list: OWNER,
    create: SIGNED_IN,
    update: OWNER,
    delete: OWNER,
    refusedCreates: {
      'a time that is no number': { fields: { addedAt: NaN } },
      'an endless time': { fields: { addedAt: Infinity } },
      'another place’s id': { fields: { placeId: 'b' } },
    },
  },
};
