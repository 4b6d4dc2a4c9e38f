import { expect, type Page } from '@playwright/test';
import { range } from 'es-toolkit';
import type { TestServer } from '../../dev/testing';
import { MEMBER_LIMIT, type Group } from '../../domain';
import { heading, tab, tap } from './controls';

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
  await tab(page, 'Members').click();
}

export async function chooseGroupOption(page: Page, name: string) {
  await tap(page, 'Group options');
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

export async function expectGroupOpen(page: Page, name = 'Thursday Crew') {
  await expect(tab(page, 'Members')).toBeVisible();
  await expect(heading(page, name)).toBeVisible();
}

/** With faces that have no accounts. */
export async function fillEverySeat({ db }: TestServer, group: Group) {
  const members = { ...group.members };
  for (const n of range(1, MEMBER_LIMIT)) {
    members[`guest-${n}`] = {
      displayName: `Κωνσταντίνα Χατζηγεωργίου ${n}`,
      photoUrl: null,
      joinedAt: n,
    };
  }
  await db
    .groups()
    .doc(group.id)
    .update({ members, memberIds: Object.keys(members) });
}
