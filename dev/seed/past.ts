import { Timestamp } from 'firebase-admin/firestore';
import moment from 'moment-timezone';
import type { openServer } from '../testing/openServer';

export const daysAgo = (days: number, hour: number) =>
  moment().subtract(days, 'days').hour(hour).minute(12).valueOf();

/** Counts back from the last such weekday that is at least two days gone. */
export function weeksAgo(weeks: number, weekday: string, hour: number) {
  const sinceLast = moment().day() - moment().day(weekday).day();
  return daysAgo(2 + ((sinceLast + 12) % 7) + 7 * weeks, hour);
}

/** Acts at an earlier time. Firestore stamps chat news with the present, so that is moved back too. */
export async function backAt<Result>(
  { db, clock }: ReturnType<typeof openServer>,
  time: number,
  act: () => Promise<Result>,
) {
  const began = Timestamp.now();
  clock.set(time);
  const result = await act();
  clock.reset();
  const news = await db
    .all('messages')
    .where('createdAt', '>=', began)
    .withConverter(null)
    .get();
  await Promise.all(
    news.docs.map(({ ref }, turn) =>
      ref.update({ createdAt: Timestamp.fromMillis(time + turn) }),
    ),
  );
  return result;
}
