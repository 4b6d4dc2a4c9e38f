import { range } from 'es-toolkit';
import moment from 'moment';
import { makePlan } from '../dev/testing/fixtures/makePlan';
import { openVoteIn } from '../dev/testing/fixtures/openVote';
import { DAY, HOUR } from '../domain';
import { suggestMealTime } from '../src/time/mealTimes';
import { radio, tap } from './steps/controls';
import { addMatch, hungryCrew, runningVote, search } from './steps/newVote';
import {
  choosePlanOption,
  dateRows,
  openPlans,
  titleField,
} from './steps/plans';
import { enterVote, expectWinner, tapThrough, words } from './steps/voting';
import { expect, expectAccessible, test } from './support';

test('acceptance 8: a monthly plan on 31 January next meets on the last day of February', async ({
  server,
  openPhone,
}) => {
  const { maya } = await hungryCrew(server);
  const phone = await openPhone(maya, { switchedOn: ['calendarDenied'] });
  const { page } = phone;
  const january = moment({ month: 0, day: 31 });
  january.add(january.isAfter() ? 0 : 1, 'year');
  const lastOfFebruary = january.isLeapYear() ? 29 : 28;

  await openPlans(page);
  await tap(page, 'Plan a dinner');
  await radio(page, 'Monthly').click();
  await titleField(page).clear();
  await tap(page, 'Save the plan');
  await expect(words(page, 'Give your plan a title')).toBeVisible();
  await titleField(page).fill('  Supper club ');
  await tap(page, 'Close');
  await tap(page, 'Keep editing');

  await page.getByRole('button', { name: 'Date and time' }).click();
  // Late on a month's last day, the calendar opens on the next month.
  const shown = moment(suggestMealTime(Date.now() + HOUR)).startOf('month');
  for (let left = january.diff(shown, 'months'); left > 0; left--) {
    await tap(page, 'Next');
  }
  await tap(page, '31');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await tap(page, 'Save the plan');

  await tap(page, 'Add to calendar');
  await tap(page, 'Open Settings');
  expect(await phone.log()).toContainEqual({
    kind: 'opened',
    detail: 'Settings',
  });
  await phone.set('calendarDenied', false);
  await tap(page, 'Add to calendar');
  await tap(page, 'Update calendar');
  await expect(words(page, 'Your calendar is up to date')).toBeVisible();
  const deeds = async verb =>
    (await phone.log()).filter(({ kind }) => kind === `${verb} its calendar`);
  const added = await deeds('added to');
  expect(added.length - (await deeds('removed from')).length).toBe(12);
  expect(added[1].detail).toContain(`Supper club, ${lastOfFebruary} Feb`);

  await tap(page, 'Back');
  await expect(dateRows(page).nth(0)).toHaveAccessibleName(/31 January/);
  await expect(dateRows(page).nth(1)).toHaveAccessibleName(
    new RegExp(`${lastOfFebruary} February`),
  );
  await expect(dateRows(page).nth(2)).toHaveAccessibleName(/31 March/);
  await expectAccessible(page);
});

test('a vote started from a plan fills in that date alone', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const group = await server.group([maya, jonas], { name: 'Thursday Crew' });
  const startsAt = moment
    .utc()
    .add(3, 'days')
    .hour(20)
    .startOf('hour')
    .valueOf();
  const plan = await makePlan(server, group.id, jonas, { startsAt });
  const [{ page }, away] = await Promise.all([
    openPhone(maya),
    openPhone(jonas),
  ]);

  await openPlans(away.page);
  await radio(away.page, 'Not going').click();
  await openPlans(page);
  await dateRows(page).first().click();
  await radio(page, 'Going').click();
  await expect(page.getByRole('group', { name: 'Going: You' })).toBeVisible();
  await expect(
    page.getByRole('group', { name: 'Not going: Jonas' }),
  ).toBeVisible();
  await tap(page, 'Start place vote');
  await tap(page, 'Start the vote');

  const { vote, cards } = await runningVote(page, server, group);
  expect(vote).toMatchObject({
    dinnerId: plan.dateAt(0).dinnerId,
    mealAt: startsAt,
    filters: { openNow: true },
  });
  await expect(dateRows(away.page).first()).toContainText('Voting now');
  const names = cards.map(card => card.name);
  await tapThrough(page, names, 0);
  await page.getByRole('button', { name: 'Submit' }).click();
  await expectWinner(page, names[0]);

  await tap(page, 'See the plan');
  await expect(
    page.getByRole('button', { name: `Won the vote, ${names[0]}` }),
  ).toBeVisible();
  await expect(dateRows(away.page).nth(0)).toContainText(names[0]);
  await expect(dateRows(away.page).nth(1)).toContainText('No place yet');
});

test('a plan takes a winner, and is skipped, edited, read offline and deleted', async ({
  server,
  openPhone,
}) => {
  const { maya, group } = await hungryCrew(server);
  const plan = await makePlan(server, group.id, maya);
  const vote = await openVoteIn(server, group.id, maya);
  const phone = await openPhone(maya);
  const { page } = phone;
  await enterVote(page);
  await maya.call('closeVote', vote.key);
  await tap(page, 'Add to plan');
  await dateRows(page).first().click();
  await tap(page, 'View');
  const { winnerPlaceId } = await vote.stored.vote();
  const placeOfFirst = async () => (await plan.dateAt(0).dinner()).placeId;
  expect(await placeOfFirst()).toBe(winnerPlaceId);

  await choosePlanOption(page, 'Skip this date');
  await tap(page, 'Skip it');
  await expect.poll(placeOfFirst).toBeNull();
  await tap(page, 'Bring it back');
  await expect.poll(placeOfFirst).toBe(winnerPlaceId);

  await tap(page, 'Change this date’s place');
  await search(page, 'Name of a place', 'sushi');
  const own = await addMatch(page);
  await expect(words(page, own)).toBeVisible();

  await choosePlanOption(page, 'Edit plan');
  await titleField(page).fill('<b>Taco</b> night 🌮');
  await page.getByRole('button', { name: 'Add a place' }).click();
  await search(page, 'Name of a place', 'taco');
  const usual = await addMatch(page);
  await tap(page, 'Save the plan');
  await expect(words(page, 'Plan saved')).toBeVisible();

  await phone.restart();
  await openPlans(page);
  const rows = dateRows(page, '<b>Taco</b> night 🌮');
  await expect(rows.nth(0)).toContainText(own);
  await expect(rows.nth(1)).toContainText(usual);
  await phone.setOffline(true);
  await rows.nth(1).click();
  await radio(page, 'Going').click();
  await expect(words(page, 'Sends when you’re back online')).toBeVisible();
  await phone.setOffline(false);
  await expect
    .poll(async () => (await plan.dateAt(1).dinner())?.rsvps)
    .toEqual({ [maya.uid]: 'going' });

  await choosePlanOption(page, 'Delete plan');
  await tap(page, 'Delete for everyone');
  await expect(words(page, 'Nothing planned yet')).toBeVisible();
  expect(await placeOfFirst()).toBeNull();
});

test('more plans than a page holds are all reached, with their answers', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person();
  const group = await server.group([maya]);
  for (const night of range(1, 15)) {
    const plan = await makePlan(server, group.id, maya, {
      title: `Night ${night}`,
      startsAt: Date.now() + night * DAY,
      repeat: 'none',
    });
    await plan.dateAt(0).answer(maya, 'going');
  }
  const { page } = await openPhone(maya);
  await openPlans(page);

  for (const night of [6, 12]) {
    await dateRows(page, `Night ${night}`).scrollIntoViewIfNeeded();
    await tap(page, 'Show later dates');
  }
  await expect(dateRows(page, 'Night 14')).toContainText('1 going');
  await expect(words(page, 'Show later dates')).toBeHidden();
});
