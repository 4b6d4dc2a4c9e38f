import type { Message } from '../../../domain';
import { deleteMessage } from '../../api/chat';
import { RequestDialog } from '../../components';
import { useRequest } from '../../store';

type Props = { message: Message | undefined; onClose(): void };

export function DeleteMessageDialog({ message, onClose }: Props) {
  const { run } = useRequest(deleteMessage);

  return (
    <RequestDialog
      visible={message !== undefined}
      destructive
      icon="trash-outline"
      title="Delete this message?"
      message="It goes from everyone’s chat."
      confirmLabel="Delete"
      request={() =>
        message && run({ groupId: message.groupId, messageId: message.id })
      }
      onClose={onClose}
    />
  );
}
