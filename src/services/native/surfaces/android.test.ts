import { Platform } from 'react-native';
import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
} from 'react-native-android-widget';
import notifee, {
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { MINUTE, restingGlances } from '../../../../domain';
import { registerBackgroundTasks } from '../backgroundTasks';
import { withNotificationTaps } from '../notificationEvents';
import { androidSurfaces } from './android';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-android-widget', () => ({
  ...jest.requireActual('react-native-android-widget'),
  getWidgetInfo: jest.fn(),
  registerWidgetTaskHandler: jest.fn(),
  requestWidgetUpdate: jest.fn(),
}));
jest.mock('../keychain', () => {
  const kept = new Map();
  return {
    keychainStorage: {
      getItem: async key => kept.get(key),
      setItem: async (key, value) => kept.set(key, value),
      removeItem: async key => kept.delete(key),
    },
  };
});

// What each library does between our call and its native side.
const {
  buildWidgetTree,
} = require('react-native-android-widget/src/api/build-widget-tree');
const validateNotification =
  require('react-native-notify-kit/dist/validators/validateNotification.js').default;

const vote = { groupId: 'g', voteId: 'v' };
const inVote = {
  heading: 'Thursday Crew',
  credit: 'Google Maps',
  link: 'tallyfork://open/vote/g/v',
  vote,
  ranking: [],
  standings: [],
};
const deadline = Date.now() + 20 * MINUTE;
const asking = (placeId, name) => ({
  ...inVote,
  state: 'voting',
  title: name,
  detail: '★ 4.6 · Pizza',
  deadline,
  card: {
    placeId,
    name,
    facts: '★ 4.6 · Pizza',
    caution: 'Peanut allergy: ask',
  },
});
const standing = { placeId: 'a', name: 'Forno', score: '2 of 3', share: 0.67 };
const voted = {
  ...inVote,
  state: 'voted',
  title: '3 of 4 voted',
  detail: 'Waiting for Alex',
  deadline,
  standings: [standing, { ...standing, placeId: 'b', share: 0 }],
};
const winner = {
  ...inVote,
  state: 'winner',
  title: 'Forno',
  detail: '3 of 4 said yes',
};

let widgetTask;
let backgroundEvent;
let lockScreen;

const serverSays = glance =>
  fetch.mockResolvedValue({ json: async () => glance });
const lastPosted = () => JSON.parse(fetch.mock.lastCall[1].body);

function widget(scheme = 'light') {
  const flatten = ({ props, children = [] }) => [
    props,
    ...children.flatMap(flatten),
  ];
  return flatten(
    buildWidgetTree(
      requestWidgetUpdate.mock.lastCall[0].renderWidget()[scheme],
    ),
  );
}
const widgetWords = scheme => widget(scheme).flatMap(({ text }) => text ?? []);
const tap = label =>
  widgetTask({
    widgetAction: 'WIDGET_CLICK',
    ...widget().find(part => part.accessibilityLabel === label),
  });
const pressAction = id =>
  backgroundEvent({
    type: EventType.ACTION_PRESS,
    detail: { pressAction: { id }, notification: lockScreen },
  });

async function show(glance) {
  serverSays(glance);
  await widgetTask({ widgetAction: 'WIDGET_UPDATE' });
}

beforeAll(() => {
  Platform.OS = 'android';
  global.fetch = jest.fn();
  notifee.createChannel.mockImplementation(async ({ id }) => id);
  notifee.displayNotification.mockImplementation(async notification => {
    validateNotification(notification);
    lockScreen = notification;
  });
  notifee.cancelNotification.mockImplementation(async id => {
    if (id === lockScreen?.id) {
      lockScreen = undefined;
    }
  });
  notifee.getDisplayedNotifications.mockImplementation(async () =>
    lockScreen ? [{ id: lockScreen.id, notification: lockScreen }] : [],
  );
  registerBackgroundTasks();
  [widgetTask] = registerWidgetTaskHandler.mock.lastCall;
  [backgroundEvent] = notifee.onBackgroundEvent.mock.lastCall;
});

beforeEach(async () => {
  getWidgetInfo.mockResolvedValue([{}]);
  serverSays(asking('a', 'Forno'));
  await androidSurfaces.handOver({
    endpoint: 'https://tallyfork.test/glance',
    token: 'secret',
  });
});

test.each([
  asking('a', 'Forno'),
  voted,
  winner,
  ...Object.values(restingGlances),
])(
  'the widget draws $state in light and dark, and a tap opens its link',
  async glance => {
    await show(glance);
    const { heading, title, detail, credit, link } = glance;
    for (const scheme of ['light', 'dark']) {
      expect(widgetWords(scheme)).toEqual(
        expect.arrayContaining(
          [heading, title, detail, credit].filter(Boolean),
        ),
      );
    }
    expect(widget()[0]).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: link },
    });
  },
);

test.each([
  ['Yes on the widget', () => tap('Yes to Forno'), true],
  ['No on the widget', () => tap('No to Forno'), false],
  ['Yes on the Lock Screen', () => pressAction('yes'), true],
  ['No on the Lock Screen', () => pressAction('no'), false],
])(
  '%s answers the card on show, and both move on',
  async (_what, press, isYes) => {
    serverSays(asking('b', 'Kumo'));
    await press();
    expect(lastPosted()).toEqual({ ...vote, placeId: 'a', isYes });
    expect(fetch.mock.lastCall[1].headers.Authorization).toBe('Bearer secret');
    expect(widgetWords()).toContain('Kumo');
    expect(lockScreen.title).toBe('Kumo');
  },
);

test('the Lock Screen counts down, with the caution and the credit, and names stay text', async () => {
  await show(asking('a', '<b>Fish & Co'));
  expect(lockScreen).toMatchObject({
    title: '&lt;b&gt;Fish &amp; Co',
    body: '★ 4.6 · Pizza · Peanut allergy: ask · Google Maps',
    android: {
      ongoing: true,
      timestamp: deadline,
      chronometerDirection: 'down',
    },
  });
});

test('an answer given offline says so, and can be given again', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await pressAction('yes');
  expect(lockScreen).toMatchObject({
    title: 'Forno',
    body: expect.stringContaining('Can’t connect'),
  });
  expect(lockScreen.android.actions).toHaveLength(2);

  serverSays(asking('a', 'Forno'));
  await tap('Try again');
  expect(widgetWords()).toContain('Yes');
});

test('the winner replaces the vote on the Lock Screen, and stays away once dismissed', async () => {
  await show(winner);
  expect(lockScreen.body).toContain('3 of 4 said yes');
  expect(lockScreen.android.ongoing).toBeUndefined();
  lockScreen = undefined;
  await show(winner);
  expect(lockScreen).toBeUndefined();
});

test('finishing the ballot on the widget takes back "10 minutes left"', async () => {
  notifee.cancelNotification.mockClear();
  await tap('Yes to Forno');
  expect(notifee.cancelNotification).not.toHaveBeenCalled();
  serverSays(voted);
  await tap('Yes to Forno');
  expect(notifee.cancelNotification).toHaveBeenCalledWith('lastCall/v');
});

test('a muted vote leaves the Lock Screen and stays on the widget', async () => {
  await show({ ...asking('a', 'Forno'), isMuted: true });
  expect(lockScreen).toBeUndefined();
  expect(widgetWords()).toContain('Forno');
});

test('signing out clears both, whatever reply was still on its way', async () => {
  let late;
  const reply = await new Promise(asked => {
    fetch.mockImplementation(() => new Promise(asked));
    late = androidSurfaces.refresh();
  });
  await androidSurfaces.handOver(null);
  reply({ json: async () => voted });
  await late;
  expect(widgetWords()).toContain('Sign in to vote');
  expect(lockScreen).toBeUndefined();
});

test('with no widget and no leave to notify, the server is not asked', async () => {
  getWidgetInfo.mockResolvedValue([]);
  notifee.getNotificationSettings.mockResolvedValueOnce({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  fetch.mockClear();
  await androidSurfaces.refresh();
  expect(fetch).not.toHaveBeenCalled();
});

test('a tap on the notification arrives as the vote’s link, from a cold start too, and only once', async () => {
  const links = withNotificationTaps({
    initial: async () => null,
    subscribe: () => () => {},
  });
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: lockScreen,
  });
  expect(await links.initial()).toBe(inVote.link);

  const opened = jest.fn();
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: lockScreen,
  });
  const stop = links.subscribe(opened);
  await backgroundEvent({
    type: EventType.PRESS,
    detail: { notification: lockScreen },
  });
  stop();
  expect(opened.mock.calls).toEqual([[inVote.link]]);
  expect(await links.initial()).toBeNull();
});
