import { collections } from '../../../domain';
import { markOwnShare, myOpenSplitsFeed } from '../../../src/api/bills';
import { freshId } from '../../testing';
import { writeTo } from '../ledger';
import type { Turn } from '../world';
import { myGroups, onEach } from './move';

const openBills = ({ phone }: Turn) => phone.sees(myOpenSplitsFeed(phone.uid));

export const split = onEach(
  myGroups,
  ({ phone, dice }, { id: groupId, memberIds }) => {
    const amountUpTo = (most: number) => Math.ceil(dice.between(100, most));
    const item = (name: string) => ({
      name,
      amount: amountUpTo(9000),
      userIds: dice.shuffle(memberIds).slice(0, dice.pick([1, 2, 3])),
    });
    const bill = {
      total: amountUpTo(30_000),
      tipPct: dice.pick([0, 10, 12.5, 18]),
      currency: dice.pick(['USD', 'JPY', 'KWD']),
    };
    const splitId = freshId();
    return phone.call(
      'createSplit',
      {
        groupId,
        splitId,
        terms: dice.chance(0.5)
          ? { ...bill, mode: 'equal', userIds: memberIds }
          : { ...bill, mode: 'itemised', items: ['Soup', 'Pie'].map(item) },
      },
      writeTo(collections.splits(groupId), splitId, bill),
    );
  },
);

export const markPaid = onEach(
  openBills,
  ({ phone, dice, oneAtATime }, bill) => {
    const isPayee = bill.creatorId === phone.uid;
    const key = { groupId: bill.groupId, splitId: bill.id };
    const userId = isPayee ? dice.pick(bill.debtorIds) : phone.uid;
    const paid = dice.chance(0.7);
    const mark = { ...key, userId, paid };
    const write = writeTo(collections.payments(key), userId, { paid });
    return oneAtATime([write.path], () =>
      isPayee
        ? phone.call('markShare', mark, write)
        : phone.request(backend => markOwnShare(backend, mark), write),
    );
  },
);

export const deleteSplit = onEach(
  openBills,
  async ({ phone, ledger }, { groupId, id: splitId }) => {
    const { problem } = await phone.call('deleteSplit', { groupId, splitId });
    // Its creator may hear that it was made only after this.
    if (problem?.reason !== 'splitNotYours') {
      ledger.mayGo(path => path.includes(splitId));
    }
    if (!problem) {
      ledger.note(
        'acknowledged',
        writeTo(collections.splits(groupId), splitId, null),
      );
    }
  },
);
