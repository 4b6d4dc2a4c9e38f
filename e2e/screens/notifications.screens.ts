import { button, tab, tap } from '../steps/controls';
import { enterVote, voteAmong, words } from '../steps/voting';
import { shoot, test } from '../support';

test('notifications', async ({ server, openPhone }) => {
  const people = await server.people('Maya', 'Jonas', 'Priya', 'Sam', 'Alex');
  const { cast, yesTo } = await voteAmong(server, people);
  for (const [position, person] of people.slice(0, 4).entries()) {
    await cast(person, yesTo(0, position));
  }
  const phone = await openPhone(people[0]);
  await enterVote(phone.page);
  await button(phone.page, 'Nudge').waitFor();
  await shoot(phone, 'notifications-nudge');

  await tap(phone.page, 'Back');
  await tab(phone.page, 'Profile').click();
  await tap(phone.page, 'Notifications, Off');
  await words(phone.page, 'New votes').waitFor();
  await shoot(phone, 'notifications-unasked');
  await phone.set('notificationsDenied', true);
  await button(phone.page, 'Open Settings').waitFor();
  await shoot(phone, 'notifications-denied');
});
