import { serverTimestamp } from 'firebase/firestore';
import {
  collections,
  type Review,
  reviewIdOf,
  type ReviewKey,
  type Verdict,
} from '../../domain';
import type { Backend } from '../services';
import { listFeed, recordFeed } from './feeds';
import { changeRecord, deleteRecord, writeRecord } from './records';

export const REVIEWS_PER_PAGE = 10;

export const reviewsFeed = (placeId: string) =>
  listFeed(collections.reviews(), {
    where: [['placeId', '==', placeId]],
    orderBy: ['createdAt', 'desc'],
    pageSize: REVIEWS_PER_PAGE,
  });

export const reviewFeed = (key: ReviewKey) =>
  recordFeed(collections.reviews(), reviewIdOf(key));

export const postReview = (
  backend: Backend,
  review: ReviewKey & Verdict & Pick<Review, 'authorName'>,
) => {
  const id = reviewIdOf(review);
  return writeRecord(backend, collections.reviews(), id, {
    ...review,
    id,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
  });
};

export const editReview = (
  backend: Backend,
  key: ReviewKey,
  verdict: Verdict,
) =>
  changeRecord(backend, collections.reviews(), reviewIdOf(key), {
    ...verdict,
    updatedAt: serverTimestamp(),
  });

export const deleteReview = (backend: Backend, key: ReviewKey) =>
  deleteRecord(backend, collections.reviews(), reviewIdOf(key));
