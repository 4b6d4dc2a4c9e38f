import { attempt, memoize } from 'es-toolkit';
import OpeningHours from 'opening_hours';
import type { OpeningPeriod } from '../../../domain';
import { alwaysOpen } from './sampleHours';

// Sunday to Sunday, with no holiday or clock change. The parser works in this machine's own time.
const weekStart = new Date(2027, 0, 24);
const weekEnd = new Date(2027, 0, 31);

const weekTime = (date: Date) => ({
  day: date.getDay(),
  hour: date.getHours(),
  minute: date.getMinutes(),
});

/** OpenStreetMap's opening hours as Google's periods. Hours that cannot be read are unknown. */
export const periodsFromOsm = memoize(
  (text: string): OpeningPeriod[] | undefined => {
    const [, intervals] = attempt(() =>
      new OpeningHours(text).getOpenIntervals(weekStart, weekEnd),
    );
    const spans = (intervals ?? [])
      .filter(([, , isUncertain]) => !isUncertain)
      .map(([from, to]) => ({ from, to }));
    const first = spans[0];
    const last = spans.at(-1);
    if (!first || !last) {
      return undefined;
    }
    const wraps = first.from <= weekStart && last.to >= weekEnd;
    if (wraps && first === last) {
      return alwaysOpen;
    }
    const whole = wraps
      ? [...spans.slice(1, -1), { from: last.from, to: first.to }]
      : spans;
    return whole.map(({ from, to }) => ({
      open: weekTime(from),
      close: weekTime(to),
    }));
  },
);
