import { noAnswers } from '../../../domain';
import { OWNER, SIGNED_IN, type Rows } from '../testing/row';

const visit = (userId: string) => ({
  userId,
  groupId: 'g',
  dinnerId: 'd',
  placeId: 'a',
  date: 1,
  status: 'went',
  isClaimed: false,
  askAt: 2,
  ...noAnswers,
});

export const rows: Rows = {
  visits: {
    path: uid => `users/${uid}/visits/g_d`,
    record: visit,
    change: {
      status: 'went',
      askAt: null,
      busy: 'packed',
      noise: 3,
      costPerPerson: 2500,
      currency: 'USD',
    },
    get: OWNER,
    list: OWNER,
    update: OWNER,
    allowedUpdates: {
      'skipping every part': { fields: noAnswers },
      'removing it': { fields: { ...noAnswers, status: 'removed' } },
    },
    refusedUpdates: {
      'an unknown level of busy': { fields: { busy: 'heaving' } },
      'a noise of 4': { fields: { noise: 4 } },
      'a negative cost': { fields: { costPerPerson: -1 } },
      'part of a cent': { fields: { costPerPerson: 25.5 } },
      'a cost with no currency': { fields: { currency: null } },
      'a currency that is no code': { fields: { currency: 'US.D' } },
      'asking the question again': { fields: { askAt: 3 } },
      'calling it off': { fields: { status: 'calledOff' } },
      'answering for a dinner that was called off': {
        given: {
          'users/owner/visits/g_d': { ...visit('owner'), status: 'calledOff' },
        },
      },
    },
  },

  placeTotals: {
    path: () => 'placeTotals/a',
    record: () => ({ answerCount: 1 }),
    get: SIGNED_IN,
  },

  countedAnswers: {
    path: uid => `countedAnswers/${uid}_g_d`,
    record: () => ({ placeId: 'a', ...noAnswers }),
  },

  awaitedDinners: {
    path: () => 'awaitedDinners/g_d_1',
    record: () => ({ groupId: 'g', dinnerId: 'd', mealAt: 1 }),
  },
};
