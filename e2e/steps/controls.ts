import type { Page } from '@playwright/test';

type Name = string | RegExp;

const exactly =
  (role: Parameters<Page['getByRole']>[0]) => (page: Page, name: Name) =>
    page.getByRole(role, { name, exact: true });

export const button = exactly('button');
export const checkbox = exactly('checkbox');
export const field = exactly('textbox');
export const heading = exactly('heading');
export const radio = exactly('radio');

export const sheet = (page: Page, name: Name) =>
  page.getByRole('group', { name });

export const tab = (page: Page, name: Name) => page.getByRole('tab', { name });

export const tap = (page: Page, name: Name) => button(page, name).click();

export const choose = (page: Page, name: Name) => radio(page, name).click();
