import type { Choice, VoteKey } from '../../domain';
import type { Problem } from '../api/problems';
import { ballotsFeed } from '../api/votes';
import { useAppSelector, useFeed, useUserId, type OutboxItem } from '../store';
import { ballotParcelId } from './ballot/castBallots';

export interface MyBallot {
  status: 'none' | 'queued' | 'refused' | 'counted';
  /** The latest that I cast, on any device, whether or not it has been counted. */
  latest?: { choice: Choice; castAt: number };
  /** Whether the server holds a ballot of mine, which an unsent or refused change leaves standing. */
  isOnServer: boolean;
  problem?: Problem;
}

export function useMyBallot({ groupId, voteId }: VoteKey): MyBallot {
  const userId = useUserId();
  const parcelId = ballotParcelId(voteId);
  const stored = useFeed(ballotsFeed({ groupId, voteId })).data?.find(
    ballot => ballot.userId === userId,
  );
  const cast = useAppSelector(state => state.castBallots.byParcel[parcelId]);
  const unsent = useAppSelector(state =>
    state.outbox.items.find(
      (item): item is OutboxItem<'ballot'> => item.id === parcelId,
    ),
  );
  const storedAt = stored?.castAt ?? -Infinity;

  if (unsent && unsent.parcel.castAt > storedAt) {
    return {
      status: unsent.problem ? 'refused' : 'queued',
      latest: unsent.parcel,
      isOnServer: stored !== undefined,
      problem: unsent.problem,
    };
  }
  const latest =
    cast && cast.castAt > storedAt
      ? cast
      : stored && { choice: stored, castAt: stored.castAt };
  return {
    status: latest ? 'counted' : 'none',
    latest,
    isOnServer: latest !== undefined,
  };
}
