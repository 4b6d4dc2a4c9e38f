import { settleCandidates, type Count, type Vote } from '../../../domain';
import { AskFirst, Button, Row } from '../../components';
import { useAction } from '../../store';
import { SettleButton } from '../components/SettleButton';
import { voteKeyOf } from '../voteKeyOf';
import { closingWords, settlingWords } from './endingWords';

interface Props {
  vote: Vote;
  count: Count;
  leader: string;
  awaitedCount: number;
}

export function StarterButtons({ vote, count, leader, awaitedCount }: Props) {
  const closing = useAction('closeVote');
  const cutOff =
    awaitedCount > 0 && count.ballotCount > 0
      ? ` ${awaitedCount === 1 ? '1 person hasn’t' : `${awaitedCount} people haven’t`} voted yet.`
      : '';
  return (
    <Row gap="md">
      <AskFirst
        request={() => closing.run(voteKeyOf(vote))}
        dish="ballot"
        title="Close the vote now?"
        message={closingWords(count, leader) + cutOff}
        confirmLabel="Close the vote"
        cancelLabel="Keep it open"
      >
        {ask => (
          <Button variant="outline" label="Close now" grow onPress={ask} />
        )}
      </AskFirst>
      <SettleButton
        vote={vote}
        message={
          settlingWords(count, settleCandidates(vote, count).length, leader) +
          cutOff
        }
        grow
      />
    </Row>
  );
}
