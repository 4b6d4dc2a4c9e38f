import { mapKeys } from 'es-toolkit';
import { keyOf } from '../api/feeds';
import { myGroupsFeed } from '../api/groups';

const FIRST_KEY =
  /^{"path":"groups","where":\[\["memberIds","array-contains","([^"]+)"]],"keep":true}$/;

/** Moves the phone's copy of my groups from the key that 1.0.0 kept it under. */
export const rekeyMyGroups = (stored: {
  copies?: Record<string, unknown>;
}) => ({
  ...stored,
  copies: mapKeys(stored.copies ?? {}, (_copy, key) =>
    key.replace(FIRST_KEY, (_key, userId) => keyOf(myGroupsFeed(userId))),
  ),
});
