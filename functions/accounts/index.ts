import type { Feature } from '../core/feature';
import { checkSignIn } from './checkSignIn';
import { openAccount } from './openAccount';
import { redeemSignInLink } from './redeemSignInLink';
import { sendSignInLink } from './sendSignInLink';
import { signInPage } from './signInPage';

export const accounts: Feature = {
  actions: [openAccount, checkSignIn, sendSignInLink, redeemSignInLink],
  pages: [signInPage],
};
