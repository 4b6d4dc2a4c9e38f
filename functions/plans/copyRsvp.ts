import { isDinnerOver, type Rsvp } from '../../domain';
import { whenWritten } from '../core/triggers';
import { findGroupAs } from '../groups/readGroupAs';
import { followRsvp } from '../votes/followRsvp';
import { findPlannedDinner } from './plannedDinner';

export const copyRsvp = whenWritten<Rsvp>()(
  'copyRsvp',
  'groups/{groupId}/rsvps/{rsvpId}',
  (server, { params: { groupId, rsvpId } }) =>
    server.db.transaction(async tx => {
      const stored = await tx.get(server.db.rsvps(groupId).doc(rsvpId));
      const rsvp = stored.data();
      if (!rsvp || !stored.updateTime) {
        return;
      }
      const { userId, answer } = rsvp;
      const [group, date] = await Promise.all([
        findGroupAs(server, groupId, userId, tx),
        findPlannedDinner(server, groupId, rsvp, tx),
      ]);
      if (!group || !date || isDinnerOver(date.dinner, server.now())) {
        return;
      }
      const { dinner } = date;
      const before = dinner.rsvps[userId];
      if (before === answer) {
        return;
      }

      const rsvps = { ...dinner.rsvps, [userId]: answer };
      if (before === 'notGoing' || answer === 'notGoing') {
        await followRsvp(
          server,
          tx,
          group,
          { ...dinner, rsvps },
          { userId, answeredAt: stored.updateTime.toMillis() },
        );
      }
      date.change(tx, { rsvps });
    }),
);
