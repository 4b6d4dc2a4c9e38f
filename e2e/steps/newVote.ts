import { expect } from '@playwright/test';
import { sampleTown } from '../../dev/google/towns/sampleTown';
import { freshId } from '../../dev/testing';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { DAY, defaultFilters } from '../../domain';
import { button } from './controls';

/** "Open now" is off, so that the hour at which a test runs does not matter. */
export const usualFilters = { ...defaultFilters, openNow: false };

/** Maya's group with a vegan and a shellfish allergy, whose last vote had these filters. */
export async function hungryCrew(server, filters = {}) {
  const people = await Promise.all([
    server.person({ name: 'Maya' }),
    server.person({ name: 'Jonas', tastes: { allergens: ['shellfish'] } }),
    server.person({ name: 'Priya', tastes: { diets: ['vegan'] } }),
  ]);
  const group = await server.group(people, { name: 'Thursday Crew' });
  await server.db
    .groups()
    .doc(group.id)
    .update({ lastFilters: { ...usualFilters, ...filters } });
  const [maya, jonas] = people;
  return { maya, jonas, group };
}

export const openGroup = page => button(page, /^Thursday Crew/).click();

export async function openNewVote(page) {
  await openGroup(page);
  await button(page, 'Start a vote').click();
  await expect(page.getByRole('heading', { name: 'New vote' })).toBeVisible();
}

export async function search(page, field, text) {
  await page.getByRole('textbox', { name: field }).fill(text);
  await page.keyboard.press('Enter');
}

/** Adds the first match that is not yet added, and gives its name. */
export async function addMatch(page) {
  const add = button(page, /^Add /).first();
  const name = (await add.getAttribute('aria-label')).replace('Add ', '');
  await add.click();
  return name;
}

export async function addOwnPlace(page, text) {
  await button(page, /^Your own places/).click();
  await search(page, 'Name of a place', text);
  const name = await addMatch(page);
  await button(page, 'Done').click();
  return name;
}

/** Waits for the phone to reach the ballot, and gives the group's one open vote with its deck. */
export async function runningVote(page, server, group) {
  await expect(
    button(page, /^(Sit this one out|Submit ranking)/).first(),
  ).toBeVisible();
  const open = await server.db
    .votes(group.id)
    .where('status', '==', 'open')
    .get();
  expect(open.size).toBe(1);
  const vote = open.docs[0].data();
  return {
    ...(await server.db.decks(group.id).doc(vote.id).get()).data(),
    vote,
  };
}

/** Hands this phone's requests to start a vote to `handle`, as Playwright routes. */
export const interceptStart = (page, handle) =>
  page.route('**/api', route =>
    route.request().postData()?.includes('startVote')
      ? handle(route)
      : route.fallback(),
  );

/** Gives the group a closed vote for each of these places, a week apart, the first the newest. */
export async function addPastWinners(server, starter, group, placeIds) {
  const { key } = await openVoteIn(server, group.id, starter);
  await starter.call('closeVote', key);
  const votes = server.db.votes(group.id);
  const closed = (await votes.doc(key.voteId).get()).data();
  await votes.doc(key.voteId).delete();
  await Promise.all(
    placeIds.map((placeId, weeks) => {
      const [id, at] = [freshId(), closed.createdAt - (weeks * 7 + 1) * DAY];
      const result = {
        ...closed.result,
        ballotCount: 3,
        standings: [{ placeId, score: weeks % 2 ? 2 / 3 : 1 }],
      };
      return votes.doc(id).set({
        ...closed,
        id,
        result,
        placeIds: [placeId],
        winnerPlaceId: placeId,
        createdAt: at,
        mealAt: at,
      });
    }),
  );
}

export const townPlaces = count =>
  sampleTown.listingsAround(sampleTown.center).slice(0, count);
