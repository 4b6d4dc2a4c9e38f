import {
  collectionGroup,
  query,
  serverTimestamp,
  where,
} from 'firebase/firestore';
import { MEMBERS, OWNER, type Rows } from '../testing/row';
import { vote } from '../testing/world';

const voteWith = (changes: object) => ({
  'groups/g/votes/v': { ...vote, ...changes },
});

const ranked = (ranking: unknown) => ({
  given: voteWith({ mode: 'rank' }),
  fields: { swipes: undefined, ranking },
});

const tooLate = {
  'after the deadline': { given: voteWith({ deadline: Date.now() - 1 }) },
  'after the close': { given: voteWith({ status: 'closed' }) },
  'after Settle It': { given: voteWith({ status: 'settled' }) },
};

export const rows: Rows = {
  votes: {
    path: () => 'groups/g/votes/v',
    record: () => vote,
    query: (db, uid) =>
      query(
        collectionGroup(db, 'votes'),
        where('memberIds', 'array-contains', uid),
        where('status', '==', 'open'),
      ),
    get: MEMBERS,
    list: MEMBERS,
  },

  decks: {
    path: () => 'groups/g/decks/v',
    record: () => ({ cards: [] }),
    get: MEMBERS,
  },

  ballots: {
    path: uid => `groups/g/votes/v/ballots/${uid}`,
    record: userId => ({
      voteId: 'v',
      userId,
      swipes: { a: true, b: false },
      castAt: 10,
      submittedAt: serverTimestamp(),
    }),
    change: {
      swipes: { a: false, b: false },
      castAt: 11,
      submittedAt: serverTimestamp(),
    },
    get: MEMBERS,
    list: MEMBERS,
    create: MEMBERS,
    update: OWNER,
    allowedCreates: {
      'a whole ranking': ranked(['b', 'a']),
      'sitting out': { fields: { swipes: undefined, satOut: true } },
    },
    refusedCreates: {
      ...tooLate,
      'while the ballot is being built': {
        given: voteWith({ status: 'building' }),
      },
      'a time of its own choosing': { fields: { submittedAt: new Date(0) } },
      'another vote’s id': { fields: { voteId: 'other' } },
      'a card left out': { fields: { swipes: { a: true } } },
      'a place not on the ballot': {
        fields: { swipes: { a: true, b: true, c: true } },
      },
      'a yes worth five': { fields: { swipes: { a: 5, b: false } } },
      'swipes while sitting out': { fields: { satOut: true } },
      'swipes in a rank vote': { given: voteWith({ mode: 'rank' }) },
      'a ranking in a swipe vote': {
        fields: { swipes: undefined, ranking: ['a', 'b'] },
      },
      'a short ranking': ranked(['a']),
      'a place ranked twice': ranked(['a', 'a']),
      'a ranking with a foreign place': ranked(['a', 'c']),
    },
    refusedUpdates: {
      ...tooLate,
      'an older ballot over a newer': { fields: { castAt: 9 } },
    },
  },

  drafts: {
    path: uid => `users/${uid}/drafts/v`,
    record: () => ({
      groupId: 'g',
      swipes: { a: true },
      ranking: [],
      updatedAt: 10,
      purgeAt: new Date(vote.deadline),
    }),
    change: {
      swipes: {},
      ranking: ['b', 'a'],
      updatedAt: 11,
      purgeAt: new Date(vote.deadline - 1),
    },
    get: OWNER,
    list: OWNER,
    create: MEMBERS,
    update: OWNER,
    delete: OWNER,
    refusedCreates: {
      'a place not on the ballot': { fields: { swipes: { c: true } } },
    },
    refusedUpdates: {
      'being kept for years': { fields: { purgeAt: new Date(1e13) } },
      'an older draft over a newer': { fields: { updatedAt: 9 } },
    },
  },
};
