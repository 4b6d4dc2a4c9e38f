import { readdirSync } from 'node:fs';
import { difference, isEqual, mapValues, omit, pick } from 'es-toolkit';
import { signInAs } from '../../dev/emulatedBackend';
import { diceFor } from '../../dev/google/towns/dice';
import { copyDocuments, restoreDocuments } from '../../dev/sample/documents';
import { lateTriggers } from '../../dev/soak/lateTriggers';
import { eventually, headlessPhone, startTestServer } from '../../dev/testing';
import { collections, HOUR } from '../../domain';
import { messagesFeed } from '../../src/api/chat';
import { myGroupsFeed } from '../../src/api/groups';
import { myOpenVotesFeed } from '../../src/api/votes';
import { selectFeed } from '../../src/store/feeds/useFeed';
import { followSignIn } from '../../src/store/followSignIn';
import { parts } from '../../src/store/parts';

const samples = readdirSync(`${__dirname}/samples`).map(file => ({
  file,
  ...require(`./samples/${file}`).default,
}));

/** Each part in a phone's storage, brought up to date by its migrations alone. */
const partsIn = ({ phone }) =>
  Object.entries(omit(phone, ['device/lastUserId'])).map(([key, text]) => {
    const name = key.split('/').at(-1);
    const { _persist, ...stored } = JSON.parse(text, (field, value) =>
      field ? JSON.parse(value) : value,
    );
    const steps = parts[name]?.keep?.migrations?.slice(_persist.version) ?? [];
    return [name, steps.reduce((state, step) => step(state), stored)];
  });

test('every collection has a sample', () => {
  const sampled = samples.flatMap(({ firestore }) => Object.keys(firestore));

  expect(difference(Object.keys(collections), sampled)).toEqual([]);
});

test('every part that the phone keeps has a sample with something in it', () => {
  const isBlank = ([name, state]) =>
    isEqual(
      pick(
        parts[name].reducer(undefined, { type: 'none' }),
        Object.keys(state),
      ),
      state,
    );
  const sampled = samples
    .flatMap(partsIn)
    .filter(part => !isBlank(part))
    .map(([name]) => name);
  const kept = Object.keys(parts).filter(name => parts[name].keep);

  expect(difference(kept, sampled)).toEqual([]);
});

describe.each(samples)('what was stored in $file', sample => {
  const { userId, takenAt, firestore } = sample;
  let server, controls, store, stop;

  beforeAll(async () => {
    server = await startTestServer();
    server.clock.set(takenAt);
    await restoreDocuments(server, sample);

    const phone = headlessPhone(server.backend());
    await signInAs(phone.services.backend, userId);
    Object.entries(sample.phone).forEach(entry => phone.stored.set(...entry));
    ({ controls } = phone);
    controls.set('offline', true);
    // A phone drops what has expired as it starts.
    const clock = jest.spyOn(Date, 'now').mockReturnValue(takenAt);
    ({ store } = await new Promise(resolve => {
      stop = followSignIn(phone.services, resolve);
    }));
    clock.mockRestore();
  });
  afterAll(async () => {
    stop();
    await server.close();
  });

  test('opens whole on the phone', () => {
    expect(store.getState()).toMatchObject(Object.fromEntries(partsIn(sample)));
  });

  test('shows its group, vote and chat with no connection', () => {
    const sees = feed => selectFeed(store.getState(), feed);
    const [group] = sees(myGroupsFeed(userId));

    expect(sees(myOpenVotesFeed(userId))).toHaveLength(1);
    expect(sees(messagesFeed(group.id)).length).toBeGreaterThan(0);
  });

  test('has each collection where it is looked for', () => {
    const withoutIds = path => path.split('/').filter((_, at) => at % 2 === 0);

    expect(
      mapValues(firestore, (_, name) =>
        withoutIds(collections[name]('id').path),
      ),
    ).toEqual(
      mapValues(firestore, byPath => withoutIds(Object.keys(byPath)[0])),
    );
  });

  test('comes through every trigger and the sweep with nothing lost', async () => {
    server.clock.set(takenAt);
    await server.sweep();
    await lateTriggers(server, diceFor(sample.file)).deliverAll();

    expect(await copyDocuments(server)).toMatchObject(firestore);
  });

  test('sends what waited in its outbox, and the ballot is counted', async () => {
    const { parcel } = store
      .getState()
      .outbox.items.find(item => item.parcel.kind === 'ballot');
    const vote = server.db.votes(parcel.groupId).doc(parcel.voteId);
    // The rules go by the real time.
    const polls = await server.db.polls(parcel.groupId).listDocuments();
    for (const open of [vote, ...polls]) {
      await open.update({ deadline: Date.now() + HOUR });
    }

    controls.set('offline', false);
    await eventually(() => expect(store.getState().outbox.items).toEqual([]));
    await server.fire('closeOnLastBallot', parcel);
    expect((await vote.get()).data().result).toMatchObject({
      closedBy: 'everyone',
      ballotCount: 2,
    });
  });
});
