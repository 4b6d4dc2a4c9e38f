import { hasGroupPremium, HOUR, isInForce, Refusal } from '../../domain';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';
import { applyStatement } from './applyStatement';
import { readReceipt } from './readReceipt';

export const redeemReceipt = defineAction('redeemReceipt', {
  limit: { max: 60, per: HOUR },
  async run(server, { receipt }, { uid }) {
    const statement = await readReceipt(server, receipt);
    const now = server.now();

    const held = await applyStatement(server, statement, async (known, tx) => {
      if (known && known.userId !== uid) {
        throw new Refusal('receiptUsed');
      }
      if (!known && statement.groupId) {
        const group = await readGroupAs(server, statement.groupId, uid, tx);
        if (hasGroupPremium(group, now) && isInForce(statement, now)) {
          throw new Refusal('groupHasPremium');
        }
      }
      return uid;
    });
    return { isInForce: isInForce(held, now) };
  },
});
