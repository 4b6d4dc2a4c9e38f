import type { Group, Person } from '../../../domain';
import { RequestDialog, toast } from '../../components';
import { useAction } from '../../store';

type Props = { group: Group; person: Person | undefined; onClose(): void };

export function RemoveDialog({ group, person, onClose }: Props) {
  const { run } = useAction('removeMember');

  return (
    <RequestDialog
      visible={person !== undefined}
      destructive
      icon="person-remove-outline"
      title={person ? `Remove ${person.name}?` : ''}
      message={`They lose access to ${group.name} at once. The invite code changes too, so they can’t use it to come back.`}
      confirmLabel="Remove"
      request={() => person && run({ groupId: group.id, memberId: person.id })}
      onDone={() => toast(`${person?.name} was removed`)}
      onClose={onClose}
    />
  );
}
