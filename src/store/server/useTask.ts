import { useRef, useState } from 'react';
import type { Problem } from '../../api/problems';
import type { Outcome } from './serverApi';

interface Task<Input extends unknown[], Reply> {
  /** Repeating the latest input joins its run while that is under way, so a double tap acts once. */
  run(...input: Input): Promise<Outcome<Reply>>;
  isBusy: boolean;
  problem: Problem | undefined;
  clearProblem(): void;
}

export function useTask<Input extends unknown[], Reply>(
  work: (...input: Input) => Promise<Outcome<Reply>>,
): Task<Input, Reply> {
  const [runsUnderWay, setRunsUnderWay] = useState(0);
  const [problem, setProblem] = useState<Problem>();
  const latest = useRef<{ key: string; outcome: Promise<Outcome<Reply>> }>(
    undefined,
  );

  function run(...input: Input) {
    const key = JSON.stringify(input);
    if (latest.current?.key === key) {
      return latest.current.outcome;
    }
    setRunsUnderWay(count => count + 1);
    setProblem(undefined);
    const outcome: Promise<Outcome<Reply>> = work(...input).then(result => {
      if (latest.current?.outcome === outcome) {
        latest.current = undefined;
      }
      setRunsUnderWay(count => count - 1);
      setProblem(result.problem);
      return result;
    });
    latest.current = { key, outcome };
    return outcome;
  }

  return {
    run,
    isBusy: runsUnderWay > 0,
    problem,
    clearProblem: () => setProblem(undefined),
  };
}
