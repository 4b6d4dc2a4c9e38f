import type { Dinner } from '../../domain';
import { useMyOpenVotes } from '../votes/overview/useMyOpenVotes';

/** The vote that is running for this date, if one is. */
export const useDateVote = ({ id, groupId }: Dinner) =>
  useMyOpenVotes(groupId).data?.find(({ dinnerId }) => dinnerId === id);
