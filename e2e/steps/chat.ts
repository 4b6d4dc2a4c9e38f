import type { Page } from '@playwright/test';
import { tap } from './controls';
import { groupRow } from './groups';

export const chatTab = (page: Page) => page.getByRole('tab', { name: 'Chat' });

export const messageField = (page: Page) =>
  page.getByRole('textbox', { name: 'Message' });

export const messageList = (page: Page) =>
  page.getByRole('group', { name: 'Messages' });

export const bubble = (page: Page, words: string) =>
  messageList(page).getByRole('button', { name: `: ${words}` });

export async function openChat(page: Page, groupName?: string) {
  await groupRow(page, groupName).click();
  await chatTab(page).click();
}

export async function say(page: Page, words: string) {
  await messageField(page).fill(words);
  await tap(page, 'Send');
}

export async function chooseForMessage(
  page: Page,
  words: string,
  action: string,
) {
  // The padding, since the middle may be a link.
  await bubble(page, words).click({ position: { x: 8, y: 22 } });
  await tap(page, action);
}
