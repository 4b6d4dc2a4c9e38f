import { OWNER, type Rows } from '../testing/row';

export const rows: Rows = {
  devices: {
    path: uid => `users/${uid}/devices/phone`,
    record: () => ({
      model: 'Pixel 9',
      platform: 'android',
      signedInAt: 1,
      lastSeenAt: 1,
      glanceTokenHash: 'hash',
    }),
    get: OWNER,
    list: OWNER,
  },
};
