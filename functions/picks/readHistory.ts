import { pastBallotsOf, type DiningHistory, type Trace } from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';

/** Of each kind of record. Older ones have mostly faded anyway. */
export const NEWEST = 20;

export async function readHistory(
  { db }: Server,
  uid: string,
): Promise<DiningHistory> {
  const [lessons, reviews, favourites, visits, dismissals] = await Promise.all([
    db
      .all('lessons')
      .where('voterIds', 'array-contains', uid)
      .orderBy('at', 'desc')
      .limit(NEWEST)
      .get(),
    db
      .reviews()
      .where('userId', '==', uid)
      .orderBy('createdAt', 'desc')
      .limit(NEWEST)
      .get(),
    db.favourites(uid).orderBy('addedAt', 'desc').limit(NEWEST).get(),
    db
      .visits(uid)
      .where('status', '==', 'went')
      .orderBy('date', 'desc')
      .limit(NEWEST)
      .get(),
    db.dismissals().doc(uid).get(),
  ]);
  return {
    ballots: pastBallotsOf(uid, recordsOf(lessons)),
    traces: [
      ...recordsOf(reviews).map(({ placeId, stars, createdAt: at }): Trace => ({
        kind: 'review',
        placeId,
        stars,
        at,
      })),
      ...recordsOf(favourites).map(({ placeId, addedAt: at }): Trace => ({
        kind: 'favourite',
        placeId,
        at,
      })),
      ...recordsOf(visits).map(({ placeId, date: at }): Trace => ({
        kind: 'visit',
        placeId,
        at,
      })),
      ...(dismissals.data()?.places ?? []).map((dismissal): Trace => ({
        kind: 'dismissal',
        ...dismissal,
      })),
    ],
  };
}
