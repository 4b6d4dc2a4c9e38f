import { splitAmong } from '../dev/testing/fixtures/splitAmong';
import {
  addItem,
  fillItem,
  jonasNames,
  openBill,
  shares,
  startSplitFromChat,
  tableOfThree,
} from './steps/bills';
import { checkbox, choose, field, heading, sheet, tap } from './steps/controls';
import { groupRow } from './steps/groups';
import { subscribe } from './steps/premium';
import { openMemory } from './steps/visits';
import { enterResult, voteAmong, words } from './steps/voting';
import { expect, expectAccessible, test } from './support';

test('acceptance 7: 100.00 with a 10% tip among three is 36.68, 36.66 and 36.66', async ({
  server,
  openPhone,
}) => {
  const { jonas } = await tableOfThree(server);
  const phone = await openPhone(jonas);
  const { page } = phone;
  await startSplitFromChat(page);
  await choose(page, '10%');
  await field(page, 'Bill total').fill('1.000');
  await tap(page, 'Send to the group');
  await expect(words(page, '1.000 could mean two amounts')).toBeVisible();

  await field(page, 'Bill total').fill('$ 100,00');
  await expect(words(page, 'That’s $100.00')).toBeVisible();
  await expect(checkbox(page, 'Jonas (you), $36.68')).toBeChecked();
  await expectAccessible(page);
  await tap(page, 'Send to the group');
  await field(page, 'Venmo').fill('https://venmo.com/u/jonas-k');
  await tap(page, 'Save and send');

  await expect(heading(page, 'You are owed $73.32')).toBeVisible();
  await expect(shares(page)).toHaveText([
    /Jonas.*\$36\.68/,
    /Maya.*\$36\.66/,
    /Priya.*\$36\.66/,
  ]);
  await expect(words(page, 'Venmo @jonas-k')).toBeVisible();
  await tap(page, 'Back');
  await expect(
    page.getByRole('button', { name: /^Bill split.*1 of 3 settled/ }),
  ).toBeVisible();
});

test('an itemised split needs somebody on every item, and survives being offline', async ({
  server,
  openPhone,
}) => {
  const { jonas } = await tableOfThree(server);
  await jonas.call('savePaymentNames', jonasNames);
  const phone = await openPhone(jonas);
  const { page } = phone;
  await startSplitFromChat(page);
  await page.getByRole('button', { name: 'Change currency' }).click();
  await choose(page, 'Euro');
  await field(page, 'Bill total').fill('55 €');
  await choose(page, 'Other tip');
  await field(page, 'Tip in percent').fill('12,5');
  await choose(page, 'By item');
  await fillItem(page, 'Steak', '30', 'Maya');
  await addItem(page, 'Mistake', '99', 'Priya');
  await addItem(page, 'Soup', '10,00');
  await addItem(page, 'Wine', '10', 'Everyone');
  await page.getByRole('button', { name: 'Mistake' }).click();
  await tap(page, 'Remove item');
  await tap(page, 'Send to the group');
  await expect(words(page, 'Choose who had this')).toBeVisible();
  await expect(words(page, 'Not sent yet. Check “Soup”.')).toBeVisible();

  await page.getByRole('button', { name: 'Soup' }).click();
  await checkbox(page, 'Priya').click();
  await expect(checkbox(page, 'Maya, €41.25')).toBeVisible();
  await checkbox(page, /^Jonas \(you\)/).click();
  await expect(checkbox(page, 'Priya, €18.56')).toBeVisible();
  await checkbox(page, 'Jonas (you)').click();
  const wine = page.getByRole('button', { name: 'Wine' });
  await expect(wine).toContainText('Maya and Priya');
  await wine.click();
  await checkbox(page, 'Everyone').click();
  await phone.setOffline(true);
  await tap(page, 'Send to the group');
  await expect(words(page, 'Try again when you’re connected')).toBeVisible();
  await tap(page, 'Close');
  await tap(page, 'Keep editing');
  await phone.setOffline(false);
  await tap(page, 'Send to the group');

  await expect(shares(page)).toHaveText([
    /Jonas.*€4\.13/,
    /Maya.*€41\.25/,
    /Priya.*€16\.50/,
  ]);
  await expect(words(page, 'Tax and the rest')).toBeVisible();
});

test('a bill is paid, marked and undone, and leaves Home once settled', async ({
  server,
  openPhone,
}) => {
  const { maya, jonas, priya, group } = await tableOfThree(server);
  await splitAmong(group, jonas);
  await jonas.call('savePaymentNames', jonasNames);
  const debtor = await openPhone(maya);
  const { page } = debtor;
  await openBill(page).click();
  await tap(page, 'Pay with Venmo');
  await debtor.set('appsMissing', true);
  await tap(page, 'Pay with Venmo');
  await tap(page, 'PayPal');
  expect(
    (await debtor.log())
      .filter(({ kind }) => kind === 'opened')
      .map(({ detail }) => detail.split('&note=')[0]),
  ).toEqual([
    'venmo://paycharge?txn=pay&recipients=jonas-k&amount=36.66',
    'https://venmo.com/jonas-k?txn=pay&amount=36.66',
    'https://paypal.me/JonasK/36.66USD',
  ]);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await tap(page, 'Copy Amount, 36.66');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('36.66');
  await expect(heading(page, 'You owe Jonas $36.66')).toBeVisible();

  await tap(page, 'Mark as paid');
  await tap(page, 'Undo');
  await tap(page, 'Mark as paid');
  await expect(heading(page, 'You paid Jonas $36.66')).toBeVisible();

  const payee = (await openPhone(jonas)).page;
  await expect(openBill(payee)).toContainText('$36.66');
  await openBill(payee).click();
  await priya.call('leaveGroup', { groupId: group.id });
  await checkbox(payee, /^Former member/).click();
  await expect(heading(payee, 'All settled $110.00')).toBeVisible();
  for (const each of [page, payee]) {
    await tap(each, 'Back');
    await expect(groupRow(each)).toBeVisible();
    await expect(openBill(each)).toBeHidden();
  }
});

test('Home drops a deleted split, and the bills of a group that I have left', async ({
  server,
  openPhone,
}) => {
  const { maya, jonas, group } = await tableOfThree(server);
  await splitAmong(group, jonas, { title: 'Lunch' });
  await splitAmong(group, jonas, { title: 'Drinks' });
  const { page } = await openPhone(maya);
  await openBill(page).filter({ hasText: 'Drinks' }).click();
  await tap(page, 'Delete split');
  await tap(page, 'Delete for everyone');
  await expect(openBill(page)).toHaveText([/Lunch/]);
  await maya.call('leaveGroup', { groupId: group.id, successorId: jonas.uid });
  await expect(openBill(page)).toBeHidden();
});

test('from Winner, a free member subscribes and finds those who went ticked, and a friend reaches that bill for free', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas, priya] = await server.people('Maya', 'Jonas', 'Priya');
  const vote = await voteAmong(server, [maya, jonas, priya]);
  await maya.call('closeVote', vote.key);
  await server.db
    .dinners(vote.key.groupId)
    .doc(vote.key.voteId)
    .update({ onTheWay: { [priya.uid]: server.now() } });
  const { page } = await openPhone(maya);
  await enterResult(page, await vote.winnerName());
  await page.getByRole('button', { name: 'Split the bill' }).click();
  await subscribe(page);
  await field(page, 'Bill total').fill('50');
  await expect(checkbox(page, 'Priya, $25.00')).toBeChecked();
  await expect(checkbox(page, 'Jonas')).not.toBeChecked();
  await tap(page, 'Send to the group');
  await tap(page, 'Save and send');
  await expect(heading(page, 'You are owed $25.00')).toBeVisible();
  await expect(heading(page, await vote.winnerName())).toBeVisible();

  const friend = (await openPhone(priya)).page;
  await openMemory(friend);
  await tap(friend, /^See the bill/);
  await expect(heading(friend, 'You owe Maya $25.00')).toBeVisible();
  await tap(friend, 'Back');
  await tap(friend, 'How was it?');
  await tap(friend, 'Use my share, $25.00');
  await tap(friend, 'Send');
  await expect(sheet(friend, 'Thank you!')).toContainText('$25 each');
});
