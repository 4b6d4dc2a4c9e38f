import {
  busyLevels,
  collections,
  noAnswers,
  noiseLevels,
  reviewIdOf,
  visitIdOf,
} from '../../../domain';
import { deleteReview, saveReview } from '../../../src/api/reviews';
import {
  answerVisit,
  historyFeed,
  memoryFeed,
  removeVisit,
} from '../../../src/api/visits';
import { favouriteChanged } from '../../../src/favourites/changes';
import { freshId } from '../../testing';
import { writeTo } from '../ledger';
import { fromList, inMyGroups, onEach } from './move';

export const places = () => ['cafe', 'diner', 'tavern'];

export const favour = onEach(places, ({ phone, dice }, placeId) => {
  const addedAt = dice.chance(0.6) ? Date.now() : null;
  const content = addedAt ? { addedAt } : null;
  phone.post(
    dispatch => dispatch(favouriteChanged({ placeId, addedAt })),
    () => writeTo(collections.favourites(phone.uid), placeId, content),
  );
});

export const review = onEach(places, ({ phone, dice }, placeId) => {
  const key = { userId: phone.uid, placeId };
  const verdict = dice.chance(0.8)
    ? { stars: dice.pick([1, 3, 5]), text: freshId() }
    : null;
  return phone.request(
    backend =>
      verdict ? saveReview(backend, key, verdict) : deleteReview(backend, key),
    writeTo(collections.reviews(), reviewIdOf(key), verdict),
  );
});

export const claimVisit = fromList(
  inMyGroups(memoryFeed),
  async ({ phone, ledger }, { groupId, id: dinnerId }) => {
    const key = { groupId, dinnerId };
    const visits = collections.visits(phone.uid);
    // A refusal says nothing of the visit, which the dinner may have made by itself.
    if (!(await phone.call('claimVisit', key)).problem) {
      ledger.note(
        'acknowledged',
        writeTo(visits, visitIdOf(key), { isClaimed: true }),
      );
    }
  },
);

export const answerAfterDinner = fromList(
  ({ phone }) => [historyFeed(phone.uid)],
  ({ phone, dice }, visit) => {
    const visits = collections.visits(phone.uid);
    const answers = {
      busy: dice.pick([...busyLevels, null]),
      noise: dice.pick([...noiseLevels, null]),
      costPerPerson: Math.ceil(dice.between(500, 9000)),
      currency: dice.pick(['USD', 'EUR']),
    };
    return dice.chance(0.8)
      ? phone.request(
          backend => answerVisit(backend, visit, answers),
          writeTo(visits, visit.id, answers),
        )
      : phone.request(
          backend => removeVisit(backend, visit),
          writeTo(visits, visit.id, { ...noAnswers, status: 'removed' }),
        );
  },
);

export const eatAlone = onEach(places, ({ phone }, placeId) =>
  phone.call('addVisit', { placeId }),
);
