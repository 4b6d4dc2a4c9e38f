import { without } from 'es-toolkit';
import type { CalendarEntry } from '../../../domain';
import type { Calendar } from '../../services/calendar';

/**
 * Swaps a plan's entries for new ones, since neither phone can turn a repeating event into a single one.
 * It reports the ids after every step, so that a try which breaks off leaves nothing for the next to double.
 */
export async function replaceEntries(
  calendar: Calendar,
  oldIds: string[],
  entries: CalendarEntry[],
  onStep: (ids: string[]) => void,
) {
  let ids = oldIds;
  for (const id of oldIds) {
    await calendar.remove(id);
    ids = without(ids, id);
    onStep(ids);
  }
  for (const entry of entries) {
    ids = [...ids, await calendar.add(entry)];
    onStep(ids);
  }
  return ids;
}
