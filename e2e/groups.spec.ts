import { openVoteIn } from '../dev/testing/fixtures/openVote';
import { tap } from './steps/controls';
import {
  chooseGroupOption,
  expectGroupOpen,
  groupRow,
  memberRows,
  nameField,
  openMembers,
} from './steps/groups';
import { expect, test } from './support';

let maya, jonas, priya, group;
test.beforeEach(async ({ server }) => {
  [maya, jonas, priya] = await server.people('Maya', 'Jonas', 'Priya');
  group = await server.group([maya, jonas, priya]);
});

/** All but the profile's list of former groups. */
const storageOf = page =>
  expect.poll(() =>
    page.evaluate(() =>
      JSON.stringify(sessionStorage).replace(/formerGroupIds.*?]/, ''),
    ),
  );

test('a named group and a one-tap group each open their invite', async ({
  openPhone,
}) => {
  const { page } = await openPhone(maya);
  const invite = page.getByRole('img', { name: 'Invite QR code' });
  await tap(page, 'New group');
  await tap(page, 'Create group');
  await expect(page.getByRole('alert')).toHaveText('Give the group a name');
  await nameField(page).fill('Book club');
  await tap(page, 'Create group');
  await expectGroupOpen(page, 'Book club');
  await expect(invite).toBeVisible();
  await tap(page, 'Back');

  await page.getByRole('button', { name: 'Date night' }).dblclick();
  await expect(invite).toBeVisible();
  await tap(page, 'Back');
  await expect(groupRow(page, 'Date night')).toHaveCount(1);
});

test('a vote is running three taps from Home, and every member’s Home shows it', async ({
  server,
  openPhone,
}) => {
  await server.group([maya], { name: 'Book club' });
  await server.db
    .groups()
    .doc(group.id)
    .update({ 'lastFilters.openNow': false });
  const { page: hers } = await openPhone(maya);
  const { page: his } = await openPhone(jonas);

  await tap(hers, 'New vote');
  await hers
    .getByRole('dialog')
    .getByRole('button', { name: group.name })
    .click();
  await tap(hers, 'Start the vote');

  await expect(groupRow(his)).toContainText('Vote open');
  await expect(
    his.getByRole('button', { name: 'Vote in Thursday Crew' }),
  ).toBeVisible();
});

test('a new name for the group or a member reaches everyone', async ({
  server,
  openPhone,
}) => {
  const { page: hers } = await openPhone(maya);
  const { page: his } = await openPhone(jonas);
  await openMembers(hers);

  await chooseGroupOption(hers, 'Rename group');
  await nameField(hers).fill('Friday Crew');
  await tap(hers, 'Save');
  await server.db.users().doc(priya.uid).update({ displayName: 'Pri' });

  await expect(groupRow(his, 'Friday Crew')).toBeVisible();
  await expect(
    hers.getByRole('button', { name: 'Remove Pri', exact: true }),
  ).toBeVisible();
});

test('a group that was never opened is there offline, after a restart', async ({
  openPhone,
}) => {
  const phone = await openPhone(jonas);
  await storageOf(phone.page).toContain(group.id);

  await phone.setOffline(true);
  await phone.restart();
  await openMembers(phone.page);

  await expect(memberRows(phone.page)).toHaveCount(3);
});

test('a removed member is taken out of the ballot, and their phone forgets the group', async ({
  server,
  openPhone,
}) => {
  await openVoteIn(server, group.id, maya);
  const { page: hers } = await openPhone(maya);
  const { page: his } = await openPhone(jonas);
  await groupRow(his).click();
  await tap(his, 'Go to the vote');
  await storageOf(his).toContain(group.id);

  await openMembers(hers);
  await tap(hers, 'Remove Jonas');
  await tap(hers, 'Remove');

  await expect(
    his.getByText('You’re no longer in Thursday Crew'),
  ).toBeVisible();
  await expect(
    his.getByRole('heading', { name: 'How it works' }),
  ).toBeVisible();
  await expect(memberRows(hers)).toHaveCount(2);
  await storageOf(his).not.toContain(group.id);
});

test('a removal that happened while the app was closed is noticed at the next start', async ({
  openPhone,
}) => {
  const phone = await openPhone(jonas);
  await groupRow(phone.page).click();
  await storageOf(phone.page).toContain(`groups/${group.id}/votes`);
  await phone.page.goto('about:blank');

  await maya.call('removeMember', { groupId: group.id, memberId: jonas.uid });
  await phone.start();

  await expect(
    phone.page.getByText('You’re no longer in Thursday Crew'),
  ).toBeVisible();
  await storageOf(phone.page).not.toContain(group.id);
});

test('an owner hands the group over on leaving', async ({ openPhone }) => {
  const { page: hers } = await openPhone(maya);
  const { page: his } = await openPhone(jonas);
  await openMembers(hers);
  await openMembers(his);

  await tap(hers, 'Leave group');
  await hers.getByRole('radio', { name: 'Priya' }).click();
  await tap(hers, 'Hand over and leave');

  await expect(hers.getByText('You left Thursday Crew')).toBeVisible();
  await expect(memberRows(his)).toHaveText([/PriyaOwner/, /Jonas/]);

  await tap(his, 'Leave group');
  await tap(his, 'Leave');
  await expect(
    his.getByRole('heading', { name: 'How it works' }),
  ).toBeVisible();
});

test('a deleted group closes on every phone', async ({ openPhone }) => {
  const { page: hers } = await openPhone(maya);
  const { page: his } = await openPhone(jonas);
  await groupRow(hers).click();
  await groupRow(his).click();

  await chooseGroupOption(hers, 'Delete group');
  await tap(hers, 'Delete for everyone');

  await expect(
    his.getByText('You’re no longer in Thursday Crew'),
  ).toBeVisible();
  for (const page of [hers, his]) {
    await expect(
      page.getByRole('heading', { name: 'How it works' }),
    ).toBeVisible();
  }
});
