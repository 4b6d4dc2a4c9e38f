import { FieldValue } from 'firebase-admin/firestore';
import { groupPresets, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { newMember } from './faces';
import { freshInvite } from './freshInvite';
import { mayOwnAnother } from './ownership';

export const createGroup = defineAction('createGroup', {
  async run(server, { groupId, name, type }, { uid, user }) {
    const { db, now } = server;
    const ref = db.groups().doc(groupId);

    await db.transaction(async tx => {
      const existing = (await tx.get(ref)).data();
      if (existing?.ownerId === uid) {
        return;
      }
      // Taking a deleted group's id would open whatever is still stored below it.
      if (
        existing ||
        user.formerGroupIds?.includes(groupId) ||
        (await tx.get(db.deletedGroups().doc(groupId))).exists
      ) {
        throw new Refusal('notAllowed');
      }
      if (!(await mayOwnAnother(server, tx, uid))) {
        throw new Refusal('groupLimit');
      }
      const owner = await newMember(server, tx, uid);
      const invite = await freshInvite(server, tx);
      tx.create(ref, {
        id: groupId,
        name: name ?? groupPresets[type].name,
        type,
        ownerId: uid,
        memberIds: [uid],
        members: { [uid]: owner },
        ...invite,
        groupPremiumUntil: null,
        groupPremiumPayerId: null,
        lastFilters: groupPresets[type].filters,
        lastMode: 'swipe',
        recentWinners: [],
        createdAt: now(),
        updatedAt: FieldValue.serverTimestamp(),
      });
    });
    return { groupId };
  },
});
