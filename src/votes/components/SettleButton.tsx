import type { Vote } from '../../../domain';
import { Button } from '../../components';
import { voteKeyOf } from '../voteKeyOf';
import { ConfirmAction } from './ConfirmAction';

interface Props {
  vote: Vote;
  /** What will happen. */
  message: string;
  grow?: boolean;
}

export function SettleButton({ vote, message, grow }: Props) {
  return (
    <ConfirmAction
      action="settleVote"
      input={voteKeyOf(vote)}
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
    </ConfirmAction>
  );
}
