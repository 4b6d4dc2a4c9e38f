import { Platform } from 'react-native';
import CalendarEvents, {
  type CalendarEventWritable,
} from 'react-native-calendar-events';
import { HOUR, type CalendarEntry } from '../../../domain';
import type { Calendar } from '../calendar';

const HOURS_AT_TABLE = 2;
const NOTE = 'See the place and who’s going in Tallyfork.';

const rules = {
  weekly: { frequency: 'weekly', interval: 1 },
  biweekly: { frequency: 'weekly', interval: 2 },
  monthly: { frequency: 'monthly', interval: 1 },
};

// Given no calendar, the library writes to Android's number 1, which may be read-only or missing.
async function findWritableCalendar() {
  const writable = (await CalendarEvents.findCalendars()).filter(
    ({ allowsModifications }) => allowsModifications,
  );
  return writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
}

function timingOf({ startsAt, repeat, count }: CalendarEntry) {
  const startDate = new Date(startsAt).toISOString();
  const endDate = new Date(startsAt + HOURS_AT_TABLE * HOUR).toISOString();
  if (repeat === 'none') {
    return { startDate, endDate };
  }
  const rule = { ...rules[repeat], ...(count && { occurrence: count }) };
  // The library always gives a repeating event a duration, and Android refuses one that has an end too.
  return Platform.OS === 'android'
    ? {
        startDate,
        recurrenceRule: { ...rule, duration: `PT${HOURS_AT_TABLE}H` },
      }
    : { startDate, endDate, recurrenceRule: rule };
}

export const calendar: Calendar = {
  async requestAccess() {
    if ((await CalendarEvents.requestPermissions()) !== 'authorized') {
      return 'denied';
    }
    return (await findWritableCalendar()) ? 'granted' : 'noCalendar';
  },

  async add(entry) {
    const details = {
      ...timingOf(entry),
      calendarId: (await findWritableCalendar())?.id,
      timeZone: entry.timeZone,
      endTimeZone: entry.timeZone,
      notes: NOTE,
      description: NOTE,
    };
    // The library's types demand an end for every rule. Its native code does not.
    return CalendarEvents.saveEvent(
      entry.title,
      details as CalendarEventWritable,
    );
  },

  async remove(id) {
    const found = await CalendarEvents.findEventById(id);
    // Android's ids are row numbers: on a phone restored from a backup, this one may be another event's.
    if ((found?.notes ?? found?.description)?.includes('Tallyfork')) {
      await CalendarEvents.removeEvent(id, { futureEvents: true });
    }
  },
};
