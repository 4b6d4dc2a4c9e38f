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
import { getBundleId } from 'react-native-device-info';
import type { AppleGrant, Identity, ProviderProof } from '../identity';

interface IdentitySettings {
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
  const { identityToken, nonce, fullName, authorizationCode } =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
  return {
    idToken: tokenOrThrow(identityToken),
    code: authorizationCode ?? undefined,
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
  const { id_token, nonce, user, code } = await appleAuthAndroid.signIn();
  const name = user?.name;
  return {
    idToken: tokenOrThrow(id_token),
    code,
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

const REVOKE_URL =
  'https://identitytoolkit.googleapis.com/v2/accounts:revokeToken';
const AUTHORIZATION_CODE = '3';

// The JS SDK revokes only access tokens, which Apple's sheet does not give. This is the iOS SDK's request.
async function revokeApple(
  { code, idToken, apiKey }: AppleGrant,
  { redirectUri }: IdentitySettings['apple'],
) {
  const isIos = Platform.OS === 'ios';
  const { ok, status } = await fetch(`${REVOKE_URL}?key=${apiKey}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(isIos && { 'X-Ios-Bundle-Identifier': getBundleId() }),
    },
    body: JSON.stringify({
      providerId: 'apple.com',
      tokenType: AUTHORIZATION_CODE,
      token: code,
      idToken,
      ...(!isIos && { redirectUri }),
    }),
  });
  if (!ok) {
    throw new Error(`Apple's grant was not revoked: status ${status}.`);
  }
}

export const nativeIdentity = ({
  apple,
  google,
}: IdentitySettings): Identity => ({
  prove: provider =>
    provider === 'apple' ? askApple(apple) : askGoogle(google),
  revokeApple: grant => revokeApple(grant, apple),
});
