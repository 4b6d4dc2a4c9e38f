import assert from 'node:assert';
import {
  DAY,
  MINUTE,
  planDayAt,
  visitIdOf,
  type Plan,
  type Tastes,
} from '../../domain';
import { LEARN_AFTER } from '../../functions/picks/learnFromVotes';
import { markOwnShare } from '../../src/api/bills';
import { saveReadMark, sendMessage } from '../../src/api/chat';
import { sendFavourite } from '../../src/api/favourites';
import {
  saveDeviceToken,
  saveNotificationSettings,
} from '../../src/api/notifications';
import { createPlan, sendRsvp } from '../../src/api/plans';
import { sendAnswer } from '../../src/api/polls';
import { saveReview } from '../../src/api/reviews';
import { blockPerson } from '../../src/api/safety';
import { answerVisit } from '../../src/api/visits';
import { diceFor } from '../google/towns/dice';
import { lateTriggers } from '../soak/lateTriggers';
import { freshEmail, type TestServer } from '../testing';
import { openVoteIn } from '../testing/fixtures/openVote';
import { passFor } from '../testing/fixtures/passFor';
import { splitAmong } from '../testing/fixtures/splitAmong';
import { postPoll } from '../testing/polls';
import { grantPremium } from '../testing/premium';

const tastes: Tastes = {
  cuisines: ['thai'],
  diets: [],
  allergens: ['sesame'],
  defaultPrice: 2,
};

/** Maya and Jonas use every feature once, through the app's api and the real actions. A vote is left waiting for her. */
export async function fillServer(server: TestServer) {
  const { center, clock } = server;
  const triggers = lateTriggers(server, diceFor('sample'));
  const maya = await server.person({ name: 'Maya', tastes });
  const [jonas, sam] = await server.people('Jonas', 'Sam');
  const group = await server.group([maya, jonas], { id: 'crew' });
  const [backend, userId, groupId] = [await maya.backend(), maya.uid, group.id];

  await grantPremium(server, maya);
  await passFor(server, maya);
  await saveDeviceToken(backend, {
    id: 'phone',
    userId,
    platform: 'ios',
    token: 'sample',
  });
  await saveNotificationSettings(backend, userId, {
    topicsOff: ['bills'],
    mutedGroupIds: [],
  });

  clock.advance(-LEARN_AFTER - MINUTE);
  const past = await openVoteIn(server, groupId, maya, {
    voteId: 'past',
    center,
  });
  await past.cast(maya, past.yesTo(0, 1));
  await maya.call('settleVote', past.key);
  clock.reset();
  const placeId = (await past.stored.vote())?.winnerPlaceId;
  assert(placeId, 'The vote has no winner');

  const dinner = { groupId, dinnerId: past.key.voteId };
  await maya.call('claimVisit', dinner);
  await answerVisit(
    backend,
    { id: visitIdOf(dinner), userId },
    { busy: 'packed', noise: 2, costPerPerson: 2500, currency: 'USD' },
  );
  await maya.call('addVisit', { placeId });
  await saveReview(backend, { userId, placeId }, { stars: 5, text: 'Lovely' });
  await sendFavourite(backend, userId, { placeId, addedAt: clock.now() });
  await maya.call('savePaymentNames', {
    venmo: 'tallyfork-sample-maya',
    paypal: 'TallyforkSampleMaya',
  });
  const bill = await splitAmong(group, maya, {}, 'bill');
  await markOwnShare(await jonas.backend(), {
    ...bill,
    userId: jonas.uid,
    paid: false,
  });

  const poll = await postPoll(server, maya, group);
  await sendAnswer(backend, poll.key, userId, 1);
  const plan = {
    id: 'weekly',
    groupId,
    authorId: userId,
    title: 'Supper club',
    startsAt: clock.now() + 2 * DAY,
    timeZone: 'Europe/Athens',
    repeat: 'weekly',
    placeId,
  } satisfies Partial<Plan>;
  const date = { eventId: plan.id, day: planDayAt(plan, plan.startsAt) };
  await createPlan(backend, plan);
  await sendRsvp(backend, groupId, { ...date, userId, answer: 'going' });

  const said = { groupId, messageId: 'hungry' };
  await sendMessage(await jonas.backend(), jonas.uid, {
    ...said,
    body: 'Πεινάω 🍜',
  });
  await saveReadMark(backend, userId, { id: groupId, readUpTo: clock.now() });
  await maya.call('report', {
    subject: { kind: 'message', ...said },
    reason: 'spam',
  });
  await maya.call('suggestForMe', { center, tastes });
  await maya.call('dismissPick', { placeId, isDismissed: true });

  const open = await openVoteIn(server, groupId, jonas, {
    voteId: 'open',
    mode: 'rank',
    center,
  });
  await open.cast(jonas, { ranking: open.placeIds });
  await jonas.call('nudge', open.key);
  await triggers.deliverAll();
  await server.sweep();

  await blockPerson(await jonas.backend(), jonas.uid, {
    id: userId,
    name: maya.name,
  });
  await server.caller()('sendSignInLink', { email: freshEmail() });
  await server.group([sam, maya], { id: 'gone' });
  await maya.call('leaveGroup', { groupId: 'gone' });
  await sam.call('deleteAccount', {});

  return { maya, key: open.key, placeId, date, pollKey: poll.key };
}
