import type { providers } from '../../domain';

export type Provider = (typeof providers)[number];

export interface ProviderProof {
  idToken: string;
  rawNonce?: string;
  /** Apple tells the name once, and outside the token. */
  displayName?: string;
  /** Apple's authorization code, by which its grant can be withdrawn. */
  code?: string;
}

export interface AppleGrant {
  code: string;
  /** Firebase's, for the person and the project: it holds the key that Apple asks for. */
  idToken: string;
  apiKey: string;
}

export interface Identity {
  /** Shows the provider's own sheet. Undefined when the person backs out. */
  prove(provider: Provider): Promise<ProviderProof | undefined>;
  /** Takes Tallyfork off the person's list of apps that use their Apple Account. */
  revokeApple(grant: AppleGrant): Promise<void>;
}
