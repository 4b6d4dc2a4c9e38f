import { accountRefusals } from './accounts/requests';
import { billRefusals } from './bills/requests';
import { chatRefusals } from './chat/refusals';
import { groupRefusals } from './groups/requests';
import { placeRefusals } from './places/requests';
import { planRefusals } from './plans/requests';
import { pollRefusals } from './polls/requests';
import { premiumRefusals } from './premium/requests';
import { safetyRefusals } from './safety/requests';
import { visitRefusals } from './visits/requests';
import { voteRefusals } from './votes/requests';

/** Every reason for saying no, in the words that people read. */
export const refusals = {
  offline: 'You’re offline. Try again when you’re connected.',
  unreachable: 'We couldn’t reach Tallyfork. Try again in a moment.',
  signedOut: 'You’ve been signed out. Sign in again to carry on.',
  notAllowed: 'You don’t have access to this.',
  notFound: 'This is no longer here.',
  badRequest: 'Something in there doesn’t look right.',
  tooOften: 'That’s a lot of tries. Take a break and come back to it.',
  ...accountRefusals,
  ...groupRefusals,
  ...placeRefusals,
  ...billRefusals,
  ...chatRefusals,
  ...planRefusals,
  ...pollRefusals,
  ...premiumRefusals,
  ...safetyRefusals,
  ...visitRefusals,
  ...voteRefusals,
};

export type RefusalReason = keyof typeof refusals;

export class Refusal extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string = refusals[reason]) {
    super(message);
    this.reason = reason;
  }
}
