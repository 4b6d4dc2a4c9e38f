import type { ProviderAccount } from '../../dev/standIns/identity';
import { expect, type Phone } from '../support';
import { checkbox, field, heading, tab, tap } from './controls';
import { enterVote, tapThrough, words } from './voting';

interface Mailbox {
  mailTo(email: string): Promise<{ text: string }[]>;
}

/** Who answers Apple's or Google's sheet; null backs out of it. */
export const answerProviderAs = (
  phone: Phone,
  account: ProviderAccount | null,
) => phone.send('identity', JSON.stringify(account));

export async function pick(phone: Phone, ...names: string[]) {
  for (const name of names) {
    await checkbox(phone.page, name).click();
  }
}

export async function continueToStep(phone: Phone, step: number) {
  await tap(phone.page, 'Continue');
  await expect(
    heading(phone.page, new RegExp(`^Step ${step} of`)),
  ).toBeVisible();
}

export async function finishOnboarding(phone: Phone) {
  const title = await heading(phone.page, /^Step 1 of/).innerText();
  for (let step = 2; step <= Number(title.at(-1)); step++) {
    await continueToStep(phone, step);
  }
  await tap(phone.page, 'Let’s eat');
}

export async function skipThroughOnboarding(phone: Phone) {
  await finishOnboarding(phone);
  await expect(tab(phone.page, 'Home')).toBeVisible();
}

export async function submitEmail(phone: Phone, email: string) {
  await field(phone.page, 'Email address').fill(email);
  await tap(phone.page, 'Send the link');
}

export async function linkMailedTo(server: Mailbox, email: string) {
  await expect.poll(() => server.mailTo(email)).not.toEqual([]);
  const mail = await server.mailTo(email);
  return String(mail.at(-1)?.text.match(/http\S+/));
}

export async function askToSignOut(phone: Phone) {
  await tab(phone.page, 'Profile').click();
  await tap(phone.page, 'Sign out');
  const dialog = phone.page.getByRole('dialog', { name: 'Sign out?' });
  await expect(dialog).toBeVisible();
  return dialog;
}

/** Ends on Home, offline. */
export async function leaveBallotUnsent(phone: Phone, places: string[]) {
  await enterVote(phone.page);
  await tapThrough(phone.page, places, 0);
  await phone.setOffline(true);
  await tap(phone.page, 'Submit ballot');
  await expect(words(phone.page, 'Not counted yet')).toBeVisible();
  await tap(phone.page, 'Back');
}
