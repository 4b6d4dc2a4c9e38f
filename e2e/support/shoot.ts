import { expect, type Page } from '@playwright/test';
import { inProject } from '../../dev/stack/folders';
import { durations } from '../../src/theme/scales';
import { accessFindings, contrastFindings } from './expectAccessible';
import { phoneSizes, type Phone } from './phone';

const LARGE_TEXT = 1.35;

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

// A web page or a mail is not the app, and has no such setting.
const setTextSize = (page: Page, scale: number) =>
  page.evaluate(size => window.phone?.setTextSize(size), scale);

/** Saves the screen in each look to build/screens, and checks access in light and contrast in dark. */
export async function shoot({ page }: Phone, name: string) {
  async function save(look: string) {
    await settle(page);
    await page.screenshot({
      path: inProject('build/screens', `${name}.${look}.png`),
      animations: 'disabled',
    });
  }
  await page.evaluate(() => document.body.classList.remove('bare'));
  // Fades run in JavaScript, where Playwright cannot finish them.
  await page.waitForTimeout(durations.entrance);

  await page.setViewportSize(phoneSizes.small);
  await save('320');
  await page.setViewportSize(phoneSizes.large);
  await save('430');
  await page.setViewportSize(phoneSizes.usual);

  await setTextSize(page, LARGE_TEXT);
  await save('large-text');
  await setTextSize(page, 1);

  await page.emulateMedia({ colorScheme: 'dark' });
  await save('dark');
  expect.soft(await contrastFindings(page), `${name}, dark`).toEqual([]);

  await page.emulateMedia({ colorScheme: 'light' });
  await save('light');
  expect.soft(await accessFindings(page), `${name}, light`).toEqual([]);
}
