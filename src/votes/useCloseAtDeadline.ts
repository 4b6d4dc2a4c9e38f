import type { Vote } from '../../domain';
import { act } from '../store';
import { useAskAtDeadline } from '../time/useAskAtDeadline';
import { voteKeyOf } from './voteKeyOf';

/** Returns whether the vote's time is up. */
export const useCloseAtDeadline = (
  vote: Pick<Vote, 'id' | 'groupId' | 'status' | 'deadline'>,
) =>
  useAskAtDeadline(
    vote,
    act('closeVote', { ...voteKeyOf(vote), onlyIfDue: true }),
  );
