import {
  withPayments,
  type Group,
  type Payment,
  type Split,
  type SplitKey,
} from '../../../domain';
import { splitFeed } from '../../api/bills';
import { useGroup } from '../../groups/useGroup';
import { gather, useFeed, type Source } from '../../store';
import { usePayments, type ShowMark } from './usePayments';

export interface Bill {
  group: Group;
  split: Split;
  payments: Payment[];
  showMark: ShowMark;
}

/** A split with its paid marks laid over it, so that a mark shows without waiting for the server's copy. */
export function useBill(key: SplitKey): Source<Bill | null> {
  const source = gather({
    group: useGroup(key.groupId),
    split: useFeed(splitFeed(key)),
  });
  const { payments, showMark } = usePayments(key);
  if (!source.data) {
    return { ...source, data: source.data };
  }
  const { group, split } = source.data;
  const shares = withPayments(split.shares, payments);
  return {
    ...source,
    data: { group, payments, showMark, split: { ...split, shares } },
  };
}
