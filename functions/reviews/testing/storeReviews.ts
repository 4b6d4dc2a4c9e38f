import { chunk } from 'es-toolkit';
import { DAY, reviewIdOf, type Review } from '../../../domain';
import type { Server } from '../../core/server';

/** Gives a place these reviews, the first the newest. What they leave out is made up. */
export async function storeReviews(
  { db, now }: Pick<Server, 'db' | 'now'>,
  placeId: string,
  reviews: Partial<Review>[],
) {
  for (const some of chunk([...reviews.entries()], 500)) {
    const batch = db.firestore.batch();
    for (const [age, given] of some) {
      const { userId = `diner${age}`, createdAt = now() - (age + 1) * DAY } =
        given;
      const id = reviewIdOf({ userId, placeId });
      batch.set(db.reviews().doc(id), {
        id,
        userId,
        placeId,
        authorName: `Diner ${age + 1}`,
        stars: 4,
        text: 'Good food, and they found us a bigger table.',
        createdAt,
        updatedAt: createdAt,
        ...given,
      });
    }
    await batch.commit();
  }
}
