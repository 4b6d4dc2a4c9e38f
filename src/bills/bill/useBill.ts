import {
  withPayments,
  type Group,
  type Payment,
  type Split,
  type SplitKey,
} from '../../../domain';
import { paymentsFeed, splitFeed } from '../../api/bills';
import { useGroup } from '../../groups/useGroup';
import { gather, useFeed, type Source } from '../../store';

export interface Bill {
  group: Group;
  split: Split;
  payments: Payment[];
}

/** A split with its paid marks laid over it, so that a mark shows without waiting for the server's copy. */
export function useBill(key: SplitKey): Source<Bill | null> {
  const source = gather({
    group: useGroup(key.groupId),
    split: useFeed(splitFeed(key)),
  });
  const payments = useFeed(paymentsFeed(key)).data ?? [];
  if (!source.data) {
    return { ...source, data: source.data };
  }
  const { group, split } = source.data;
  const shares = withPayments(split.shares, payments);
  return { ...source, data: { group, payments, split: { ...split, shares } } };
}
