import { problemFor, problemFrom } from '../../api/problems';
import type { Backend } from '../../services';
import type { AppThunk } from '../createStore';
import { useAppDispatch } from '../hooks';
import type { Outcome } from './serverApi';
import { useTask } from './useTask';

const send =
  <Reply>(
    request: (backend: Backend) => Promise<Reply>,
  ): AppThunk<Promise<Outcome<Reply>>> =>
  async (_dispatch, getState, { backend, watchdog }) => {
    try {
      return getState().session.isOnline
        ? { reply: await watchdog.awaiting(request(backend)) }
        : { problem: problemFor('offline') };
    } catch (error) {
      return { problem: problemFrom(error) };
    }
  };

/** A function of `api/` that waits for the server, for a button. Offline it is refused at once, so the form stays. */
export function useRequest<Input extends unknown[], Reply>(
  request: (backend: Backend, ...input: Input) => Promise<Reply>,
) {
  const dispatch = useAppDispatch();
  return useTask((...input: Input) =>
    dispatch(send(backend => request(backend, ...input))),
  );
}
