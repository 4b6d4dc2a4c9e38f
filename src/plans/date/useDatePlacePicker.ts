import { useEffect, useEffectEvent } from 'react';
import { useOwnPlaces } from '../../places';
import { useAction } from '../../store';
import { dateKeyOf, type PlanDate } from '../planDate';

/** Finds a place by name, and gives it to this date alone. */
export function useDatePlacePicker(date: PlanDate) {
  const {
    ids: [pickedId],
    pick,
    set,
  } = useOwnPlaces(1);
  const placing = useAction('setDatePlace');

  const save = useEffectEvent((placeId: string) => {
    set([]);
    placing.run({ ...dateKeyOf(date), placeId });
  });
  useEffect(() => {
    if (pickedId) {
      save(pickedId);
    }
  }, [pickedId]);

  return { pick, isBusy: placing.isBusy, problem: placing.problem };
}
