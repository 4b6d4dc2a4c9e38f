import type { CalendarEntry } from '../../domain';

export interface Calendar {
  /** Asks for permission when it has not been given. */
  requestAccess(): Promise<'granted' | 'denied' | 'noCalendar'>;
  /** Gives the new entry's id. */
  add(entry: CalendarEntry): Promise<string>;
  /** Removes an entry with all its repeats. One that is gone already is no fault. */
  remove(id: string): Promise<void>;
}
