import { button, chip, heading, pick, tab } from './steps/signIn';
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
  await tab(phone, 'Profile').click();
  await button(phone, 'Food preferences, Thai').click();
  await pick(phone, 'Thai', 'Korean', 'Shellfish');
  await expectAccessible(phone.page);

  await button(phone, 'Back').click();
  await button(phone, 'Keep editing').click();
  await phone.setOffline(true);
  await button(phone, 'Save').click();
  await expect(phone.page.getByRole('alert')).toContainText('You’re offline');
  await phone.setOffline(false);
  await button(phone, 'Save').click();

  const row = button(phone, 'Food preferences, No shellfish · Korean');
  await row.click();
  await expect(chip(phone, 'Korean')).toBeChecked();
  await pick(phone, 'Halal');
  await button(phone, 'Back').click();
  await button(phone, 'Discard changes').click();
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
  const name = page.getByRole('textbox', { name: 'Your name' });
  await tab(phone, 'Profile').click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await button(phone, 'Name, Maya').click();
  await name.fill('M'.repeat(41));
  await button(phone, 'Save').click();
  await expect(page.getByText('Keep it to 40 characters')).toBeVisible();
  await name.fill('Maya Chen');
  await button(phone, 'Save').click();
  await expect(name).toBeHidden();

  await phone.restart();
  await tab(phone, 'Profile').click();
  await expect(heading(phone, 'Maya Chen')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('saving cuisines keeps an allergy that another phone added meanwhile', async ({
  server,
  openPhone,
}) => {
  const maya = await server.person({ name: 'Maya' });
  const phone = await openPhone(maya);
  await tab(phone, 'Profile').click();
  await button(phone, /^Food preferences/).click();
  await pick(phone, 'Greek');
  await server.db
    .preferences()
    .doc(maya.uid)
    .update({ allergens: ['egg'] });
  await expect(chip(phone, 'Egg')).toBeChecked();

  await button(phone, 'Save').click();
  await expect(button(phone, 'Food preferences, No egg · Greek')).toBeVisible();
});
