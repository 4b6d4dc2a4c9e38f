import type { Group } from '../groups/records';
import type { Poll, PollAnswer, PollVotes } from './records';

/** Someone who has left the group has no say in an open poll. */
export const votesFrom = (
  answers: PollAnswer[],
  { memberIds }: Pick<Group, 'memberIds'>,
): PollVotes =>
  Object.fromEntries(
    answers
      .filter(({ userId }) => memberIds.includes(userId))
      .map(({ userId, option }) => [userId, option]),
  );

/** Each option in the order it was asked. With no answers, none leads. */
export function tallyPoll({ options, votes }: Pick<Poll, 'options' | 'votes'>) {
  const voters = Object.keys(votes);
  const counted = options.map((label, option) => ({
    option,
    label,
    voterIds: voters.filter(id => votes[id] === option),
  }));
  const most = Math.max(1, ...counted.map(({ voterIds }) => voterIds.length));
  return counted.map(line => ({
    ...line,
    share: line.voterIds.length / Math.max(1, voters.length),
    isLeading: line.voterIds.length === most,
  }));
}

export type PollLine = ReturnType<typeof tallyPoll>[number];

export const leadingOptions = (poll: Pick<Poll, 'options' | 'votes'>) =>
  tallyPoll(poll)
    .filter(({ isLeading }) => isLeading)
    .map(({ option }) => option);

/** Who may close a poll early and break its tie: its creator, or the group's owner once they have left. */
export const pollKeeperId = (
  { creatorId }: Pick<Poll, 'creatorId'>,
  { memberIds, ownerId }: Pick<Group, 'memberIds' | 'ownerId'>,
) => (memberIds.includes(creatorId) ? creatorId : ownerId);
