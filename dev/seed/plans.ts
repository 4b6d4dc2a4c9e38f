import moment from 'moment-timezone';
import { makePlan } from '../testing/fixtures/makePlan';
import type { Cast } from './cast';
import { backAt, daysAgo } from './past';

/** The first such weekday after today. */
function coming(weekday: string, hour: number) {
  const time = moment().day(weekday).hour(hour).startOf('hour');
  return time.add(time.isAfter(moment(), 'day') ? 0 : 1, 'week').valueOf();
}

/** Comes after the votes, whose winners it plans to go back to. */
export async function seedPlans({ server, people, groups }: Cast) {
  const { maya, priya, sam, alex } = people;
  const timeZone = moment.tz.guess();
  const oldWinnerIn = async (groupId: string) =>
    (await server.db.groups().doc(groupId).get()).data()?.recentWinners.at(-1)
      ?.placeId ?? null;

  const weekly = await backAt(server, daysAgo(1, 9), () =>
    makePlan(server, groups.crew.id, maya, {
      title: 'Thursday dinner',
      startsAt: coming('Thursday', 19),
      timeZone,
    }),
  );
  const next = weekly.dateAt(0);
  await maya.call('setDatePlace', {
    ...weekly.key,
    ...next.date,
    placeId: await oldWinnerIn(groups.crew.id),
  });
  await next.answer(priya, 'going');
  await next.answer(sam, 'going');
  await next.answer(alex, 'maybe');
  await weekly.dateAt(1).answer(alex, 'notGoing');
  await weekly.edit({ skippedDays: [weekly.dateAt(2).date.day] });

  const lunch = await backAt(server, daysAgo(1, 17), async () =>
    makePlan(server, groups.family.id, sam, {
      title: 'Sunday lunch',
      startsAt: coming('Sunday', 13),
      timeZone,
      repeat: 'biweekly',
      placeId: await oldWinnerIn(groups.family.id),
    }),
  );
  await lunch.dateAt(0).answer(sam, 'going');
}
