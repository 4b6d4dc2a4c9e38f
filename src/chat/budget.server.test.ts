import { eventually, freshId, startTestServer } from '../../dev/testing';
import { openVoteIn } from '../../dev/testing/fixtures/openVote';
import { meterFeed } from '../../dev/testing/meterFeed';
import {
  numberedMessages,
  storeMessages,
} from '../../dev/testing/storeMessages';
import { messagesFeed, sendMessage, unreadFeed } from '../api/chat';

let server, maya, groupId;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  maya = await server.person();
  groupId = (await server.group([maya])).id;
});
afterAll(() => server.close());

async function listen(feed) {
  const meter = meterFeed(await maya.backend(), feed);
  await eventually(() => expect(meter.data).toBeDefined());
  return meter;
}

async function readsToOpen(feed) {
  const { reads, stop } = await listen(feed);
  stop();
  return reads;
}

test.each([100, 1000])(
  'a chat of %d messages costs 50 reads to open, and at most 100 to count',
  async size => {
    const messages = numberedMessages(maya.uid, size);
    await storeMessages(server, groupId, messages);
    const beforeLastThree = (messages.at(-4).at + messages.at(-3).at) / 2;

    expect(await readsToOpen(messagesFeed(groupId))).toBe(50);
    expect(await readsToOpen(unreadFeed(groupId, 0))).toBe(100);
    expect(await readsToOpen(unreadFeed(groupId, beforeLastThree))).toBe(3);
  },
);

test('the unread count hears none of a vote’s news', async () => {
  const unread = await listen(unreadFeed(groupId, 0));
  const { key } = await openVoteIn(server, groupId, maya);
  await maya.call('closeVote', key);
  await sendMessage(await maya.backend(), maya.uid, {
    groupId,
    messageId: freshId(),
    body: 'Good choice',
  });

  await eventually(() => expect(unread.data).not.toEqual([]));
  unread.stop();
  expect(unread.data.map(({ body }) => body)).toEqual(['Good choice']);
});
