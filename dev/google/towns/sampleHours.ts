import type { OpeningPeriod } from '../../../domain';
import type { Dice } from './dice';

const everyDay = [0, 1, 2, 3, 4, 5, 6];
const notMonday = [0, 2, 3, 4, 5, 6];

/** Hours past 24 fall on the next day, so Saturday night wraps round to Sunday. */
const weekTime = (day: number, hours: number) => ({
  day: (day + Math.floor(hours / 24)) % 7,
  hour: Math.floor(hours) % 24,
  minute: (hours % 1) * 60,
});

const open = (days: number[], ...sittings: [number, number][]) =>
  days.flatMap(day =>
    sittings.map(([from, to]) => ({
      open: weekTime(day, from),
      close: weekTime(day, to),
    })),
  );

export const alwaysOpen: OpeningPeriod[] = [{ open: weekTime(0, 0) }];

/** The town keeps later hours than most, so that a ballot fills whenever someone tries the app. */
const timetables: [OpeningPeriod[], number][] = [
  [open(everyDay, [11, 22]), 24],
  [open(everyDay, [11.5, 23]), 12],
  [open(everyDay, [7, 21.5]), 10],
  [open(notMonday, [11.5, 14.5], [17, 22]), 12],
  [open(notMonday, [17, 24]), 6],
  [open(everyDay, [12, 26]), 8],
  [open(everyDay, [17, 31]), 6],
];

export const sampleHours = (dice: Dice, isFastFood: boolean) =>
  dice.weighted<OpeningPeriod[] | undefined>([
    ...timetables,
    [alwaysOpen, isFastFood ? 60 : 18],
    [undefined, 4],
  ]);
