import { freshId, startTestServer } from '../../dev/testing';
import { recordsOf } from '../../functions/core/database';
import { saveName } from '../api/accounts';
import { saveReview } from '../api/reviews';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const reviewsBy = async ({ uid }) =>
  recordsOf(await server.db.reviews().where('userId', '==', uid).get());

const review = async (person, placeId = freshId(), stars = 4) =>
  saveReview(
    await person.backend(),
    { userId: person.uid, placeId },
    { stars, text: '' },
  );

test('reviewing a place again edits the one review, which keeps its date', async () => {
  const [maya] = await server.people('Maya');
  await review(maya, 'kumo', 2);
  const [first] = await reviewsBy(maya);
  expect(first.updatedAt).toBe(first.createdAt);

  await review(maya, 'kumo', 5);

  const reviews = await reviewsBy(maya);
  expect(reviews).toMatchObject([
    { stars: 5, authorName: 'Maya', createdAt: first.createdAt },
  ]);
  expect(reviews[0].updatedAt).toBeGreaterThan(first.createdAt);
});

test('a new name reaches its owner’s reviews alone, in whatever order renames are heard, and is no edit', async () => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  await review(maya);
  await review(jonas);
  await saveName(await maya.backend(), maya.uid, 'Maya Chen');
  await review(maya);

  const renamed = (from, to) =>
    server.fire(
      'copyNameToReviews',
      { uid: maya.uid },
      { displayName: from },
      { displayName: to },
    );
  await renamed('May', 'Maya Chen');
  await renamed('Maya', 'May');

  const hers = await reviewsBy(maya);
  expect(hers.map(each => each.authorName)).toEqual(['Maya Chen', 'Maya Chen']);
  expect(hers.map(each => each.updatedAt)).toEqual(
    hers.map(each => each.createdAt),
  );
  expect(await reviewsBy(jonas)).toMatchObject([{ authorName: 'Jonas' }]);
});
