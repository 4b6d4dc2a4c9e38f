import { sumBy, uniq } from 'es-toolkit';
import { MoneyError } from './MoneyError';

export interface Portion {
  userId: string;
  amount: number;
}

interface Bill {
  total: number;
  tipPct: number;
  creatorId: string;
}

interface SharedItem {
  amount: number;
  userIds: readonly string[];
}

function exactly(amount: number) {
  if (amount > Number.MAX_SAFE_INTEGER) {
    throw new MoneyError('That amount is too large');
  }
  if (!Number.isInteger(amount) || amount < 0) {
    throw new MoneyError('Amounts are whole minor units, and never negative');
  }
  return BigInt(amount);
}

/** The percentage as it was written: 12.35 is 1235/10000, not the nearest binary fraction. */
function asFraction(percent: number) {
  const [mantissa = '', exponent] = percent.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const shift = Number(exponent) - (digits.length - 1) - 2;
  return {
    above: BigInt(digits + '0'.repeat(Math.max(shift, 0))),
    below: BigInt('1' + '0'.repeat(Math.max(-shift, 0))),
  };
}

/** Rounded half up, once. */
export function tipOn(total: number, tipPct: number): number {
  if (!Number.isFinite(tipPct) || tipPct < 0) {
    throw new MoneyError('The tip must be a percentage, and not negative');
  }
  const { above, below } = asFraction(tipPct);
  return Number((2n * exactly(total) * above + below) / (2n * below));
}

/** What each person had, in units so small that every item divides evenly. */
function weigh(items: readonly SharedItem[]) {
  const shared = items.map(item => ({ ...item, userIds: uniq(item.userIds) }));
  const headcounts = uniq(shared.map(item => item.userIds.length));
  if (headcounts.includes(0)) {
    throw new MoneyError('An item has nobody. Choose who had it');
  }
  const scale = headcounts.reduce(
    (product, count) => product * BigInt(count),
    1n,
  );
  const weights = new Map<string, bigint>();
  for (const { amount, userIds } of shared) {
    const each = (exactly(amount) * scale) / BigInt(userIds.length);
    userIds.forEach(id => weights.set(id, (weights.get(id) ?? 0n) + each));
  }
  return [...weights];
}

/**
 * Shares the total and its tip in proportion to what each person had. Shares round down, once, and
 * the remainder goes to the creator, or to the first person if the creator did not eat.
 */
export function splitByItems({
  total,
  tipPct,
  items,
  creatorId,
}: Bill & { items: readonly SharedItem[] }): Portion[] {
  const due = exactly(total + tipOn(total, tipPct));
  const weights = weigh(items);
  const everything = weights.reduce((sum, [, weight]) => sum + weight, 0n);
  if (everything === 0n) {
    throw new MoneyError('Add at least one item with a price');
  }
  const shares = weights.map(([userId, weight]) => ({
    userId,
    amount: Number((due * weight) / everything),
  }));
  const remainder = Number(due) - sumBy(shares, share => share.amount);
  const taker = shares.find(share => share.userId === creatorId) ?? shares[0];
  return shares.map(share =>
    share === taker ? { ...share, amount: share.amount + remainder } : share,
  );
}

export function splitEqually({
  userIds,
  ...bill
}: Bill & { userIds: readonly string[] }): Portion[] {
  if (userIds.length === 0) {
    throw new MoneyError('Choose at least one person');
  }
  return splitByItems({ ...bill, items: [{ amount: 1, userIds }] });
}
