import type { Feature } from '../core/feature';
import { checkSignIn } from './checkSignIn';
import { confirmEmail } from './confirmEmail';
import { deleteAccount, finishDeletions } from './deleteAccount';
import { openAccount } from './openAccount';
import { redeemSignInLink } from './redeemSignInLink';
import { removeSignInMethod } from './removeSignInMethod';
import { sendSignInLink } from './sendSignInLink';
import { signInPage } from './signInPage';
import { signOutOtherDevices } from './signOutOtherDevices';

export const accounts: Feature = {
  actions: [
    openAccount,
    checkSignIn,
    sendSignInLink,
    redeemSignInLink,
    confirmEmail,
    removeSignInMethod,
    signOutOtherDevices,
    deleteAccount,
  ],
  chores: [finishDeletions],
  pages: [signInPage],
};
