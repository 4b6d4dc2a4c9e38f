import { createSlice, original } from '@reduxjs/toolkit';
import { isEqual, omitBy, orderBy, partition } from 'es-toolkit';
import { z } from 'zod';
import { HOUR } from '../../../domain';
import { feedFrom, isOfGroup } from '../../api/feeds';
import { groupForgotten } from '../events';
import { feedDelivered, feedFailed } from './liveFeeds';

const MOST_KEPT = 150;

/** Any change writes all the copies to storage, so one that is merely confirmed keeps its date for a while. */
const REDATE_AFTER = HOUR;

const copySchema = z.object({ data: z.unknown(), at: z.number() });

type Copies = Record<string, z.infer<typeof copySchema>>;

const hasExpired = ({ data }: Copies[string]) =>
  ((data as { purgeAt?: number } | null)?.purgeAt ?? Infinity) < Date.now();

/** What a group holds piles up. The rest is what Home needs, however long ago it last changed. */
const pilesUp = (key: string) => /^groups\/[^*]/.test(feedFrom(key).path);

function worthKeeping(copies: Copies): Copies {
  const [piled, rest] = partition(
    Object.entries(copies).filter(([, copy]) => !hasExpired(copy)),
    ([key]) => pilesUp(key),
  );
  const latest = orderBy(piled, [([, copy]) => copy.at], ['desc']);
  return Object.fromEntries([...rest, ...latest.slice(0, MOST_KEPT)]);
}

export const keptFeedsSchema = z.object({
  copies: z.record(z.string(), copySchema).transform(worthKeeping),
});

/** The phone's copy of the feeds marked `keep`. It is trimmed to the most recent ones at each start. */
export const keptFeedsSlice = createSlice({
  name: 'keptFeeds',
  initialState: { copies: {} as Copies },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(feedDelivered, (state, { payload: { key, data, at } }) => {
        const { keep, pageSize = Infinity } = feedFrom(key);
        const firstPage =
          Array.isArray(data) && data.length > pageSize
            ? data.slice(0, pageSize)
            : data;
        const copy = original(state)?.copies[key];
        const isKept =
          copy && at < copy.at + REDATE_AFTER && isEqual(copy.data, firstPage);
        if (keep && !isKept) {
          state.copies[key] = { data: firstPage, at };
        }
      })
      .addCase(feedFailed, (state, { payload: { key, problem } }) => {
        if (problem.reason === 'notAllowed') {
          delete state.copies[key];
        }
      })
      .addCase(groupForgotten, (state, { payload: { groupId } }) => {
        state.copies = omitBy(state.copies, (_copy, key) =>
          isOfGroup(feedFrom(key), groupId),
        ) as Copies;
      }),
});
