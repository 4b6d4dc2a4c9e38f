import { expect, expectAccessible, test } from './support';

test('a sign-in outlasts a restart, even offline', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.person());
  const profileTab = phone.page.getByRole('tab', { name: 'Profile' });
  await expect(profileTab).toBeVisible();

  await phone.setOffline(true);
  await phone.restart();

  await expect(profileTab).toBeVisible();
  await expect(phone.page.getByText(/offline/i).first()).toBeVisible();
  await expectAccessible(phone.page);
});
