import { postPoll } from '../../dev/testing/polls';
import { grantPremium } from '../../dev/testing/premium';
import { openChat } from '../steps/chat';
import { choose, tap } from '../steps/controls';
import { startPoll } from '../steps/premium';
import { test } from '../support';
import { shootAt } from '../support/shootAt';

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
  await page.getByText('4 of 5 answered').waitFor();
  await phone.setOffline(true);
  await choose(page, /^Friday/);
  await shootAt(phone, 'Sends when', 'poll-offline');
  await phone.setOffline(false);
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
