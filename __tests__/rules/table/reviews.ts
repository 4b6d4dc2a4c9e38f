import { serverTimestamp, Timestamp } from 'firebase/firestore';
import { OWNER, SIGNED_IN, type Rows } from '../testing/row';
import { user } from '../testing/world';

const unsound = {
  'no stars': { fields: { stars: 0 } },
  'six stars': { fields: { stars: 6 } },
  'half a star': { fields: { stars: 3.5 } },
  '1,001 letters': { fields: { text: 'x'.repeat(1001) } },
  '501 emoji': { fields: { text: '🍜'.repeat(501) } },
  'a false name': { fields: { authorName: 'The chef' } },
  'another place’s id': { fields: { placeId: 'b' } },
  'a date that keeps it on top': {
    fields: { createdAt: Timestamp.fromMillis(9e12) },
  },
  'a hidden edit': { fields: { updatedAt: Timestamp.fromMillis(1) } },
};

const sound = {
  'stars alone': { fields: { text: '' } },
  'several lines': { fields: { text: 'Good.\n\nLoud, though.' } },
  '1,000 Greek letters': { fields: { text: 'λ'.repeat(1000) } },
  '500 emoji': { fields: { text: '🍜'.repeat(500) } },
};

export const rows: Rows = {
  reviews: {
    path: uid => `reviews/${uid}_a`,
    record: userId => ({
      userId,
      placeId: 'a',
      authorName: user(userId).displayName,
      stars: 4,
      text: 'Worth the queue.',
      createdAt: serverTimestamp(),
      updatedAt: serverTimestamp(),
    }),
    change: { stars: 5, text: 'Even better.', updatedAt: serverTimestamp() },
    get: SIGNED_IN,
    list: SIGNED_IN,
    create: SIGNED_IN,
    update: OWNER,
    delete: OWNER,
    refusedCreates: unsound,
    refusedUpdates: unsound,
    allowedCreates: sound,
    allowedUpdates: sound,
  },
};
