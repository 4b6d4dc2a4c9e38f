import { LAST_CALL } from '../../domain';
import { dinnerFeed } from '../api/dinners';
import { keyOf, type Feed } from '../api/feeds';
import { myGroupsFeed } from '../api/groups';
import { myOpenVotesFeed, voteFeed } from '../api/votes';
import type { RootState } from '../store/createStore';

// All of this overhears what the screens listen to, so it costs no reads.
const heard = <Data>({ keptFeeds }: RootState, feed: Feed<Data>) =>
  keptFeeds.copies[keyOf(feed)]?.data as Data | undefined;

function latestWinners(state: RootState, userId: string) {
  return (heard(state, myGroupsFeed(userId)) ?? []).flatMap(
    ({ id: groupId, recentWinners }) =>
      recentWinners.slice(0, 1).map(({ voteId, placeId }) => {
        const dinnerId =
          heard(state, voteFeed({ groupId, voteId }))?.dinnerId ?? voteId;
        const dinner = heard(state, dinnerFeed({ groupId, dinnerId }));
        return { placeId, onTheWay: dinner?.onTheWay ?? {} };
      }),
  );
}

/** What the phone knows that a surface would show. When this changes, they are out of date. */
export const voteNews = (state: RootState, userId: string) => ({
  open: (heard(state, myOpenVotesFeed(userId)) ?? []).map(
    ({ id, deadline }) => ({
      id,
      deadline,
      draftCopiedAt: state.drafts.byVote[id]?.copiedAt,
    }),
  ),
  ballotsSent: Object.entries(state.castBallots.byParcel)
    .filter(([id]) => !state.outbox.items.some(item => item.id === id))
    .map(([, cast]) => cast?.castAt),
  winners: latestWinners(state, userId),
});

type VoteNews = ReturnType<typeof voteNews>;

/** How long it is until each open vote has ten minutes left. */
export const waitsForLastCall = ({ open }: VoteNews, now: number) =>
  open
    .map(({ deadline }) => deadline - LAST_CALL - now)
    .filter(wait => wait > 0);
