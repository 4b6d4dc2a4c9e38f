import { Refusal } from '../../domain';
import { hashOf } from '../core/secrets';
import type { Server } from '../core/server';

/** Returns whom the link is for, and spends it only if that is whom the phone expects. */
export function spendLink(
  { db, now }: Server,
  token: string,
  expected?: string,
) {
  const stored = db.signInLinks().doc(hashOf(token));
  return db.transaction(async tx => {
    const link = (await tx.get(stored)).data();
    if (!link || link.purgeAt <= now()) {
      throw new Refusal('linkNotValid');
    }
    if (link.email === expected) {
      tx.delete(stored);
    }
    return link.email;
  });
}
