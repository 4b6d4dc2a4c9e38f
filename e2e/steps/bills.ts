import type { Page } from '@playwright/test';
import type { TestServer } from '../../dev/testing';
import { grantPremium } from '../../dev/testing/premium';
import { openChat } from './chat';
import { field, tap } from './controls';

/** Maya owns the group, and only Jonas has Premium. */
export async function tableOfThree(server: TestServer) {
  const [maya, jonas, priya] = await server.people('Maya', 'Jonas', 'Priya');
  const group = await server.group([maya, jonas, priya], {
    name: 'Thursday Crew',
  });
  await grantPremium(server, jonas);
  return { maya, jonas, priya, group };
}

export const jonasNames = { venmo: 'jonas-k', paypal: 'JonasK' };

export const shares = (page: Page) =>
  page.getByRole('list', { name: 'Shares' }).getByRole('listitem');

export const openBill = (page: Page) =>
  page.getByRole('button', { name: /^You (owe|are owed) / });

export async function startSplitFromChat(page: Page) {
  await openChat(page);
  await tap(page, 'Add a poll, bill or plan');
  await page.getByRole('button', { name: 'Split a bill' }).click();
}

export async function fillItem(
  page: Page,
  name: string,
  price: string,
  ...people: string[]
) {
  await page.getByRole('textbox', { name: /^Item \d/ }).fill(name);
  await field(page, 'Price').fill(price);
  for (const person of people) {
    await page
      .getByRole('group', { name: 'Who had it?' })
      .getByRole('checkbox', { name: person })
      .click();
  }
}

export const addItem: typeof fillItem = async (page, ...item) => {
  await tap(page, 'Add an item');
  await fillItem(page, ...item);
};
