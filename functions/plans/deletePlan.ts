import { canDeletePlan, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';
import { tendPlan } from './tendPlan';

export const deletePlan = defineAction('deletePlan', {
  async run(server, key, { uid }) {
    const group = await readGroupAs(server, key.groupId, uid);
    const ref = server.db.events(group.id).doc(key.eventId);
    const plan = (await ref.get()).data();
    if (plan && !canDeletePlan(plan, group, uid)) {
      throw new Refusal('notPlanner');
    }
    if (plan) {
      await ref.delete();
    }
    await tendPlan(server, key);
  },
});
