import type { Group } from '../../../domain';
import { Dialog, toast } from '../../components';
import { useAction } from '../../store';

type Props = { group: Group; visible: boolean; onClose(): void };

export function DeleteDialog({ group, ...dialog }: Props) {
  const { run, problem, clearProblem } = useAction('deleteGroup');

  async function deleteGroup() {
    if (!(await run({ groupId: group.id })).problem) {
      toast(`${group.name} was deleted`);
    }
  }

  return (
    <Dialog
      {...dialog}
      destructive
      icon="trash-outline"
      title={`Delete ${group.name}?`}
      message="Its votes and everything else in it go for everyone. This can’t be undone."
      confirmLabel="Delete for everyone"
      error={problem?.message}
      onConfirm={deleteGroup}
      onHidden={clearProblem}
    />
  );
}
