import moment from 'moment';
import { postPoll } from '../dev/testing/polls';
import { grantPremium } from '../dev/testing/premium';
import { followUpIdOf } from '../domain';
import { openChat } from './steps/chat';
import { button, choose, field, radio, tap } from './steps/controls';
import { hungryCrew, runningVote } from './steps/newVote';
import { startPoll } from './steps/premium';
import { expect, expectAccessible, test } from './support';

test('acceptance 11: a closed poll’s winner card opens New vote for the group', async ({
  server,
  openPhone,
}) => {
  const { maya, jonas, group } = await hungryCrew(server);
  await grantPremium(server, jonas);
  const { page: his } = await openPhone(jonas);
  const herPhone = await openPhone(maya);
  const hers = herPhone.page;
  await openChat(hers);
  await openChat(his);

  await startPoll(his);
  await tap(his, 'Post the poll');
  await expect(his.getByRole('alert')).toHaveText([
    'Ask a question',
    'Give at least two options',
  ]);
  await field(his, 'Question').fill('What are we craving?');
  for (const [index, text] of ['Pizza', ' pizza', 'Sushi'].entries()) {
    await his.keyboard.press('Enter');
    await expect(field(his, `Option ${index + 1}`)).toBeFocused();
    await his.keyboard.insertText(text);
  }
  await expect(his.getByRole('alert')).toHaveText('That’s already an option');
  await tap(his, 'Remove option 2');
  await expect(field(his, 'Option 2')).toHaveValue('Sushi');
  await expect(his.getByRole('alert')).toBeHidden();
  await choose(his, 'Place vote');
  await tap(his, 'Close');
  await tap(his, 'Keep editing');
  await tap(his, 'Post the poll');

  await choose(hers, 'Pizza, 0 answers');
  await expect(radio(his, 'Pizza, 1 answer, Maya')).toBeVisible();
  await choose(hers, 'Sushi, 0 answers');
  await choose(his, 'Sushi, 1 answer, Maya');
  await expect(hers.getByText('2 of 3 answered')).toBeVisible();
  await expect(button(hers, 'Close now')).toBeHidden();
  await expectAccessible(hers);
  await herPhone.setOffline(true);
  await choose(hers, 'Pizza, 0 answers');
  await tap(his, 'Close now');
  await tap(his, 'Close the poll');
  await expect(button(his, 'Pick a place for Sushi')).toBeVisible();
  await herPhone.setOffline(false);
  await expect(hers.getByText('Your answer wasn’t counted')).toBeVisible();

  await tap(hers, 'Pick a place for Sushi');
  await expect(hers.getByRole('heading', { name: 'New vote' })).toBeVisible();
  await tap(hers, 'Start the vote');
  const { vote } = await runningVote(hers, server, group);
  expect(vote.filters.cuisines).toEqual(['japanese']);
  await tap(his, 'See the vote');
  expect((await runningVote(his, server, group)).vote.id).toBe(vote.id);
});

test('a poll outlives Premium: it closes on time, its tie is broken, and it becomes one plan', async ({
  server,
  openPhone,
}) => {
  const { maya, jonas, group } = await hungryCrew(server);
  const premium = await grantPremium(server, jonas);
  const poll = await postPoll(server, jonas, group, {
    options: ['Friday', 'Tomorrow 8pm'],
    followUp: 'plan',
  });
  await poll.answer(0, maya);
  await premium.lapse();
  const phone = await openPhone(jonas);
  const { page } = phone;
  await openChat(page);
  await expect(radio(page, 'Friday, 1 answer, Maya')).toBeVisible();

  await phone.setOffline(true);
  await choose(page, 'Tomorrow 8pm, 0 answers');
  await expect(page.getByText('Sends when you’re back online')).toBeVisible();
  await phone.setOffline(false);
  const answers = server.db.answers(poll.key);
  await expect.poll(async () => (await answers.get()).size).toBe(2);

  const { pollId } = poll.key;
  await server.db.polls(group.id).doc(pollId).update({ deadline: Date.now() });
  await tap(page, 'Tomorrow 8pm wins');
  await tap(page, 'Make a plan for Tomorrow 8pm');
  await tap(page, 'Save the plan');
  const plan = server.db.events(group.id).doc(followUpIdOf(pollId));
  await expect(page.getByRole('group', { name: 'Going: You' })).toBeVisible();
  const { startsAt } = (await plan.get()).data();
  const tomorrow = moment((await poll.read()).createdAt).add(1, 'day');
  expect(startsAt).toBe(tomorrow.hour(20).startOf('hour').valueOf());

  await phone.restart();
  await openChat(page);
  await tap(page, 'See the plan');
  await expect(page.getByRole('heading', { name: 'Dinner' })).toBeVisible();
});
