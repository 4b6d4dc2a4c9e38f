import { problemFor, problemFrom } from '../../api/problems';
import { useServices } from '../../context/ServicesContext';
import type { Backend } from '../../services';
import { useIsOnline } from '../hooks';
import type { Outcome } from './serverApi';
import { useTask } from './useTask';

/** A function of `api/` that waits for the server, for a button. Offline it is refused at once, so the form stays. */
export function useRequest<Input extends unknown[], Reply>(
  request: (backend: Backend, ...input: Input) => Promise<Reply>,
) {
  const { backend } = useServices();
  const isOnline = useIsOnline();
  return useTask(async (...input: Input): Promise<Outcome<Reply>> => {
    try {
      return isOnline
        ? { reply: await request(backend, ...input) }
        : { problem: problemFor('offline') };
    } catch (error) {
      return { problem: problemFrom(error) };
    }
  });
}
