import { z } from 'zod';
import { type Done, idSchema } from '../core';
import type { Face } from './records';
import { emailSchema, SIGN_IN_LINK_MINUTES } from './signInLink';

export const accountRequests = {
  openAccount: z.object({
    /** Apple tells the name to the phone alone. Only a new account takes it. */
    displayName: z.string().max(1000).optional(),
  }),
  checkSignIn: z.object({}),
  sendSignInLink: z.object({ email: emailSchema }),
  redeemSignInLink: z.object({
    token: idSchema,
    /** Whom the phone means to sign in. A link for anyone else stays unspent. */
    email: emailSchema.optional(),
  }),
};

export interface AccountReplies {
  openAccount: Face & { isOnboarded: boolean };
  checkSignIn: Done;
  sendSignInLink: Done;
  redeemSignInLink: { email: string; customToken?: string };
}

export const accountRefusals = {
  providerRefused:
    'That sign-in didn’t go through. Try again, or pick another way.',
  otherMethod:
    'That address already has an account. Sign in the way you did before.',
  mailNotSent: 'We couldn’t send the email. Check the address and try again.',
  linkNotValid: `This link has been used or has expired. Each one works once, for ${SIGN_IN_LINK_MINUTES} minutes.`,
};
