import { grantPremium } from '../../dev/testing/premium';
import { button, tab } from '../steps/controls';
import { crewWithTastes, pickNames } from '../steps/picks';
import { expect, shoot, test } from '../support';

test.use({ ownServer: true });

test('tonight’s picks', async ({ server, openPhone }) => {
  const robin = await server.person({
    tastes: { cuisines: ['japanese', 'pizza'], allergens: ['soy'] },
  });
  const lost = await openPhone(robin, { switchedOn: ['locationDenied'] });
  await button(lost.page, 'Type an address').scrollIntoViewIfNeeded();
  await shoot(lost, 'picks-no-location');

  server.googleStandIn.setFault('unavailable');
  const phone = await openPhone(robin);
  await button(phone.page, 'Retry').scrollIntoViewIfNeeded();
  await shoot(phone, 'picks-error');
  server.googleStandIn.setFault(null);
  await button(phone.page, 'Retry').click();
  await pickNames(phone.page, 3);
  await shoot(phone, 'picks-home');

  await grantPremium(server, robin);
  await phone.page.route('**/api', () => {});
  await tab(phone.page, 'For you').click();
  await tab(phone.page, 'My picks').waitFor();
  await shoot(phone, 'picks-loading');
  await tab(phone.page, 'Group picks').click();
  await shoot(phone, 'picks-no-group');
});

test('for you', async ({ server, openPhone }) => {
  const { maya } = await crewWithTastes(server);
  await server.group([maya], { name: 'Work lunch' });
  const phone = await openPhone(maya);
  const { page } = phone;
  await button(page, /^Tonight’s three picks/).waitFor();
  await shoot(phone, 'picks-link');
  await button(page, /^Tonight’s three picks/).click();
  await pickNames(page, 3);
  await shoot(phone, 'picks-tonight');
  await button(page, 'Back').click();

  await tab(page, 'For you').click();
  await expect(button(page, 'Unlock with Premium')).toBeVisible();
  await shoot(phone, 'picks-upsell');
  await grantPremium(server, maya);
  await pickNames(page, 6);
  await shoot(phone, 'picks-mine');
  await tab(page, 'Group picks').click();
  await pickNames(page, 3);
  await shoot(phone, 'picks-group');
  await tab(page, 'Insights').click();
  await expect(page.getByText('Average spend')).toBeVisible();
  await shoot(phone, 'picks-insights');
  await page.getByRole('radio', { name: 'Work lunch' }).click();
  await expect(page.getByText('No average spend yet')).toBeVisible();
  await shoot(phone, 'picks-insights-new');
  await phone.setOffline(true);
  await tab(page, 'Group picks').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await shoot(phone, 'picks-offline');
});
