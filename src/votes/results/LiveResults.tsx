import {
  countVote,
  deciderOf,
  stillToVote,
  tieAtTop,
  tieBreakWords,
  type Ballot,
  type BallotCard,
  type Group,
  type Vote,
} from '../../../domain';
import { Card, Divider, Header, Notice, Screen } from '../../components';
import { PermissionOffer } from '../../notifications/PermissionOffer';
import { GoogleCredit, placeName } from '../../places';
import { useIsOnline, useUserId } from '../../store';
import { Countdown } from '../../time';
import { TooLateNotice } from '../components/TooLateNotice';
import type { MyBallot } from '../useMyBallot';
import { useVotePlace } from '../useVotePlace';
import { MyBallotRow } from './MyBallotRow';
import { Standings } from './Standings';
import { StarterButtons } from './StarterButtons';
import { Turnout } from './Turnout';

interface Props {
  vote: Vote;
  group: Group;
  cards: BallotCard[];
  ballots: Ballot[];
  mine: MyBallot;
  /** Voting has ended, and the result is still to come. */
  isOver: boolean;
  tooLate: string | undefined;
  onVote(): void;
}

export function LiveResults({
  vote,
  group,
  cards,
  ballots,
  mine,
  isOver,
  tooLate,
  onVote,
}: Props) {
  const isOnline = useIsOnline();
  const isDecider = deciderOf({ vote, group }) === useUserId();
  const count = countVote({ mode: vote.mode, places: cards, ballots });
  const tie = tieAtTop(count);
  const leader = placeName(useVotePlace(vote, count.standings[0]?.placeId));
  const wait = isOnline
    ? 'Counting the ballots…'
    : 'You’ll see the winner when you’re back online.';

  return (
    <Screen
      header={
        <Header
          title="Live results"
          subtitle={group.name}
          right={<Countdown deadline={vote.deadline} />}
        />
      }
      footer={
        isDecider &&
        !isOver && (
          <StarterButtons
            vote={vote}
            count={count}
            leader={leader}
            awaitedCount={stillToVote(vote, ballots).length}
          />
        )
      }
    >
      {(isOver || mine.problem?.reason === 'voteClosed') && (
        <TooLateNotice message={tooLate ?? wait} />
      )}
      <Card gap="sm" padding="md">
        <Turnout vote={vote} group={group} ballots={ballots} isOver={isOver} />
        <Divider />
        <MyBallotRow mine={mine} onVote={isOver ? undefined : onVote} />
      </Card>
      <Standings vote={vote} count={count} preview={5} />
      {tie && !isOver && (
        <Notice
          icon="git-compare"
          title={`${tie.placeIds.length} places are tied.`}
          message={`If the vote ends now, ${leader} wins: ${tieBreakWords[tie.tieBreak]}.`}
        />
      )}
      {!isOver && (
        <PermissionOffer
          title="No need to wait here."
          message="We’ll tell you where you’re eating as soon as it’s decided."
        />
      )}
      <GoogleCredit />
    </Screen>
  );
}
