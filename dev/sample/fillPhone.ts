import assert from 'node:assert';
import { pick } from 'es-toolkit';
import { HOUR } from '../../domain';
import { messagesFeed } from '../../src/api/chat';
import { favouriteFeed } from '../../src/api/favourites';
import { keyOf, type Feed } from '../../src/api/feeds';
import { myGroupsFeed } from '../../src/api/groups';
import { plansFeed } from '../../src/api/plans';
import { deckFeed, myOpenVotesFeed } from '../../src/api/votes';
import {
  accountEntered,
  accountReadied,
  confirmationAwaited,
} from '../../src/auth/state';
import { draftTyped } from '../../src/chat/composer/chatDrafts';
import { queueMessage } from '../../src/chat/composer/queueMessage';
import { chatRead } from '../../src/chat/unread/readMarks';
import { favouriteChanged } from '../../src/favourites/changes';
import { deviceRegistered, tokenIssued } from '../../src/glance/state';
import { addressChosen } from '../../src/location/state';
import { momentSeen } from '../../src/moments/seenMoments';
import { noteHandled, reminderSet } from '../../src/notifications/state';
import { calendarChanged } from '../../src/plans/state';
import { receiptReceived } from '../../src/premium/state';
import type { AppStore } from '../../src/store/createStore';
import { appearanceChosen, linkArrived } from '../../src/store/device';
import { selectFeed, watchFeed } from '../../src/store/feeds/useFeed';
import { followSignIn } from '../../src/store/followSignIn';
import type { Session } from '../../src/store/openSession';
import { parcelQueued } from '../../src/store/outbox/outboxSlice';
import { copyDraftsToServer } from '../../src/votes/ballot/copyDrafts';
import { beginDraft, castBallot } from '../../src/votes/ballot/draftActions';
import { eventually, headlessPhone, type TestServer } from '../testing';
import type { fillServer } from './fillServer';

function load<Data>(store: AppStore, feed: Feed<Data>) {
  store.dispatch(watchFeed(keyOf(feed)));
  return eventually(() => {
    const data = selectFeed(store.getState(), feed);
    assert(data, `Nothing came from ${feed.path}`);
    return data;
  });
}

/** Puts something in every part that Maya's phone keeps, and a parcel of each kind in its outbox. */
export async function fillPhone(
  { center, now }: TestServer,
  { maya, key, placeId, date, pollKey }: Awaited<ReturnType<typeof fillServer>>,
) {
  const { groupId } = key;
  const { services, controls, stored } = headlessPhone(await maya.backend());
  const { store, close } = await new Promise<Session>(resolve =>
    followSignIn(services, opened => opened?.userId && resolve(opened)),
  );
  const { dispatch } = store;

  const [[vote], [plan]] = await Promise.all([
    load(store, myOpenVotesFeed(maya.uid)),
    load(store, plansFeed(groupId)),
    load(store, myGroupsFeed(maya.uid)),
    load(store, messagesFeed(groupId)),
    load(store, deckFeed(key)),
    load(store, favouriteFeed(maya.uid, placeId)),
  ]);
  assert(vote && plan);
  dispatch((_dispatch, _getState, { feeds }) => feeds.close());
  const choice = { ranking: vote.placeIds };
  dispatch(beginDraft(vote, undefined, choice));
  await dispatch(copyDraftsToServer());
  dispatch(queueMessage(groupId, 'Voting now'));
  await eventually(() => assert.deepEqual(store.getState().outbox.items, []));

  controls.set('offline', true);
  dispatch(castBallot(vote, choice));
  dispatch(beginDraft(vote, undefined, choice));
  dispatch(queueMessage(groupId, 'In a tunnel'));
  dispatch(favouriteChanged({ placeId, addedAt: null }));
  dispatch(
    parcelQueued({
      id: 'rsvp',
      parcel: { kind: 'rsvp', groupId, ...date, answer: 'maybe' },
    }),
  );
  dispatch(
    parcelQueued({
      id: 'pollAnswer',
      parcel: { kind: 'pollAnswer', ...pollKey, option: 2 },
    }),
  );
  dispatch(draftTyped({ groupId, text: 'Save me a' }));
  dispatch(chatRead({ groupId, upTo: now() }));
  dispatch(accountEntered());
  dispatch(accountReadied());
  dispatch(confirmationAwaited({ email: maya.email, sentAt: now() }));
  dispatch(appearanceChosen('dark'));
  dispatch(linkArrived('https://tallyfork.test/j/ABC234'));
  dispatch(addressChosen({ label: 'Market Square', center, chosenAt: now() }));
  dispatch(deviceRegistered({ signIn: maya.uid, at: now() }));
  dispatch(tokenIssued('sample-hash'));
  dispatch(momentSeen('winner/past'));
  dispatch(noteHandled('winner/past'));
  dispatch(reminderSet({ id: 'lastCall/open', at: now() + HOUR }));
  dispatch(receiptReceived('sample-receipt'));
  dispatch(
    calendarChanged({
      eventId: plan.id,
      entryIds: ['entry'],
      plan: pick(plan, [
        'title',
        'startsAt',
        'timeZone',
        'repeat',
        'skippedDays',
      ]),
    }),
  );
  await close();
  return Object.fromEntries(stored);
}
