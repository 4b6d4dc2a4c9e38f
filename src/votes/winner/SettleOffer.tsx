import {
  candidatesAfterClose,
  type Vote,
  type VoteResult,
} from '../../../domain';
import { Card, IconCircle, ListRow } from '../../components';
import { Countdown, useHasPassed } from '../../time';
import { SettleButton } from '../components/SettleButton';
import { settlingWords } from '../results/endingWords';

interface Props {
  vote: Vote;
  result: VoteResult;
  winner: string;
  endsAt: number;
}

/** The second chance to draw lots, just after a tied close. */
export function SettleOffer({ vote, result, winner, endsAt }: Props) {
  const count = candidatesAfterClose(vote).length;
  return (
    !useHasPassed(endsAt) && (
      <Card padding="md">
        <ListRow
          leading={<IconCircle dish="dice" />}
          title={
            result.ballotCount > 0
              ? `${count} places tied`
              : 'Nothing between them'
          }
          subtitle="Rather leave it to luck?"
          trailing={<Countdown deadline={endsAt} />}
        />
        <SettleButton
          vote={vote}
          message={`${settlingWords(result, count, winner)} The draw replaces this result.`}
        />
      </Card>
    )
  );
}
