import { useEffect, useRef, useState } from 'react';
import type { Payment, SplitKey } from '../../../domain';
import { paymentsFeed } from '../../api/bills';
import { useFeed } from '../../store';

/** Shows a mark at once, and takes it back unless `save` succeeds. Marks are saved in the order made. */
export type ShowMark = (
  mark: Payment,
  save: () => Promise<boolean>,
) => Promise<boolean>;

/** A split's paid marks, led by those of mine that the server has yet to report. */
export function usePayments(key: SplitKey) {
  const stored = useFeed(paymentsFeed(key)).data;
  const [mine, setMine] = useState<Payment[]>([]);
  const saving = useRef(new Set<Payment>()).current;
  const lastInLine = useRef(Promise.resolve(true));

  // A save can be answered before the listener has heard of it, so a mark stays until the listener next speaks.
  useEffect(() => {
    setMine(marks => marks.filter(mark => saving.has(mark)));
  }, [saving, stored]);

  const showMark: ShowMark = async (mark, save) => {
    saving.add(mark);
    setMine(marks => [mark, ...marks]);
    lastInLine.current = lastInLine.current.then(save);
    const isSaved = await lastInLine.current;
    saving.delete(mark);
    if (!isSaved) {
      setMine(marks => marks.filter(each => each !== mark));
    }
    return isSaved;
  };

  return { payments: [...mine, ...(stored ?? [])], showMark };
}
