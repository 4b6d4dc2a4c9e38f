import type { ProviderAccount } from '../../dev/standIns/identity';
import { expect, type Phone } from '../support';
import { enterVote, tapThrough, words } from './voting';

interface Mailbox {
  mailTo(email: string): Promise<{ text: string }[]>;
}

export const button = ({ page }: Phone, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const heading = ({ page }: Phone, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const chip = ({ page }: Phone, name: string) =>
  page.getByRole('checkbox', { name, exact: true });

export const tab = ({ page }: Phone, name: 'Home' | 'Profile') =>
  page.getByRole('tab', { name });

/** Who answers Apple's or Google's sheet; null backs out of it. */
export const answerProviderAs = (
  phone: Phone,
  account: ProviderAccount | null,
) => phone.send('identity', JSON.stringify(account));

export async function pick(phone: Phone, ...names: string[]) {
  for (const name of names) {
    await chip(phone, name).click();
  }
}

export async function continueToStep(phone: Phone, step: number) {
  await button(phone, 'Continue').click();
  await expect(heading(phone, `Step ${step} of 4`)).toBeVisible();
}

export async function skipThroughOnboarding(phone: Phone) {
  for (const step of [2, 3, 4]) {
    await continueToStep(phone, step);
  }
  await button(phone, 'Let’s eat').click();
  await expect(tab(phone, 'Home')).toBeVisible();
}

export async function submitEmail(phone: Phone, email: string) {
  await phone.page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await button(phone, 'Send the link').click();
}

export async function linkMailedTo(server: Mailbox, email: string) {
  await expect.poll(() => server.mailTo(email)).not.toEqual([]);
  const mail = await server.mailTo(email);
  return String(mail.at(-1)?.text.match(/http\S+/));
}

export async function askToSignOut(phone: Phone) {
  await tab(phone, 'Profile').click();
  await button(phone, 'Sign out').click();
  const dialog = phone.page.getByRole('dialog', { name: 'Sign out?' });
  await expect(dialog).toBeVisible();
  return dialog;
}

/** Ends on Home, offline. */
export async function leaveBallotUnsent(phone: Phone, places: string[]) {
  await enterVote(phone.page);
  await tapThrough(phone.page, places, 0);
  await phone.setOffline(true);
  await button(phone, 'Submit ballot').click();
  await expect(words(phone.page, 'Not counted yet')).toBeVisible();
  await button(phone, 'Back').click();
}
