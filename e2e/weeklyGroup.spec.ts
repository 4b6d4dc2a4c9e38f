import { freshEmail } from '../dev/testing';
import { recordsOfVote } from '../dev/testing/fixtures/openVote';
import { HOUR, inviteLink, MINUTE } from '../domain';
import { sendBallot } from '../src/api/ballots';
import { openBill, shares } from './steps/bills';
import { chatTab, openChat } from './steps/chat';
import {
  button,
  choose,
  field,
  heading,
  radio,
  tab,
  tap,
} from './steps/controls';
import { groupRow } from './steps/groups';
import { runningVote } from './steps/newVote';
import { reviewText } from './steps/places';
import { titleField } from './steps/plans';
import { startPoll, subscribe } from './steps/premium';
import {
  answerProviderAs,
  continueToStep,
  leaveBallotUnsent,
  pick,
} from './steps/signIn';
import { costField } from './steps/visits';
import { expectWinner, tapThrough, words } from './steps/voting';
import { expect, test } from './support';

test('eight friends with a vegan, an allergy and a bad connection get from an invite to a review', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({
    name: 'Maya',
    tastes: { cuisines: ['steak', 'seafood', 'thai'] },
  });
  const others = [
    await server.person({
      name: 'Jonas',
      tastes: { allergens: ['shellfish'] },
    }),
    ...(await server.people('Sam', 'Alex', 'Noor', 'Teo', 'Wen')),
  ];
  const group = await server.group([maya, ...others]);
  const link = inviteLink(server.linkOrigin, group.inviteCode);
  const [mayas, priyas] = await Promise.all([
    openPhone(maya),
    openPhone(undefined, { link }),
  ]);
  const [host, guest] = [mayas.page, priyas.page];

  await test.step('Priya signs up from the invite, as a vegan', async () => {
    await answerProviderAs(priyas, { name: 'Priya', email: freshEmail() });
    await tap(guest, 'Continue with Google');
    await continueToStep(priyas, 2);
    await pick(priyas, 'Vegan');
    await continueToStep(priyas, 3);
    await tap(guest, 'Let’s eat');
    await tap(guest, 'Join group');
    await chatTab(guest).click();
  });

  await test.step('a poll picks the night, with her answer given in a tunnel', async () => {
    await openChat(host);
    await startPoll(host);
    await choose(host, 'Group Premium');
    await subscribe(host);
    await field(host, 'Question').fill('When do we start?');
    await field(host, 'Option 1').fill('Tomorrow 8pm');
    await field(host, 'Option 2').fill('Next month');
    await choose(host, 'Plan');
    await tap(host, 'Post the poll');

    await expect(words(guest, '0 of 8 answered')).toBeVisible();
    await priyas.setOffline(true);
    await choose(guest, /^Tomorrow 8pm/);
    await priyas.setOffline(false);
    await expect(radio(host, 'Tomorrow 8pm, 1 answer, Priya')).toBeVisible();
    await tap(host, 'Close now');
    await tap(host, 'Close the poll');
  });

  await test.step('the winning night becomes a weekly plan', async () => {
    await tap(host, /^Make a plan/);
    await titleField(host).fill('Supper club');
    await choose(host, 'Weekly');
    await tap(host, 'Save the plan');
    await tab(guest, 'Plans').click();
    await choose(guest, 'Going');
    await expect(
      host.getByRole('group', { name: 'Going: You, Priya' }),
    ).toBeVisible();
    await tap(guest, 'Back');
  });

  const { mealAt, winner } =
    await test.step('her late ballot closes the vote', async () => {
      await tap(host, 'Start place vote');
      await expect(
        words(host, '1 vegan and a shellfish allergy'),
      ).toBeVisible();
      await tap(host, 'Start the vote');
      const { vote, cards } = await runningVote(host, server, group);
      const types = cards.flatMap(card => card.types);
      expect(types).toContain('thai_restaurant');
      expect(types).not.toContain('steak_house');
      expect(types).not.toContain('seafood_restaurant');

      const names = cards.map(card => card.name);
      await leaveBallotUnsent(priyas, names);
      await priyas.restart();
      const key = { groupId: group.id, voteId: vote.id };
      const swipes = Object.fromEntries(
        vote.placeIds.map((id, at) => [id, at < 2]),
      );
      for (const { backend, uid } of others) {
        await sendBallot(await backend(), uid, {
          ...key,
          choice: { swipes },
          castAt: Date.now(),
        });
      }
      await tapThrough(host, names, 0, 1);
      await tap(host, 'Submit ballot');
      await expect(words(host, 'Waiting for Priya')).toBeVisible();

      await priyas.setOffline(false);
      await expectWinner(host, names[0]);
      await expect(words(guest, names[0]).first()).toBeVisible();
      expect(await recordsOfVote(server, key).ballots()).toHaveLength(8);
      return { mealAt: vote.mealAt, winner: names[0] };
    });

  await test.step('Maya splits the bill eight ways at the table', async () => {
    await maya.call('savePaymentNames', { venmo: 'maya-eats', paypal: '' });
    server.clock.set(mealAt + 90 * MINUTE);
    await mayas.restart();
    await tap(host, /^The bill/);
    await tap(host, /^Split the bill/);
    await field(host, 'Bill total').fill('240');
    await tap(host, 'Send to the group');
    await expect(heading(host, 'You are owed $210.00')).toBeVisible();

    await openBill(guest).click();
    await tap(guest, 'Mark as paid');
    await expect(shares(host).filter({ hasText: 'Priya' })).toContainText(
      'Marked paid',
    );
  });

  await test.step('afterwards she says how it was, and the group remembers', async () => {
    server.clock.set(mealAt + 2 * HOUR + MINUTE);
    await priyas.restart();
    await costField(guest).fill('30');
    await tap(guest, 'Send');
    await choose(guest, '4 stars');
    await reviewText(guest).fill('Plenty for a vegan.');
    await tap(guest, 'Post review');
    await groupRow(guest).click();
    await tab(guest, 'Memory').click();
    await expect(button(guest, new RegExp(`^${winner}`))).toContainText(
      '4.0 from us',
    );
  });
});
