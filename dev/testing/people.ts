import { randomBytes } from 'node:crypto';
import { once } from 'es-toolkit';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import {
  SECOND,
  type ActionName,
  type ReplyOf,
  type RequestOf,
  type Tastes,
} from '../../domain';
import type { IncomingCall } from '../../functions/core/answerCall';
import type { Server } from '../../functions/core/server';
import type { Backend } from '../../src/services';
import type { ServerAddress } from '../addresses';
import { emulatedBackend, signInAs } from '../emulatedBackend';
import { answer } from './callable';

interface PersonOptions {
  name?: string;
  uid?: string;
  email?: string;
  /** Null leaves onboarding still to do. */
  tastes?: Partial<Tastes> | null;
}

const easyTastes: Tastes = {
  cuisines: [],
  diets: [],
  allergens: [],
  defaultPrice: 2,
};

export const freshId = () => randomBytes(10).toString('hex');

/** Sign-ins outlast a test, so an address is never used twice. */
export const freshEmail = () => `${freshId()}@tallyfork.test`;

export function createPeople(server: Server, address: ServerAddress) {
  const phones: Backend[] = [];

  /** The client SDK on a new phone, signed out. */
  function backend() {
    const phone = emulatedBackend(freshId(), address, inMemoryPersistence);
    phones.push(phone);
    return phone;
  }

  /** Calls resolve with the reply, or reject with the `Refusal`. */
  const caller =
    ({ ip = freshId(), token }: Partial<Omit<IncomingCall, 'data'>> = {}) =>
    async <Name extends ActionName>(action: Name, input: RequestOf<Name>) => {
      const data = { action, input };
      const { reply } = await answer(server, { data, ip, token });
      return reply as ReplyOf<Name>;
    };

  async function person({
    name = 'Robin',
    uid = freshId(),
    email = freshEmail(),
    tastes = {},
  }: PersonOptions = {}) {
    const { auth, db, now } = server;
    await Promise.all([
      auth.createUser({ uid, email, emailVerified: true }),
      db
        .users()
        .doc(uid)
        .set({
          id: uid,
          displayName: name,
          photoUrl: null,
          authMethods: ['email'],
          premiumUntil: null,
          validAfter: 0,
          createdAt: now(),
        }),
      tastes &&
        db
          .preferences()
          .doc(uid)
          .set({ ...easyTastes, ...tastes, userId: uid }),
    ]);
    return {
      uid,
      name,
      email,
      call: caller({ token: { uid, auth_time: Math.floor(now() / SECOND) } }),
      /** Their phone's client SDK, to which the rules apply. */
      backend: once(async () => {
        const phone = backend();
        await signInAs(phone, uid);
        return phone;
      }),
    };
  }

  return {
    backend,
    caller,
    person,
    people: <Names extends string[]>(...names: Names) =>
      Promise.all(names.map(name => person({ name }))) as Promise<{
        [Index in keyof Names]: Awaited<ReturnType<typeof person>>;
      }>,
    closePhones: () =>
      Promise.all(phones.map(({ auth }) => deleteApp(auth.app))),
  };
}

export type TestPerson = Awaited<
  ReturnType<ReturnType<typeof createPeople>['person']>
>;
