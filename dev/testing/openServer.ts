import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import {
  createServer,
  type Server,
  type ServerServices,
} from '../../functions/core/server';
import { sweep } from '../../functions/core/sweep';
import { chores, triggers } from '../../functions/features';
import { emulatorEnv, PROJECT_ID, type ServerAddress } from '../addresses';
import { outlastLockTimeouts } from '../functions/outlastLockTimeouts';
import { sampleApps, sampleOperator } from '../functions/sampleApps';
import { verifyFakeReceipt } from '../standIns/receipts';
import { callsEnded } from './callable';
import { createClock } from './clock';
import { createGroupOf } from './groups';
import { createPeople } from './people';

const openProject = (projectId: string) =>
  initializeApp({ projectId }, randomUUID());

/** The real functions, run in this process against the emulators, with people to call them. */
export function openServer(
  address: ServerAddress,
  services: Pick<ServerServices, 'google' | 'sendMail'> &
    Partial<ServerServices>,
) {
  Object.assign(process.env, emulatorEnv);
  const clock = createClock();
  const firebase = outlastLockTimeouts(openProject(address.projectId));
  // The Auth emulator signs every client in to the project that it was started with.
  const signIns = openProject(PROJECT_ID);
  const server: Server = {
    ...createServer({
      firebase,
      now: clock.now,
      linkOrigin: address.linkOrigin,
      apps: sampleApps,
      operator: sampleOperator,
      verifyReceipt: verifyFakeReceipt,
      ...services,
    }),
    auth: getAuth(signIns),
  };
  const { closePhones, ...people } = createPeople(server, address);

  return {
    ...server,
    ...people,
    address,
    clock,
    group: createGroupOf.bind(null, server),
    sweep: () => sweep(server, chores),

    /** Delivers a change to a trigger, as Firestore would. */
    async fire(
      name: string,
      params: Record<string, string>,
      before?: unknown,
      after?: unknown,
    ) {
      const trigger = triggers.find(candidate => candidate.name === name);
      if (!trigger) {
        throw new Error(`No trigger is named ${name}`);
      }
      await trigger.run(server, { params, before, after });
    },

    async close() {
      await closePhones();
      await callsEnded(server);
      await server.db.firestore.terminate();
      await Promise.all([firebase, signIns].map(deleteApp));
    },
  };
}
