import { fansByCuisine, spendingAt } from '../../domain';
import { recordsOf } from '../core/database';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';
import { requirePaidFeature } from '../premium/requirePaidFeature';
import { NEWEST } from './readHistory';
import { readPalates } from './readPalates';

const CUISINES_SHOWN = 5;

export const readInsights = defineAction('readInsights', {
  async run(server, { groupId }, { uid, user }) {
    const group = await readGroupAs(server, groupId, uid);
    await requirePaidFeature(server, 'insights', user, group);
    const [{ palates, voteCount }, dinners] = await Promise.all([
      readPalates(server, group),
      server.db
        .dinners(groupId)
        .where('isSkipped', '==', false)
        .where('mealAt', '<=', server.now())
        .orderBy('mealAt', 'desc')
        .limit(NEWEST)
        .get(),
    ]);
    return {
      cuisines: fansByCuisine(palates).slice(0, CUISINES_SHOWN),
      spending: spendingAt(recordsOf(dinners)),
      voteCount,
    };
  },
});
