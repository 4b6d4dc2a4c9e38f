import moment from 'moment';
import { startTestServer } from '../../dev/testing';
import { makePlan } from '../../dev/testing/fixtures/makePlan';
import {
  openVoteIn,
  recordsOfVote,
  voteRequest,
} from '../../dev/testing/fixtures/openVote';
import {
  DAY,
  defaultFilters,
  HOUR,
  isOpenAt,
  MINUTE,
  rsvpIdOf,
} from '../../domain';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => server.clock.reset());
afterAll(() => server.close());

let maya, jonas, priya, groupId, plan, first, second;
beforeEach(async () => {
  [maya, jonas] = await server.people('Maya', 'Jonas');
  priya = await server.person({ tastes: { allergens: ['soy'] } });
  groupId = (await server.group([maya, jonas, priya])).id;
  const startsAt = moment
    .utc()
    .add(3, 'days')
    .hour(20)
    .startOf('hour')
    .valueOf();
  plan = await makePlan(server, groupId, jonas, { startsAt, placeId: 'usual' });
  [first, second] = [0, 1].map(plan.dateAt);
});

const voteOn = ({ date }, changes) =>
  openVoteIn(server, groupId, maya, { date, ...changes });
const expectRefusal = (call, reason) =>
  expect(call).rejects.toMatchObject({ reason });
const japanese = {
  filters: { ...defaultFilters, openNow: false, cuisines: ['japanese'] },
};
const cautionsOn = async ({ stored }) =>
  (await stored.deck()).cards.flatMap(card => card.cautions);

test('a plan is announced once, however often it is written', async () => {
  await plan.edit({ title: 'Supper' });
  await server.fire('tendWrittenPlan', plan.key);
  expect(await recordsOfVote(server, plan.key).news('plan')).toMatchObject([
    { senderId: jonas.uid, news: { eventId: plan.key.eventId } },
  ]);
});

test('once a date is over, a series stores its next and a single dinner ends', async () => {
  const single = await makePlan(server, groupId, maya, { repeat: 'none' });
  server.clock.set(first.mealAt + 7 * HOUR);
  await server.sweep();
  expect((await plan.stored()).nextAt).toBe(second.mealAt);
  expect(await second.dinner()).toMatchObject({
    placeId: 'usual',
    mealAt: second.mealAt,
  });
  expect((await single.stored()).nextAt).toBeNull();
});

test('deleting a plan calls off its coming dinners and keeps its past ones', async () => {
  await second.answer(maya, 'going');
  server.clock.set(first.mealAt + HOUR);
  await expectRefusal(priya.call('deletePlan', plan.key), 'notPlanner');
  await maya.call('deletePlan', plan.key);
  expect(await first.dinner()).toMatchObject({
    isSkipped: false,
    placeId: 'usual',
  });
  expect(await second.dinner()).toMatchObject({
    isSkipped: true,
    placeId: null,
  });
});

test('a date’s vote holds places open then, and its winner fills that date alone', async () => {
  const vote = await voteOn(second, {
    filters: { ...defaultFilters, openNow: true },
  });
  const { cards } = await vote.stored.deck();
  expect(cards.filter(card => !isOpenAt(card, second.mealAt))).toEqual([]);
  await maya.call('closeVote', vote.key);
  await plan.edit({ placeId: 'other' });

  const { winnerPlaceId } = await vote.stored.vote();
  expect(await second.dinner()).toMatchObject({
    placeId: winnerPlaceId,
    mealAt: second.mealAt,
  });
  expect((await first.dinner()).placeId).toBe('other');
  await expectRefusal(
    maya.call('announceOnMyWay', { groupId, dinnerId: second.dinnerId }),
    'tooEarlyToSetOff',
  );
});

test('each date has one vote, beside the group’s own', async () => {
  const [vote] = [await voteOn(first), await voteOn(second), await voteOn({})];
  expect(
    await jonas.call('startVote', voteRequest(groupId, { date: first.date })),
  ).toEqual({ outcome: 'alreadyOpen', voteId: vote.key.voteId });
});

test('a date’s vote ends before the meal, also when the meal is brought forward', async () => {
  await first.answer(maya, 'going');
  server.clock.set(first.mealAt - 58 * MINUTE);
  await expectRefusal(voteOn(first, { minutes: 120 }), 'mealBeforeDeadline');
  const { stored } = await voteOn(first, { minutes: 60 });
  expect((await stored.vote()).deadline).toBe(first.mealAt);

  const mealAt = first.mealAt - 30 * MINUTE;
  await plan.edit({ startsAt: mealAt });
  expect(await stored.vote()).toMatchObject({ mealAt, deadline: mealAt });
  expect(await first.dinner()).toMatchObject({
    mealAt,
    rsvps: { [maya.uid]: 'going' },
  });
});

test('a vote cannot take a planned dinner’s id', () =>
  expectRefusal(voteOn({}, { voteId: first.dinnerId }), 'badRequest'));

test('"Not going" sits out with their allergies, until they take it back', async () => {
  await first.answer(priya, 'notGoing');
  const vote = await voteOn(first, japanese);
  expect(await vote.stored.ballots()).toMatchObject([
    { userId: priya.uid, satOut: true },
  ]);
  expect(await cautionsOn(vote)).toEqual([]);

  await first.answer(priya, 'going');
  expect(await vote.stored.ballots()).toEqual([]);
  expect((await cautionsOn(vote))[0].text).toBe(
    'Soy allergy: ask the restaurant',
  );
});

test('"Not going" after voting takes that ballot out of the count', async () => {
  const vote = await voteOn(first, japanese);
  await vote.cast(priya, vote.yesTo(0));
  await first.answer(priya, 'notGoing');
  expect(await cautionsOn(vote)).toEqual([]);
  await vote.cast(maya, vote.yesTo(1));
  await vote.cast(jonas, vote.yesTo(1));
  await vote.fireTrigger(jonas);
  expect((await vote.stored.vote()).result).toMatchObject({
    ballotCount: 2,
    closedBy: 'everyone',
  });
});

test('a ballot cast after "Not going" stands, however late that answer is acted on', async () => {
  const vote = await voteOn(first, japanese);
  const rsvp = { ...first.date, userId: priya.uid, answer: 'notGoing' };
  const params = { groupId: vote.key.groupId, rsvpId: rsvpIdOf(rsvp) };
  await server.db.rsvps(params.groupId).doc(params.rsvpId).set(rsvp);
  await vote.cast(priya, vote.yesTo(0));
  await server.fire('copyRsvp', params);

  expect((await first.dinner()).rsvps).toEqual({ [priya.uid]: 'notGoing' });
  expect(await vote.stored.ballots()).toMatchObject([vote.yesTo(0)]);
});

test('a date that nobody is going to has no vote', async () => {
  for (const person of [maya, jonas, priya]) {
    await first.answer(person, 'notGoing');
  }
  await expectRefusal(voteOn(first), 'nobodyGoing');
});

test('skipping a date ends its vote and allows no other', async () => {
  const vote = await voteOn(first);
  await vote.cast(maya, vote.yesTo(0));
  await plan.edit({ skippedDays: [first.date.day] });
  expect(await vote.stored.vote()).toBeUndefined();
  expect(await vote.stored.ballots()).toEqual([]);
  await expectRefusal(voteOn(first), 'dateCalledOff');
});

test('a date follows its vote’s runner-up, but not once it has been given another place', async () => {
  const { key, stored } = await voteOn(first);
  const pickPlace = () =>
    priya.call('setDatePlace', { groupId, ...first.date, placeId: 'picked' });
  const switchWinner = async () =>
    maya.call('switchToRunnerUp', {
      ...key,
      fromPlaceId: (await stored.vote()).winnerPlaceId,
    });
  await expectRefusal(pickPlace(), 'dateIsVoting');
  await maya.call('closeVote', key);
  await switchWinner();
  expect((await first.dinner()).placeId).toBe(
    (await stored.vote()).result.standings[1].placeId,
  );

  await pickPlace();
  await expectRefusal(switchWinner(), 'voteSuperseded');
  expect((await first.dinner()).placeId).toBe('picked');
});

test.each([
  ['the same meal becomes one dinner', HOUR, false],
  ['another day keeps its own dinner', DAY, true],
])('a winner added to a plan for %s', async (_rule, ahead, keepsDinner) => {
  server.clock.set(first.mealAt - ahead);
  const { key, stored } = await voteOn({});
  await maya.call('closeVote', key);
  const placeId = (await stored.vote()).winnerPlaceId;
  await priya.call('setDatePlace', { ...key, ...first.date, placeId });
  expect((await first.dinner()).placeId).toBe(placeId);
  expect(Boolean(await stored.dinner())).toBe(keepsDinner);
});

describe('the winner that Home shows for a date', () => {
  async function decide() {
    const vote = await voteOn(first);
    await maya.call('closeVote', vote.key);
    return vote.key.voteId;
  }
  const winners = async () =>
    (await recordsOfVote(server, plan.key).group()).recentWinners;

  test('is its latest vote’s, at the date’s new hour', async () => {
    await decide();
    const voteId = await decide();
    const mealAt = first.mealAt + HOUR;
    await plan.edit({ startsAt: mealAt });
    expect(await winners()).toMatchObject([{ voteId, mealAt }]);
  });

  test.each([
    ['skipped', () => plan.edit({ skippedDays: [first.date.day] })],
    ['deleted', () => jonas.call('deletePlan', plan.key)],
    [
      'given another place',
      () =>
        priya.call('setDatePlace', {
          groupId,
          ...first.date,
          placeId: 'picked',
        }),
    ],
  ])('goes when the date is %s', async (_change, change) => {
    const voteId = await decide();
    expect(await winners()).toMatchObject([{ voteId }]);
    await change();
    expect(await winners()).toEqual([]);
  });
});
