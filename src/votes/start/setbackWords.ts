import type { BallotFailure, Filter, FilterName } from '../../../domain';
import { formatDistance } from '../../location/distance';

const filterWords: Record<FilterName, string> = {
  cuisines: 'choice of cuisines',
  price: 'price range',
  rating: 'minimum rating',
  distance: 'distance',
  openNow: 'opening hours filter',
  fastFood: 'fast food filter',
};

export function causeWords({ cause, loosen }: BallotFailure) {
  switch (cause) {
    case 'googleUnavailable':
      return 'Google Maps isn’t answering, so we couldn’t look. Your filters may be fine.';
    case 'tookTooLong':
      return 'The search took too long. Your filters may be fine.';
    case 'noMatch':
      return loosen && loosen !== 'distance'
        ? `Your ${filterWords[loosen]} ruled out the most places.`
        : 'We found nothing that fits this close by.';
  }
}

/** The offer to loosen a filter, given the filters as they would then be. */
export const loosenWords = (name: FilterName, { radiusKm }: Filter) =>
  ({
    cuisines: 'Try any cuisine',
    price: 'Try any price',
    rating: 'Try any rating',
    distance: `Try within ${formatDistance(radiusKm)}`,
    openNow: 'Try any opening hours',
    fastFood: 'Drop the fast food filter',
  })[name];

export const ownPlaceWords: Record<FilterName, { why: string; offer: string }> =
  {
    cuisines: {
      why: 'It serves none of the cuisines you chose.',
      offer: 'Allow its cuisine',
    },
    price: {
      why: 'It’s outside your price range.',
      offer: 'Widen the price range',
    },
    rating: {
      why: 'It doesn’t reach your minimum rating.',
      offer: 'Lower the rating',
    },
    distance: {
      why: 'It’s further away than you chose.',
      offer: 'Look further out',
    },
    openNow: {
      why: 'It isn’t listed as open when you eat.',
      offer: 'Allow closed places',
    },
    fastFood: {
      why: 'Your fast food filter rules it out.',
      offer: 'Drop the fast food filter',
    },
  };
