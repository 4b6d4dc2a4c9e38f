import type { Page } from '@playwright/test';
import type { Phone } from '../support';
import { drag, enterVote, topCard } from './voting';

/** Runs in the page before React does, and counts through the hook that React offers its developer tools. */
function countRenders() {
  const PERFORMED_WORK = 1;
  const renders = { count: 0 };
  const elementOf = fiber =>
    fiber &&
    (fiber.stateNode instanceof Element
      ? fiber.stateNode
      : elementOf(fiber.child));
  const isOfCountdown = fiber => elementOf(fiber)?.closest('[role=timer]');

  function visit(fiber) {
    // eslint-disable-next-line no-bitwise
    if (fiber.flags & PERFORMED_WORK && !isOfCountdown(fiber)) {
      renders.count += 1;
    }
    if (fiber.child !== fiber.alternate?.child) {
      for (let child = fiber.child; child; child = child.sibling) {
        visit(child);
      }
    }
  }

  Object.assign(window, {
    renders,
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_renderer, root) => visit(root.current),
    },
  });
}

/** Gives every card a photo, named after its position. */
async function servePhotos(page: Page, vote) {
  const folder = new URL('/sample-photos/', page.url()).href;
  await page.route(`${folder}*`, async route => {
    await route.fulfill({
      contentType: 'image/svg+xml',
      body: '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    });
  });
  await vote.changeCards(
    vote.cards.map((_card, position) => ({
      photoRefs: ['sample'],
      photoUrls: { 0: folder + position },
    })),
  );
}

/** Drags the top card to the right and lets go. The countdown ticks regardless, so its renders are left out. */
async function measureDrag(page: Page, position: number) {
  const rendersSoFar = () => page.evaluate(() => window.renders.count);
  const card = await topCard(page).elementHandle();
  // Photos that are still arriving render too, so wait for a quiet moment.
  let before;
  do {
    before = await rendersSoFar();
    await page.evaluate(async () => {
      for (let frame = 0; frame < 30; frame++) {
        await new Promise(requestAnimationFrame);
      }
    });
  } while (before !== (await rendersSoFar()));
  const { x: restingX } = await card.boundingBox();

  await drag(topCard(page), 150);
  await card.waitForElementState('stable');
  const whileHeld = await rendersSoFar();
  const travelled = (await card.boundingBox()).x - restingX;
  const photosLoaded = await page
    .locator('article img[src*="/sample-photos/"]')
    .evaluateAll(images =>
      images
        .filter(image => image.naturalWidth > 0)
        .map(image => Number(image.src.split('/').at(-1))),
    );
  await page.mouse.up();
  await page.waitForFunction(count => window.renders.count > count, whileHeld);

  return {
    travelled,
    isNextPhotoLoaded: photosLoaded.includes(position + 1),
    rendersWhileHeld: whileHeld - before,
    rendersOnRelease: (await rendersSoFar()) - whileHeld,
  };
}

/** Opens the vote on this phone and measures a drag of each of its first cards. */
export async function measureDrags(
  { page, restart }: Phone,
  vote,
  count: number,
) {
  await Promise.all([
    page.addInitScript(countRenders),
    servePhotos(page, vote),
  ]);
  await restart();
  await enterVote(page);
  const costs = [];
  for (const [position, name] of vote.names.slice(0, count).entries()) {
    await topCard(page).filter({ hasText: name }).waitFor();
    costs.push(await measureDrag(page, position));
  }
  return costs;
}
