import { range } from 'es-toolkit';
import type { Group } from '../../domain';
import type { Dice } from '../google/towns/dice';
import type { TestServer } from '../testing';
import { grantGroupPremium, grantPremium } from '../testing/premium';
import { createLedger, type Ledger } from './ledger';
import { soakPhone, type SoakPhone } from './soakPhone';

const PHONES = 20;

/** Who starts in each group, its owner first. The small ones get every ballot in, and the large ones share people. */
const CIRCLES = [
  range(0, 2),
  range(2, 5),
  range(5, 9),
  range(8, 14),
  range(12, PHONES),
];

/** A group as it should be, going by what was acknowledged. A deleted one has no members. */
export type Circle = Pick<Group, 'id' | 'ownerId' | 'memberIds'>;

export async function newcomer(server: TestServer, ledger: Ledger) {
  const person = await server.person();
  await grantPremium(server, person);
  return { ...person, phone: await soakPhone(server, ledger, person.uid) };
}

export async function openWorld(server: TestServer) {
  const ledger = createLedger();
  const people: Awaited<ReturnType<typeof newcomer>>[] = [];
  while (people.length < PHONES) {
    people.push(await newcomer(server, ledger));
  }
  const groups: Circle[] = [];
  for (const circle of CIRCLES) {
    const [owner, ...guests] = circle.flatMap(n => people[n] ?? []);
    if (owner) {
      const group = await server.group([owner, ...guests]);
      await grantGroupPremium(server, owner, group);
      groups.push(group);
    }
  }
  const inHand = new Set<string>();

  return {
    server,
    ledger,
    groups,
    phones: people.map(({ phone }) => phone),
    deletedUserIds: [] as string[],
    /** Plans that have lost a date, and any vote for it. */
    curtailedPlanIds: new Set<string>(),
    ballotPaths: new Set<string>(),

    /** Of two changes at once either may stand, and the books could not say which, so the second is left out. */
    async oneAtATime(things: string[], change: () => Promise<unknown>) {
      if (!things.some(thing => inHand.has(thing))) {
        things.forEach(thing => inHand.add(thing));
        await change();
        things.forEach(thing => inHand.delete(thing));
      }
    },
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;

export interface Turn extends World {
  phone: SoakPhone;
  dice: Dice;
}
