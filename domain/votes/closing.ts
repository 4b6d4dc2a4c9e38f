import { difference } from 'es-toolkit';
import type { Ballot, Vote, VoteResult } from './records';

type Submitted = readonly Pick<Ballot, 'userId'>[];

export const isTakingBallots = (
  { status, deadline }: Pick<Vote, 'status' | 'deadline'>,
  now: number,
) => status === 'open' && now < deadline;

/** Members who have neither voted nor sat out. */
export const stillToVote = (
  { memberIds }: Pick<Vote, 'memberIds'>,
  ballots: Submitted,
) =>
  difference(
    memberIds,
    ballots.map(({ userId }) => userId),
  );

/** Why an open vote is over without anyone closing it, if it is. */
export function reasonToClose(
  vote: Pick<Vote, 'memberIds' | 'deadline'>,
  ballots: Submitted,
  now: number,
): VoteResult['closedBy'] | undefined {
  if (stillToVote(vote, ballots).length === 0) {
    return 'everyone';
  }
  return now >= vote.deadline ? 'deadline' : undefined;
}
