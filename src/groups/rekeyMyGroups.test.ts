import { readMarkFeed } from '../api/chat';
import { keyOf } from '../api/feeds';
import { myGroupsFeed } from '../api/groups';
import { comingDinnersFeed, myRsvpsFeed } from '../api/plans';
import { rekeyMyGroups } from './rekeyMyGroups';

const record = { id: 'g' };
const upgraded = key =>
  rekeyMyGroups({ copies: { [key]: { data: [record], at: 1 } } }).copies;

test.each([
  [
    '{"path":"groups","where":[["memberIds","array-contains","u"]],"keep":true}',
    myGroupsFeed('u'),
    [record],
  ],
  [
    '{"path":"groups/g/dinners","where":[["mealAt",">=",5]],"keep":true}',
    comingDinnersFeed('g', 5),
    [record],
  ],
  [
    '{"path":"groups/g/rsvps","where":[["userId","==","u"],["day",">=","2027-01-08"]],"keep":true}',
    myRsvpsFeed('g', 'u', '2027-01-08'),
    [record],
  ],
  ['{"path":"users/u/readMarks","keep":true}', readMarkFeed('u', 'g'), record],
])('what 1.0.0 kept as %s is still found', (key, feed, data) => {
  expect(upgraded(key)).toEqual({ [keyOf(feed)]: { data, at: 1 } });
});
