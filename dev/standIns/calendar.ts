import { nanoid } from '@reduxjs/toolkit';
import { compact } from 'es-toolkit';
import { onPlanClock, type CalendarEntry } from '../../domain';
import type { Calendar } from '../../src/services/calendar';
import type { Controls } from './controls';

const describe = (entry: CalendarEntry) =>
  compact([
    entry.title,
    onPlanClock(entry, entry.startsAt).format('D MMM YYYY HH:mm z'),
    entry.repeat !== 'none' && entry.repeat,
    entry.count && `${entry.count} in all`,
  ]).join(', ');

export function createCalendar(controls: Controls): Calendar {
  const entries = new Map<string, string>();
  return {
    requestAccess: async () =>
      controls.isOn('calendarDenied') ? 'denied' : 'granted',
    async add(entry) {
      const id = nanoid();
      entries.set(id, describe(entry));
      controls.record('added to its calendar', describe(entry));
      return id;
    },
    remove: async id =>
      controls.record(
        'removed from its calendar',
        entries.get(id) ?? 'An entry from before the restart',
      ),
  };
}
