import {
  candidatesAfterClose,
  deciderOf,
  personIn,
  type Group,
  type Vote,
  type VoteResult,
} from '../../../domain';
import { Card, IconCircle, ListRow } from '../../components';
import { useUserId } from '../../store';
import { Countdown, useHasPassed } from '../../time';
import { SettleButton } from '../components/SettleButton';
import { settlingWords } from '../results/endingWords';
import { useVotePlace } from '../useVotePlace';

interface Props {
  vote: Vote;
  group: Group;
  result: VoteResult;
  winner: string;
  endsAt: number;
}

/** The starter's second chance to draw lots, just after a tied close. The others learn that the winner may yet change. */
export function SettleOffer({ vote, group, result, winner, endsAt }: Props) {
  const candidates = candidatesAfterClose(vote);
  const rival = useVotePlace(
    vote,
    candidates.find(placeId => placeId !== vote.winnerPlaceId),
  );
  const tie =
    candidates.length === 2 && rival.data
      ? `Tied with ${rival.data.name}`
      : `${candidates.length} places tied`;
  const decider = personIn(group, deciderOf({ vote, group }));
  const isMine = decider.id === useUserId();
  return (
    !useHasPassed(endsAt) && (
      <Card padding="md">
        <ListRow
          leading={<IconCircle dish="dice" />}
          title={result.ballotCount > 0 ? tie : 'No clear pick'}
          subtitle={
            isMine
              ? 'Leave it to luck?'
              : `${decider.name} may still draw lots, until someone sets off.`
          }
          trailing={<Countdown deadline={endsAt} />}
        />
        {isMine && (
          <SettleButton
            vote={vote}
            message={`${settlingWords(result, candidates.length, winner)} The draw replaces this result.`}
          />
        )}
      </Card>
    )
  );
}
