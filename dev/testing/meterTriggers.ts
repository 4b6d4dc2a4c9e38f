import type { Server } from '../../functions/core/server';
import { triggers } from '../../functions/features';
import { notifications } from '../../functions/notifications';
import { meterFirestore } from './meterFirestore';
import { watchTrigger } from './watchTrigger';

/** Counts what every trigger reads and writes for the changes made from now on, with notifications apart. */
export async function meterTriggers(server: Server) {
  const usage = {
    notifications: { reads: 0, writes: 0 },
    others: { reads: 0, writes: 0 },
  };
  const watches = triggers.map(trigger => ({
    look: watchTrigger(server, trigger),
    total: notifications.triggers?.includes(trigger)
      ? usage.notifications
      : usage.others,
  }));
  await Promise.all(watches.map(({ look }) => look()));

  /** Until their own writes set off no more. */
  async function run(): Promise<void> {
    let hasFired = false;
    for (const { look, total } of watches) {
      for (const deliver of await look()) {
        const { reads, writes } = await meterFirestore(deliver);
        total.reads += reads;
        total.writes += writes;
        hasFired = true;
      }
    }
    return hasFired ? run() : undefined;
  }

  return { usage, run };
}
