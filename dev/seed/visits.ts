import { sortBy } from 'es-toolkit';
import { busyLevels, DAY, noiseLevels, wasHeld } from '../../domain';
import { recordsOf } from '../../functions/core/database';
import { tableAt } from '../testing/fixtures/dinnerTable';
import type { Cast } from './cast';

/** People at one table mostly agree. */
const answersAt = (night: number, seat: number) => ({
  busy: busyLevels[(night + Number(seat === 2)) % 3] ?? null,
  noise: seat === 3 ? null : (noiseLevels[night % 3] ?? null),
  costPerPerson: 100 * (18 + ((night * 7) % 20) + ((seat * 3) % 7)),
});

export async function seedVisits({ server, people, groups }: Cast) {
  const { maya, jonas } = people;
  const now = server.now();

  for (const group of Object.values(groups)) {
    const members = Object.values(people).filter(({ uid }) =>
      group.memberIds.includes(uid),
    );
    const dinners = sortBy(recordsOf(await server.db.dinners(group.id).get()), [
      'mealAt',
    ]);
    // Old enough that its question is a card on Home, and no sheet rises.
    const unanswered =
      group === groups.dateNight &&
      dinners.findLast(dinner => wasHeld(dinner, now - 2 * DAY));
    // Leaves Jonas an "I went" to tap.
    const unclaimed = group === groups.crew && dinners[0];

    for (const [night, dinner] of dinners.entries()) {
      const table = tableAt(server, { groupId: group.id, dinnerId: dinner.id });
      await server.fire('followDinner', table.key, undefined, dinner);
      const diners = members.filter(
        person =>
          wasHeld(dinner, now) && !(dinner === unclaimed && person === jonas),
      );
      for (const [seat, person] of diners.entries()) {
        const isWaiting = dinner === unanswered && person === maya;
        await table.went(
          person,
          isWaiting ? undefined : answersAt(night + members.length, seat),
        );
      }
    }
  }
}
