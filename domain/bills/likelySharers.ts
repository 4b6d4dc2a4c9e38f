import type { Dinner } from '../dinners/records';
import type { Ballot } from '../votes/records';

type Table = Pick<Dinner, 'diners' | 'onTheWay' | 'rsvps'>;

function probablyAte(userId: string, table: Table, ballots: Ballot[]) {
  const rsvp = table.rsvps[userId];
  const hasVoted = ballots.some(
    ballot => ballot.userId === userId && !('satOut' in ballot),
  );
  return (
    userId in table.diners ||
    userId in table.onTheWay ||
    rsvp === 'going' ||
    (hasVoted && rsvp !== 'notGoing')
  );
}

/** Who starts out ticked: the creator and those who probably ate, or everyone when nothing is known of the others. */
export function likelySharers(
  memberIds: string[],
  creatorId: string,
  table?: Table | null,
  ballots: Ballot[] = [],
) {
  const sharers = memberIds.filter(
    id => id === creatorId || (table && probablyAte(id, table, ballots)),
  );
  return sharers.length > 1 ? sharers : memberIds;
}
