import type { Group } from '../../../domain';
import { RequestDialog, toast } from '../../components';
import { useAction } from '../../store';

type Props = { group: Group; visible: boolean; onClose(): void };

export function DeleteDialog({ group, ...dialog }: Props) {
  const { run } = useAction('deleteGroup');

  return (
    <RequestDialog
      {...dialog}
      destructive
      icon="trash-outline"
      title={`Delete ${group.name}?`}
      message="Its votes and everything else in it go for everyone. This can’t be undone."
      confirmLabel="Delete for everyone"
      request={() => run({ groupId: group.id })}
      onDone={() => toast(`${group.name} was deleted`)}
    />
  );
}
