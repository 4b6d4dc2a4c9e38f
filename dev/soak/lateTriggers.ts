import { chunk, partition, union } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { recordFrom } from '../../domain';
import type { Server } from '../../functions/core/server';
import type { Trigger } from '../../functions/core/triggers';
import { triggers } from '../../functions/features';
import type { Dice } from '../google/towns/dice';

const stepsOf = (path: string) => chunk(path.split('/'), 2);

const paramsOf = ({ document }: Trigger, path: string) =>
  Object.fromEntries(
    stepsOf(document).map(([, name], step) => [
      name?.slice(1, -1),
      stepsOf(path)[step]?.[1],
    ]),
  );

const recordIn = (doc?: QueryDocumentSnapshot) =>
  doc && recordFrom(doc.id, doc.data());

/** Each call gives a delivery for every one of the trigger's documents that changed since the last. */
function watch(server: Server, trigger: Trigger) {
  const name = String(trigger.document.split('/').at(-2));
  let seen = new Map<string, QueryDocumentSnapshot>();

  return async () => {
    const { docs } = await server.db.firestore.collectionGroup(name).get();
    const earlier = seen;
    seen = new Map(docs.map(doc => [doc.ref.path, doc]));
    return union([...earlier.keys()], [...seen.keys()]).flatMap(path => {
      const [was, is] = [earlier.get(path), seen.get(path)];
      if (was && is?.updateTime.isEqual(was.updateTime)) {
        return [];
      }
      const isRemade = was && is && !is.createTime.isEqual(was.createTime);
      const change = {
        params: paramsOf(trigger, path),
        before: isRemade ? undefined : recordIn(was),
        after: recordIn(is),
      };
      return () => trigger.run(server, change);
    });
  };
}

/** Delivers every change to its trigger twice, late and out of order. */
export function lateTriggers(server: Server, dice: Dice) {
  const watches = triggers.map(trigger => watch(server, trigger));
  let backlog: (() => Promise<unknown>)[] = [];
  let delivered = 0;

  /** Resolves with how many were waiting. */
  async function deliver(share: number) {
    const fresh = (await Promise.all(watches.map(look => look()))).flat();
    const waiting = dice.shuffle([...backlog, ...fresh, ...fresh]);
    const [due, later] = partition(waiting, () => dice.chance(share));
    backlog = later;
    for (const run of due) {
      await run();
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
