import { useState } from 'react';
import {
  groupPresets,
  mealTimeProblem,
  needsMealTime,
  refusals,
  scheduleVote,
  type Filter,
  type Group,
  type VoteMode,
} from '../../../domain';
import { useNow } from '../../store';
import { suggestMealTime } from '../../time/mealTimes';
import type { HeadStart } from './routes';
import { LENGTHS, lengthsWithin, suggestLength } from './voteLengths';

const USUAL_MINUTES = 30;

interface Choices {
  mode: VoteMode;
  filters: Filter;
  minutes: number;
  /** Left out when the meal is now. */
  mealAt?: number;
}

/** What the starter has chosen so far. It opens with the group's last choices. */
export function useVoteChoices(group: Group, headStart: HeadStart) {
  const now = useNow();
  const isPlanned = headStart.date !== undefined;
  const timeLeft = (headStart.mealAt ?? now) - now;
  const timing = {
    minutes: isPlanned ? suggestLength(timeLeft) : USUAL_MINUTES,
    mealAt: headStart.mealAt,
  };
  const [choices, setChoices] = useState<Choices>({
    ...timing,
    mode: group.lastMode,
    filters: {
      ...group.lastFilters,
      cuisines: headStart.cuisines ?? group.lastFilters.cuisines,
      openNow: isPlanned || group.lastFilters.openNow,
    },
  });

  const change = (changes: Partial<Choices>) =>
    setChoices(before => ({ ...before, ...changes }));

  function mealTimeFor(minutes: number) {
    if (headStart.mealAt !== undefined) {
      return choices.mealAt;
    }
    if (!needsMealTime(minutes)) {
      return undefined;
    }
    const { deadline } = scheduleVote({ minutes }, now);
    return choices.mealAt && choices.mealAt >= deadline
      ? choices.mealAt
      : suggestMealTime(deadline);
  }

  return {
    choices,
    /** A plan's date fixes the meal's time. */
    isPlanned,
    lengths: isPlanned ? lengthsWithin(timeLeft) : LENGTHS,
    change,
    changeFilters: (changes: Partial<Filter>) =>
      setChoices(before => ({
        ...before,
        filters: { ...before.filters, ...changes },
      })),
    changeMinutes: (minutes: number) =>
      change({ minutes, mealAt: mealTimeFor(minutes) }),
    problemWithMealAt(mealAt: number | undefined) {
      const reason = mealTimeProblem({ minutes: choices.minutes, mealAt }, now);
      return reason && refusals[reason];
    },
    reset: () =>
      setChoices({
        ...timing,
        mode: 'swipe',
        filters: groupPresets[group.type].filters,
      }),
  };
}

export type VoteForm = ReturnType<typeof useVoteChoices>;

export type FilterProps = {
  filters: Filter;
  onChange(changes: Partial<Filter>): void;
};
