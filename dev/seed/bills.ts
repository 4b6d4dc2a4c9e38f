import { DAY, HOUR, type Group, type RequestOf } from '../../domain';
import { freshId } from '../testing/people';
import type { Cast } from './cast';
import { backAt } from './past';

/** Jonas, who has Premium, paid twice: Maya still owes him for the crew's last dinner. */
export async function seedBills({ server, people, groups }: Cast) {
  const { maya, jonas, priya, sam, alex } = people;

  async function splitLastDinner(
    group: Group,
    terms: RequestOf<'createSplit'>['terms'],
    paidIds: string[],
  ) {
    const key = { groupId: group.id, splitId: freshId() };
    const past = await server.db
      .dinners(group.id)
      .where('mealAt', '<', server.now() - DAY)
      .orderBy('mealAt', 'desc')
      .limit(1)
      .get();
    const dinner = past.docs[0]?.data();
    const paidAt = dinner ? dinner.mealAt + 2 * HOUR : server.now();
    await backAt(server, paidAt, async () => {
      await jonas.call('createSplit', { ...key, dinnerId: dinner?.id, terms });
      for (const userId of paidIds) {
        await jonas.call('markShare', { ...key, userId, paid: true });
      }
    });
  }

  // Too unlikely to be anyone's, since the Pay buttons open the real sites.
  await jonas.call('savePaymentNames', {
    venmo: 'tallyfork-sample-jonas',
    paypal: 'TallyforkSampleJonas',
  });
  await splitLastDinner(
    groups.crew,
    {
      mode: 'itemised',
      total: 13_250,
      tipPct: 18,
      currency: 'USD',
      items: [
        { name: 'Starters', amount: 2400, userIds: groups.crew.memberIds },
        { name: 'Noodles', amount: 3600, userIds: [maya.uid, sam.uid] },
        { name: 'Tofu bowl', amount: 1650, userIds: [priya.uid] },
        { name: 'Chef’s plate', amount: 4500, userIds: [jonas.uid, alex.uid] },
      ],
    },
    [priya.uid, sam.uid],
  );
  await splitLastDinner(
    groups.dateNight,
    {
      mode: 'equal',
      total: 6475,
      tipPct: 20,
      currency: 'USD',
      userIds: groups.dateNight.memberIds,
    },
    [maya.uid],
  );
}
