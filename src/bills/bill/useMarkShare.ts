import { personIn } from '../../../domain';
import { markOwnShare } from '../../api/bills';
import { toast } from '../../components';
import { useAction, useRequest, useUserId } from '../../store';
import type { Bill } from './useBill';

/** Marks a share paid or unpaid, and offers to undo it. */
export function useMarkShare({ group, split, showMark }: Bill) {
  const myId = useUserId();
  const asDebtor = useRequest(markOwnShare);
  const asPayee = useAction('markShare');

  async function send(userId: string, paid: boolean) {
    const { run } = userId === myId ? asDebtor : asPayee;
    const { problem } = await run({
      groupId: group.id,
      splitId: split.id,
      userId,
      paid,
    });
    if (problem) {
      toast(problem.message, { tone: 'error' });
    }
    return !problem;
  }

  const save = (userId: string, paid: boolean) =>
    showMark({ userId, paid, markedBy: myId }, () => send(userId, paid));

  return async (userId: string, paid: boolean) => {
    if (await save(userId, paid)) {
      const whose =
        userId === myId ? 'Your' : `${personIn(group, userId).name}’s`;
      toast(`${whose} share is marked ${paid ? 'paid' : 'unpaid'}`, {
        action: { label: 'Undo', onPress: () => save(userId, !paid) },
      });
    }
  };
}
