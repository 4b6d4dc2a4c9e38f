import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ActionName, Call, ReplyOf, RequestOf } from '../../../domain';
import { callServer } from '../../api/callServer';
import { problemFor, problemFrom, type Problem } from '../../api/problems';
import type { Services } from '../../services';
import type { AppThunk } from '../createStore';
import { clockCompared } from '../device';
import type { SessionState } from '../session';

export type Outcome<Reply> =
  | { reply: Reply; problem?: undefined }
  | { reply?: undefined; problem: Problem };

const baseQuery: BaseQueryFn<Call, unknown, Problem> = async (
  call,
  { dispatch, getState, extra },
) => {
  if (!(getState() as { session: SessionState }).session.isOnline) {
    return { error: problemFor('offline') };
  }
  try {
    const { reply, now } = await callServer((extra as Services).backend, call);
    dispatch(clockCompared(now - Date.now()));
    return { data: reply ?? null };
  } catch (error) {
    return { error: problemFrom(error) };
  }
};

export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery,
  keepUnusedDataFor: 600,
  endpoints: build => ({
    ask: build.query<unknown, Call>({ query: call => call }),
    act: build.mutation<unknown, Call>({ query: call => call }),
  }),
});

/** Has the server do something. It never throws: the outcome holds the reply or the problem. */
export const act =
  <Name extends ActionName>(
    action: Name,
    input: RequestOf<Name>,
  ): AppThunk<Promise<Outcome<ReplyOf<Name>>>> =>
  async dispatch => {
    const { data, error } = await dispatch(
      serverApi.endpoints.act.initiate({ action, input }, { track: false }),
    );
    return error
      ? { problem: error as Problem }
      : { reply: data as ReplyOf<Name> };
  };
