import { learnedTastes, pickForGroup, roundCenter } from '../../domain';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';
import { requirePaidFeature } from '../premium/requirePaidFeature';
import { readPalates } from './readPalates';
import { readShortlist } from './readShortlist';

export const suggestForGroup = defineAction('suggestForGroup', {
  async run(server, { groupId, center }, { uid, user }) {
    const group = await readGroupAs(server, groupId, uid);
    await requirePaidFeature(server, 'picks', user, group);
    const { palates } = await readPalates(server, group);
    const wish = {
      members: palates.map(learnedTastes),
      // New vote opens with these filters, and refuses an own place that fails them.
      filters: { ...group.lastFilters, cuisines: [] },
      center: roundCenter(center),
      mealAt: server.now(),
      recentWinnerIds: group.recentWinners.map(({ placeId }) => placeId),
    };
    const places = await readShortlist(server, uid, `group/${groupId}`, wish);
    return pickForGroup(places, palates, wish);
  },
});
