import type { ActionName, RequestOf } from '../../../domain';
import { useAppDispatch } from '../hooks';
import { act } from './serverApi';
import { useTask } from './useTask';

/** One of the server's actions, for a button. */
export function useAction<Name extends ActionName>(action: Name) {
  const dispatch = useAppDispatch();
  return useTask((input: RequestOf<Name>) => dispatch(act(action, input)));
}
