import { layTable } from '../../dev/testing/fixtures/dinnerTable';
import { DAY } from '../../domain';
import { openGroup } from './newVote';

/** A dinner of the group's at that place, some days ago, to which these people said Going. */
export const pastDinner = (server, group, placeId, daysAgo, going = []) =>
  layTable(server, group.id, {
    placeId,
    mealAt: Math.round(server.now() - daysAgo * DAY),
    rsvps: Object.fromEntries(going.map(({ uid }) => [uid, 'going'])),
  });

export async function openMemory(page) {
  await openGroup(page);
  await page.getByRole('tab', { name: 'Memory' }).click();
}

export async function openHistory(page) {
  await page.getByRole('tab', { name: 'Saved' }).click();
  await page.getByRole('radio', { name: 'History' }).click();
}

export const costField = page =>
  page.getByRole('textbox', { name: /^Cost per person/ });
