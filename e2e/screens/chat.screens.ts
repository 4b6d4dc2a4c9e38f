import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { storeMessages } from '../../dev/testing/storeMessages';
import { DAY } from '../../domain';
import {
  bubble,
  chooseForMessage,
  messageField,
  openChat,
  say,
} from '../steps/chat';
import { tap } from '../steps/controls';
import { expect, shoot, test } from '../support';

const talk = (server, group, script, start = Date.now()) =>
  storeMessages(
    server,
    group.id,
    script.map(([person, body], turn) => ({
      senderId: person?.uid ?? null,
      body,
      at: start + turn,
    })),
  );

async function shootWith(phone, button, name) {
  await phone.page
    .getByRole('button', { name: button })
    .last()
    .click({ trial: true });
  await shoot(phone, name);
}

test('Chat', async ({ server, openPhone }) => {
  const people = await server.people('Maya', 'Jonas', 'Priya', 'Sam');
  const [maya, jonas, priya] = people;
  const group = await server.group(people);
  await talk(server, group, [
    [jonas, 'Can we move this week’s dinner?'],
    [jonas, 'Friday? See example.com/menu'],
    [maya, 'Friday it is. Starting a vote!'],
  ]);
  const { key } = await openVoteIn(server, group.id, maya);
  const phone = await openPhone(maya);
  const { page } = phone;
  await shootWith(phone, '2 unread', 'home-unread');
  await openChat(page);
  await shootWith(phone, 'You started a vote, Voting now', 'chat');

  await maya.call('closeVote', key);
  await priya.call('announceOnMyWay', {
    groupId: group.id,
    dinnerId: key.voteId,
  });
  await expect(page.getByText('Priya is on the way')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Winner' })).toBeVisible();
  await phone.setOffline(true);
  await say(page, 'Save me a seat');
  await shootWith(phone, 'not sent yet', 'chat-offline');
  await phone.setOffline(false);

  await tap(page, 'Add a poll, bill or plan');
  await shootWith(phone, 'Plan a dinner', 'chat-add');
  await tap(page, 'Close');
  await bubble(page, 'Friday? See').click({ position: { x: 8, y: 22 } });
  await shootWith(phone, 'Copy', 'chat-message-menu');
  await tap(page, 'Report message');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await shootWith(phone, 'Send report', 'chat-report');
  await tap(page, 'Cancel');
  await chooseForMessage(page, 'Friday? See', 'Block Jonas');
  await shootWith(phone, 'Cancel', 'chat-block');
  await tap(page, 'Block');
  await tap(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await tap(page, 'Blocked people');
  await shootWith(phone, 'Unblock Jonas', 'blocked-people');
  await tap(page, 'Unblock Jonas');
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await shoot(phone, 'blocked-people-empty');
});

test('Chat, empty and awkward', async ({ server, openPhone }) => {
  const [maya, max] = await server.people(
    'Maya',
    'Maximiliana Featherstonehaugh-Okonkwo',
  );
  const group = await server.group([maya]);
  const phone = await openPhone(maya);
  const { page } = phone;
  await openChat(page);
  await expect(page.getByText('Say hello')).toBeVisible();
  await tap(page, 'Send');
  await shoot(phone, 'chat-empty');

  await max.call('joinGroup', { code: group.inviteCode });
  await talk(
    server,
    group,
    [[undefined, '<b>Bold?</b> **No** &amp; 🍕👩‍👩‍👧']],
    Date.now() - DAY,
  );
  await talk(server, group, [
    [max, 'أين سنأكل الليلة؟ أنا جائعة جدًا ولا أستطيع الانتظار حتى الساعة 8!'],
    [maya, `S${'o'.repeat(60)} hungry`],
  ]);
  await messageField(page).fill('So hungry. '.repeat(190));
  await shootWith(phone, 'hungry', 'chat-awkward');

  // The composer lets through nothing that the rules refuse, so this lengthens a message in the stored outbox.
  await phone.setOffline(true);
  await say(page, 'Anyone?');
  await expect(bubble(page, 'Anyone?')).toBeVisible();
  await page.evaluate(key => {
    sessionStorage[key] = sessionStorage[key].replace(
      '?',
      '?'.padEnd(2000, '\u200B'),
    );
  }, `phone/account/${maya.uid}/outbox`);
  await phone.restart();
  await phone.setOffline(false);
  await openChat(page);
  await shootWith(phone, 'Discard', 'chat-failed');
  await tap(page, 'Discard');
  await expect(bubble(page, 'Anyone?')).toHaveCount(0);
});
