import type { Rows } from '../testing/row';

export const rows: Rows = {
  lessons: {
    path: () => 'groups/g/lessons/v',
    record: uid => ({ at: 1, mode: 'swipe', voterIds: [uid], voters: {} }),
  },
  cursors: { path: () => 'cursors/lessons', record: () => ({ reached: 1 }) },
  shortlists: {
    path: uid => `users/${uid}/shortlists/s`,
    record: () => ({ cuisines: ['thai'], placeIds: ['a'] }),
  },
  dismissals: {
    path: uid => `dismissals/${uid}`,
    record: () => ({ places: [{ placeId: 'a', at: 1 }] }),
  },
};
