import { orderBy } from 'es-toolkit';
import type { Group, Vote } from '../../domain';
import { useMyGroups } from '../groups/useMyGroups';
import { useUserId, type Source } from '../store';
import { useMyOpenVotes } from '../votes/overview';

export interface HomeGroup {
  group: Group;
  /** Its open vote that closes soonest. */
  vote: Vote | undefined;
}

const lastUsedAt = ({ members, recentWinners }: Group, userId: string) =>
  Math.max(members[userId]?.joinedAt ?? 0, recentWinners[0]?.mealAt ?? 0);

/** My groups: those that are voting first, soonest to close on top, then those that I last joined or ate with. */
export function useHome() {
  const userId = useUserId();
  const mine = useMyGroups();
  const openVotes = useMyOpenVotes();
  const entries = mine.data?.map(group => ({
    group,
    vote: openVotes.data?.find(({ groupId }) => groupId === group.id),
  }));
  const groups: Source<HomeGroup[]> = {
    ...mine,
    data:
      entries &&
      orderBy(
        entries,
        [
          ({ vote }) => vote?.deadline ?? Infinity,
          ({ group }) => lastUsedAt(group, userId),
        ],
        ['asc', 'desc'],
      ),
  };
  return {
    groups,
    isLoading: mine.status === 'loading' || openVotes.status === 'loading',
  };
}
