import { countNeeds } from '../../domain';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';
import { readTastes } from './readTastes';

export const readGroupNeeds = defineAction('readGroupNeeds', {
  async run(server, { groupId }, { uid }) {
    const group = await readGroupAs(server, groupId, uid);
    return { needs: countNeeds(await readTastes(server, group)) };
  },
});
