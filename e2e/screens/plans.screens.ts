import moment from 'moment-timezone';
import { makePlan } from '../../dev/testing/fixtures/makePlan';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { HOUR } from '../../domain';
import { button, radio, tap } from '../steps/controls';
import { fillEverySeat } from '../steps/groups';
import { hungryCrew } from '../steps/newVote';
import { dateRows, openPlans } from '../steps/plans';
import { enterVote } from '../steps/voting';
import { shoot, test } from '../support';
import { shootAt } from '../support/shootAt';

test('plans', async ({ server, openPhone }) => {
  const { maya, jonas, group } = await hungryCrew(server);
  const phone = await openPhone(maya, { switchedOn: ['calendarDenied'] });
  const { page } = phone;

  await openPlans(page);
  await shootAt(phone, 'Nothing planned yet', 'plans-empty');
  await tap(page, 'Plan a dinner');
  await tap(page, /^Date and time/);
  await shootAt(phone, 'When do you eat?', 'plan-date-picker');
  await tap(page, /Confirm$/);
  await radio(page, 'Every other week').click();
  await page.getByRole('textbox', { name: 'Title' }).clear();
  await tap(page, 'Save the plan');
  await shootAt(phone, 'Give your plan a title', 'plan-editor');
  await tap(page, 'Close');
  await tap(page, 'Discard changes');

  const plan = await makePlan(server, group.id, maya, {
    startsAt: moment().add(3, 'days').hour(19).startOf('hour').valueOf(),
    timeZone: moment.tz.guess(),
  });
  const [first, second, third] = [0, 1, 2].map(plan.dateAt);
  const { key } = await openVoteIn(server, group.id, maya, {
    date: first.date,
  });
  await maya.call('closeVote', key);
  await first.answer(maya, 'going');
  await first.answer(jonas, 'going');
  await second.answer(jonas, 'notGoing');
  await openVoteIn(server, group.id, maya, { date: second.date });
  await plan.edit({ skippedDays: [third.date.day] });
  await shootAt(phone, 'Skipped', 'plans');

  for (const [turn, text, name] of [
    [0, 'Won the vote', 'plan-decided'],
    [1, 'The winner fills in', 'plan-voting'],
    [2, 'This date is skipped', 'plan-skipped'],
  ]) {
    await dateRows(page).nth(turn).click();
    await shootAt(phone, text, name);
    await tap(page, 'Back');
  }
  await dateRows(page).nth(3).click();
  await tap(page, 'Add to calendar');
  await shootAt(phone, 'Open Settings', 'plan-calendar-denied');
  await tap(page, 'Start place vote');
  await shootAt(phone, 'Looking out for 1 vegan', 'plan-new-vote');
  await tap(page, 'Close');
  await tap(page, 'Back');

  await makePlan(server, group.id, jonas, {
    title: 'Abschiedsessenvorbereitungstreffen 🎉 عشاء الوداع',
    startsAt: moment(Date.now() - HOUR)
      .startOf('hour')
      .valueOf(),
    timeZone: 'Pacific/Auckland',
    repeat: 'none',
    placeId: (await first.dinner()).placeId,
  });
  await dateRows(page, 'الوداع').click();
  await shootAt(phone, 'Split the bill', 'plan-begun');
  await tap(page, 'Back');

  await plan.edit({ skippedDays: [second.date.day] });
  const tonight = await openVoteIn(server, group.id, maya);
  await page.getByRole('tab', { name: 'Votes' }).click();
  await enterVote(page);
  await maya.call('closeVote', tonight.key);
  await tap(page, 'Add to plan');
  await shootAt(phone, 'that date alone', 'plan-add-winner');
});

test('a plan that is crowded, then deleted', async ({ server, openPhone }) => {
  const maya = await server.person();
  const group = await server.group([maya]);
  await fillEverySeat(server, group);
  const plan = await makePlan(server, group.id, maya, {
    title: 'Αποχαιρετιστήριο δείπνο για την Κωνσταντίνα στα Λαδάδικα',
  });
  const phone = await openPhone(maya);
  await openPlans(phone.page);
  await dateRows(phone.page, 'Λαδάδικα').first().click();
  await shootAt(phone, 'No answer', 'plan-full');
  await maya.call('deletePlan', plan.key);
  await shootAt(phone, 'was deleted', 'plan-deleted');
});

test('plans that are slow, and then cannot load', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person();
  await makePlan(server, (await server.group([maya])).id, maya);
  const phone = await openPhone(maya);
  await button(phone.page, /^Thursday Crew, .* at /).waitFor();
  await phone.holdListeners();
  await openPlans(phone.page);
  await shoot(phone, 'plans-loading');
  await phone.setOffline(true);
  await shoot(phone, 'plans-offline');
});
