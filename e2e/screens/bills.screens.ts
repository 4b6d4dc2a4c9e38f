import { range } from 'es-toolkit';
import { splitAmong } from '../../dev/testing/fixtures/splitAmong';
import { grantPremium } from '../../dev/testing/premium';
import { BILL_ITEM_LIMIT, MEMBER_LIMIT } from '../../domain';
import {
  addItem,
  fillItem,
  jonasNames,
  openBill,
  startSplitFromChat,
  tableOfThree,
} from '../steps/bills';
import { choose, field, heading, tap } from '../steps/controls';
import { shoot, test } from '../support';
import { shootAt } from '../support/shootAt';

test('Splitting a bill', async ({ server, openPhone }) => {
  const { jonas } = await tableOfThree(server);
  const phone = await openPhone(jonas);
  const { page } = phone;
  await startSplitFromChat(page);
  await field(page, 'Bill total').fill('1.000');
  await tap(page, 'Send to the group');
  await shootAt(phone, 'two amounts', 'split-refused');
  await field(page, 'Bill total').fill('100');
  await field(page, 'What was it for?').fill('Pizza night');
  await choose(page, '10%');
  await shoot(phone, 'split-equal');
  await page.getByRole('button', { name: 'Change currency' }).click();
  await shootAt(phone, 'British pound', 'split-currency');
  await choose(page, 'US dollar');
  await choose(page, 'By item');
  await fillItem(page, 'Margherita', '36', 'Maya', 'Priya');
  await addItem(page, 'Chianti', '54', 'Everyone');
  await page.getByText('Who’s in?').scrollIntoViewIfNeeded();
  await shoot(phone, 'split-items');
  await tap(page, 'Send to the group');
  await field(page, 'Venmo').fill('Pay me at venmo.com/u/jonas-k.');
  await shootAt(phone, 'Save and send', 'split-payment-names');
  await tap(page, 'Save and send');
  await shootAt(phone, 'Who had what', 'bill-owed');
  await tap(page, 'Back');
  await shootAt(phone, 'Bill split', 'bill-in-chat');
});

test('Paying a bill', async ({ server, openPhone }) => {
  const { maya, jonas, group } = await tableOfThree(server);
  await jonas.call('savePaymentNames', jonasNames);
  await splitAmong(group, jonas, { currency: 'IDR', total: 485_000_000 });
  const key = await splitAmong(group, jonas, { title: 'Forno Rosso' });
  const phone = await openPhone(maya);
  const { page } = phone;
  await openBill(page).last().scrollIntoViewIfNeeded();
  await shootAt(phone, 'Bills to settle', 'bill-on-home');
  await openBill(page).first().click();
  await shootAt(phone, 'Pay with Venmo', 'bill-owing');
  await jonas.call('deleteSplit', key);
  await shootAt(phone, 'This split was deleted', 'bill-deleted');
  await jonas.call('savePaymentNames', { ...jonasNames, paypal: '' });
  await tap(page, 'Go back');
  await openBill(page).click();
  await page.getByText('has no payment link').waitFor();
  await phone.setOffline(true);
  await shootAt(phone, 'Mark as paid', 'bill-large-offline');
});

test('The largest bill', async ({ server, openPhone }) => {
  const people = await server.people(
    'Χρυσοβαλάντης Τριανταφυλλόπουλος',
    ...range(2, MEMBER_LIMIT).map(seat => `Ελένη ${seat}`),
    'Ευαγγελία Χατζηκωνσταντίνου-Μαυρομάτη',
  );
  const group = await server.group(people);
  await grantPremium(server, people[0]);
  await splitAmong(group, people[0], {
    mode: 'itemised',
    currency: 'EUR',
    total: 412_350,
    items: range(BILL_ITEM_LIMIT).map(line => ({
      name: line % 2 ? 'Τσίπουρο' : 'Χταπόδι στα κάρβουνα με φάβα Σαντορίνης',
      amount: 1250 + 50 * line,
      userIds: group.memberIds.slice(-[50, 1, 3, 12][line % 4]),
    })),
  });
  const phone = await openPhone(people.at(-1));
  const { page } = phone;
  await openBill(page).click();
  for (const [title, name] of [
    ['Shares', 'bill-largest-shares'],
    ['Who had what', 'bill-largest-items'],
  ]) {
    await heading(page, title).evaluate(top => top.scrollIntoView());
    await shoot(phone, name);
  }
});
