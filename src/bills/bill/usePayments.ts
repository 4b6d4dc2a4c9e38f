import { useEffect, useRef, useState } from 'react';
import type { Payment, SplitKey } from '../../../domain';
import { paymentsFeed } from '../../api/bills';
import { useFeed } from '../../store';

/** Shows a mark at once, and takes it back unless `save` succeeds. A share takes one mark at a time. */
export type ShowMark = (
  mark: Payment,
  save: () => Promise<boolean>,
) => Promise<boolean>;

/** A split's paid marks, led by those of mine that the server has yet to report. */
export function usePayments(key: SplitKey) {
  const stored = useFeed(paymentsFeed(key)).data;
  const [mine, setMine] = useState<Payment[]>([]);
  const saving = useRef(new Set<string>()).current;

  // A save can be answered before the listener has heard of it, so a mark stays until the listener next speaks.
  useEffect(() => {
    setMine(marks => marks.filter(({ userId }) => saving.has(userId)));
  }, [saving, stored]);

  const showMark: ShowMark = async (mark, save) => {
    if (saving.has(mark.userId)) {
      return false;
    }
    saving.add(mark.userId);
    setMine(marks => [mark, ...marks]);
    const isSaved = await save();
    saving.delete(mark.userId);
    if (!isSaved) {
      setMine(marks => marks.filter(each => each !== mark));
    }
    return isSaved;
  };

  return { payments: [...mine, ...(stored ?? [])], showMark };
}
