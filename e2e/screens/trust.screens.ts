import { HOUR } from '../../domain';
import { openSecurity, signUpWithApple } from '../steps/account';
import { tap } from '../steps/controls';
import { shoot, test } from '../support';

test.use({ ownServer: true });

test('security, stored data and deletion', async ({ server, openPhone }) => {
  const phone = await openPhone();
  const { page } = phone;
  await signUpWithApple(phone);
  await openSecurity(phone);
  await shoot(phone, 'security');
  await tap(page, 'Back');
  await tap(page, 'What Tallyfork stores about me');
  await shoot(phone, 'stored-data');
  server.clock.advance(HOUR);
  await tap(page, 'Delete account');
  await shoot(phone, 'delete-account');
  await tap(page, 'First, confirm it’s you');
  await shoot(phone, 'delete-account-proof');
});
