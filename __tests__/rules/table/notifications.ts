import { serverTimestamp } from 'firebase/firestore';
import { SECOND, topics } from '../../../domain';
import { OWNER, SIGNED_IN, type Rows } from '../testing/row';
import { actors } from '../testing/world';

const ownersAlone = {
  get: OWNER,
  list: OWNER,
  create: SIGNED_IN,
  update: OWNER,
};

export const rows: Rows = {
  deviceTokens: {
    ...ownersAlone,
    path: uid => `users/${uid}/deviceTokens/phone`,
    record: userId => ({
      userId,
      token: 'first',
      platform: 'ios',
      signedInAt: actors.owner.signedInAt * SECOND,
      updatedAt: serverTimestamp(),
    }),
    change: {
      token: 'second',
      platform: 'android',
      updatedAt: serverTimestamp(),
    },
    delete: OWNER,
    refusedCreates: {
      'a sign-in that no cut-off would reach': { fields: { signedInAt: 9e12 } },
      'an overlong token': { fields: { token: 'x'.repeat(1025) } },
    },
  },
  notificationSettings: {
    ...ownersAlone,
    path: uid => `users/${uid}/notificationSettings/${uid}`,
    record: () => ({ topicsOff: [], mutedGroupIds: [] }),
    change: { topicsOff: topics, mutedGroupIds: ['g'] },
    refusedCreates: {
      'an unknown topic': { fields: { topicsOff: ['weather'] } },
      'an oversized list': { fields: { mutedGroupIds: ['x'.repeat(20_001)] } },
    },
  },
};
