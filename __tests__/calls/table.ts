import { defaultFilters, type ActionName, type RequestOf } from '../../domain';

type Gate = 'anyone' | 'account' | 'member' | 'owner';

const center = { lat: 37.76, lng: -122.41 };
const group = { groupId: 'g' };
const vote = { ...group, voteId: 'v' };
const dinner = { ...group, dinnerId: 'v' };
const poll = { ...group, pollId: 'p' };
const split = { ...group, splitId: 's' };
const plan = { ...group, eventId: 'e' };
const device = { deviceId: 'phone' };
const diner: RequestOf<'suggestForMe'> = {
  center,
  tastes: { cuisines: [], diets: [], allergens: [], defaultPrice: 2 },
};

/** Who gets through to each action, and a sound request. They run in this order, on one group. */
export const tableFor = (
  memberId: string,
): { [Name in ActionName]: [Gate, RequestOf<Name>] } => ({
  readClock: ['anyone', {}],
  sendSignInLink: ['anyone', { email: 'someone@tallyfork.test' }],
  redeemSignInLink: ['anyone', { token: 't' }],
  handBackToken: ['anyone', { glanceTokenHash: 'h' }],

  openAccount: ['account', { displayName: 'Maya' }],
  checkSignIn: ['account', {}],
  confirmEmail: ['account', { token: 't' }],
  removeSignInMethod: ['account', { provider: 'apple' }],
  signOutOtherDevices: ['account', device],
  deleteAccount: ['account', {}],
  registerDevice: ['account', { ...device, model: 'iPhone', platform: 'ios' }],
  forgetDevice: ['account', device],
  createGroup: ['account', { groupId: 'new', name: 'Crew', type: 'custom' }],
  previewInvite: ['account', { code: 'K7M4QX' }],
  joinGroup: ['account', { code: 'K7M4QX' }],
  leaveGroup: ['account', group],
  findAddress: ['account', { text: 'Market Street' }],
  searchPlaces: ['account', { text: 'ramen', center }],
  loadPlaces: ['account', { placeIds: ['a'] }],
  lookUpPhoto: ['account', { placeId: 'a', index: 0 }],
  suggestTonight: ['account', { ...diner, mealAt: Date.now() }],
  suggestForMe: ['account', diner],
  addVisit: ['account', { placeId: 'a' }],
  dismissPick: ['account', { placeId: 'a', isDismissed: true }],
  savePaymentNames: ['account', { venmo: 'maya-pays', paypal: 'MayaPays' }],
  redeemReceipt: ['account', { receipt: 'r' }],

  readGroupNeeds: ['member', group],
  startVote: [
    'member',
    {
      ...vote,
      mode: 'swipe',
      filters: { ...defaultFilters, openNow: false },
      center,
      minutes: 30,
    },
  ],
  nudge: ['member', vote],
  settleVote: ['member', vote],
  closeVote: ['member', vote],
  switchToRunnerUp: ['member', { ...vote, fromPlaceId: 'a' }],
  announceOnMyWay: ['member', dinner],
  claimVisit: ['member', dinner],
  suggestForGroup: ['member', { ...group, center }],
  readInsights: ['member', group],
  report: [
    'member',
    { subject: { ...group, kind: 'message', messageId: 'm' }, reason: 'spam' },
  ],
  createPoll: [
    'member',
    {
      ...poll,
      question: 'When?',
      options: ['Now', 'Later'],
      minutes: 60,
      followUp: 'none',
    },
  ],
  closePoll: ['member', poll],
  breakPollTie: ['member', { ...poll, option: 0 }],
  createSplit: [
    'member',
    {
      ...split,
      terms: {
        mode: 'equal',
        total: 900,
        tipPct: 0,
        currency: 'USD',
        userIds: [memberId],
      },
    },
  ],
  markShare: ['member', { ...split, userId: memberId, paid: true }],
  deleteSplit: ['member', split],
  setDatePlace: ['member', { ...plan, day: '2030-01-31', placeId: 'a' }],
  deletePlan: ['member', plan],

  renameGroup: ['owner', { ...group, name: 'Club' }],
  renewInvite: ['owner', group],
  removeMember: ['owner', { ...group, memberId: 'someone' }],
  deleteGroup: ['owner', group],
});
