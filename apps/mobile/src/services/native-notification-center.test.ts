import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotificationCenter } from './native-notification-center';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const STORY_TARGET = { screen: 'story', id: 'story-1' };

let notificationCenter;

beforeEach(() => {
  jest.clearAllMocks();
  notificationCenter = createNativeNotificationCenter();
});

/** Presents a notification, and returns the request that the library received. */
async function presentNotification(messageType) {
  await notificationCenter.presentNotification({
    id: 'message-1',
    messageType,
    title: 'Title',
    body: 'Body',
    target: STORY_TARGET,
  });
  return Notifications.scheduleNotificationAsync.mock.lastCall[0];
}

test('creates the Android channels before it asks for the permission', async () => {
  let channelIds;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelIds = Notifications.setNotificationChannelAsync.mock.calls.map(
      ([channelId]) => channelId,
    );
    return { status: 'granted' };
  });

  expect(await notificationCenter.requestPermission()).toBe('granted');
  expect(channelIds).toEqual(Platform.OS === 'android' ? ['digest', 'watch'] : []);
});

test('a denied status that allows a prompt is undetermined until the app has asked', async () => {
  const response = { status: 'denied', canAskAgain: true };
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockResolvedValue(response);
  expect(await notificationCenter.getPermission()).toBe('undetermined');

  await notificationCenter.requestPermission();

  expect(await notificationCenter.getPermission()).toBe('denied');
});

test('a denied status that allows no prompt is denied', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await notificationCenter.getPermission()).toBe('denied');
});

test.each([
  ['digest', false],
  ['watch', true],
])(
  'a %s notification uses its channel and has sound=%s, also in the foreground',
  async (messageType, hasSound) => {
    const request = await presentNotification(messageType);
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

    expect(request).toMatchObject({
      identifier: 'message-1',
      content: { title: 'Title', body: 'Body', sound: hasSound },
      trigger: { channelId: messageType },
    });
    expect(await handleNotification({ request })).toMatchObject({
      shouldShowList: true,
      shouldPlaySound: hasSound,
    });
  },
);

test('reports the tap that launched the app once, although the system delivers it twice', async () => {
  const response = { notification: { request: await presentNotification('watch') } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();

  notificationCenter.addTapListener(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  expect(listener.mock.calls).toEqual([[STORY_TARGET]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a tap on a notification with unknown data opens the feed', () => {
  const listener = jest.fn();
  notificationCenter.addTapListener(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification: { request: { identifier: 'message-1', content: { data: { screen: 'other' } } } },
  });

  expect(listener.mock.calls).toEqual([[{ screen: 'feed' }]]);
});
