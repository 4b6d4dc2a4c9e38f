import { without } from 'es-toolkit';
import { useState } from 'react';
import { roundCenter, type Place } from '../../../domain';
import { toast } from '../../components';
import { useSearchCenter } from '../../location';
import { act, useAppDispatch } from '../../store';
import { serverApi } from '../../store/server/serverApi';
import { useFreshAnswer } from '../useFreshAnswer';
import { useMyTastes } from '../useMyTastes';

export function useMyPicks() {
  const dispatch = useAppDispatch();
  const where = useSearchCenter();
  const tastes = useMyTastes();
  const input = where.center &&
    tastes && { center: roundCenter(where.center), tastes };
  const picks = useFreshAnswer('suggestForMe', input);
  const [hiddenIds, setHiddenIds] = useState<string[]>([]);

  async function setDismissed(placeId: string, isDismissed: boolean) {
    const hide = (isHidden: boolean) =>
      setHiddenIds(ids =>
        isHidden ? [...ids, placeId] : without(ids, placeId),
      );
    hide(isDismissed);
    const { problem } = await dispatch(
      act('dismissPick', { placeId, isDismissed }),
    );
    if (problem) {
      hide(!isDismissed);
      toast(problem.message, { tone: 'error' });
    } else if (input) {
      // Through the store, because Undo can be tapped after this tab has gone.
      dispatch(
        serverApi.util.prefetch(
          'ask',
          { action: 'suggestForMe', input },
          { force: true },
        ),
      );
    }
    return !problem;
  }

  return {
    where,
    picks: {
      ...picks,
      data: picks.data?.cards.filter(
        ({ placeId }) => !hiddenIds.includes(placeId),
      ),
    },
    hasHistory: picks.data?.hasHistory,
    async dismiss({ placeId }: Place) {
      if (await setDismissed(placeId, true)) {
        toast('Got it. Fewer like that.', {
          action: {
            label: 'Undo',
            onPress: () => setDismissed(placeId, false),
          },
        });
      }
    },
  };
}
