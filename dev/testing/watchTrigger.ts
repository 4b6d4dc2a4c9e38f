import { chunk, union } from 'es-toolkit';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { recordFrom } from '../../domain';
import type { Server } from '../../functions/core/server';
import type { Trigger } from '../../functions/core/triggers';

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
export function watchTrigger(server: Server, trigger: Trigger) {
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
