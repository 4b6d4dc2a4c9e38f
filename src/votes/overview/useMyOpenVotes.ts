import { sortBy } from 'es-toolkit';
import { useMemo } from 'react';
import type { Vote } from '../../../domain';
import { myOpenVotesFeed } from '../../api/votes';
import { useFeed, useUserId, type Source } from '../../store';

/** My open votes, in one group or in all, soonest to close first. */
export function useMyOpenVotes(groupId?: string): Source<Vote[]> {
  const votes = useFeed(myOpenVotesFeed(useUserId()));
  return useMemo(() => {
    const wanted = votes.data?.filter(
      vote => !groupId || vote.groupId === groupId,
    );
    return { ...votes, data: wanted && sortBy(wanted, ['deadline']) };
  }, [groupId, votes]);
}

/** The vote that keeps a group from starting another: its planned dinners have their own. */
export const useRunningVote = (groupId: string) =>
  useMyOpenVotes(groupId).data?.find(vote => vote.eventId === null);
