import type { Dinner } from '../../dinners/records';

export const sampleDinner = (changes?: Partial<Dinner>): Dinner => ({
  id: 'd',
  groupId: 'g',
  mealAt: 0,
  eventId: null,
  voteId: null,
  placeId: 'kumo',
  onTheWay: {},
  rsvps: {},
  isSkipped: false,
  diners: {},
  ...changes,
});
