import { expect } from '@playwright/test';
import { freshId } from '../../dev/testing';
import { DAY } from '../../domain';
import { usualFilters } from './newVote';

export const pickCards = page => page.getByRole('article');

export async function pickNames(page, count) {
  await expect(pickCards(page)).toHaveCount(count);
  return pickCards(page).evaluateAll(cards =>
    cards.map(card => card.getAttribute('aria-label')),
  );
}

/** Maya's group of four, who said what four dinners cost: $28 each on average. */
export async function crewWithTastes(server) {
  const people = await Promise.all(
    Object.entries({
      Maya: {
        cuisines: ['thai', 'italian', 'japanese'],
        allergens: ['peanut'],
      },
      Jonas: { cuisines: ['thai', 'pizza'] },
      Priya: { cuisines: ['indian', 'thai'], diets: ['vegan'] },
      Sam: { cuisines: ['mexican', 'pizza'] },
    }).map(([name, tastes]) => server.person({ name, tastes })),
  );
  const [maya] = people;
  const { id: groupId } = await server.group(people, { name: 'Thursday Crew' });
  await server.db.groups().doc(groupId).update({ lastFilters: usualFilters });
  await Promise.all(
    [3400, 2200, 3800, 1800].map((costPerPerson, weeks) =>
      server.db
        .dinners(groupId)
        .doc(freshId())
        .set({
          groupId,
          mealAt: server.now() - (weeks + 1) * 7 * DAY,
          eventId: null,
          voteId: null,
          placeId: null,
          onTheWay: {},
          rsvps: {},
          isSkipped: false,
          diners: {
            [maya.uid]: {
              busy: null,
              noise: null,
              costPerPerson,
              currency: 'USD',
            },
          },
        }),
    ),
  );
  return { maya, group: { id: groupId } };
}
