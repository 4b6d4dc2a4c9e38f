export type Provider = 'apple' | 'google';

export interface ProviderProof {
  idToken: string;
  rawNonce?: string;
  /** Apple tells the name once, and outside the token. */
  displayName?: string;
}

export interface Identity {
  /** Shows the provider's own sheet. Undefined when the person backs out. */
  prove(provider: Provider): Promise<ProviderProof | undefined>;
}
