import { freshEmail } from '../../dev/testing';
import type { Phone } from '../support';
import { tab, tap } from './controls';
import { answerProviderAs, skipThroughOnboarding } from './signIn';

export async function signUpWithApple(phone: Phone, email = freshEmail()) {
  await answerProviderAs(phone, { name: 'Maya', email });
  await tap(phone.page, 'Continue with Apple');
  await skipThroughOnboarding(phone);
}

export async function openSecurity({ page }: Phone) {
  await tab(page, 'Profile').click();
  await tap(page, 'Sign-in & Security');
}

/** The new token reopens every listener just as the server writes, and the emulator can then hide that write. So they wait for it. */
export async function linkGoogle({ page, holdListeners }: Phone) {
  const written = page.waitForResponse(response =>
    Boolean(response.request().postData()?.includes('"openAccount"')),
  );
  await holdListeners(written);
  await tap(page, 'Link Google');
  await written;
}
