import { MINUTE } from '../core';
import { isDinnerOver, whoIsComing } from '../dinners/attendance';
import type { Dinner } from '../dinners/records';
import type { Group } from '../groups/records';
import type { RefusalReason } from '../refusals';
import type { Vote } from './records';
import { candidatesAfterClose } from './ties';

const SETTLE_WINDOW = 10 * MINUTE;

/** What the starter's powers depend on. The app shows a button by the same rule that the server obeys it by. */
export interface VoteState {
  vote: Vote;
  group: Pick<Group, 'ownerId' | 'memberIds'>;
  /** An unplanned dinner has no record until its vote has a winner. */
  dinner?: Dinner | null;
  now: number;
}

/** Who closes, settles and switches: the starter, or the owner once the starter has left. */
export const deciderOf = ({
  vote,
  group,
}: Pick<VoteState, 'vote' | 'group'>) =>
  group.memberIds.includes(vote.starterId) ? vote.starterId : group.ownerId;

/** When the offer to settle a tied close ends. Undefined when there is nothing left to draw. */
export const settleOfferEndsAt = (vote: Vote) =>
  vote.result && !vote.draw && candidatesAfterClose(vote).length > 1
    ? vote.result.closedAt + SETTLE_WINDOW
    : undefined;

/** What stops a tied close from being settled. */
export function obstacleToSettling({
  vote,
  dinner,
  now,
}: VoteState): RefusalReason | undefined {
  const endsAt = settleOfferEndsAt(vote);
  if (endsAt === undefined) {
    return undefined;
  }
  if (dinner && whoIsComing(dinner).length > 0) {
    return 'someoneOnTheWay';
  }
  return now >= endsAt ? 'tooLateToSettle' : undefined;
}

/** The best-placed of those that have not had their turn. */
export const runnerUpOf = ({ result, winnerPlaceId, passedOver }: Vote) =>
  result?.standings.find(
    ({ placeId }) => placeId !== winnerPlaceId && !passedOver.includes(placeId),
  )?.placeId;

/** A planned dinner moves on from its vote when it is called off, or is given another place. */
export const isSuperseded = ({ vote, dinner }: VoteState) =>
  Boolean(
    vote.eventId &&
    vote.winnerPlaceId &&
    dinner &&
    (dinner.isSkipped || dinner.voteId !== vote.id),
  );

export const canClose = (state: VoteState, userId: string) =>
  deciderOf(state) === userId && state.vote.status === 'open';

export const canSettle = (state: VoteState, userId: string) =>
  canClose(state, userId) ||
  (deciderOf(state) === userId &&
    settleOfferEndsAt(state.vote) !== undefined &&
    !isSuperseded(state) &&
    !obstacleToSettling(state));

export const canSwitch = (state: VoteState, userId: string) =>
  deciderOf(state) === userId &&
  runnerUpOf(state.vote) !== undefined &&
  !isSuperseded(state) &&
  !(state.dinner && isDinnerOver(state.dinner, state.now));
