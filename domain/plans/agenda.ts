import { sortBy } from 'es-toolkit';
import { comingDates } from './dates';
import { FURTHEST_PLAN } from './editing';
import { planDayAt } from './occurrences';
import type { Plan } from './records';

/** The first `count` coming dates of these plans together, with none left out between them. */
export const agendaOf = (plans: Plan[], now: number, count: number) =>
  sortBy(
    plans.flatMap(plan =>
      comingDates(plan, now, count).map(at => ({ plan, at })),
    ),
    ['at'],
  )
    .filter(({ at }) => at <= now + FURTHEST_PLAN)
    .slice(0, count)
    .map(date => ({ ...date, day: planDayAt(date.plan, date.at) }));
