import { productTerms, Refusal } from '../../domain';
import type { Server } from '../core/server';

/** What the store says a receipt is for. Group Premium, and nothing else, names a group. */
export async function readReceipt({ verifyReceipt }: Server, receipt: string) {
  const statement = await verifyReceipt(receipt);
  if (
    !statement ||
    (productTerms[statement.product].tier === 'group') !==
      Boolean(statement.groupId)
  ) {
    throw new Refusal('receiptNotValid');
  }
  return statement;
}
