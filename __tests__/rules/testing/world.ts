import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { mapValues } from 'es-toolkit';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  setLogLevel,
  writeBatch,
  type DocumentData,
  type Firestore,
} from 'firebase/firestore';
import { HOST, ports } from '../../../dev/addresses';
import { DAY } from '../../../domain';

const CUT_OFF = 1_700_000_000;

/** Who tries each thing. The owner owns the group and every document under test. */
export const actors = {
  owner: { uid: 'owner', signedInAt: CUT_OFF },
  member: { uid: 'member', signedInAt: CUT_OFF },
  exMember: { uid: 'exMember', signedInAt: CUT_OFF },
  stranger: { uid: 'stranger', signedInAt: CUT_OFF },
  revokedDevice: { uid: 'owner', signedInAt: CUT_OFF - 1 },
  deletedAccount: { uid: 'deleted', signedInAt: CUT_OFF },
  signedOut: { uid: 'nobody', signedInAt: undefined },
};

export type Actor = keyof typeof actors;

/** Documents by path. Null stands for one that does not exist. */
export type Documents = Record<string, DocumentData | null>;

export const user = (uid: string) => ({
  displayName: `Name of ${uid}`,
  photoUrl: null,
  authMethods: ['apple'],
  premiumUntil: null,
  validAfter: CUT_OFF,
  createdAt: 1,
});

// The deleted account is still listed, as it is while its deletion is half done.
const memberIds = ['owner', 'member', 'deleted'];

export const group = {
  name: 'Crew',
  type: 'custom',
  ownerId: 'owner',
  memberIds,
  members: {},
  inviteCode: 'K7M4QX',
  inviteExpires: 1,
  groupPremiumUntil: null,
  groupPremiumPayerId: null,
};

export const vote = {
  starterId: 'exMember',
  memberIds,
  mode: 'swipe',
  status: 'open',
  deadline: Date.now() + DAY,
  placeIds: ['a', 'b'],
  winnerPlaceId: null,
};

const background: Documents = {
  ...Object.fromEntries(
    ['owner', 'member', 'exMember', 'stranger'].map(uid => [
      `users/${uid}`,
      user(uid),
    ]),
  ),
  'groups/g': group,
  'groups/g/votes/v': vote,
};

export async function openWorld() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID()}`,
    firestore: { rules: readFileSync('firestore.rules', 'utf8') },
  });
  const databases = mapValues(
    actors,
    ({ uid, signedInAt }) =>
      (signedInAt
        ? environment.authenticatedContext(uid, { auth_time: signedInAt })
        : environment.unauthenticatedContext()
      ).firestore() as unknown as Firestore,
  );
  let arranged: Documents | undefined;

  // One client that the rules let past: `withSecurityRulesDisabled` would connect anew for each case.
  const { projectId } = environment;
  const db = getFirestore(initializeApp({ projectId }, projectId));
  connectFirestoreEmulator(db, HOST, ports.firestore, {
    mockUserToken: 'owner',
  });

  function arrange(documents: Documents) {
    const batch = writeBatch(db);
    for (const [path, fields] of Object.entries({
      ...background,
      ...documents,
    })) {
      if (fields) {
        batch.set(doc(db, path), fields);
      } else {
        batch.delete(doc(db, path));
      }
    }
    return batch.commit();
  }

  return {
    /** Whether the rules let the actor do it, with these documents in place. */
    async allows(
      actor: Actor,
      documents: Documents,
      attempt: (phone: Firestore, uid: string) => Promise<unknown>,
    ) {
      if (arranged !== documents) {
        await arrange(documents);
        arranged = documents;
      }
      try {
        const wasRead = await attempt(databases[actor], actors[actor].uid);
        arranged = wasRead ? documents : undefined;
        return true;
      } catch (error) {
        if ((error as { code?: string }).code === 'permission-denied') {
          return false;
        }
        throw error;
      }
    },
    close: () => Promise.all([deleteApp(db.app), environment.cleanup()]),
  };
}
