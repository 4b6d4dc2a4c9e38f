import { useState } from 'react';
import { HOUR, roundCenter } from '../../../domain';
import { useSearchCenter } from '../../location';
import { useAnswer, useNow } from '../../store';
import { tonightAt } from '../../time/mealTimes';
import { useMyTastes } from '../useMyTastes';

export function useTonight() {
  const where = useSearchCenter();
  const tastes = useMyTastes();
  const mealAt = tonightAt(useNow());
  const picks = useAnswer(
    'suggestTonight',
    where.center &&
      tastes && { center: roundCenter(where.center), tastes, mealAt },
    { freshFor: HOUR },
  );
  const [roundsShown, setRoundsShown] = useState(1);
  const [hasOpenedOne, setOpenedOne] = useState(false);

  return {
    where,
    mealAt,
    picks: { ...picks, data: picks.data?.rounds.slice(0, roundsShown).flat() },
    hasOpenedOne,
    hasMore: roundsShown < (picks.data?.rounds.length ?? 0),
    noteOpened: () => setOpenedOne(true),
    showMore: () => setRoundsShown(roundsShown + 1),
  };
}
