import { useEffect } from 'react';
import { SECOND, type Vote } from '../../domain';
import { act, useAppDispatch, useIsOnline } from '../store';
import { useHasPassed } from '../time';

/** The phone's idea of the server's time can be a little ahead, so the first request may come too soon. */
const ASK_AFTER = [0, 3 * SECOND, 10 * SECOND];

/** Asks the server to close a vote whose time is up, ahead of its own sweep. Returns whether it is up. */
export function useCloseAtDeadline({
  id: voteId,
  groupId,
  status,
  deadline,
}: Pick<Vote, 'id' | 'groupId' | 'status' | 'deadline'>) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isTimeUp = useHasPassed(deadline);
  const shouldAsk = isTimeUp && isOnline && status === 'open';

  useEffect(() => {
    if (shouldAsk) {
      const timers = ASK_AFTER.map(delay =>
        setTimeout(
          () =>
            dispatch(act('closeVote', { groupId, voteId, onlyIfDue: true })),
          delay,
        ),
      );
      return () => timers.forEach(clearTimeout);
    }
  }, [dispatch, groupId, shouldAsk, voteId]);

  return isTimeUp;
}
