import type { Person } from '../../../domain';
import { blockPerson } from '../../api/safety';
import { RequestDialog, toast } from '../../components';
import { useRequest, useUserId } from '../../store';

export type Author = Pick<Person, 'id' | 'name'>;

type Props = { author: Author | undefined; onClose(): void };

export function BlockDialog({ author, onClose }: Props) {
  const userId = useUserId();
  const { run } = useRequest(blockPerson);

  return (
    <RequestDialog
      visible={author !== undefined}
      destructive
      icon="ban-outline"
      title={author ? `Block ${author.name}?` : ''}
      message="You won’t see their messages or reviews, and they won’t be told. Their votes still count. You can unblock them in Profile."
      confirmLabel="Block"
      request={() => author && run(userId, author)}
      onDone={() => toast(`${author?.name} is blocked`)}
      onClose={onClose}
    />
  );
}
