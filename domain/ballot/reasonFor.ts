import { maxBy } from 'es-toolkit';
import type { Tastes } from '../accounts/records';
import { cuisineLabel, servesCuisine } from '../places/cuisines';
import { trustedRating } from './appeal';
import type { Candidate } from './candidates';
import { dietCateredFor } from './cautions';
import type { NeedCounts } from './needs';

const WELL_LOVED_FROM = 4.3;
const SHORT_WALK_KM = 0.6;

function whoLoves(fans: number, members: number) {
  if (fans === members) {
    return ['You love', 'You both love'][members - 1] ?? 'You all love';
  }
  return `${fans} of you ${fans === 1 ? 'loves' : 'love'}`;
}

/** Why a place is on the ballot, in counts and never in names. */
export function reasonFor(
  place: Candidate,
  members: Tastes[],
  needs: NeedCounts,
) {
  const loved = maxBy(
    [...new Set(members.flatMap(member => member.cuisines))]
      .filter(cuisine => servesCuisine(place, cuisine))
      .sort()
      .map(cuisine => ({
        cuisine,
        fans: members.filter(member => member.cuisines.includes(cuisine))
          .length,
      })),
    ({ fans }) => fans,
  );
  if (loved) {
    return `${whoLoves(loved.fans, members.length)} ${cuisineLabel(loved.cuisine)}`;
  }
  const diet = dietCateredFor(place, needs);
  if (diet) {
    return `Known for ${diet} food`;
  }
  if (trustedRating(place) >= WELL_LOVED_FROM) {
    return 'Highly rated nearby';
  }
  return place.distanceKm <= SHORT_WALK_KM
    ? 'A short walk away'
    : 'Something different';
}
