import { useState } from 'react';
import type { ProductId } from '../../../domain';
import { problemFor } from '../../api/problems';
import { useServices } from '../../context/ServicesContext';
import type { Receipt } from '../../services/billing';
import { useAppDispatch, useAppSelector } from '../../store';
import { redeemReceipts, type Redemption } from '../receipts';

type Report = { tone: 'error' | 'info' | 'success'; message: string };

function reportOn({ reply, problem }: Redemption): Report {
  if (problem) {
    return { tone: 'error', message: problem.message };
  }
  return reply.isInForce
    ? { tone: 'success', message: 'Your subscription is up to date.' }
    : {
        tone: 'info',
        message: 'We found no live subscription on this store account.',
      };
}

/** Buying, restoring and finishing all fetch receipts and redeem them. Each resolves with whether a subscription is now in force. */
export function useCheckout() {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const unanswered = useAppSelector(state => state.receipts.unanswered);
  const [isBusy, setBusy] = useState(false);
  const [latest, setLatest] = useState<Redemption>();

  async function checkOut(fetching: () => Promise<Receipt[] | undefined>) {
    setBusy(true);
    setLatest(undefined);
    const outcome = await fetching().then(
      receipts => receipts && dispatch(redeemReceipts(receipts)),
      (): Redemption => ({ problem: problemFor('storeFailed') }),
    );
    setLatest(outcome);
    setBusy(false);
    return outcome?.reply?.isInForce ?? false;
  }

  return {
    isBusy,
    report: latest && reportOn(latest),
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
