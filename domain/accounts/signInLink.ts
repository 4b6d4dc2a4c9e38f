import { z } from 'zod';
import { MINUTE } from '../core';

export const SIGN_IN_LINK_MINUTES = 15;
export const SIGN_IN_LINK_LIFETIME = SIGN_IN_LINK_MINUTES * MINUTE;

const NOT_AN_ADDRESS = 'That doesn’t look like an email address';

/** Ignores case, surrounding spaces, full-width forms and the invisible marks that come with a paste. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(text => text.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address')
  .max(254, NOT_AN_ADDRESS)
  .regex(z.regexes.html5Email, NOT_AN_ADDRESS)
  .regex(/@.+\../, NOT_AN_ADDRESS);

export const signInPath = (token: string) => `/s/${token}`;

/** The token in a sign-in link, whether it came by the web address or by the app's own scheme. */
export const readSignInToken = (url: string) =>
  /\/s\/([\w-]{1,512})\/?(?:[?#]|$)/.exec(url)?.[1];
