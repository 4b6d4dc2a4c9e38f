import { eventually, startTestServer } from '../../../dev/testing';
import { phoneInVote } from '../../../dev/testing/fixtures/phoneInVote';
import { sendBallot } from '../../api/ballots';
import { parcelQueued } from './outboxSlice';

let server, phone, maya, jonas, key, placeIds;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ phone, maya, jonas, key, placeIds } = await phoneInVote(server));
});
afterEach(() => phone.session.close());
afterAll(() => server.close());

const ballot = (ranking = placeIds, castAt = 1) => ({
  kind: 'ballot',
  ...key,
  choice: { ranking },
  castAt,
});
const queue = parcel =>
  phone.session.store.dispatch(parcelQueued({ id: key.voteId, parcel }));
const outbox = () => phone.state().outbox.items;
const emptied = () => eventually(() => expect(outbox()).toEqual([]));
const storedRankings = async () =>
  (await server.db.ballots(key).get()).docs.map(doc => doc.data().ranking);

test('a ballot cast offline survives a restart and is counted once', async () => {
  phone.controls.set('offline', true);
  queue(ballot());
  await phone.restart();
  expect(outbox()).toHaveLength(1);
  expect(await storedRankings()).toEqual([]);

  phone.controls.set('offline', false);
  await emptied();
  expect(await storedRankings()).toEqual([placeIds]);
});

test('a ballot that arrives after the close is answered “Vote closed” and not stored', async () => {
  phone.controls.set('offline', true);
  queue(ballot());
  await jonas.call('closeVote', key);
  phone.controls.set('offline', false);

  await eventually(() =>
    expect(outbox()[0].problem?.message).toBe('Vote closed'),
  );
  expect(await storedRankings()).toEqual([]);
});

test('a stored ballot whose reply was lost is a success, also after the close', async () => {
  await sendBallot(await maya.backend(), maya.uid, ballot());
  await jonas.call('closeVote', key);
  queue(ballot());

  await emptied();
  expect(await storedRankings()).toEqual([placeIds]);
});

test('a queued ballot never replaces a newer one', async () => {
  const newer = placeIds.toReversed();
  await sendBallot(await maya.backend(), maya.uid, ballot(newer, 2));
  queue(ballot(placeIds, 1));

  await emptied();
  expect(await storedRankings()).toEqual([newer]);
});

test('a ballot changed while the first is on its way is the one that stands', async () => {
  const changed = placeIds.toReversed();
  queue(ballot(placeIds, 1));
  queue(ballot(changed, 2));

  await emptied();
  expect(await storedRankings()).toEqual([changed]);
});

test('an unreadable item in the stored outbox does not cost the others', async () => {
  phone.controls.set('offline', true);
  queue(ballot());
  await phone.session.close();
  const storageKey = `account/${maya.uid}/outbox`;
  const stored = JSON.parse(phone.stored.get(storageKey));
  phone.stored.set(
    storageKey,
    JSON.stringify({
      ...stored,
      items: JSON.stringify([{ id: 7 }, ...JSON.parse(stored.items)]),
    }),
  );

  await phone.restart();
  expect(outbox()).toEqual([{ id: key.voteId, parcel: ballot() }]);
});

test('another account on the same phone finds an empty outbox', async () => {
  phone.controls.set('offline', true);
  queue(ballot());
  await phone.restart(jonas.uid);
  expect(outbox()).toEqual([]);
});
