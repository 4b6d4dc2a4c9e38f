import { createSelector } from '@reduxjs/toolkit';
import { LAST_CALL } from '../../domain';
import { dinnerFeed } from '../api/dinners';
import { keyOf, type Feed } from '../api/feeds';
import { myGroupsFeed } from '../api/groups';
import { myOpenVotesFeed, voteFeed } from '../api/votes';
import type { RootState } from '../store/createStore';

type Copies = RootState['keptFeeds']['copies'];

// All of this overhears what the screens listen to, so it costs no reads.
const heard = <Data>(copies: Copies, feed: Feed<Data>) =>
  copies[keyOf(feed)]?.data as Data | undefined;

function latestWinners(copies: Copies, userId: string) {
  return (heard(copies, myGroupsFeed(userId)) ?? []).flatMap(
    ({ id: groupId, recentWinners }) =>
      recentWinners.slice(0, 1).map(({ voteId, placeId }) => {
        const dinnerId =
          heard(copies, voteFeed({ groupId, voteId }))?.dinnerId ?? voteId;
        const dinner = heard(copies, dinnerFeed({ groupId, dinnerId }));
        return { placeId, onTheWay: dinner?.onTheWay ?? {} };
      }),
  );
}

/** What the phone knows that a surface would show. When this changes, they are out of date. */
export const voteNews = createSelector(
  [
    (state: RootState) => state.keptFeeds.copies,
    (state: RootState) => state.drafts.byVote,
    (state: RootState) => state.castBallots.byParcel,
    (state: RootState) => state.outbox.items,
    (_state: RootState, userId: string) => userId,
  ],
  (copies, drafts, casts, unsent, userId) => ({
    open: (heard(copies, myOpenVotesFeed(userId)) ?? []).map(
      ({ id, deadline }) => ({
        id,
        deadline,
        draftCopiedAt: drafts[id]?.copiedAt,
      }),
    ),
    ballotsSent: Object.entries(casts)
      .filter(([id]) => !unsent.some(item => item.id === id))
      .map(([, cast]) => cast?.castAt),
    winners: latestWinners(copies, userId),
  }),
);

type VoteNews = ReturnType<typeof voteNews>;

/** How long it is until each open vote has ten minutes left. */
export const waitsForLastCall = ({ open }: VoteNews, now: number) =>
  open
    .map(({ deadline }) => deadline - LAST_CALL - now)
    .filter(wait => wait > 0);
