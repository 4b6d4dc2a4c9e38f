import { chunk } from 'es-toolkit';
import type { Group } from '../../../domain';
import { membersReviewsFeed } from '../../api/visits';
import { useFeed } from '../../store';

/** Firestore's limit, which makes two queries enough for a full group. */
const IDS_PER_QUERY = 30;

/** The stars that members gave a place in their reviews, by member. */
export function useMembersStars(group: Group, placeId: string) {
  const [first, second] = chunk(group.memberIds, IDS_PER_QUERY).map(userIds =>
    membersReviewsFeed(placeId, userIds),
  );
  return Object.fromEntries(
    [useFeed(first), useFeed(second)]
      .flatMap(({ data }) => data ?? [])
      .map(({ userId, stars }) => [userId, stars]),
  );
}
