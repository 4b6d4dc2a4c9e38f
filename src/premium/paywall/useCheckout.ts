import { useState } from 'react';
import { type ProductId, refusals } from '../../../domain';
import { useServices } from '../../context/ServicesContext';
import type { Receipt } from '../../services/billing';
import { useAppDispatch, useAppSelector } from '../../store';
import { redeemReceipts } from '../receipts';

type Setback = { tone: 'error' | 'info'; message: string };

const NOTHING_IN_FORCE = 'We found no live subscription on this store account.';

/** Buying, restoring and finishing all fetch receipts and redeem them. Each resolves with whether a subscription is now in force. */
export function useCheckout() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const unanswered = useAppSelector(state => state.receipts.unanswered);
  const [isBusy, setBusy] = useState(false);
  const [setback, setSetback] = useState<Setback>();

  async function checkOut(fetching: () => Promise<Receipt[] | undefined>) {
    setBusy(true);
    setSetback(undefined);
    const receipts = await fetching().catch(() =>
      setSetback({ tone: 'error', message: refusals.storeFailed }),
    );
    const outcome = receipts ? await dispatch(redeemReceipts(receipts)) : null;
    if (outcome?.problem) {
      setSetback({ tone: 'error', message: outcome.problem.message });
    } else if (outcome && !outcome.reply.isInForce) {
      setSetback({ tone: 'info', message: NOTHING_IN_FORCE });
    }
    setBusy(false);
    return outcome?.reply?.isInForce ?? false;
  }

  return {
    isBusy,
    setback,
    /** The store has been paid and the server has not heard, so buying again would charge twice. */
    isUnfinished: unanswered.length > 0 && !isBusy,
    buy: (product: ProductId, groupId?: string) =>
      checkOut(async () => {
        const receipt = await billing.purchase(product, groupId);
        return receipt ? [receipt] : undefined;
      }),
    restore: () => checkOut(() => billing.restore()),
    finish: () => checkOut(async () => unanswered),
  };
}
