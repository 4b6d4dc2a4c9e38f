import { DAY } from '../../../domain';
import { MEMBERS, OWNER, type Rows } from '../testing/row';

const poll = {
  groupId: 'g',
  creatorId: 'owner',
  question: 'Which night works?',
  options: ['Friday', 'Saturday'],
  deadline: Date.now() + DAY,
  followUp: 'none',
  status: 'open',
  votes: {},
  winner: null,
};

const pollWith = (changes: object) => ({
  'groups/g/polls/p': { ...poll, ...changes },
});

const refused = {
  'after the deadline': { given: pollWith({ deadline: Date.now() - 1 }) },
  'after the close': { given: pollWith({ status: 'closed' }) },
  'an option past the last': { fields: { option: 2 } },
  'an option before the first': { fields: { option: -1 } },
  'half an option': { fields: { option: 0.5 } },
};

export const rows: Rows = {
  polls: {
    path: () => 'groups/g/polls/p',
    record: creatorId => ({ ...poll, creatorId }),
    get: MEMBERS,
  },

  answers: {
    path: uid => `groups/g/polls/p/answers/${uid}`,
    record: userId => ({ userId, option: 0 }),
    given: pollWith({}),
    change: { option: 1 },
    get: MEMBERS,
    list: MEMBERS,
    create: MEMBERS,
    update: OWNER,
    refusedCreates: refused,
    refusedUpdates: refused,
  },
};
