import { z } from 'zod';
import { idSchema, type Done } from '../core';
import { providers, type Face } from './records';
import { emailSchema, SIGN_IN_LINK_MINUTES } from './signInLink';

const mailedLinkSchema = z.object({
  token: idSchema,
  /** The address that the phone expects. A link for any other stays unspent. */
  email: emailSchema.optional(),
});

interface MailedLinkReply {
  email: string;
  customToken?: string;
}

export const accountRequests = {
  openAccount: z.object({
    /** Apple tells the name to the phone alone. Only a new account takes it. */
    displayName: z.string().max(1000).optional(),
  }),
  checkSignIn: z.object({}),
  sendSignInLink: z.object({ email: emailSchema }),
  redeemSignInLink: mailedLinkSchema,
  /** For someone signed in: adds the address as a way in, or proves again that it is theirs. */
  confirmEmail: mailedLinkSchema,
  removeSignInMethod: z.object({ provider: z.enum(providers) }),
  signOutOtherDevices: z.object({ deviceId: idSchema }),
  deleteAccount: z.object({}),
};

export interface AccountReplies {
  openAccount: Face & { isOnboarded: boolean };
  checkSignIn: { isRecent: boolean };
  sendSignInLink: Done;
  redeemSignInLink: MailedLinkReply;
  confirmEmail: MailedLinkReply;
  removeSignInMethod: Done;
  signOutOtherDevices: { customToken: string };
  deleteAccount: Done;
}

export const accountRefusals = {
  providerRefused:
    'That sign-in didn’t go through. Try again, or pick another way.',
  otherMethod:
    'That address already has an account. Sign in the way you did before.',
  identityTaken:
    'That sign-in belongs to another Tallyfork account. Nothing has changed.',
  notThisAccount:
    'That isn’t the sign-in linked to this account. Try the one you use here.',
  lastMethod:
    'That’s your only way to sign in. Add another before you remove it.',
  signInTooOld:
    'It’s been a while since you signed in. Confirm it’s you first.',
  mailNotSent: 'We couldn’t send the email. Check the address and try again.',
  linkNotValid: `This link has been used or has expired. Each one works once, for ${SIGN_IN_LINK_MINUTES} minutes.`,
};
