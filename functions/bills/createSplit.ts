import { isEqual } from 'es-toolkit';
import {
  HOUR,
  itemsIn,
  portionsFor,
  Refusal,
  settlementOf,
  type Split,
} from '../../domain';
import { postNews } from '../chat/postNews';
import { defineAction } from '../core/feature';
import { readGroupAs } from '../groups/readGroupAs';
import { requirePaidFeature } from '../premium/requirePaidFeature';
import { readPaymentNames } from './paymentNames';

const debtsOf = ({ currency, shares }: Pick<Split, 'currency' | 'shares'>) =>
  shares.map(({ userId, amount }) => [userId, amount, currency]);

export const createSplit = defineAction('createSplit', {
  limit: { max: 60, per: HOUR },
  async run(server, { groupId, splitId, dinnerId, terms }, { uid, user }) {
    const { db, now } = server;
    const { title, total, tipPct, currency } = terms;
    const ref = db.splits(groupId).doc(splitId);
    const shares = portionsFor(terms, uid).map(portion => ({
      ...portion,
      paid: portion.userId === uid || portion.amount === 0,
    }));
    const debtorIds = shares
      .filter(share => !share.paid)
      .map(share => share.userId);

    await db.transaction(async tx => {
      const group = await readGroupAs(server, groupId, uid, tx);
      const existing = (await tx.get(ref)).data();
      if (existing) {
        if (
          existing.creatorId !== uid ||
          !isEqual(debtsOf(existing), debtsOf({ currency, shares }))
        ) {
          throw new Refusal('splitAlreadySent');
        }
        return;
      }
      await requirePaidFeature(server, 'splits', user, group);
      if (shares.some(share => !group.memberIds.includes(share.userId))) {
        throw new Refusal('sharerLeft');
      }
      if (debtorIds.length === 0) {
        throw new Refusal('nobodyOwes');
      }
      const dinner = dinnerId
        ? (await tx.get(db.dinners(groupId).doc(dinnerId))).data()
        : undefined;
      const payTo = await readPaymentNames(server, tx, uid);

      tx.create(ref, {
        id: splitId,
        groupId,
        creatorId: uid,
        dinnerId: dinner?.id ?? null,
        placeId: dinner?.placeId ?? null,
        title,
        total,
        tipPct,
        currency,
        items: itemsIn(terms),
        shares,
        debtorIds,
        ...settlementOf({ creatorId: uid, shares }, group.memberIds),
        payTo,
        createdAt: now(),
      });
      postNews(server, tx, groupId, uid, { type: 'bill', splitId });
    });
  },
});
