import type { Page } from '@playwright/test';
import { inProject } from '../../dev/stack/folders';
import {
  boxOf,
  drag,
  enterVote,
  topCard,
  type TestVote,
} from '../steps/voting';
import type { Phone } from './phone';

const PHOTO_FOLDER = '/sample-photos/';
const QUIET_FRAMES = 30;

/** Gives every card a photo, named after its position. */
async function servePhotos(page: Page, vote: TestVote) {
  const folder = new URL(PHOTO_FOLDER, page.url()).href;
  await page.route(`${folder}*`, route =>
    route.fulfill({
      contentType: 'image/svg+xml',
      body: '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    }),
  );
  await vote.changeCards(
    vote.cards.map((_card, position) => ({
      photoRefs: ['sample'],
      photoUrls: { 0: folder + position },
    })),
  );
}

const rendersSoFar = (page: Page) =>
  page.evaluate<number>('window.renderCount');

/** Photos that are still arriving render too, so a count waits for a quiet moment. */
async function rendersOnceQuiet(page: Page): Promise<number> {
  const count = await rendersSoFar(page);
  await page.evaluate(async frames => {
    for (let frame = 0; frame < frames; frame++) {
      await new Promise(requestAnimationFrame);
    }
  }, QUIET_FRAMES);
  return count === (await rendersSoFar(page)) ? count : rendersOnceQuiet(page);
}

async function measureDrag(page: Page, position: number) {
  const atRest = await rendersOnceQuiet(page);
  const { x: restingX } = await boxOf(topCard(page));

  await drag(topCard(page), 150);
  const whileHeld = await rendersOnceQuiet(page);
  const travelled = (await boxOf(topCard(page))).x - restingX;
  const isNextPhotoLoaded = await page
    .locator(`article img[src$="${PHOTO_FOLDER}${position + 1}"]`)
    .evaluateAll((images: HTMLImageElement[]) =>
      images.some(image => image.naturalWidth > 0),
    );
  await page.mouse.up();

  return {
    travelled,
    isNextPhotoLoaded,
    rendersWhileHeld: whileHeld - atRest,
    rendersOnRelease: (await rendersOnceQuiet(page)) - whileHeld,
  };
}

/** Opens the vote on this phone and measures a drag of each of its first cards. */
export async function measureDrags(
  { page, restart }: Phone,
  vote: TestVote,
  count: number,
) {
  await page.addInitScript({ path: inProject('e2e/support/countRenders.js') });
  await servePhotos(page, vote);
  await restart();
  await enterVote(page);
  const costs = [];
  for (const [position, name] of vote.names.slice(0, count).entries()) {
    await topCard(page).filter({ hasText: name }).waitFor();
    costs.push(await measureDrag(page, position));
  }
  return costs;
}
