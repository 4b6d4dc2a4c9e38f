import { makePlan } from '../../dev/testing/fixtures/makePlan';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { HOUR, inviteLink } from '../../domain';
import { tap } from '../steps/controls';
import {
  chooseGroupOption,
  codeField,
  fillEverySeat,
  groupRow,
  openMembers,
} from '../steps/groups';
import { shoot, test } from '../support';
import { shootAt } from '../support/shootAt';

const GREEK_GROUP = 'Η Παρέα της Πέμπτης από τη Θεσσαλονίκη';

test('Home', async ({ server, openPhone }) => {
  const people = await server.people('Maya', 'Jonas', 'Priya', 'Sam', 'Alex');
  const [maya, jonas, priya, sam, alex] = people;
  const phone = await openPhone(maya);
  const { page } = phone;
  await shootAt(phone, 'Who do you eat with?', 'home-no-groups');
  await tap(page, 'New group');
  await shootAt(phone, 'Create group', 'home-new-group');
  await tap(page, 'Close');

  await server.group([sam, maya, alex, priya], {
    name: 'The Extremely Serious Dumpling Society',
  });
  const family = await server.group([maya, jonas, priya], {
    name: 'Family',
    type: 'family',
  });
  await server.group([maya, alex], { name: 'Date night', type: 'date' });
  const crew = await server.group(people);
  await maya.call('closeVote', (await openVoteIn(server, family.id, maya)).key);
  await shootAt(phone, 'Let’s go', 'home-decided');
  const stored = server.db.groups().doc(family.id);
  const [winner] = (await stored.get()).data().recentWinners;
  const mealAt = Date.now() - HOUR;
  await stored.update({ recentWinners: [{ ...winner, mealAt }] });
  await shootAt(phone, 'At the table', 'home-eating');
  await stored.update({ recentWinners: [{ ...winner, mealAt: 0 }] });
  await shootAt(phone, 'Getting hungry?', 'home-no-vote');
  await tap(page, 'New vote');
  await shootAt(phone, 'Who’s eating?', 'home-which-group');
  await tap(page, 'Close');

  await openVoteIn(server, crew.id, jonas);
  await shootAt(phone, 'Your turn', 'home');
  await phone.setOffline(true);
  await tap(page, 'Family');
  await shootAt(phone, 'You already own', 'paywall-offline');
});

test('Home, with a plan decided and with nothing stored', async ({
  server,
  openPhone,
}) => {
  const people = await server.people('Maya', 'Jonas', 'Priya');
  const [maya] = people;
  const { id } = await server.group(people, { name: GREEK_GROUP });
  const { date } = (await makePlan(server, id, maya)).dateAt(0);
  await maya.call(
    'closeVote',
    (await openVoteIn(server, id, maya, { date })).key,
  );
  const phone = await openPhone(maya);
  const { page } = phone;
  await shootAt(phone, 'Decided ·', 'home-planned');
  await openVoteIn(server, id, maya);
  await shootAt(phone, 'Vote open', 'home-long-name');

  await phone.holdListeners();
  await page.addInitScript(key => {
    sessionStorage[key] = sessionStorage[key].replaceAll('memberIds', 'gone');
  }, `phone/account/${maya.uid}/keptFeeds`);
  await phone.restart();
  await shootAt(phone, 'Join by code', 'home-loading');
  await phone.setOffline(true);
  await shootAt(phone, 'No connection', 'home-not-loaded');
});

test('Join', async ({ server, openPhone }) => {
  const group = await server.group(await server.people('Maya', 'Sam'), {
    name: GREEK_GROUP,
  });
  const link = inviteLink(server.linkOrigin, group.inviteCode);
  const phone = await openPhone(await server.person());
  const { page } = phone;
  await tap(page, 'Join by code');
  await codeField(page).fill('k7m');
  await shoot(phone, 'join');
  await phone.openLink(link);
  await shootAt(phone, 'its 2 members', 'join-from-link');
  await tap(page, 'Scan QR');
  await shootAt(phone, 'Point at', 'join-scanning');
  await tap(page, 'Stop');
  await phone.deny('camera');
  await tap(page, 'Scan QR');
  await shootAt(phone, 'Open Settings', 'join-camera-denied');
  await codeField(page).fill('K7M4Q0');
  await tap(page, 'Join group');
  await shootAt(phone, 'Invite not valid', 'join-not-valid');
  await page.goto(link);
  await shoot(phone, 'join-landing-page');
});

test('Members, as the owner', async ({ server, openPhone }) => {
  const people = await server.people('Maya', 'Jonas', 'Priya', 'Sam');
  await server.group(people);
  const phone = await openPhone(people[0]);
  const { page } = phone;
  await openMembers(page);
  await shoot(phone, 'members');
  for (const [button, words, name] of [
    ['New code', 'Make a new code?', 'members-new-code'],
    ['Remove Sam', 'Remove Sam?', 'members-remove'],
    ['Leave group', 'Pick who takes over', 'members-hand-over'],
  ]) {
    await tap(page, button);
    await shootAt(phone, words, name);
    await tap(page, 'Cancel');
  }
});

test('A group’s options', async ({ server, openPhone }) => {
  const maya = await server.person();
  await server.group([maya]);
  const phone = await openPhone(maya);
  const { page } = phone;
  await groupRow(page).click();
  await tap(page, 'Group options');
  await shootAt(phone, 'Delete group', 'group-options');
  await tap(page, 'Rename group');
  await shootAt(phone, 'Save', 'group-rename');
  await tap(page, 'Close');
  await chooseGroupOption(page, 'Delete group');
  await shootAt(phone, 'Delete for everyone', 'group-delete');
});

test('Members, with no invite to give', async ({ server, openPhone }) => {
  const [maya] = await server.people('Maya');
  const group = await server.group([maya]);
  const stored = server.db.groups().doc(group.id);
  const phone = await openPhone(maya);
  await openMembers(phone.page);
  await stored.update({ inviteExpires: 0 });
  await shootAt(phone, 'has expired', 'members-expired');

  await fillEverySeat(server, group);
  await shootAt(phone, 'Every seat', 'members-full');
  await tap(phone.page, 'Leave group');
  await shootAt(phone, 'Pick who', 'members-full-hand-over');
});
