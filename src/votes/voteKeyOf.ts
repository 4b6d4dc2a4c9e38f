import type { Vote, VoteKey } from '../../domain';

export const voteKeyOf = ({
  groupId,
  id,
}: Pick<Vote, 'groupId' | 'id'>): VoteKey => ({ groupId, voteId: id });
