import { HOUR } from '../../domain';
import { recordsOf } from '../../functions/core/database';
import { storeReviews } from '../testing/fixtures/storeReviews';
import type { Cast } from './cast';

const verdicts = [
  {
    stars: 5,
    text: 'Ask for the specials. We ordered three for the table and fought over the last bite.',
  },
  { stars: 4, text: 'Go before seven or you will queue.' },
  {
    stars: 5,
    text: 'They took our allergies seriously and checked with the kitchen twice.',
  },
  {
    stars: 3,
    text: 'Good food, but we had to shout. Ask for a table at the back.',
  },
  { stars: 4, text: 'Big portions, and no fuss about splitting the bill.' },
  { stars: 5, text: '' },
  { stars: 4, text: 'Leave room for dessert.' },
];

/** Each past winner is reviewed by some of its group, and is a favourite of most. */
export async function seedPlaces({ server, people, groups }: Cast) {
  const { db } = server;
  let turn = 0;
  for (const group of Object.values(groups)) {
    const members = Object.values(people).filter(({ uid }) =>
      group.memberIds.includes(uid),
    );
    const votes = recordsOf(await db.votes(group.id).get());
    for (const { winnerPlaceId: placeId, mealAt } of votes) {
      if (!placeId) {
        continue;
      }
      await storeReviews(
        server,
        placeId,
        members.slice(-3).map(({ uid, name }, order) => ({
          ...verdicts[turn++ % verdicts.length],
          userId: uid,
          authorName: name,
          createdAt: mealAt + (3 + order * 9) * HOUR,
        })),
      );
      for (const { uid: userId } of members.slice(0, 3)) {
        await db
          .favourites(userId)
          .doc(placeId)
          .set({ userId, placeId, addedAt: mealAt + 2 * HOUR });
      }
    }
  }
}
