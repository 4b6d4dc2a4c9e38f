import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import { Refusal, type RefusalReason } from '../../domain';
import type { Backend } from '../services';
import type { Provider, ProviderProof } from '../services/identity';

const reasonsByCode: Record<string, RefusalReason> = {
  [AuthErrorCodes.NEED_CONFIRMATION]: 'otherMethod',
  [AuthErrorCodes.INVALID_IDP_RESPONSE]: 'providerRefused',
  [AuthErrorCodes.USER_DISABLED]: 'notAllowed',
};

const credentialOf = (
  provider: Provider,
  { idToken, rawNonce }: ProviderProof,
) =>
  provider === 'apple'
    ? new OAuthProvider('apple.com').credential({ idToken, rawNonce })
    : GoogleAuthProvider.credential(idToken);

export async function signInWithProof(
  { auth }: Backend,
  provider: Provider,
  proof: ProviderProof,
) {
  try {
    await signInWithCredential(auth, credentialOf(provider, proof));
  } catch (error) {
    const reason = error instanceof FirebaseError && reasonsByCode[error.code];
    throw reason ? new Refusal(reason) : error;
  }
}

export const signInWithToken = ({ auth }: Backend, customToken: string) =>
  signInWithCustomToken(auth, customToken);

export const endSignIn = ({ auth }: Backend) => signOut(auth);

export const signedInEmail = ({ auth }: Backend) => auth.currentUser?.email;
