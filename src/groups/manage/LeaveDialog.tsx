import { useState } from 'react';
import { peopleIn, type Group } from '../../../domain';
import { RequestDialog, toast } from '../../components';
import { useAction, useUserId } from '../../store';
import { SuccessorPicker } from './SuccessorPicker';

type Props = { group: Group; visible: boolean; onClose(): void };

function consequenceOf({ ownerId, memberIds }: Group, userId: string) {
  if (ownerId !== userId) {
    return 'You’ll need an invite to come back.';
  }
  return memberIds.length > 1
    ? 'Pick who takes over as owner.'
    : 'You’re the only one here, so the group and its votes will be deleted.';
}

export function LeaveDialog({ group, ...dialog }: Props) {
  const userId = useUserId();
  const { run } = useAction('leaveGroup');
  const [pickedId, setPickedId] = useState<string>();
  const isOwner = group.ownerId === userId;
  const candidates = isOwner
    ? peopleIn(group).filter(({ id }) => id !== userId)
    : [];
  const successor = candidates.find(
    ({ id }) => id === pickedId || candidates.length === 1,
  );

  return (
    <RequestDialog
      {...dialog}
      destructive
      icon="exit-outline"
      title={`Leave ${group.name}?`}
      message={consequenceOf(group, userId)}
      confirmLabel={candidates.length > 0 ? 'Hand over and leave' : 'Leave'}
      confirmDisabled={candidates.length > 0 && !successor}
      request={() => run({ groupId: group.id, successorId: successor?.id })}
      onDone={() => isOwner && toast(`You left ${group.name}`)}
    >
      {candidates.length > 0 && (
        <SuccessorPicker
          people={candidates}
          pickedId={successor?.id}
          onPick={setPickedId}
        />
      )}
    </RequestDialog>
  );
}
