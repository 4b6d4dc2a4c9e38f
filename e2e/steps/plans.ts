import type { Page } from '@playwright/test';
import { tap } from './controls';
import { groupRow } from './groups';

export async function openPlans(page: Page) {
  await groupRow(page).click();
  await page.getByRole('tab', { name: 'Plans' }).click();
}

export const dateRows = (page: Page, title = 'Supper club') =>
  page.getByRole('button', { name: `${title}, ` });

export const titleField = (page: Page) =>
  page.getByRole('textbox', { name: 'Title' });

export async function choosePlanOption(page: Page, name: string) {
  await tap(page, 'Plan options');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}
