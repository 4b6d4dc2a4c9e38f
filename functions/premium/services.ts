import type { Statement } from '../../domain';

/** Resolves with what a genuine receipt says, and with nothing for any other. Rejects when the store cannot be asked. */
export type ReceiptVerifier = (
  receipt: string,
) => Promise<Statement | undefined>;

export interface PremiumServices {
  verifyReceipt: ReceiptVerifier;
}

/** The verifier of a release that sells through no store. */
export const acceptNoReceipt: ReceiptVerifier = async () => undefined;
