import { DAY } from '../../../domain';
import { MEMBERS, OWNER, type Rows } from '../testing/row';

const TOMORROW = Date.now() + DAY;

const plan = (authorId: string) => ({
  groupId: 'g',
  authorId,
  title: 'Thursday dinner',
  startsAt: TOMORROW,
  timeZone: 'Europe/London',
  repeat: 'weekly',
  placeId: 'a',
  skippedDays: [],
  nextAt: TOMORROW,
  isAnnounced: false,
});

export const rows: Rows = {
  events: {
    path: uid => `groups/g/events/by-${uid}`,
    record: plan,
    change: {
      title: 'Friday dinner',
      startsAt: TOMORROW + DAY,
      repeat: 'monthly',
      placeId: 'b',
      skippedDays: ['2030-01-31', '2030-02-28'],
      nextAt: TOMORROW + DAY,
    },
    get: MEMBERS,
    list: MEMBERS,
    create: MEMBERS,
    update: OWNER,
    allowedCreates: {
      'no place': { fields: { placeId: null } },
      'the longest title': { fields: { title: 'x'.repeat(60) } },
    },
    refusedCreates: {
      'a blank title': { fields: { title: '  ' } },
      'an overlong title': { fields: { title: 'x'.repeat(61) } },
      'a date in the past': { fields: { startsAt: Date.now() - DAY } },
      'a date years off': { fields: { startsAt: TOMORROW + 800 * DAY } },
      'words for a time zone': { fields: { timeZone: 'over there' } },
      'an unknown repeat': { fields: { repeat: 'daily' } },
      'another group’s id': { fields: { groupId: 'other' } },
      'a path for a place': { fields: { placeId: 'a/b' } },
      'its news marked as posted': { fields: { isAnnounced: true } },
    },
    refusedUpdates: {
      'two days in one skip': {
        fields: { skippedDays: ['2030-01-31,2030-02-28'] },
      },
      'a skip that is not a day': { fields: { skippedDays: ['soon'] } },
    },
  },
  rsvps: {
    path: uid => `groups/g/rsvps/e_2030-01-31_${uid}`,
    record: userId => ({
      userId,
      eventId: 'e',
      day: '2030-01-31',
      answer: 'going',
    }),
    given: { 'groups/g/events/e': plan('member') },
    change: { answer: 'notGoing' },
    get: MEMBERS,
    list: MEMBERS,
    create: MEMBERS,
    update: OWNER,
    refusedCreates: {
      'an unknown answer': { fields: { answer: 'late' } },
      'another day than its id’s': { fields: { day: '2030-02-28' } },
      'a deleted plan': { given: { 'groups/g/events/e': null } },
    },
  },
};
