import { sum } from 'es-toolkit';
import { DAY, HOUR, type Filter, type Outing } from '../../domain';

const STRICT_BELOW = 0.2;
const shareAtEachPrice = [0.35, 0.45, 0.15, 0.05];

export const sharePriced = ({ priceMin, priceMax }: Filter) =>
  sum(shareAtEachPrice.slice(priceMin - 1, priceMax));

const shareRated = (minRating: number) => Math.min(1, (4.85 - minRating) / 1.1);

/** The place's time zone is not known before the search, so the sun stands in for its clock. */
function shareOpen({ center, mealAt }: Outing) {
  const hour = ((mealAt + (center.lng / 360) * DAY) % DAY) / HOUR;
  return hour >= 10 && hour < 22 ? 0.7 : 0.15;
}

/** Whether so few places are likely to pass that Google should do the filtering, one cuisine at a time. */
export function areFiltersStrict(outing: Outing) {
  const { minRating, openNow, fastFood } = outing.filters;
  const sharePassing =
    sharePriced(outing.filters) *
    shareRated(minRating) *
    (openNow ? shareOpen(outing) : 1);
  return fastFood === 'only' || sharePassing < STRICT_BELOW;
}
