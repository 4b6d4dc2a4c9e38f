import {
  isDinnerOver,
  isTooEarlyToSetOff,
  Refusal,
  whoIsComing,
} from '../../domain';
import { postNews } from '../chat/postNews';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';

export const announceOnMyWay = defineAction('announceOnMyWay', {
  run: (server, { groupId, dinnerId }, { uid }) =>
    server.db.transaction(async tx => {
      await readGroupAs(server, groupId, uid, tx);
      const ref = server.db.dinners(groupId).doc(dinnerId);
      const dinner = (await tx.get(ref)).data();
      if (!dinner?.placeId) {
        throw new Refusal('noPlaceYet');
      }
      if (whoIsComing(dinner).includes(uid)) {
        return;
      }
      const now = server.now();
      if (isDinnerOver(dinner, now)) {
        throw new Refusal('dinnerOver');
      }
      if (isTooEarlyToSetOff(dinner, now)) {
        throw new Refusal('tooEarlyToSetOff');
      }

      tx.update(ref, { onTheWay: { ...dinner.onTheWay, [uid]: now } });
      postNews(server, tx, groupId, uid, {
        type: 'onMyWay',
        dinnerId,
        voteId: dinner.voteId,
        placeId: dinner.placeId,
      });
    }),
});
