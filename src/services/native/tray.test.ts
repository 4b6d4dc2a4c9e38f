import { Platform } from 'react-native';
import notifee, {
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { HOUR } from '../../../domain';
import { registerBackgroundTasks } from './backgroundTasks';
import { createPush } from './push';
import { surfaces } from './surfaces';
import { tray } from './tray';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);
jest.mock('react-native-android-widget', () => ({
  registerWidgetTaskHandler: jest.fn(),
}));
jest.mock('./surfaces/android', () => ({}));
jest.mock('./surfaces', () => ({
  surfaces: {
    readPass: async () => ({
      endpoint: 'https://tallyfork.test/glance',
      token: 't',
    }),
    refresh: jest.fn(),
  },
}));

// What the library does between our call and its native side.
const validate =
  require('react-native-notify-kit/dist/validators/validateNotification.js').default;
const validateTrigger =
  require('react-native-notify-kit/dist/validators/validateTrigger.js').default;

const link = 'tallyfork://open/vote/g/v';
const card = { groupId: 'g', voteId: 'v', placeId: 'a' };
const note = {
  id: 'voteStarted/v',
  title: '<b>Crew',
  body: 'Maya started a vote.\nFish & Co?',
  link,
  card,
};
const glance = {
  heading: 'Crew',
  link,
  vote: { groupId: 'g', voteId: 'v' },
  ranking: [],
  standings: [],
};

const onShow = () => notifee.displayNotification.mock.lastCall[0];
const serverSays = reply =>
  fetch.mockResolvedValue({ json: async () => ({ ...glance, ...reply }) });
let press;

beforeAll(() => {
  registerBackgroundTasks();
  const [inBackground] = notifee.onBackgroundEvent.mock.lastCall;
  press = id =>
    inBackground({
      type: EventType.ACTION_PRESS,
      detail: { pressAction: { id }, notification: onShow() },
    });
});
beforeEach(() => {
  Platform.OS = 'ios';
  global.fetch = jest.fn();
});

test('on Android a card has No and Yes, and people’s words stay text', async () => {
  Platform.OS = 'android';
  await tray.show(note);
  expect(validate(onShow())).toMatchObject({
    title: '&lt;b&gt;Crew',
    body: 'Maya started a vote.<br>Fish &amp; Co?',
    data: { link, ...card },
  });
  expect(onShow().android.actions.map(({ title }) => title)).toEqual([
    'No',
    'Yes',
  ]);
});

test('on iOS, Yes votes with the app closed and brings the next card, until the ballot is in', async () => {
  await tray.show(note);
  expect(notifee.setNotificationCategories).toHaveBeenLastCalledWith([
    {
      id: validate(onShow()).ios.categoryId,
      actions: [
        { id: 'no', title: 'No' },
        { id: 'yes', title: 'Yes' },
      ],
    },
  ]);

  serverSays({
    state: 'voting',
    title: '',
    detail: '',
    progress: 'Last one',
    card: { placeId: 'b', name: 'Kumo', facts: 'Ramen' },
  });
  await press('yes');
  expect(onShow()).toMatchObject({
    id: note.id,
    body: 'Last one\nKumo? Ramen',
  });

  serverSays({
    state: 'voted',
    title: '1 of 2 voted',
    detail: 'Waiting for Maya',
  });
  await press('no');
  expect(fetch.mock.calls.map(([, { body }]) => JSON.parse(body))).toEqual([
    { ...card, isYes: true },
    { ...card, placeId: 'b', isYes: false },
  ]);
  expect(onShow().ios.categoryId).toBeUndefined();
  expect(notifee.cancelNotification).toHaveBeenCalledWith('lastCall/v');
});

test('an answer that could not be sent says so, and keeps its card', async () => {
  await tray.show(note);
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  await press('yes');
  expect(onShow()).toMatchObject({
    body: 'That didn’t send. Try again.\nFish & Co?',
    data: { link, ...card },
  });
});

test('a reply that comes after signing out shows nothing', async () => {
  await tray.show(note);
  fetch.mockImplementation(async () => {
    jest.spyOn(surfaces, 'readPass').mockResolvedValueOnce(null);
    throw new TypeError('Network request failed');
  });
  await press('yes');
  expect(onShow().body).toBe(note.body);
});

test('a reminder is left with the phone, and showing it early takes it back', async () => {
  const timestamp = Date.now() + HOUR;
  await tray.schedule({ ...note, id: 'lastCall/v' }, timestamp);
  const [notification, trigger] =
    notifee.createTriggerNotification.mock.lastCall;
  expect(validate(notification).id).toBe('lastCall/v');
  expect(validateTrigger(trigger)).toMatchObject({ timestamp });

  await tray.show({ ...note, id: 'lastCall/v' });
  expect(notifee.cancelTriggerNotification).toHaveBeenLastCalledWith(
    'lastCall/v',
  );
});

test('Android’s "denied" counts only once the person has been asked', async () => {
  const kept = new Map();
  const push = createPush({
    getItem: async key => kept.get(key),
    setItem: async (key, value) => kept.set(key, value),
  });
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });
  expect(await push.readPermission()).toBe('unasked');
  expect(await push.requestPermission()).toBe('denied');
});
