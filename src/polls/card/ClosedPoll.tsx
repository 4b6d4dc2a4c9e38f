import { tallyPoll, type Group, type Poll } from '../../../domain';
import { Stack, Text } from '../../components';
import { FollowUpButton } from './FollowUpButton';
import { OptionBar } from './OptionBar';
import { TieBreak } from './TieBreak';

/** Drawn from the poll alone, so an old one costs a single read. */
export function ClosedPoll({ group, poll }: { group: Group; poll: Poll }) {
  const lines = tallyPoll(poll);
  const winner = lines.find(({ option }) => option === poll.winner);
  const leaders = lines.filter(({ isLeading }) => isLeading);

  return (
    <>
      <Stack role="list" aria-label={poll.question} gap="sm">
        {lines.map(line => (
          <OptionBar
            key={line.option}
            group={group}
            line={line}
            isWinner={line === winner}
          />
        ))}
      </Stack>
      {winner && <FollowUpButton poll={poll} winner={winner.label} />}
      {!winner && leaders.length > 0 && (
        <TieBreak group={group} poll={poll} tied={leaders} />
      )}
      {leaders.length === 0 && <Text tone="muted">Nobody answered.</Text>}
    </>
  );
}
