import type { Vote } from '../../../domain';
import { Button, toast } from '../../components';
import { useAction } from '../../store';
import { voteKeyOf } from '../voteKeyOf';

export function NudgeButton({ vote }: { vote: Vote }) {
  const nudging = useAction('nudge');

  async function nudge() {
    const { problem } = await nudging.run(voteKeyOf(vote));
    toast(problem?.message ?? 'Nudge sent', problem && { tone: 'error' });
  }

  return (
    <Button
      small
      variant="tinted"
      label={vote.nudge ? 'Nudged' : 'Nudge'}
      disabled={vote.nudge !== undefined}
      onPress={nudge}
    />
  );
}
