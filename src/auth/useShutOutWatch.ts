import { useEffect } from 'react';
import { SECOND } from '../../domain';
import { useAppDispatch, useAppSelector, useIsOnline } from '../store';
import { leaveIfShutOut } from './signInThunks';

const ASK_AGAIN_AFTER = 30 * SECOND;

/** Signs out once there is a sign that the account is deleted or this phone cut off, and the server agrees. */
export function useShutOutWatch(seemsShutOut: boolean) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isAwaitingToken = useAppSelector(state => state.signIn.isAwaitingToken);
  const shouldAsk = seemsShutOut && isOnline && !isAwaitingToken;

  useEffect(() => {
    if (shouldAsk) {
      const ask = () => dispatch(leaveIfShutOut());
      const timer = setInterval(ask, ASK_AGAIN_AFTER);
      ask();
      return () => clearInterval(timer);
    }
  }, [dispatch, shouldAsk]);
}
