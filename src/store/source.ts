import type { Problem } from '../api/problems';

/** Data on its way from the server, in the shape that `<Loaded>` draws. */
export interface Source<Data> {
  data: Data | undefined;
  status: 'loading' | 'ready' | 'offline' | 'error';
  problem?: Problem;
  retry(): void;
}

export function statusOf(
  data: unknown,
  problem: Problem | undefined,
  isOnline: boolean,
): Source<unknown>['status'] {
  if (data !== undefined) {
    return 'ready';
  }
  if (!isOnline) {
    return 'offline';
  }
  return problem ? 'error' : 'loading';
}

type Gathered<Sources> = {
  [Name in keyof Sources]: Sources[Name] extends Source<infer Data>
    ? NonNullable<Data>
    : never;
};

/** Several sources as one: ready when all are, and null when any of them is. */
export function gather<Sources extends Record<string, Source<unknown>>>(
  sources: Sources,
): Source<Gathered<Sources> | null> {
  const parts = Object.values(sources);
  const waiting = parts.filter(part => part.data === undefined);
  const retry = () => waiting.forEach(part => part.retry());
  if (parts.some(part => part.data === null)) {
    return { data: null, status: 'ready', retry };
  }
  const holdUp = waiting.find(part => part.status === 'error') ?? waiting[0];
  if (holdUp) {
    return {
      data: undefined,
      status: holdUp.status,
      problem: holdUp.problem,
      retry,
    };
  }
  const data = Object.fromEntries(
    Object.entries(sources).map(([name, part]) => [name, part.data]),
  );
  return { data: data as Gathered<Sources>, status: 'ready', retry };
}
