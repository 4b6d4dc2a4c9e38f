import { storeReviews } from '../../dev/testing/fixtures/storeReviews';
import { button, radio, sheet } from '../steps/controls';
import { townPlaces } from '../steps/newVote';
import {
  costField,
  openHistory,
  openMemory,
  pastDinner,
} from '../steps/visits';
import { expect, shoot, test } from '../support';

test('after dinner, history and Memory', async ({ server, openPhone }) => {
  const people = await server.people('Maya', 'Jonas', 'Priya', 'Sam', 'Alex');
  const [maya, ...friends] = people;
  const group = await server.group(people, { name: 'Thursday Crew' });
  const [latest, ...earlier] = townPlaces(160).filter((_, n) => n % 40 === 39);
  const table = await pastDinner(server, group, latest.placeId, 0.2, people);
  for (const [seat, friend] of friends.entries()) {
    await table.went(friend, {
      busy: 'packed',
      noise: 2,
      costPerPerson: 2200 + 200 * seat,
    });
  }
  await storeReviews(
    server,
    latest.placeId,
    friends.slice(0, 3).map(({ uid, name }, seat) => ({
      userId: uid,
      authorName: name,
      stars: 5 - (seat % 2),
    })),
  );
  await pastDinner(server, group, earlier[0].placeId, 8);
  await (
    await pastDinner(server, group, 'long-gone', 15)
  ).went(maya, { noise: 3 });
  await (
    await pastDinner(server, group, earlier[1].placeId, 22)
  ).went(maya, { busy: 'moderate', noise: 1, costPerPerson: 3150 });
  await (await pastDinner(server, group, earlier[2].placeId, 29)).went(maya);

  const phone = await openPhone(maya);
  const { page } = phone;
  const question = sheet(page, 'How was it?');
  await expect(question).toContainText(latest.name);
  await shoot(phone, 'after-dinner');
  await button(question, 'Close').click();
  const card = button(page, /^How was it\?/);
  await expect(card).toBeVisible();
  await shoot(phone, 'after-dinner-card');

  await card.click();
  await radio(page, 'Packed').click();
  await radio(page, 'Lively').click();
  await costField(page).fill('25000');
  await button(page, 'Send').click();
  await expect(question).toContainText('too much for one person');
  await shoot(phone, 'after-dinner-refused');
  await costField(page).fill('25');
  await button(page, 'Send').click();
  await expect(button(page, 'Not now')).toBeVisible();
  await shoot(phone, 'after-dinner-thanks');
  await button(page, 'Not now').click();

  await openMemory(page);
  await expect(button(page, `Go again to ${latest.name}`)).toBeVisible();
  await shoot(phone, 'memory');
  await button(
    page,
    'Split the bill from A place that’s gone',
  ).scrollIntoViewIfNeeded();
  await shoot(phone, 'memory-earlier');
  await button(page, 'Back').click();

  await openHistory(page);
  await expect(button(page, `Options for ${earlier[2].name}`)).toBeVisible();
  await shoot(phone, 'history');
  await button(page, `Options for ${latest.name}`).click();
  await button(page, 'Edit my answers').hover();
  await shoot(phone, 'history-menu');
  await button(page, 'Close').click();
  await button(page, /Packed · Lively/).click();
  await expect(
    page.getByRole('img', { name: 'How busy: Packed' }),
  ).toBeVisible();
  await shoot(phone, 'after-dinner-totals');
});

test('no dinners yet', async ({ server, openPhone }) => {
  const [maya] = await server.people('Maya');
  await server.group([maya], { name: 'Thursday Crew' });
  const phone = await openPhone(maya);
  await openMemory(phone.page);
  await expect(
    phone.page.getByText('No dinners to look back on'),
  ).toBeVisible();
  await shoot(phone, 'memory-empty');
  await button(phone.page, 'Back').click();
  await openHistory(phone.page);
  await expect(phone.page.getByText('No visits yet')).toBeVisible();
  await shoot(phone, 'history-empty');
});
