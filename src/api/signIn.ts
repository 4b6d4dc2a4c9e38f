import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  GoogleAuthProvider,
  linkWithCredential,
  OAuthProvider,
  reauthenticateWithCredential,
  signInWithCredential,
  signInWithCustomToken,
  signOut,
  unlink,
} from 'firebase/auth';
import { Refusal, type AuthMethod, type RefusalReason } from '../../domain';
import type { Backend } from '../services';
import type { Provider, ProviderProof } from '../services/identity';
import { callServer } from './callServer';

const reasonsByCode: Record<string, RefusalReason> = {
  [AuthErrorCodes.NEED_CONFIRMATION]: 'otherMethod',
  [AuthErrorCodes.INVALID_IDP_RESPONSE]: 'providerRefused',
  [AuthErrorCodes.USER_DISABLED]: 'notAllowed',
  [AuthErrorCodes.CREDENTIAL_ALREADY_IN_USE]: 'identityTaken',
  [AuthErrorCodes.EMAIL_EXISTS]: 'identityTaken',
  [AuthErrorCodes.USER_MISMATCH]: 'notThisAccount',
};

function explain(error: unknown): never {
  const reason = error instanceof FirebaseError && reasonsByCode[error.code];
  throw reason ? new Refusal(reason) : error;
}

function signedInUser({ auth }: Backend) {
  if (!auth.currentUser) {
    throw new Refusal('signedOut');
  }
  return auth.currentUser;
}

const credentialOf = (
  provider: Provider,
  { idToken, rawNonce }: ProviderProof,
) =>
  provider === 'apple'
    ? new OAuthProvider('apple.com').credential({ idToken, rawNonce })
    : GoogleAuthProvider.credential(idToken);

export const signInWithProof = (
  { auth }: Backend,
  provider: Provider,
  proof: ProviderProof,
) => signInWithCredential(auth, credentialOf(provider, proof)).catch(explain);

export const signInAgainWithProof = (
  backend: Backend,
  provider: Provider,
  proof: ProviderProof,
) =>
  reauthenticateWithCredential(
    signedInUser(backend),
    credentialOf(provider, proof),
  ).catch(explain);

const entryFor = ({ auth }: Backend, provider: Provider) =>
  auth.currentUser?.providerData.find(
    ({ providerId }) => providerId === `${provider}.com`,
  );

export async function linkWithProof(
  backend: Backend,
  provider: Provider,
  proof: ProviderProof,
) {
  const user = signedInUser(backend);
  // The SDK remembers a provider that the server has removed, and would refuse to link it again.
  const removed = entryFor(backend, provider);
  if (removed) {
    await unlink(user, removed.providerId);
  }
  await linkWithCredential(user, credentialOf(provider, proof)).catch(explain);
  await callServer(backend, { action: 'openAccount', input: {} });
}

export const appleGrantFor = async (backend: Backend, code: string) => ({
  code,
  idToken: await signedInUser(backend).getIdToken(),
  apiKey: backend.auth.config.apiKey,
});

export const signInWithToken = ({ auth }: Backend, customToken: string) =>
  signInWithCustomToken(auth, customToken);

export const endSignIn = ({ auth }: Backend) => signOut(auth);

export const signedInEmail = ({ auth }: Backend) => auth.currentUser?.email;

export const addressFor = (backend: Backend, method: AuthMethod) =>
  method === 'email'
    ? signedInEmail(backend)
    : entryFor(backend, method)?.email;

/** Tells one sign-in from the next, also of the same person. Undefined while it cannot be known. */
export async function presentSignIn({ auth }: Backend) {
  const token = await auth.currentUser
    ?.getIdTokenResult()
    .catch(() => undefined);
  return token && `${token.claims.sub}/${token.claims.auth_time}`;
}
