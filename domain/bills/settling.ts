import { sumBy } from 'es-toolkit';
import type { Payment, Share, Split } from './records';

type Debts = Pick<Split, 'creatorId' | 'shares'>;

const unpaid = (shares: Share[]) => shares.filter(share => !share.paid);

export const withPayments = (shares: Share[], payments: Payment[]): Share[] =>
  shares.map(share => ({
    ...share,
    paid:
      payments.find(({ userId }) => userId === share.userId)?.paid ??
      share.paid,
  }));

/** The fields of a split that follow from its shares and from who is in the group. */
export function settlementOf(
  { creatorId, shares }: Debts,
  memberIds: string[],
) {
  const owing = unpaid(shares).map(share => share.userId);
  const isSettled = owing.length === 0;
  return {
    isSettled,
    openFor: isSettled
      ? []
      : [creatorId, ...owing].filter(id => memberIds.includes(id)),
  };
}

export interface Stake {
  kind: 'owes' | 'hasPaid' | 'isOwed' | 'settled' | 'onlooker';
  amount: number;
}

/** What a split means for one person, and the amount that matters to them. */
export function stakeIn({ creatorId, shares }: Debts, userId: string): Stake {
  const outstanding = sumBy(unpaid(shares), share => share.amount);
  const own = shares.find(share => share.userId === userId);
  if (userId === creatorId && outstanding > 0) {
    return { kind: 'isOwed', amount: outstanding };
  }
  if (userId !== creatorId && own && own.amount > 0) {
    return { kind: own.paid ? 'hasPaid' : 'owes', amount: own.amount };
  }
  return {
    kind: outstanding > 0 ? 'onlooker' : 'settled',
    amount: sumBy(shares, share => share.amount),
  };
}

export const canDeleteSplit = (
  { creatorId }: Pick<Split, 'creatorId'>,
  { ownerId }: { ownerId: string },
  userId: string,
) => userId === creatorId || userId === ownerId;
