import { orderBy, sum } from 'es-toolkit';
import { busyLevels, noiseLevels, type PlaceTotals } from './records';

/** The level nearest the mean, so that a room split between quiet and packed reads moderate. */
function typicalOf<Level extends PropertyKey>(
  levels: readonly Level[],
  countsByLevel: Partial<Record<Level, number>> = {},
) {
  const counts = levels.map(level => countsByLevel[level] ?? 0);
  const mean = sum(counts.map((count, step) => count * step)) / sum(counts);
  return levels[Math.round(mean)] ?? null;
}

/** A place's totals as its page tells them. Costs come most answered currency first. */
export function summariseTotals({
  answerCount,
  busy,
  noise,
  costs = {},
}: PlaceTotals) {
  const averages = Object.entries(costs)
    .filter(([, { count }]) => count > 0)
    .map(([currency, cost]) => ({
      currency,
      count: cost.count,
      average: Math.round(cost.sum / cost.count),
    }));
  return {
    answerCount,
    busy: typicalOf(busyLevels, busy),
    noise: typicalOf(noiseLevels, noise),
    costs: orderBy(averages, ['count', 'currency'], ['desc', 'asc']),
  };
}
