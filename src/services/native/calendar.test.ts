import { Platform } from 'react-native';
import CalendarEvents from 'react-native-calendar-events';
import { calendar } from './calendar';

jest.mock('react-native-calendar-events', () => ({
  requestPermissions: jest.fn(),
  findCalendars: async () => [
    { id: '1', isPrimary: true, allowsModifications: false },
    { id: '7', isPrimary: false, allowsModifications: true },
  ],
  saveEvent: jest.fn(),
  findEventById: jest.fn(),
  removeEvent: jest.fn(),
}));

const entry = {
  title: 'Supper',
  startsAt: Date.parse('2027-01-14T19:00Z'),
  timeZone: 'Europe/London',
  repeat: 'biweekly',
};

async function savedOn(system) {
  jest.replaceProperty(Platform, 'OS', system);
  await calendar.add(entry);
  return CalendarEvents.saveEvent.mock.lastCall[1];
}

test('a repeating event on Android has a duration and no end, in a calendar that takes it', async () => {
  const details = await savedOn('android');
  expect(details).not.toHaveProperty('endDate');
  expect(details.calendarId).toBe('7');
  expect(details.recurrenceRule).toStrictEqual({
    frequency: 'weekly',
    interval: 2,
    duration: 'PT2H',
  });
});

test('a repeating event on iOS has an end and its plan’s time zone', async () => {
  expect(await savedOn('ios')).toMatchObject({
    endDate: '2027-01-14T21:00:00.000Z',
    timeZone: 'Europe/London',
  });
});

test('restricted access counts as denied', async () => {
  CalendarEvents.requestPermissions.mockResolvedValue('restricted');
  expect(await calendar.requestAccess()).toBe('denied');
});

test('only an event that Tallyfork added is removed', async () => {
  const events = {
    ours: await savedOn('ios'),
    theirs: { description: 'Dentist' },
    gone: null,
  };
  CalendarEvents.findEventById.mockImplementation(async id => events[id]);
  await Promise.all(Object.keys(events).map(calendar.remove));
  expect(CalendarEvents.removeEvent.mock.calls).toEqual([
    ['ours', { futureEvents: true }],
  ]);
});
