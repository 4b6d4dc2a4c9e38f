import { range } from 'es-toolkit';
import { eventually, startTestServer } from '../../../dev/testing';
import { phoneInVote } from '../../../dev/testing/fixtures/phoneInVote';
import { collections } from '../../../domain';
import { messagesFeed, readMarkFeed } from '../../api/chat';
import { keyOf, listenTo, listFeed } from '../../api/feeds';
import { groupFeed, myGroupsFeed } from '../../api/groups';
import { ballotsFeed, deckFeed, pastVotesFeed } from '../../api/votes';
import { groupForgotten } from '../events';
import { parcelQueued } from '../outbox/outboxSlice';
import { selectFeed, watchFeed } from './useFeed';

let server, phone, maya, jonas, key, placeIds;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ phone, maya, jonas, key, placeIds } = await phoneInVote(server));
});
afterEach(() => phone.session.close());
afterAll(() => server.close());

const dispatch = action => phone.session.store.dispatch(action);
const dataOf = feed => selectFeed(phone.state(), feed);
const heardOf = feed => phone.state().liveFeeds[keyOf(feed)];

async function watch(feed) {
  const release = dispatch(watchFeed(keyOf(feed)));
  await eventually(() => expect(heardOf(feed)).toBeDefined());
  return release;
}

test('an offline start shows the phone’s copy, which Firestore’s empty cache does not overwrite', async () => {
  const feeds = [myGroupsFeed(maya.uid), deckFeed(key)];
  await Promise.all(feeds.map(watch));
  const online = feeds.map(dataOf);

  phone.controls.set('offline', true);
  await phone.restart();
  await Promise.all(feeds.map(watch));

  expect(online[0]).toHaveLength(1);
  expect(feeds.map(dataOf)).toEqual(online);
});

test('an empty list that is opened again loads without a failure', async () => {
  const backend = await maya.backend();
  const firstWord = () =>
    new Promise(resolve => {
      const { stop } = listenTo(backend, pastVotesFeed(key.groupId), {
        deliver(data) {
          stop();
          resolve(data);
        },
        fail: resolve,
      });
    });
  expect([await firstWord(), await firstWord()]).toEqual([[], []]);
});

test('reconnecting shows what was missed, with no further write', async () => {
  const feed = groupFeed(key.groupId);
  await watch(feed);
  phone.controls.set('offline', true);
  await server.db.groups().doc(key.groupId).update({ name: 'Renamed' });
  phone.controls.set('offline', false);

  await eventually(() => expect(dataOf(feed).name).toBe('Renamed'));
});

test('a ballot that the server refuses never shows among the counted', async () => {
  const feed = ballotsFeed(key);
  await watch(feed);
  await jonas.call('closeVote', key);
  const counts = new Set();
  phone.session.store.subscribe(() => counts.add(dataOf(feed).length));

  dispatch(
    parcelQueued({
      id: 'late',
      parcel: {
        kind: 'ballot',
        ...key,
        choice: { ranking: placeIds },
        castAt: 1,
      },
    }),
  );
  await eventually(() =>
    expect(phone.state().outbox.items[0].problem).toBeDefined(),
  );
  expect([...counts]).toEqual([0]);
});

test('a paged list has no gap and no repeat when records arrive between pages, and keeps only its first page', async () => {
  const add = mealAt =>
    server.db.dinners(key.groupId).doc(`d${mealAt}`).set({ mealAt });
  await Promise.all(range(7).map(add));
  const feed = listFeed(collections.dinners(key.groupId), {
    orderBy: ['mealAt', 'desc'],
    pageSize: 3,
    keep: true,
  });
  const shows = times =>
    eventually(() =>
      expect(dataOf(feed).map(({ mealAt }) => mealAt)).toEqual(times),
    );
  const loadMore = () =>
    dispatch((_dispatch, _getState, { feeds }) => feeds.loadMore(keyOf(feed)));

  await watch(feed);
  await shows([6, 5, 4]);
  loadMore();
  await shows([6, 5, 4, 3, 2, 1]);
  await Promise.all([7, 8].map(add));
  await shows([8, 7, 6, 5, 4, 3, 2, 1]);
  loadMore();
  await shows([8, 7, 6, 5, 4, 3, 2, 1, 0]);
  expect(heardOf(feed).hasMore).toBe(false);

  await phone.restart();
  await shows([8, 7, 6]);

  // Asked for at the end of the phone's copy, before the server has answered.
  watch(feed);
  loadMore();
  await shows([8, 7, 6, 5, 4, 3]);
});

test('what the server only confirms is neither drawn nor stored again', async () => {
  const [group, chat] = [groupFeed, messagesFeed].map(of => of(key.groupId));
  await Promise.all([group, chat].map(watch));
  await phone.restart();
  const [keptGroup, [keptMessage]] = [group, chat].map(dataOf);
  const { copies } = phone.state().keptFeeds;

  await watch(group);
  expect(dataOf(group)).toBe(keptGroup);
  expect(phone.state().keptFeeds.copies).toBe(copies);

  await jonas.call('closeVote', key);
  await watch(chat);
  expect(dataOf(chat)[1]).toBe(keptMessage);
});

test('a forgotten group leaves nothing on the phone, though more is said in it', async () => {
  const chat = messagesFeed(key.groupId);
  const feeds = [groupFeed(key.groupId), deckFeed(key), chat];
  const releases = await Promise.all(feeds.map(watch));
  releases.forEach(release => release());
  dispatch(groupForgotten(key));

  await jonas.call('closeVote', key);
  // Its answer comes down the same stream, behind the vote's news.
  await watch(readMarkFeed(maya.uid, 'another'));
  await phone.session.save();

  expect([...phone.stored.values()].join()).not.toContain(key.groupId);
  expect(feeds.filter(dataOf)).toEqual([]);
});

test('a screen that outlasts its group loses what it showed, and is told why', async () => {
  const feed = deckFeed(key);
  await watch(feed);
  phone.controls.set('offline', true);
  await maya.call('leaveGroup', {
    groupId: key.groupId,
    successorId: jonas.uid,
  });

  dispatch(groupForgotten(key));
  expect(dataOf(feed)).toBeUndefined();

  phone.controls.set('offline', false);
  await eventually(() =>
    expect(heardOf(feed).problem.reason).toBe('notAllowed'),
  );
});

test('wiping an account leaves only the device’s own settings', async () => {
  await watch(myGroupsFeed(maya.uid));
  await phone.session.close();
  expect([...phone.stored.keys()].join()).toContain(maya.uid);
  await phone.session.wipe();
  expect([...phone.stored].join()).not.toContain(maya.uid);
});
