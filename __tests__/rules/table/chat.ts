import { serverTimestamp, Timestamp } from 'firebase/firestore';
import { MEMBERS, OWNER, SIGNED_IN, type Rows } from '../testing/row';

export const rows: Rows = {
  messages: {
    path: uid => `groups/g/messages/by-${uid}`,
    record: senderId => ({
      groupId: 'g',
      senderId,
      kind: 'text',
      body: 'Pizza?',
      createdAt: serverTimestamp(),
    }),
    change: { body: 'Sushi?' },
    get: MEMBERS,
    list: MEMBERS,
    create: MEMBERS,
    delete: OWNER,
    allowedCreates: {
      '2,000 Greek letters': { fields: { body: 'λ'.repeat(2000) } },
      '1,000 emoji': { fields: { body: '🍕'.repeat(1000) } },
    },
    refusedCreates: {
      'a blank message': { fields: { body: ' \n' } },
      '2,001 letters': { fields: { body: 'x'.repeat(2001) } },
      '1,001 emoji': { fields: { body: '🍕'.repeat(1001) } },
      'a system message': { fields: { kind: 'system' } },
      'made-up news': { fields: { news: { type: 'joined' } } },
      'another group’s id': { fields: { groupId: 'h' } },
      'a time of its own': { fields: { createdAt: Timestamp.fromMillis(1) } },
    },
  },

  readMarks: {
    path: uid => `users/${uid}/readMarks/g`,
    record: () => ({ readUpTo: 10 }),
    change: { readUpTo: 10.5 },
    get: OWNER,
    list: OWNER,
    create: SIGNED_IN,
    update: OWNER,
    refusedUpdates: { 'an earlier mark': { fields: { readUpTo: 9 } } },
  },
};
