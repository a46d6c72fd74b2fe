import { act, screen } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';

import { runBackgroundSync } from '../../apps/mobile/src/features/notifications/background-sync';
import { createMessage } from '../support/message-factory';
import { createStory } from '../support/story-factory';
import { setStorageFailure } from './support/fake-async-storage';
import { advanceTime, launchApp, relaunchApp, returnToForeground } from './support/launch-app';
import { launchWithPermission, saveTestWatch, WATCH_ID } from './support/notification-actions';
import { resetStores } from './support/store-registry';
import { getTab, openTab, pressButton } from './support/user-actions';

const STORIES = [
  createStory({ id: 'fine', headline: 'Acme fined for bribery' }),
  createStory({ id: 'sale', headline: 'Acme sold to Northwind' }),
];

let services;
let deviceClient;
let notificationCenter;

beforeEach(async () => {
  services = await launchWithPermission('granted');
  ({ deviceClient, notificationCenter } = services);
  await saveTestWatch();
  await pressButton('Back');
  await advanceTime(1000);
});

async function receiveMessages(...messages) {
  deviceClient.messages = messages;
  await returnToForeground();
}

async function tapLatestNotification() {
  act(() => notificationCenter.tapNotification(notificationCenter.notifications.at(-1)));
  await advanceTime();
}

/** Runs the background job in a process that has mounted no component. */
async function runHeadlessJob(elapsedMs = 0) {
  jest.setSystemTime(Date.now() + elapsedMs);
  resetStores();
  const hasSucceeded = await runBackgroundSync(services);
  resetStores();
  return hasSucceeded;
}

describe('collection', () => {
  test('a sync presents each message under its id and acknowledges it', async () => {
    const messages = [createMessage(), createMessage({ watchId: WATCH_ID })];

    await receiveMessages(...messages);

    expect(notificationCenter.notifications).toMatchObject(
      messages.map(({ id, title, body }) => ({ id, title, body })),
    );
    expect(deviceClient.messages).toEqual([]);
  });

  test('the stories of an alert are unread matches before the feed has them', async () => {
    await receiveMessages(createMessage({ watchId: WATCH_ID, stories: STORIES }));

    expect(getTab('Watches')).toHaveAccessibleName(/^Watches, 2 /);
  });

  test('a message whose stories cannot be stored is neither presented nor acknowledged', async () => {
    setStorageFailure((operation) => operation === 'write');

    await receiveMessages(createMessage());

    expect(notificationCenter.notifications).toEqual([]);
    expect(deviceClient.messages).toHaveLength(1);
  });

  test('a failed acknowledgement is repeated after a relaunch, without a second notification', async () => {
    deviceClient.acknowledgeMessage.mockRejectedValueOnce(new TypeError('Network request failed'));
    await receiveMessages(createMessage());

    await relaunchApp({ services });

    expect(notificationCenter.notifications).toHaveLength(1);
    expect(deviceClient.messages).toEqual([]);
  });

  test('concurrent collections present a message once', async () => {
    deviceClient.messages = [createMessage()];

    await act(() =>
      Promise.all([services.pushGateway.collectMessages(), services.pushGateway.collectMessages()]),
    );

    expect(notificationCenter.notifications).toHaveLength(1);
  });
});

describe.each([
  ['an alert with one story', { watchId: WATCH_ID, stories: [STORIES[0]] }, '/story/fine'],
  ['an alert with two stories', { watchId: WATCH_ID, stories: STORIES }, `/watch/${WATCH_ID}`],
  ['a digest with one story', { stories: [STORIES[0]] }, '/story/fine'],
  ['a digest with two stories', { stories: STORIES }, '/'],
])('a tap on %s', (_description, messageFields, expectedPathname) => {
  test('opens its screen from any other screen', async () => {
    await openTab('Saved');
    act(() => router.push('/settings'));
    await receiveMessages(createMessage(messageFields));

    await tapLatestNotification();

    expect(screen).toHavePathname(expectedPathname);
  });

  test('opens its screen from another tab', async () => {
    await openTab('Saved');
    await receiveMessages(createMessage(messageFields));

    await tapLatestNotification();

    expect(screen).toHavePathname(expectedPathname);
  });

  test('opens its screen from a cold start', async () => {
    screen.unmount();
    deviceClient.messages = [createMessage(messageFields)];
    await runHeadlessJob();

    notificationCenter.tapNotification(notificationCenter.notifications[0]);
    await launchApp({ services });

    expect(screen).toHavePathname(expectedPathname);
  });
});

test('a notified story that no feed had opens offline from a cold start, with back navigation', async () => {
  screen.unmount();
  deviceClient.messages = [
    createMessage({ stories: [createStory({ headline: 'Toll text scam' })] }),
  ];
  await runHeadlessJob();
  services.networkMonitor.setOnline(false);

  notificationCenter.tapNotification(notificationCenter.notifications[0]);
  await launchApp({ services });

  expect(screen.getByRole('heading', { name: 'Toll text scam' })).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen).toHavePathname('/');
});

describe('background job', () => {
  beforeEach(() => {
    screen.unmount();
    services.feedClient.fetchFeed.mockClear();
    deviceClient.listMessages.mockClear();
  });

  test('collects on every run and downloads the feed every three hours', async () => {
    for (let runIndex = 0; runIndex < 23; runIndex += 1)
      await runHeadlessJob(15 * millisecondsInMinute);

    expect(deviceClient.listMessages).toHaveBeenCalledTimes(23);
    expect(services.feedClient.fetchFeed).toHaveBeenCalledTimes(1);
  });

  test('reports a failed collection, and still downloads the feed', async () => {
    deviceClient.listMessages.mockRejectedValueOnce(new TypeError('Network request failed'));

    expect(await runHeadlessJob(3 * millisecondsInHour)).toBe(false);
    expect(services.feedClient.fetchFeed).toHaveBeenCalledTimes(1);
  });
});
