import { button, checkbox, field, heading, tab, tap } from './steps/controls';
import { pick } from './steps/signIn';
import { expect, expectAccessible, test } from './support';

test('preferences are edited from Profile, and neither going back nor being offline loses a change', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({
    name: 'Maya',
    tastes: { cuisines: ['thai'] },
  });
  const phone = await openPhone(maya);
  await tab(phone.page, 'Profile').click();
  await tap(phone.page, 'Food preferences, Thai');
  await pick(phone, 'Thai', 'Korean', 'Shellfish');
  await expectAccessible(phone.page);

  await tap(phone.page, 'Back');
  await tap(phone.page, 'Keep editing');
  await phone.setOffline(true);
  await tap(phone.page, 'Save');
  await expect(phone.page.getByRole('alert')).toContainText('You’re offline');
  await phone.setOffline(false);
  await tap(phone.page, 'Save');

  const row = button(phone.page, 'Food preferences, No shellfish · Korean');
  await row.click();
  await expect(checkbox(phone.page, 'Korean')).toBeChecked();
  await pick(phone, 'Halal');
  await tap(phone.page, 'Back');
  await tap(phone.page, 'Discard changes');
  await expect(row).toBeVisible();
  expect(
    (await server.db.preferences().doc(maya.uid).get()).data(),
  ).toMatchObject({
    cuisines: ['korean'],
    diets: [],
    allergens: ['shellfish'],
  });
});

test('a new name and the chosen appearance outlast a restart', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(await server.person({ name: 'Maya' }));
  const { page } = phone;
  const name = field(page, 'Your name');
  await tab(page, 'Profile').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await tap(page, 'Name, Maya');
  await name.fill('M'.repeat(41));
  await tap(page, 'Save');
  await expect(page.getByText('Keep it to 40 characters')).toBeVisible();
  await name.fill('Maya Chen');
  await tap(page, 'Save');
  await expect(name).toBeHidden();

  await phone.restart();
  await tab(page, 'Profile').click();
  await expect(heading(page, 'Maya Chen')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('saving cuisines keeps an allergy that another phone added meanwhile', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({ name: 'Maya' });
  const phone = await openPhone(maya);
  await tab(phone.page, 'Profile').click();
  await tap(phone.page, /^Food preferences/);
  await pick(phone, 'Greek');
  await server.db
    .preferences()
    .doc(maya.uid)
    .update({ allergens: ['egg'] });
  await expect(checkbox(phone.page, 'Egg')).toBeChecked();

  await tap(phone.page, 'Save');
  await expect(
    button(phone.page, 'Food preferences, No egg · Greek'),
  ).toBeVisible();
});
