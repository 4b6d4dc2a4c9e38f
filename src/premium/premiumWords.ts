import moment from 'moment';
import {
  isInForce,
  personIn,
  productTerms,
  type Entitlement,
  type Group,
} from '../../domain';

export const tierNames = { premium: 'Premium', group: 'Group Premium' };
export const periodNames = { month: 'Monthly', year: 'Yearly' };

export const dateWords = (at: number | null | undefined) =>
  moment(at).format('D\u00a0MMM\u00a0YYYY');

export function entitlementWords(entitlement: Entitlement, now: number) {
  const end = dateWords(entitlement.expiresAt);
  if (!isInForce(entitlement, now)) {
    return `Ended ${dateWords(Math.min(entitlement.expiresAt, now))}`;
  }
  return entitlement.status === 'grace'
    ? `Your payment didn’t go through. Update it with the store by ${end}.`
    : `${periodNames[productTerms[entitlement.product].period]}, until ${end}`;
}

export function groupCoverWords(group: Group, userId: string) {
  const payerId = group.groupPremiumPayerId;
  const payer =
    payerId === userId ? 'you' : personIn(group, payerId ?? '').name;
  return `Paid for by ${payer} until ${dateWords(group.groupPremiumUntil)}`;
}
