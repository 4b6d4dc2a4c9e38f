import type {
  Identity,
  Provider,
  ProviderProof,
} from '../../src/services/identity';
import type { Controls } from './controls';

export interface ProviderAccount {
  name: string;
  email: string;
  photoUrl?: string;
}

function newcomer(): ProviderAccount {
  const tag = Math.random().toString(36).slice(2, 8);
  return { name: 'Robin Okafor', email: `robin.${tag}@example.com` };
}

/** The Auth emulator takes plain JSON for a token. Like the real ones, Apple's holds no name or picture. */
export function proofOf(
  provider: Provider,
  { name, email, photoUrl }: ProviderAccount,
): ProviderProof {
  const claims = { sub: `${provider}-${email}`, email, email_verified: true };
  return provider === 'apple'
    ? {
        idToken: JSON.stringify(claims),
        rawNonce: 'nonce',
        code: 'code',
        displayName: name,
      }
    : { idToken: JSON.stringify({ ...claims, name, picture: photoUrl }) };
}

/**
 * Apple's and Google's sheets. A newcomer answers them, until the `identity` signal brings
 * the JSON of another account, or of null for someone who backs out.
 */
export function createIdentity(controls: Controls): Identity {
  let account: ProviderAccount | null = newcomer();
  controls.on('identity', json => {
    account = JSON.parse(json);
  });

  return {
    async prove(provider) {
      if (controls.isOn('signInFails')) {
        throw new Error(`${provider} refused the sign-in.`);
      }
      return account ? proofOf(provider, account) : undefined;
    },
    revokeApple: async () => controls.record('revoked', 'Apple'),
  };
}
