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
