import { range } from 'es-toolkit';
import type { Group, PlanDay } from '../../domain';
import type { Dice } from '../google/towns/dice';
import type { TestServer } from '../testing';
import { grantGroupPremium } from '../testing/premium';
import { createLedger } from './ledger';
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

export async function openWorld(server: TestServer) {
  const ledger = createLedger();
  const people = await server.people(...range(PHONES).map(n => `Diner ${n}`));
  const groups: Group[] = [];
  for (const circle of CIRCLES) {
    const [owner, ...guests] = circle.flatMap(n => people[n] ?? []);
    if (owner) {
      const group = await server.group([owner, ...guests]);
      await grantGroupPremium(server, owner, group);
      groups.push(group);
    }
  }

  return {
    server,
    ledger,
    /** Their `memberIds` follow each joining and leaving that was acknowledged. */
    groups,
    phones: await Promise.all(
      people.map(({ uid }) => soakPhone(server, ledger, uid)),
    ),
    /** The first date of each group's latest plan. */
    dates: new Map<string, PlanDay>(),
    ballotPaths: new Set<string>(),
    sharesBeingMarked: new Set<string>(),
  };
}

export type World = Awaited<ReturnType<typeof openWorld>>;

export interface Turn extends World {
  phone: SoakPhone;
  dice: Dice;
}

/** Gives all that a person could do of one kind, going by what their phone shows. */
export type Move = (turn: Turn) => (() => unknown)[];
