import assert from 'node:assert';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestPerson, TestServer } from '../../dev/testing';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import type { BallotCard, RequestOf, Vote } from '../../domain';
import { button, heading } from './controls';

export const GROUP_NAME = 'Thursday Crew';

/** A group of these people with an open vote, which the first of them started. */
export async function voteAmong(
  server: TestServer,
  people: [TestPerson, ...TestPerson[]],
  changes?: Partial<RequestOf<'startVote'>>,
) {
  const group = await server.group(people, { name: GROUP_NAME });
  const vote = await openVoteIn(server, group.id, people[0], changes);
  const { groupId, voteId } = vote.key;
  const cards = (await vote.stored.deck())?.cards ?? [];
  const deck = server.db.decks(groupId).doc(voteId);
  return {
    ...vote,
    cards,
    names: cards.map(card => card.name),
    change: (fields: Partial<Vote>) =>
      server.db.votes(groupId).doc(voteId).update(fields),
    /** Takes the changes by position on the ballot. */
    changeCards: (byPosition: Record<number, Partial<BallotCard>>) =>
      deck.update({
        cards: cards.map((card, position) => ({
          ...card,
          ...byPosition[position],
        })),
      }),
    expireCards: () => deck.delete(),
    ballotOf: async ({ uid }: TestPerson) =>
      (await vote.stored.ballots()).find(({ userId }) => userId === uid),
    async winnerName() {
      const winnerPlaceId = (await vote.stored.vote())?.winnerPlaceId;
      return cards.find(card => card.placeId === winnerPlaceId)?.name;
    },
  };
}

export type TestVote = Awaited<ReturnType<typeof voteAmong>>;

/** Screens further back in the stack stay in the page, unseen. */
export const words = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const topCard = (page: Page) => page.getByRole('article');

export const standings = (page: Page) =>
  page.getByRole('list', { name: 'Standings' }).getByRole('button');

/** From Home's card. */
export const enterVote = (page: Page) =>
  button(page, new RegExp(`^(Vote|Carry on|Results) in ${GROUP_NAME}`)).click();

export const winnerButton = (page: Page, winner: string) =>
  page.getByRole('button', { name: `${winner}, ` });

/** From the group's Votes tab. */
export async function enterResult(page: Page, winner: string) {
  await page
    .getByRole('button', { name: new RegExp(`^${GROUP_NAME}`) })
    .click();
  await winnerButton(page, winner).click();
}

export async function expectWinner(page: Page, name: string) {
  await expect(words(page, /We have a (new )?winner/)).toBeVisible();
  await expect(heading(page, name)).toBeVisible();
}

export async function boxOf(target: Locator) {
  const box = await target.boundingBox();
  assert(box, 'It is not on the screen');
  return box;
}

/** Presses on something and moves it, without letting go. */
export async function drag(target: Locator, across: number, down = 0) {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = await boxOf(target);
  await mouse.down();
  await mouse.move(x + width / 2 + across, y + height / 2 + down, {
    steps: 15,
  });
}

export async function swipe(page: Page, name: string, isYes: boolean) {
  await expect(topCard(page)).toContainText(name);
  await drag(topCard(page), isYes ? 150 : -150);
  await page.mouse.up();
}

/** Answers these cards with the buttons, saying yes to those at the given positions. */
export async function tapThrough(
  page: Page,
  names: string[],
  ...liked: number[]
) {
  for (const [position, name] of names.entries()) {
    await button(
      page,
      `${liked.includes(position) ? 'Yes' : 'No'} to ${name}`,
    ).click();
  }
}

export async function confirm(
  page: Page,
  ask: string | RegExp,
  answer: string,
) {
  await button(page, ask).click();
  await button(page, answer).click();
}
