import type { Transaction } from 'firebase-admin/firestore';
import { longestInForce, type Entitlement, type Statement } from '../../domain';
import { recordsOf } from '../core/database';
import { hashOf } from '../core/secrets';
import type { Server } from '../core/server';
import { changeGroup, changeMember } from '../groups/changeGroup';

const longestWith = (changed: Entitlement, held: Entitlement[], now: number) =>
  longestInForce([changed, ...held.filter(({ id }) => id !== changed.id)], now);

async function coverPerson(
  server: Server,
  tx: Transaction,
  changed: Entitlement,
) {
  const { db, now } = server;
  const { userId } = changed;
  const user = await tx.get(db.users().doc(userId));
  const held = await tx.get(db.entitlements().where('userId', '==', userId));
  const groups = await tx.get(
    db.groups().where('memberIds', 'array-contains', userId),
  );
  const personal = recordsOf(held).filter(({ groupId }) => !groupId);
  const premiumUntil = longestWith(changed, personal, now())?.expiresAt ?? null;

  if (user.exists) {
    tx.update(user.ref, { premiumUntil });
  }
  for (const group of recordsOf(groups)) {
    changeMember(server, tx, group, userId, { premiumUntil });
  }
}

async function coverGroup(
  server: Server,
  tx: Transaction,
  changed: Entitlement,
  groupId: string,
) {
  const { db, now } = server;
  const group = await tx.get(db.groups().doc(groupId));
  const held = await tx.get(db.entitlements().where('groupId', '==', groupId));
  const longest = longestWith(changed, recordsOf(held), now());

  if (group.exists) {
    changeGroup(server, tx, groupId, {
      groupPremiumUntil: longest?.expiresAt ?? null,
      groupPremiumPayerId: longest?.userId ?? null,
    });
  }
}

/**
 * The only writer of what is paid for. The latest statement wins, so repeats and late arrivals change nothing.
 * `holderOf` names the account that the subscription serves, or refuses; it may read but not write.
 */
export function applyStatement(
  server: Server,
  { subscriptionId, ...terms }: Statement,
  holderOf: (
    known: Entitlement | undefined,
    tx: Transaction,
  ) => Promise<string>,
) {
  const ref = server.db.entitlements().doc(hashOf(subscriptionId));

  return server.db.transaction(async tx => {
    const known = (await tx.get(ref)).data();
    const userId = await holderOf(known, tx);
    if (known && known.statedAt >= terms.statedAt) {
      return known;
    }
    // A subscription stays with what it was first bought for.
    const { groupId } = known ?? terms;
    const entitlement = { ...terms, id: ref.id, userId, groupId };
    await (groupId
      ? coverGroup(server, tx, entitlement, groupId)
      : coverPerson(server, tx, entitlement));
    tx.set(ref, entitlement);
    return entitlement;
  });
}
