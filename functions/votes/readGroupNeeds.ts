import { countNeeds } from '../../domain';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';
import { findPlannedDinner } from '../plans/plannedDinner';
import { readTastes } from './readTastes';

export const readGroupNeeds = defineAction('readGroupNeeds', {
  async run(server, { groupId, date }, { uid }) {
    const group = await readGroupAs(server, groupId, uid);
    const planned = date && (await findPlannedDinner(server, groupId, date));
    return {
      needs: countNeeds(await readTastes(server, group, planned?.dinner)),
    };
  },
});
