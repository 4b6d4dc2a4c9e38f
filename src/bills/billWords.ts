import {
  formatAmount,
  personIn,
  stakeIn,
  type Group,
  type PaymentApp,
  type Split,
} from '../../domain';

/** What a split means for this person: "You owe Jonas" and "$36.66". */
export function stakeWords(split: Split, group: Group, userId: string) {
  const { kind, amount } = stakeIn(split, userId);
  const payee = personIn(group, split.creatorId).name;
  const headlines = {
    owes: `You owe ${payee}`,
    hasPaid: `You paid ${payee}`,
    isOwed: 'You are owed',
    settled: 'All settled',
    onlooker: `${payee} paid`,
  };
  return {
    kind,
    headline: headlines[kind],
    figure: formatAmount(amount, split.currency),
  };
}

export const paidCount = ({ shares }: Split) =>
  shares.filter(share => share.paid).length;

export const progressWords = (split: Split) =>
  `${paidCount(split)} of ${split.shares.length} settled`;

export const itemTitle = (name: string, index: number) =>
  name.trim() || `Item ${index + 1}`;

/** A payment name as its app writes it. */
export const handleWords = (app: PaymentApp, name: string) =>
  app === 'venmo' ? `@${name}` : `paypal.me/${name}`;
