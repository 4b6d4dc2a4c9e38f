import assert from 'node:assert';
import { delay, difference, pull, range, sumBy, uniq } from 'es-toolkit';
import { HOUR } from '../../domain';
import { recordsOf } from '../../functions/core/database';
import { diceFor } from '../google/towns/dice';
import { eventually, type TestServer } from '../testing';
import { audit } from './audit';
import { auditPhones } from './auditPhones';
import { auditRemains } from './auditRemains';
import { lateTriggers } from './lateTriggers';
import { takeTurn } from './moves';
import type { SoakPhone } from './soakPhone';
import { openWorld, type World } from './world';

interface SoakOptions {
  /** Fixes every throw of the dice. Which request wins a race is still up to the machine. */
  seed: string;
  turns: number;
  /** No turn begins after this many milliseconds. */
  within: number;
}

/** The emulator takes seconds over each deadlock, so more would mostly wait. Outboxes and triggers run beside them. */
const TURNS_AT_ONCE = 4;

/** Lets listeners be heard between turns that wait for nothing. */
const BREATH = 20;

async function play(world: World, { seed, turns, within }: SoakOptions) {
  const end = Date.now() + within;
  const busy: SoakPhone[] = [];
  let taken = 0;
  await Promise.all(
    range(TURNS_AT_ONCE).map(async () => {
      while (taken < turns && Date.now() < end) {
        const dice = diceFor(`${seed}/${taken++}`);
        const phone = dice.pick(difference(world.phones, busy));
        busy.push(phone);
        await takeTurn({ ...world, phone, dice });
        await delay(BREATH);
        pull(busy, [phone]);
      }
    }),
  );
  return taken;
}

async function emptyOutboxes({ phones }: World) {
  phones.forEach(phone => phone.setOnline(true));
  for (const phone of phones) {
    await eventually(() => assert(!phone.isSending(), 'An outbox is stuck'));
    phone.readOutbox();
  }
}

async function soakIn(world: World, options: SoakOptions) {
  const { server, phones, ledger } = world;
  const triggers = lateTriggers(server, diceFor(options.seed));
  const faults = await auditPhones(world);

  let isPlaying = true;
  async function deliverMeanwhile() {
    while (isPlaying) {
      await triggers.deliverSome();
      await delay(10 * BREATH);
    }
  }
  const [turns] = await Promise.all([
    play(world, options).finally(() => (isPlaying = false)),
    deliverMeanwhile(),
  ]);
  await emptyOutboxes(world);
  await triggers.deliverAll();
  // The emulator can hide a write from a listener that was opening just then.
  await Promise.all(phones.map(phone => phone.reconnect()));
  faults.push(...(await audit(world)), ...(await auditPhones(world)));

  // Whatever is still open meets its deadline, and deletions get their second pass.
  server.clock.advance(HOUR);
  await server.sweep();
  await triggers.deliverAll();
  faults.push(...(await audit(world)), ...(await auditRemains(world)));

  const votes = recordsOf(await server.db.all('votes').get());
  return {
    faults: uniq(faults),
    counts: {
      turns,
      ...ledger.counts,
      restarts: sumBy(phones, ({ mishaps }) => mishaps.restarts),
      outages: sumBy(phones, ({ mishaps }) => mishaps.outages),
      lostReplies: sumBy(phones, ({ mishaps }) => mishaps.lostReplies),
      triggers: triggers.delivered(),
      closedVotes: votes.filter(({ result }) => result).length,
      countedBallots: sumBy(votes, ({ result }) => result?.ballotCount ?? 0),
      switches: sumBy(votes, ({ passedOver }) => passedOver.length),
      countedAnswers: (await server.db.countedAnswers().get()).size,
      curtailedPlans: world.curtailedPlanIds.size,
      deletedGroups: world.groups.filter(
        ({ memberIds }) => memberIds.length === 0,
      ).length,
      deletedAccounts: world.deletedUserIds.length,
      splits: (await server.db.all('splits').get()).size,
    },
  };
}

/** Twenty phones in five groups act at random on bad connections, and then the books are checked. */
export async function soak(server: TestServer, options: SoakOptions) {
  const world = await openWorld(server);
  return soakIn(world, options).finally(() =>
    Promise.all(world.phones.map(phone => phone.switchOff())),
  );
}
