import { freshId } from '../dev/testing';
import { openVoteIn } from '../dev/testing/fixtures/openVote';
import { sendMessage } from '../src/api/chat';
import { button, tab, tap } from './steps/controls';
import { askToSignOut } from './steps/signIn';
import { enterVote, GROUP_NAME, topCard, words } from './steps/voting';
import { expect, expectAccessible, test } from './support';

const notesOn = ({ page }) => page.evaluate(() => window.phone.tray.read());

const expectNotes = (phone, ...openings) =>
  expect
    .poll(async () =>
      (await notesOn(phone)).map(({ body }) => body.split('\n')[0]),
    )
    .toEqual(openings);

const tapLatest = ({ page }) =>
  page.evaluate(() => window.phone.tray.tap(window.phone.tray.read()[0]));

const expectTokens = (server, { uid }, count) =>
  expect
    .poll(async () => (await server.db.deviceTokens(uid).get()).size)
    .toBe(count);

test('a nudge reaches whoever has not voted, who says yes on the notification and taps through to the ballot @stack', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const group = await server.group([maya, jonas], { name: GROUP_NAME });
  const his = await openPhone(jonas, { allowsNotifications: true });
  await expectTokens(server, jonas, 1);
  const vote = await openVoteIn(server, group.id, maya);
  const { cards } = await vote.stored.deck();
  await vote.cast(maya, vote.yesTo(0));
  await expectNotes(his, 'Maya started a vote.');

  const hers = await openPhone(maya);
  await enterVote(hers.page);
  await tap(hers.page, 'Turn on notifications');
  await expectTokens(server, maya, 1);
  await tap(hers.page, 'Nudge');
  await expect(button(hers.page, 'Nudged')).toBeDisabled();
  await tap(hers.page, 'Back');
  await expectNotes(
    his,
    'Maya is waiting for your vote.',
    'Maya started a vote.',
  );

  await his.page.evaluate(() =>
    window.phone.tray.answer(window.phone.tray.read()[0], true),
  );
  await tapLatest(his);
  await expect(topCard(his.page)).toContainText(cards[1].name);

  await vote.cast(jonas, vote.yesTo(0));
  await expectNotes(hers, `We have a winner: ${cards[0].name}`);
  // He is looking at the winner, and what asked him to vote has gone.
  await expectNotes(his);
});

test('a switch and a mute are kept, a message opens its chat from a cold start, and signing out ends it all', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const crew = await server.group([maya, jonas], { name: GROUP_NAME });
  const office = await server.group([maya, jonas], { name: 'Office' });
  const say = async ({ id }, body) =>
    sendMessage(await maya.backend(), maya.uid, {
      groupId: id,
      messageId: freshId(),
      body,
    });
  const phone = await openPhone(jonas, {
    allowsNotifications: true,
    switchedOn: ['notificationsDenied'],
  });
  const toggle = name => phone.page.getByRole('switch', { name });

  await tap(phone.page, /^Office/);
  await tap(phone.page, 'Group options');
  await tap(phone.page, 'Mute notifications');
  await expect(words(phone.page, 'Office is muted')).toBeVisible();
  await tap(phone.page, 'Back');
  await tab(phone.page, 'Profile').click();
  await tap(phone.page, 'Notifications, Off');
  await tap(phone.page, 'Open Settings');
  expect(await phone.log()).toContainEqual({
    kind: 'opened',
    detail: 'Settings',
  });
  await phone.set('notificationsDenied', false);
  await expectTokens(server, jonas, 1);
  await toggle('Bills').click();
  await expect(toggle('Bills')).not.toBeChecked();
  await expect(toggle('Office')).not.toBeChecked();
  await expectAccessible(phone.page);
  await tap(phone.page, 'Back');

  await say(office, 'Timesheets, please');
  await say(crew, 'Ramen tonight?');
  await expectNotes(phone, 'Maya: Ramen tonight?');
  const [{ link }] = await notesOn(phone);
  await expect(
    words((await openPhone(jonas, { link })).page, 'Ramen tonight?'),
  ).toBeVisible();

  await (
    await askToSignOut(phone)
  )
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expectNotes(phone);
  await expectTokens(server, jonas, 0);
});
