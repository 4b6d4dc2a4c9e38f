import type { Vote } from '../../../domain';
import { AskFirst, Button } from '../../components';
import { useAction } from '../../store';
import { voteKeyOf } from '../voteKeyOf';

interface Props {
  vote: Vote;
  /** What will happen. */
  message: string;
  grow?: boolean;
}

export function SettleButton({ vote, message, grow }: Props) {
  const settling = useAction('settleVote');

  return (
    <AskFirst
      request={() => settling.run(voteKeyOf(vote))}
      dish="dice"
      title="Settle it now?"
      message={message}
      confirmLabel="Yes, settle it"
      cancelLabel="Not now"
    >
      {ask => (
        <Button
          variant="gradient"
          icon="dice"
          label="Settle It"
          grow={grow}
          onPress={ask}
        />
      )}
    </AskFirst>
  );
}
