import { isEqual, pick } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { Refusal, type Face, type Member, type User } from '../../domain';
import { recordsOf } from '../core/database';
import type { Server } from '../core/server';
import { whenWritten } from '../core/triggers';
import { changeMember } from './changeGroup';

const faceOf = (face: Face): Face => pick(face, ['displayName', 'photoUrl']);

/** Reads the profile in the transaction, so a name that changes at this moment is not missed. */
export async function newMember(
  { db, now }: Server,
  tx: Transaction,
  uid: string,
): Promise<Member> {
  const user = (await tx.get(db.users().doc(uid))).data();
  if (!user) {
    throw new Refusal('signedOut');
  }
  return { ...faceOf(user), premiumUntil: user.premiumUntil, joinedAt: now() };
}

/** Profiles are private, so each group holds its own copy of its members' names and photos. */
export const copyFaceToGroups = whenWritten<User>()(
  'copyFaceToGroups',
  'users/{uid}',
  async (server, { params: { uid }, before, after }) => {
    if (!before || !after || isEqual(faceOf(before), faceOf(after))) {
      return;
    }
    const { db } = server;
    await db.transaction(async tx => {
      const user = (await tx.get(db.users().doc(uid))).data();
      if (!user) {
        return;
      }
      const groups = await tx.get(
        db.groups().where('memberIds', 'array-contains', uid),
      );
      for (const group of recordsOf(groups)) {
        changeMember(server, tx, group, uid, faceOf(user));
      }
    });
  },
);
