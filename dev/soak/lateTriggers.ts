import { partition, retry } from 'es-toolkit';
import type { Server } from '../../functions/core/server';
import { triggers } from '../../functions/features';
import type { Dice } from '../google/towns/dice';
import { watchTrigger } from '../testing/watchTrigger';

/** Delivers every change to its trigger twice, late and out of order. */
export function lateTriggers(server: Server, dice: Dice) {
  const watches = triggers.map(trigger => watchTrigger(server, trigger));
  let backlog: (() => Promise<unknown>)[] = [];
  let delivered = 0;

  /** Resolves with how many were waiting. */
  async function deliver(share: number) {
    const fresh = (await Promise.all(watches.map(look => look()))).flat();
    const waiting = dice.shuffle([...backlog, ...fresh, ...fresh]);
    const [due, later] = partition(waiting, () => dice.chance(share));
    backlog = later;
    for (const run of due) {
      // Firestore delivers a trigger again when it throws.
      await retry(run, 1);
      delivered += 1;
    }
    return waiting.length;
  }

  async function deliverAll(): Promise<void> {
    return (await deliver(1)) > 0 ? deliverAll() : undefined;
  }

  return {
    deliverSome: () => deliver(0.5),
    deliverAll,
    delivered: () => delivered,
  };
}
