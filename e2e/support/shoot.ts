import { expect, type Page } from '@playwright/test';
import { inProject } from '../../dev/stack/folders';
import { accessFindings } from './expectAccessible';
import { type Phone, phoneSizes } from './phone';

// The last is how the test finds the phone afterwards.
const looks = [
  { suffix: '320', colorScheme: 'light', size: phoneSizes.small },
  { suffix: '430', colorScheme: 'light', size: phoneSizes.large },
  { suffix: 'dark', colorScheme: 'dark', size: phoneSizes.usual },
  { suffix: 'light', colorScheme: 'light', size: phoneSizes.usual },
] as const;

// A resize reaches a view through a measurement and a render, each a frame or two later.
const FRAMES_TO_SETTLE = 8;

const settle = (page: Page) =>
  page.evaluate(async frames => {
    for (let frame = 0; frame < frames; frame++) {
      await new Promise(requestAnimationFrame);
    }
    await Promise.allSettled([
      document.fonts.ready,
      ...[...document.images].map(image => image.decode()),
    ]);
  }, FRAMES_TO_SETTLE);

/** Saves the screen in each look to build/screens, and checks access in light and dark. */
export async function shoot({ page }: Phone, name: string) {
  await page.evaluate(() => document.body.classList.remove('bare'));
  for (const { suffix, colorScheme, size } of looks) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(size);
    await settle(page);
    await page.screenshot({
      path: inProject('build/screens', `${name}.${suffix}.png`),
      animations: 'disabled',
    });
    if (size === phoneSizes.usual) {
      expect.soft(await accessFindings(page), `${name}, ${suffix}`).toEqual([]);
    }
  }
}
