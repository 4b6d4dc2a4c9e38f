import { postPoll } from '../../dev/testing/polls';
import { grantGroupPremium, grantPremium } from '../../dev/testing/premium';
import { openChat } from '../steps/chat';
import { choose, tap } from '../steps/controls';
import { groupRow, openMembers } from '../steps/groups';
import { startPoll } from '../steps/premium';
import { test } from '../support';
import { shootAt } from '../support/shootAt';

test('Paywall', async ({ server, openPhone }) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  await server.group([maya], { name: 'Family', type: 'family' });
  await server.group([maya], { name: 'Work lunch' });
  const crew = await server.group([maya, jonas]);
  const phone = await openPhone(maya, { switchedOn: ['noStore'] });
  const { page } = phone;
  await groupRow(page).waitFor();
  await tap(page, 'New group');
  await shootAt(phone, 'Purchases are unavailable', 'paywall-unavailable');
  await tap(page, 'Close');
  await phone.set('noStore', false);
  await tap(page, 'New group');
  await shootAt(phone, 'Subscribe for', 'paywall');
  await tap(page, 'Close');

  await openMembers(page);
  await page.getByRole('button', { name: 'Group Premium' }).click();
  await shootAt(phone, 'Subscribe for', 'paywall-group');
  await tap(page, 'Close');
  await grantGroupPremium(server, maya, crew);
  await shootAt(phone, 'Paid for by you', 'premium-members');
  await tap(page, 'Back');

  await (await grantPremium(server, maya)).restate({ status: 'grace' });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await shootAt(phone, 'didn’t go through', 'premium-profile');
  await page.getByRole('button', { name: /^Premium, / }).click();
  await shootAt(phone, 'You have Premium', 'paywall-subscribed');
});

test('Polls', async ({ server, openPhone }) => {
  const people = await server.people('Maya', 'Jonas', 'Priya', 'Sam', 'Alex');
  const [maya, jonas, priya, sam, alex] = people;
  const crew = await server.group(people);
  await grantPremium(server, jonas);
  const phone = await openPhone(jonas);
  const { page } = phone;
  await openChat(page);

  const nights = await postPoll(server, jonas, crew, { followUp: 'placeVote' });
  await nights.answer(0, maya, priya);
  await nights.answer(1, sam, alex);
  await choose(page, /^Friday/);
  await shootAt(phone, '5 of 5 answered', 'poll-open');
  await jonas.call('closePoll', nights.key);
  await shootAt(phone, 'Pick a place for Friday', 'poll-winner');

  const tied = await postPoll(server, jonas, crew, {
    question: 'What should we do for Priya’s birthday this year?',
    options: ['The rooftop place with the long queue', 'Picnic'],
  });
  await tied.answer(0, maya, priya);
  await tied.answer(1, sam, alex);
  await jonas.call('closePoll', tied.key);
  await shootAt(phone, 'It’s a tie', 'poll-tie');

  await startPoll(page);
  await shootAt(phone, 'Post the poll', 'poll-editor-blank');
  await tap(page, 'What food?');
  await shootAt(phone, 'where to eat', 'poll-editor');
});
