import { feedFrom, keyOf } from '../../api/feeds';
import { myGroupsFeed } from '../../api/groups';
import { comingDinnersFeed, myRsvpsFeed } from '../../api/plans';

type Entry = [key: string, copy: { data: unknown }];

function rekeyed([key, copy]: Entry): Entry[] {
  const { path, id, where = [] } = feedFrom(key);
  const [root, parentId = '', list = root] = path.split('/');
  const [first, second] = where.map(([, , value]) => value);
  switch (id === undefined && `${list}:${where.map(([field]) => field)}`) {
    case 'groups:memberIds':
      return [[keyOf(myGroupsFeed(`${first}`)), copy]];
    case 'dinners:mealAt':
      return [[keyOf(comingDinnersFeed(parentId, Number(first))), copy]];
    case 'rsvps:userId,day':
      return [[keyOf(myRsvpsFeed(parentId, `${first}`, `${second}`)), copy]];
    case 'readMarks:':
      // The phone has marks of its own.
      return [];
    default:
      return [[key, copy]];
  }
}

/** Moves the copies of the lists that 1.0.0 read whole to the feeds that now read them in parts. */
export const rekeyFirstCopies = (stored: {
  copies?: Record<string, Entry[1]>;
}) => ({
  ...stored,
  copies: Object.fromEntries(
    Object.entries(stored.copies ?? {}).flatMap(rekeyed),
  ),
});
