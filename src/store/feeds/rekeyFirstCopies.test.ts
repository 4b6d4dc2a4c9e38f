import { keyOf } from '../../api/feeds';
import { myGroupsFeed } from '../../api/groups';
import { comingDinnersFeed, myRsvpsFeed } from '../../api/plans';
import { rekeyFirstCopies } from './rekeyFirstCopies';

const copy = { data: [{ id: 'g' }], at: 1 };
const upgraded = key => rekeyFirstCopies({ copies: { [key]: copy } }).copies;

test.each([
  [
    '{"path":"groups","where":[["memberIds","array-contains","u"]],"keep":true}',
    myGroupsFeed('u'),
  ],
  [
    '{"path":"groups/g/dinners","where":[["mealAt",">=",5]],"keep":true}',
    comingDinnersFeed('g', 5),
  ],
  [
    '{"path":"groups/g/rsvps","where":[["userId","==","u"],["day",">=","2027-01-08"]],"keep":true}',
    myRsvpsFeed('g', 'u', '2027-01-08'),
  ],
])('what 1.0.0 kept as %s is still found', (key, feed) => {
  expect(upgraded(key)).toEqual({ [keyOf(feed)]: copy });
});
