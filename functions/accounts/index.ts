import type { Feature } from '../core/feature';
import { openAccount } from './openAccount';
import { redeemSignInLink } from './redeemSignInLink';
import { sendSignInLink } from './sendSignInLink';
import { signInPage } from './signInPage';

export const accounts: Feature = {
  actions: [openAccount, sendSignInLink, redeemSignInLink],
  pages: [signInPage],
};
