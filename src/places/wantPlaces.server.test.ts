import { eventually, headlessPhone, startTestServer } from '../../dev/testing';
import { openVote } from '../../dev/testing/fixtures/openVote';
import { HOUR } from '../../domain';
import { keyOf } from '../api/feeds';
import { deckFeed } from '../api/votes';
import { watchFeed } from '../store/feeds/useFeed';
import { openSession } from '../store/openSession';
import { placesLearned } from './placeCache';
import { wantPlaces } from './wantPlaces';

let server, maya, phone, session, townIds;
const calls = jest.spyOn(globalThis, 'fetch');

beforeAll(async () => {
  server = await startTestServer();
  const { town } = server.googleStandIn;
  townIds = town.listingsAround(town.center).map(listing => listing.placeId);
});
beforeEach(async () => {
  [maya] = await server.people('Maya');
  phone = headlessPhone(await maya.backend());
  session = await openSession(phone.services, maya.uid);
  calls.mockClear();
});
afterEach(() => {
  server.googleStandIn.reset();
  return session.close();
});
afterAll(() => server.close());

const unseenIds = count => townIds.splice(0, count);
const want = placeIds => session.store.dispatch(wantPlaces(placeIds));
const keptIds = () => Object.keys(session.store.getState().places.byId);
const loads = () => session.store.getState().placeLoads;
const pageSizes = () =>
  calls.mock.calls
    .map(([, request]) => String(request?.body))
    .filter(body => body.includes('loadPlaces'))
    .map(body => JSON.parse(body).data.input.placeIds.length);

async function restart() {
  await session.close();
  session = await openSession(phone.services, session.userId);
}

test('rows that mount together share their requests, a page at a time', async () => {
  const ids = unseenIds(25);
  await Promise.all([...ids, ...ids].map(id => want([id])));
  expect(pageSizes()).toEqual([20, 5]);
  expect(keptIds()).toHaveLength(25);
});

test('a loaded place is not asked for again, even after a restart', async () => {
  const ids = unseenIds(2);
  await want(ids);
  await restart();
  await want(ids);
  expect(pageSizes()).toEqual([2]);
});

test('a retired place is told apart from one that failed, and only the failed one is tried again', async () => {
  const [retired, failed] = unseenIds(2);
  server.googleStandIn.retire(retired);
  await want([retired]);
  server.googleStandIn.setFault('unavailable');
  await want([failed]);
  expect(loads()).toMatchObject({
    [retired]: 'retired',
    [failed]: { reason: 'googleUnavailable' },
  });

  server.googleStandIn.setFault(null);
  await want([retired, failed]);
  expect(pageSizes()).toEqual([1, 1, 1]);
  expect(keptIds()).toEqual([failed]);
});

test('the phone keeps no place beyond 72 hours', async () => {
  session.store.dispatch(
    placesLearned(
      [71, 73].map(hours => ({
        placeId: `${hours}h`,
        fetchedAt: Date.now() - hours * HOUR,
      })),
    ),
  );
  await restart();
  expect(keptIds()).toEqual(['71h']);
});

test('the phone keeps the 200 freshest places', async () => {
  const now = Date.now();
  const places = Array.from({ length: 250 }, (_, age) => ({
    placeId: `place${age}`,
    fetchedAt: now - age,
  }));
  session.store.dispatch(placesLearned(places.toReversed()));
  await restart();
  expect(keptIds()).toEqual(places.slice(0, 200).map(place => place.placeId));
});

test('the places of a ballot that the phone has seen are never asked for', async () => {
  const { key, placeIds } = await openVote(server, [maya]);
  session.store.dispatch(watchFeed(keyOf(deckFeed(key))));
  await eventually(() => expect(keptIds()).toEqual(placeIds));
  await want(placeIds);
  expect(pageSizes()).toEqual([]);
  expect(session.store.getState().places.byId[placeIds[0]]).not.toHaveProperty(
    'cautions',
  );
});
