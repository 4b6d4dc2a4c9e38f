import { expect, type Page } from '@playwright/test';
import { tap } from './controls';

export const groupRow = (page: Page, name = 'Thursday Crew') =>
  page.getByRole('button', { name: `${name},` });

export const memberRows = (page: Page) =>
  page.getByRole('list', { name: 'Members' }).getByRole('listitem');

export const codeField = (page: Page) =>
  page.getByRole('textbox', { name: 'Invite code' });

export const nameField = (page: Page) =>
  page.getByRole('textbox', { name: 'Group name' });

export async function openMembers(page: Page, name?: string) {
  await groupRow(page, name).click();
  await page.getByRole('tab', { name: 'Members' }).click();
}

export async function chooseGroupOption(page: Page, name: string) {
  await tap(page, 'Group options');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export const expectGroupOpen = (page: Page, name = 'Thursday Crew') =>
  expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
