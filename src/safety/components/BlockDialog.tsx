import type { Person } from '../../../domain';
import { blockPerson } from '../../api/safety';
import { Dialog, toast } from '../../components';
import { useRequest, useUserId } from '../../store';

export type Author = Pick<Person, 'id' | 'name'>;

type Props = { author: Author | undefined; onClose(): void };

export function BlockDialog({ author, onClose }: Props) {
  const userId = useUserId();
  const { run, problem, clearProblem } = useRequest(blockPerson);

  async function block() {
    if (author && !(await run(userId, author)).problem) {
      onClose();
      toast(`${author.name} is blocked`);
    }
  }

  return (
    <Dialog
      visible={author !== undefined}
      destructive
      icon="ban-outline"
      title={author ? `Block ${author.name}?` : ''}
      message="You won’t see their messages or reviews, and they won’t be told. Their votes still count. You can unblock them in Profile."
      confirmLabel="Block"
      error={problem?.message}
      onConfirm={block}
      onClose={onClose}
      onHidden={clearProblem}
    />
  );
}
