import type { Group, Person } from '../../../domain';
import { Dialog, toast } from '../../components';
import { useAction } from '../../store';

type Props = { group: Group; person: Person | undefined; onClose(): void };

export function RemoveDialog({ group, person, onClose }: Props) {
  const { run, problem, clearProblem } = useAction('removeMember');

  async function remove({ id, name }: Person) {
    if (!(await run({ groupId: group.id, memberId: id })).problem) {
      onClose();
      toast(`${name} was removed`);
    }
  }

  return (
    <Dialog
      visible={person !== undefined}
      destructive
      icon="person-remove-outline"
      title={person ? `Remove ${person.name}?` : ''}
      message={`They lose access to ${group.name} at once. The invite code changes too, so they can’t use it to come back.`}
      confirmLabel="Remove"
      error={problem?.message}
      onConfirm={() => person && remove(person)}
      onClose={onClose}
      onHidden={clearProblem}
    />
  );
}
