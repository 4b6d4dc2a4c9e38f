import { personIn, type Group } from '../../../domain';
import { Button, EmptyState, ProblemNotice } from '../../components';
import { useAction, useUserId } from '../../store';

export function ExpiredInvite({ group }: { group: Group }) {
  const isOwner = useUserId() === group.ownerId;
  const { run, problem } = useAction('renewInvite');
  return (
    <EmptyState
      compact
      dish="letter"
      title="The invite has expired"
      hint={
        isOwner
          ? 'Codes last a week. Make a new one to bring more people in.'
          : `Ask ${personIn(group, group.ownerId).name} for a new code to bring more people in.`
      }
    >
      <ProblemNotice problem={problem} />
      {isOwner && (
        <Button
          small
          label="New code"
          icon="refresh"
          onPress={() => run({ groupId: group.id })}
        />
      )}
    </EmptyState>
  );
}
