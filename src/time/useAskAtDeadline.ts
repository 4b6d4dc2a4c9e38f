import { useEffect, useEffectEvent } from 'react';
import { SECOND } from '../../domain';
import { useAppDispatch, useIsOnline, type AppThunk } from '../store';
import { useHasPassed } from './useHasPassed';

/** The phone's idea of the server's time can be a little ahead, so the first request may come too soon. */
const ASK_AFTER = [0, 3 * SECOND, 10 * SECOND];

/** Asks the server to close something whose time is up, ahead of its own sweep. Returns whether it is up. */
export function useAskAtDeadline(
  { status, deadline }: { status: string; deadline: number },
  request: AppThunk<unknown>,
) {
  const dispatch = useAppDispatch();
  const isTimeUp = useHasPassed(deadline);
  const shouldAsk = useIsOnline() && isTimeUp && status === 'open';
  const ask = useEffectEvent(() => dispatch(request));

  useEffect(() => {
    if (shouldAsk) {
      const timers = ASK_AFTER.map(delay => setTimeout(() => ask(), delay));
      return () => timers.forEach(clearTimeout);
    }
  }, [shouldAsk]);

  return isTimeUp;
}
