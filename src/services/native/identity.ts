import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {
  GoogleSignin,
  isErrorWithCode,
} from '@react-native-google-signin/google-signin';
import { compact } from 'es-toolkit';
import { Platform } from 'react-native';
import type { Identity, ProviderProof } from '../identity';

export interface IdentitySettings {
  /** OAuth clients of the Firebase project. */
  google: { webClientId: string; iosClientId: string };
  /** For Android: Apple's Services ID, and a return address registered with it. */
  apple: { clientId: string; redirectUri: string };
}

function tokenOrThrow(token: string | null | undefined) {
  if (!token) {
    throw new Error('The provider answered without an ID token.');
  }
  return token;
}

// On both platforms the library makes the nonce, gives Apple its hash and returns it raw.
async function askAppleOnIos(): Promise<ProviderProof> {
  const { identityToken, nonce, fullName } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
  });
  return {
    idToken: tokenOrThrow(identityToken),
    rawNonce: nonce,
    displayName: compact([fullName?.givenName, fullName?.familyName]).join(' '),
  };
}

async function askAppleOnAndroid(
  service: IdentitySettings['apple'],
): Promise<ProviderProof> {
  // Configuring is what draws a new nonce.
  appleAuthAndroid.configure({
    ...service,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.ALL,
  });
  const { id_token, nonce, user } = await appleAuthAndroid.signIn();
  const name = user?.name;
  return {
    idToken: tokenOrThrow(id_token),
    rawNonce: nonce,
    displayName: compact([name?.firstName, name?.lastName]).join(' '),
  };
}

// Android names the cause in the message, and leaves the code unspecified.
const isAppleCancellation = (error: unknown) =>
  isErrorWithCode(error) &&
  (Platform.OS === 'ios'
    ? error.code === appleAuth.Error.CANCELED
    : error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED);

async function askApple(service: IdentitySettings['apple']) {
  try {
    return await (Platform.OS === 'ios'
      ? askAppleOnIos()
      : askAppleOnAndroid(service));
  } catch (error) {
    if (isAppleCancellation(error)) {
      return undefined;
    }
    throw error;
  }
}

async function askGoogle(clients: IdentitySettings['google']) {
  GoogleSignin.configure(clients);
  await GoogleSignin.hasPlayServices();
  const { data } = await GoogleSignin.signIn();
  if (!data) {
    return undefined;
  }
  // Firebase keeps the sign-in. Left in the library too, it would answer for the next person on this phone.
  await GoogleSignin.signOut();
  return { idToken: tokenOrThrow(data.idToken) };
}

export const nativeIdentity = ({
  apple,
  google,
}: IdentitySettings): Identity => ({
  prove: provider =>
    provider === 'apple' ? askApple(apple) : askGoogle(google),
});
