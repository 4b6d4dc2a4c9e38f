import { serverTimestamp } from 'firebase/firestore';
import {
  collections,
  Refusal,
  reviewIdOf,
  type ReviewKey,
  type Verdict,
} from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import {
  changeRecord,
  deleteRecord,
  readRecord,
  writeRecordOnce,
} from './records';

export const REVIEWS_PER_PAGE = 10;

export const reviewsFeed = (placeId: string) =>
  listFeed(collections.reviews(), {
    where: [['placeId', '==', placeId]],
    orderBy: ['createdAt', 'desc'],
    pageSize: REVIEWS_PER_PAGE,
  });

export const reviewFeed = (key: ReviewKey) =>
  recordFeed(collections.reviews(), reviewIdOf(key));

/** Asks the server whether there is one and what its author is called, since another phone may have changed either. */
export async function saveReview(
  backend: Backend,
  key: ReviewKey,
  verdict: Verdict,
) {
  const id = reviewIdOf(key);
  const [earlier, author] = await Promise.all([
    readRecord(backend, collections.reviews(), id),
    readRecord(backend, collections.users(), key.userId),
  ]);
  if (!author) {
    throw new Refusal('signedOut');
  }
  const change = { ...verdict, updatedAt: serverTimestamp() };
  const isDone = ({ stars, text }: Verdict) =>
    stars === verdict.stars && text === verdict.text;
  await (earlier
    ? changeRecord(backend, collections.reviews(), id, change)
    : writeRecordOnce(
        backend,
        collections.reviews(),
        id,
        {
          ...key,
          ...change,
          id,
          authorName: author.displayName,
          createdAt: serverTimestamp(),
        },
        { isDone },
      ));
}

export const deleteReview = (backend: Backend, key: ReviewKey) =>
  deleteRecord(backend, collections.reviews(), reviewIdOf(key));
