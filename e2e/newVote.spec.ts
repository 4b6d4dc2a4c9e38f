import {
  cuisinesOf,
  defaultFilters,
  HOUR,
  isOpenAt,
  MINUTE,
  roundCenter,
} from '../domain';
import { button, checkbox, radio, sheet } from './steps/controls';
import {
  addMatch,
  hungryCrew,
  openGroup,
  openNewVote,
  runningVote,
  search,
} from './steps/newVote';
import { expect, expectAccessible, test } from './support';

test('acceptance 3: with fast food set to only, every card is fast food', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const { page } = await openPhone(maya);
  await openNewVote(page);
  await radio(page, 'Only').click();
  await button(page, 'Start the vote').click();

  const { cards } = await runningVote(page, server, group);
  expect(cards.length).toBeGreaterThanOrEqual(3);
  cards.forEach(card => expect(card.types).toContain('fast_food_restaurant'));
  await expect(page.getByText(cards[0].name)).toBeVisible();
});

test('from Home to a running vote takes three taps and no typing', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const { page } = await openPhone(maya);
  await openGroup(page);
  await button(page, 'Start a vote').click();
  await expect(
    page.getByText('Looking out for 1 vegan and a shellfish allergy'),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Start the vote').click();

  const { vote, cards } = await runningVote(page, server, group);
  expect(cards).toHaveLength(10);
  expect((vote.deadline - vote.createdAt) / MINUTE).toBeCloseTo(30, 0);
});

test('every choice reaches the ballot', async ({ server, openPhone }) => {
  const { maya, group } = await hungryCrew(server);
  const { page } = await openPhone(maya);
  await openNewVote(page);

  const slider = page.getByRole('slider', { name: 'Distance' });
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 2, y: height / 2 } });
  await checkbox(page, 'Italian').click();
  await button(page, 'All 24 cuisines').click();
  await checkbox(sheet(page, 'What do you fancy?'), 'Korean').click();
  await button(page, 'Done').click();
  await checkbox(page, 'Cheap').click();
  await checkbox(page, 'A splurge').click();
  await radio(page, '4.0+').click();
  await radio(page, 'Exclude').click();
  await page.getByRole('switch', { name: 'Open now' }).click();
  await radio(page, 'Rank').click();
  await button(page, 'Ends in 30 min').click();
  await radio(page, '48 hours').click();
  await button(sheet(page, 'When do you eat?'), 'Increase time').click();
  await button(page, /Confirm$/).click();
  await button(page, 'Start the vote').click();

  const { vote, cards } = await runningVote(page, server, group);
  expect(vote).toMatchObject({
    mode: 'rank',
    filters: {
      cuisines: ['italian', 'korean'],
      priceMin: 2,
      priceMax: 3,
      minRating: 4,
      radiusKm: 25,
      openNow: true,
      fastFood: 'exclude',
    },
  });
  expect((vote.deadline - vote.createdAt) / HOUR).toBeCloseTo(48, 1);
  expect(vote.mealAt).toBeGreaterThan(vote.deadline);
  expect(new Date(vote.mealAt).getMinutes() % 30).toBe(15);
  for (const card of cards) {
    expect(cuisinesOf(card).join()).toMatch(/italian|korean/);
    expect([2, 3, undefined]).toContain(card.priceLevel);
    expect(card.rating).toBeGreaterThanOrEqual(4);
    expect(card.types).not.toContain('fast_food_restaurant');
    expect(isOpenAt(card, vote.mealAt)).toBe(true);
  }
});

test('New vote opens with the group’s last filters, and Reset clears them', async ({
  server,
  openPhone,
}) => {
  const { maya } = await hungryCrew(server, {
    cuisines: ['greek'],
    minRating: 4.5,
  });
  const { page } = await openPhone(maya);
  await openNewVote(page);
  await expect(checkbox(page, 'Greek')).toBeChecked();
  await expect(radio(page, '4.5+')).toBeChecked();

  await button(page, 'Reset').click();
  await expect(checkbox(page, 'Our favourites')).toBeChecked();
  await expect(radio(page, 'Any')).toBeChecked();
  await expect(page.getByRole('switch', { name: 'Open now' })).toBeChecked({
    checked: defaultFilters.openNow,
  });
});

test('a meal cannot come before the end of its vote, and a short vote is for now again', async ({
  server,
  openPhone,
}) => {
  const { maya } = await hungryCrew(server);
  const { page } = await openPhone(maya);
  await openNewVote(page);
  await button(page, 'Ends in 30 min').click();
  await radio(page, '48 hours').click();

  const meal = sheet(page, 'When do you eat?');
  await expect(button(meal, /Confirm$/)).toBeEnabled();
  const [day, month] = await page.evaluate(() => [
    new Date().getDate(),
    new Date().toLocaleString('en', { month: 'long' }),
  ]);
  if (!(await meal.getByText(month).isVisible())) {
    await button(meal, 'Prev').click();
  }
  await button(meal, String(day)).click();
  await expect(meal.getByRole('alert')).toContainText(
    'Voting would end after the meal',
  );
  await expect(button(meal, /Confirm$/)).toBeDisabled();

  await button(meal, 'Close').click();
  await button(page, 'Ends in 48 hours').click();
  await radio(page, '10 min').click();
  await expect(page.getByRole('switch', { name: 'Open now' })).toBeVisible();
  await expect(button(page, /^We eat/)).toBeHidden();
});

test('with location denied, an address is typed, confirmed and remembered', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const phone = await openPhone(maya, { switchedOn: ['locationDenied'] });
  const { page } = phone;
  await openNewVote(page);
  await button(page, 'Start the vote').click();
  await expect(page.getByText('so type an address')).toBeVisible();

  await search(page, 'Address', '   ');
  await expect(
    page.getByText('Type an address or a neighbourhood'),
  ).toBeVisible();
  await search(page, 'Address', 'nowhere');
  await expect(page.getByText('We couldn’t find that address')).toBeVisible();
  await search(page, 'Address', '  Market   Street ');
  await button(page, /^Use .*Market Street/)
    .last()
    .click();
  await expect(sheet(page, 'Where shall we look?')).toBeHidden();

  await phone.restart();
  await openNewVote(page);
  await expect(button(page, 'Near Market Street. Change')).toBeVisible();
  await button(page, 'Start the vote').click();
  const { center } = await runningVote(page, server, group);
  const { matches } = await maya.call('findAddress', { text: 'Market Street' });
  expect(center).toEqual(roundCenter(matches.at(-1).center));
});

test('the starter puts up to three places of their own on the ballot', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server, { radiusKm: 25 });
  const { page } = await openPhone(maya);
  await openNewVote(page);
  await button(page, /^Your own places/).click();
  await search(page, 'Name of a place', 'ramen');
  const [dropped, ...kept] = [
    await addMatch(page),
    await addMatch(page),
    await addMatch(page),
  ];
  await expect(button(page, /^Add /).first()).toBeDisabled();
  await button(page, `Remove ${dropped}`).click();
  await button(page, 'Back').click();
  await expect(button(page, 'Your own places, 2 on the ballot')).toBeVisible();
  await button(page, 'Start the vote').click();

  const { cards } = await runningVote(page, server, group);
  expect(cards).toHaveLength(10);
  expect(cards.map(card => card.name)).toEqual(expect.arrayContaining(kept));
});

test('a double tap opens New vote without starting, and then starts one vote', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const { page } = await openPhone(maya);
  await openGroup(page);
  await button(page, 'Start a vote').dblclick();
  await radio(page, '3.5+').click();
  await button(page, 'Start the vote').dblclick();

  const { vote } = await runningVote(page, server, group);
  expect(vote.filters.minRating).toBe(3.5);
  expect((await server.db.votes(group.id).get()).size).toBe(1);
  await button(page, 'Back').click();
  await expect(button(page, 'Go to the vote')).toBeVisible();
});
