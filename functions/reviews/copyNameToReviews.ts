import type { User } from '../../domain';
import { whenWritten } from '../core/triggers';

/** Copies the name as it is now, so renames that arrive late or twice end the same. */
export const copyNameToReviews = whenWritten<User>()(
  'copyNameToReviews',
  'users/{uid}',
  async ({ db }, { params: { uid }, before, after }) => {
    if (!before || !after || before.displayName === after.displayName) {
      return;
    }
    await db.transaction(async tx => {
      const authorName = (await tx.get(db.users().doc(uid))).data()
        ?.displayName;
      if (authorName) {
        const reviews = await tx.get(db.reviews().where('userId', '==', uid));
        reviews.forEach(({ ref }) => tx.update(ref, { authorName }));
      }
    });
  },
);
