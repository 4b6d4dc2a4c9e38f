import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';
import {
  SECOND,
  type ActionName,
  type ReplyOf,
  type RequestOf,
} from '../../../domain';
import type { Problem } from '../../api/problems';
import { useIsOnline } from '../hooks';
import { statusOf, type Source } from '../source';
import { serverApi } from './serverApi';

/** Asks the server a question, and again on mounting once the answer is older than `freshFor`. With no input it waits. */
export function useAnswer<Name extends ActionName>(
  action: Name,
  input: RequestOf<Name> | undefined,
  { freshFor = 0 } = {},
): Source<ReplyOf<Name>> {
  const isOnline = useIsOnline();
  const { currentData, error, isFetching, refetch } = serverApi.useAskQuery(
    input ? { action, input } : skipToken,
    {
      refetchOnMountOrArgChange: freshFor / SECOND || true,
    },
  );
  const problem = isFetching ? undefined : (error as Problem | undefined);

  const askAgainIfFailed = useEffectEvent(() => problem && refetch());
  useEffect(() => {
    if (isOnline) {
      askAgainIfFailed();
    }
  }, [isOnline]);

  return {
    data: currentData as ReplyOf<Name> | undefined,
    status: statusOf(currentData, problem, isOnline),
    problem,
    retry: () => input && refetch(),
  };
}
