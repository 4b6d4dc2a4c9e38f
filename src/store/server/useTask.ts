import { useRef, useState } from 'react';
import type { ActionName, RequestOf } from '../../../domain';
import { type Problem, problemFor, problemFrom } from '../../api/problems';
import { useServices } from '../../context/ServicesContext';
import type { Backend } from '../../services';
import { useAppDispatch, useIsOnline } from '../hooks';
import { act, type Outcome } from './serverApi';

export interface Task<Input extends unknown[], Reply> {
  /** A second run with the same input joins the one under way, so a double tap acts once. */
  run(...input: Input): Promise<Outcome<Reply>>;
  isBusy: boolean;
  problem: Problem | undefined;
  clearProblem(): void;
}

function useTask<Input extends unknown[], Reply>(
  work: (...input: Input) => Promise<Outcome<Reply>>,
): Task<Input, Reply> {
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  const running = useRef(new Map<string, Promise<Outcome<Reply>>>()).current;

  async function start(key: string, input: Input) {
    setBusy(true);
    setProblem(undefined);
    const outcome = await work(...input);
    running.delete(key);
    setBusy(running.size > 0);
    setProblem(outcome.problem);
    return outcome;
  }

  function run(...input: Input) {
    const key = JSON.stringify(input);
    const outcome = running.get(key) ?? start(key, input);
    running.set(key, outcome);
    return outcome;
  }

  return { run, isBusy, problem, clearProblem: () => setProblem(undefined) };
}

/** One of the server's actions, for a button. */
export function useAction<Name extends ActionName>(action: Name) {
  const dispatch = useAppDispatch();
  return useTask((input: RequestOf<Name>) => dispatch(act(action, input)));
}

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
