import { basename, dirname } from 'node:path';
import { delay, noop } from 'es-toolkit';
import { SECOND } from '../../domain';
import { triggers } from '../../functions/features';
import type { TestServer } from './startTestServer';
import { watchTrigger } from './watchTrigger';

const SWEEP_EVERY = 3 * SECOND;

/** Has a test server's triggers and sweep run by themselves, as they do when deployed. Returns how to stop. */
export function runUnattended(server: TestServer) {
  const stopping = new AbortController();
  const { signal } = stopping;

  let deliveries = Promise.resolve();
  const deliverers = triggers.map(trigger => {
    const look = watchTrigger(server, trigger);
    function deliverChanges() {
      deliveries = deliveries.then(async () => {
        for (const deliver of signal.aborted ? [] : await look()) {
          await deliver();
        }
      });
    }
    const stop = server.db.firestore
      .collectionGroup(basename(dirname(trigger.document)))
      .onSnapshot(deliverChanges);
    signal.addEventListener('abort', stop);
    return deliverChanges;
  });

  async function keepSweeping() {
    while (!signal.aborted) {
      await delay(SWEEP_EVERY, { signal }).then(server.sweep, noop);
      // The server's SDK speaks only gRPC, on which the emulator can leave a listener deaf.
      deliverers.forEach(deliverChanges => deliverChanges());
    }
  }
  const sweeping = keepSweeping();

  return () => {
    stopping.abort();
    return Promise.all([deliveries, sweeping]);
  };
}
