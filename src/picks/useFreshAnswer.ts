import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { MINUTE, type ActionName, type RequestOf } from '../../domain';
import { useAnswer } from '../store';

/** Long enough to look at a place and come back to the same list. */
const STALE_AFTER = 5 * MINUTE;

/** `useAnswer` for a tab, which is never mounted afresh: it asks again on a return after a while. */
export function useFreshAnswer<Name extends ActionName>(
  action: Name,
  input: RequestOf<Name> | undefined,
) {
  const answer = useAnswer(action, input);
  const isFocused = useIsFocused();
  const askedAt = useRef(Date.now());
  const askIfStale = useEffectEvent(() => {
    if (Date.now() - askedAt.current > STALE_AFTER) {
      askedAt.current = Date.now();
      answer.retry();
    }
  });
  useEffect(() => {
    if (isFocused) {
      askIfStale();
    }
  }, [isFocused]);
  return answer;
}
