import { expect, type Page } from '@playwright/test';
import { tap } from './controls';

export const paywall = (page: Page) =>
  page.getByRole('group', { name: 'Tallyfork Premium' });

export async function subscribe(page: Page) {
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await expect(paywall(page)).toBeHidden();
}

export async function startPoll(page: Page) {
  await tap(page, 'Add a poll, bill or plan');
  await page.getByRole('button', { name: 'Start a poll' }).click();
}
