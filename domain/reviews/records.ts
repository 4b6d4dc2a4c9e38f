import { z } from 'zod';
import { collectionAt, textSchema } from '../core';

export const REVIEW_LIMIT = 1000;

const CHOOSE_STARS = 'Choose from 1 to 5 stars';

/** Pasted text brings Windows line ends, which would count twice, and runs of empty lines. */
const tidyLines = (text: string) =>
  text
    .split(/\r\n?|[\n\u2028\u2029]/)
    .map(line => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n');

/** What someone says of a place. Stars alone are a review. */
export const verdictSchema = z.object({
  stars: z.int(CHOOSE_STARS).min(1, CHOOSE_STARS).max(5, CHOOSE_STARS),
  text: z.string().overwrite(tidyLines).pipe(textSchema(REVIEW_LIMIT)),
});

export type Verdict = z.infer<typeof verdictSchema>;

export interface ReviewKey {
  userId: string;
  placeId: string;
}

export interface Review extends ReviewKey, Verdict {
  id: string;
  /** Profiles are private, so a review holds its own copy of the name. */
  authorName: string;
  createdAt: number;
  /** Later than `createdAt` once it has been edited. */
  updatedAt: number;
}

/** The id is what makes it one review per person per place. */
export const reviewIdOf = ({ userId, placeId }: ReviewKey) =>
  `${userId}_${placeId}`;

export const reviewCollections = {
  reviews: () => collectionAt<Review>('reviews'),
};
