import { maxBy } from 'es-toolkit';
import type { Entitlement } from './records';

type Term = Pick<Entitlement, 'status' | 'expiresAt'>;

/** Grace counts. A subscription ends on time even if the store never says so. */
export const isInForce = ({ status, expiresAt }: Term, now: number) =>
  status !== 'expired' && expiresAt > now;

export const longestInForce = <Held extends Term>(held: Held[], now: number) =>
  maxBy(
    held.filter(term => isInForce(term, now)),
    term => term.expiresAt,
  );

/** In whole percent, rounded down so that the paywall never promises too much. */
export const yearlySaving = (monthlyPrice: number, yearlyPrice: number) =>
  Math.max(0, Math.floor(100 - (100 * yearlyPrice) / (12 * monthlyPrice)));
