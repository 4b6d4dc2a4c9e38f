import { openVoteIn } from '../dev/testing/fixtures/openVote';
import {
  numberedBody,
  numberedMessages,
  storeMessages,
} from '../dev/testing/storeMessages';
import {
  bubble,
  chatTab,
  chooseForMessage,
  messageField,
  messageList,
  openChat,
  say,
} from './steps/chat';
import { tap } from './steps/controls';
import { groupRow, memberRows } from './steps/groups';
import { expect, expectAccessible, test } from './support';

const storedOn = page => page.evaluate(() => JSON.stringify(sessionStorage));

const expectStored = (query, count) =>
  expect.poll(async () => (await query.get()).size).toBe(count);

test('acceptance 10: a message sent offline is pending, then delivers on reconnect', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  await server.group([maya, jonas]);
  const [hers, his] = await Promise.all([openPhone(maya), openPhone(jonas)]);
  const { page } = hers;
  const waiting = page.getByText('Sends when you’re back online');
  await Promise.all([openChat(page), openChat(his.page)]);
  await say(his.page, 'Table for seven');
  await expect.poll(() => storedOn(page)).toContain('Table for seven');

  await hers.setOffline(true);
  await say(page, 'Save me a seat');
  await say(page, 'By the window');
  await messageField(page).fill('And order the');
  await expect(waiting).toHaveCount(2);

  await hers.restart();
  await openChat(page);
  await expect(bubble(page, 'Table for seven')).toBeVisible();
  await expect(waiting).toHaveCount(2);
  await expect(messageField(page)).toHaveValue('And order the');
  await expect(bubble(his.page, 'Save me a seat')).toHaveCount(0);

  await hers.setOffline(false);
  await expect(bubble(his.page, 'By the window')).toHaveCount(1);
  const first = await bubble(his.page, 'Save me a seat').boundingBox();
  const second = await bubble(his.page, 'By the window').boundingBox();
  expect(first.y).toBeLessThan(second.y);
  await expect(page.getByRole('button', { name: 'not sent' })).toHaveCount(0);
  await expect(bubble(page, 'Save me a seat')).toHaveCount(1);
});

test('two people talk: unread counts, a link, copy, delete, report and block', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  await server.group([maya, jonas]);
  const [hers, his] = await Promise.all([openPhone(maya), openPhone(jonas)]);
  const { page } = hers;
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);

  await openChat(his.page);
  await groupRow(page).click();
  await say(his.page, 'Try example.com/menu');
  await expect(chatTab(page)).toHaveAccessibleName('Chat, 1 new');
  await tap(page, 'Back');
  await say(his.page, '<b>Buy</b> my course');
  await expect(groupRow(page)).toHaveAccessibleName(/2 unread/);
  await groupRow(page).click();
  await expect(
    page.getByRole('heading', { name: 'New messages' }),
  ).toBeVisible();
  await expect(messageList(page)).toContainText('<b>Buy</b> my course');
  await expectAccessible(page);

  await page.getByText('example.com/menu', { exact: true }).click();
  await chooseForMessage(page, 'Try', 'Open example.com/menu');
  const opened = { kind: 'opened', detail: 'https://example.com/menu' };
  await expect.poll(hers.log).toMatchObject([opened, opened]);
  await chooseForMessage(page, 'Try', 'Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Try example.com/menu');

  await say(page, '   ');
  await expect(page.getByText('Write a message first')).toBeVisible();
  await say(page, 'x'.repeat(2001));
  await expect(page.getByText('Keep it to 2,000 characters')).toBeVisible();
  await expect(messageField(page)).toHaveValue('x'.repeat(2001));

  await say(page, 'Wrong chat');
  await expect(bubble(his.page, 'Wrong chat')).toBeVisible();
  await expect(bubble(page, 'Wrong chat')).not.toHaveAccessibleName(/not sent/);
  await chooseForMessage(page, 'Wrong chat', 'Delete message');
  await tap(page, 'Delete');
  await expect(bubble(his.page, 'Wrong chat')).toHaveCount(0);

  await chooseForMessage(page, '<b>Buy', 'Report message');
  await page.getByRole('radio', { name: 'Spam or a scam' }).click();
  await tap(page, 'Send report');
  await expectStored(server.db.reports().where('authorId', '==', jonas.uid), 1);
  await chooseForMessage(page, '<b>Buy', 'Block Jonas');
  await tap(page, 'Block');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(messageList(page)).not.toContainText('my course');

  await tap(page, 'Back');
  await say(his.page, 'Hello?');
  await expect(bubble(his.page, 'Hello?')).not.toHaveAccessibleName(/not sent/);
  await expect(groupRow(page)).not.toHaveAccessibleName(/unread/);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await tap(page, 'Blocked people');
  await tap(page, 'Unblock Jonas');
  await expectStored(server.db.blocks(maya.uid), 0);
  const herOtherPhone = await openPhone(maya);
  await expect(groupRow(herOtherPhone.page)).toHaveAccessibleName(/, 1 unread/);
});

test('news opens what it tells of, and a long chat scrolls back to its start', async ({
  server,
  openPhone,
}) => {
  const [maya, jonas] = await server.people('Maya', 'Jonas');
  const group = await server.group([maya, jonas]);
  await storeMessages(server, group.id, numberedMessages(jonas.uid, 160));
  const { key } = await openVoteIn(server, group.id, jonas);
  await jonas.call('closeVote', key);
  const { page } = await openPhone(maya);
  const news = name => messageList(page).getByRole('button', { name });
  await openChat(page);

  await expect(news('Jonas started a vote')).toBeVisible();
  await news('Winner').click();
  await expect(page.getByRole('button', { name: 'Directions' })).toBeVisible();
  await tap(page, 'Close');

  await expect(async () => {
    await messageList(page).hover();
    await page.mouse.wheel(0, -1500);
    await expect(bubble(page, numberedBody(1))).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
  await expect(bubble(page, numberedBody(140))).toHaveCount(0);
  await expect(news('Jonas joined')).toBeAttached();

  await tap(page, 'Go to the latest message');
  await expect(news('Winner')).toBeInViewport();
  const priya = await server.person({ name: 'Priya' });
  await priya.call('joinGroup', { code: group.inviteCode });
  await news('Priya joined').click();
  await expect(memberRows(page)).toHaveCount(3);
});
