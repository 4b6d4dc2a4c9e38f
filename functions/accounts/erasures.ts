import { compact, uniq, without } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Group } from '../../domain';
import { deleteAll } from '../core/batches';
import type { Server } from '../core/server';
import { changeGroup } from '../groups/changeGroup';
import { dropMember } from '../groups/membership';
import { mayOwnAnother } from '../groups/ownership';
import { countVisit } from '../visits/countVisit';
import { findLogin } from './logins';

/** One step of deleting an account. It is safe to repeat, also after it was cut short. */
export type Erasure = (server: Server, uid: string) => Promise<unknown>;

export const forgetMailedLinks: Erasure = async (server, uid) => {
  const login = await findLogin(server, { uid });
  const entries = login ? [login, ...login.providerData] : [];
  for (const email of uniq(compact(entries.map(entry => entry.email)))) {
    await deleteAll(
      server.db.signInLinks().where('email', '==', email.toLowerCase()),
    );
  }
};

/** The longest-standing member with room. If nobody has any, the limit gives way, so that no group is lost. */
async function heirOf(server: Server, tx: Transaction, group: Group) {
  const others = without(group.memberIds, group.ownerId);
  for (const id of others) {
    if (await mayOwnAnother(server, tx, id)) {
      return id;
    }
  }
  return others[0];
}

export const leaveEveryGroup: Erasure = async (server, uid) => {
  const groups = await server.db
    .groups()
    .where('memberIds', 'array-contains', uid)
    .get();
  for (const { id } of groups.docs) {
    await dropMember(server, id, uid, async (tx, group) =>
      group.ownerId === uid ? { ownerId: await heirOf(server, tx, group) } : {},
    );
  }
};

/** Only its author may edit a plan, so the group's owner becomes that. */
export const handOverPlans: Erasure = async ({ db }, uid) => {
  const plans = await db.all('events').where('authorId', '==', uid).get();
  for (const plan of plans.docs) {
    const group = (await db.groups().doc(plan.data().groupId).get()).data();
    if (group) {
      await plan.ref.update({ authorId: group.ownerId });
    }
  }
};

/** This frees a running subscription for Restore on a new account. A group keeps the time that was paid for. */
export const forgetPurchases: Erasure = async (server, uid) => {
  const { db } = server;
  await deleteAll(db.entitlements().where('userId', '==', uid));
  await db.transaction(async tx => {
    const treated = await tx.get(
      db.groups().where('groupPremiumPayerId', '==', uid),
    );
    for (const { id } of treated.docs) {
      changeGroup(server, tx, id, { groupPremiumPayerId: null });
    }
  });
};

/** Each visit is counted out while it still exists, so a crash cannot leave its answers in the totals. */
export const takeBackVisits: Erasure = async (server, userId) => {
  const visits = await server.db.visits(userId).get();
  for (const visit of visits.docs) {
    await visit.ref.update({ status: 'removed', askAt: null });
    await countVisit.run(server, {
      params: { userId, visitId: visit.id },
      before: visit.data(),
      after: undefined,
    });
    await visit.ref.delete();
  }
};
