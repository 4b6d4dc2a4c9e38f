import moment from 'moment';
import { paymentLinks, type Split } from '../../../domain';

export function transferFor(
  { payTo, currency, createdAt }: Split,
  amount: number,
) {
  // A Venmo note can be public, so it names neither the place nor the group.
  const note = `Meal on ${moment(createdAt).format('D MMM')}`;
  return { note, links: paymentLinks({ ...payTo, amount, currency, note }) };
}
