import type { Message } from '../../../domain';
import { deleteMessage } from '../../api/chat';
import { Dialog } from '../../components';
import { useRequest } from '../../store';

type Props = { message: Message | undefined; onClose(): void };

export function DeleteMessageDialog({ message, onClose }: Props) {
  const deleting = useRequest(deleteMessage);

  async function erase({ groupId, id }: Message) {
    if (!(await deleting.run({ groupId, messageId: id })).problem) {
      onClose();
    }
  }

  return (
    <Dialog
      visible={message !== undefined}
      destructive
      icon="trash-outline"
      title="Delete this message?"
      message="It goes from everyone’s chat."
      confirmLabel="Delete"
      error={deleting.problem?.message}
      onConfirm={() => message && erase(message)}
      onClose={onClose}
      onHidden={deleting.clearProblem}
    />
  );
}
