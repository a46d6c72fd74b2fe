import { act, screen } from '@testing-library/react-native';

import { deleteWatch } from '../../apps/mobile/src/features/watches/watch-store';
import { DeviceRequestError } from '../../apps/mobile/src/services/device-client';
import { FAKE_PUSH_TOKEN } from '../../dev/mobile/notifications/fake-push-gateway';
import { setStorageFailure } from './support/fake-async-storage';
import { advanceTime, relaunchApp, returnToForeground } from './support/launch-app';
import {
  isWatchSubscribed,
  launchWithPermission,
  saveTestWatch,
  WATCH_ID,
} from './support/notification-actions';
import { selectOption } from './support/user-actions';

const NETWORK_ERROR = new TypeError('Network request failed');
const PENDING_MESSAGE = /will apply after the next sync/;

let services;
let deviceClient;

beforeEach(async () => {
  services = await launchWithPermission('granted');
  deviceClient = services.deviceClient;
});

/** The server applies the next `PUT /device`, and its response never arrives. */
function dropNextPutResponse() {
  deviceClient.putRegistration.mockImplementationOnce(async (registration) => {
    deviceClient.registration = registration;
    throw NETWORK_ERROR;
  });
}

describe('changes', () => {
  test('registers the mode and a notifying watch', async () => {
    await selectOption(/^Main stories/);
    await saveTestWatch();

    expect(deviceClient.registration).toEqual({
      deviceId: expect.any(String),
      pushToken: FAKE_PUSH_TOKEN,
      mode: 'main',
      categories: [],
      watches: [{ id: WATCH_ID, term: 'Acme', matchField: 'headline' }],
    });
    expect(isWatchSubscribed()).toBe(true);
  });

  test('never sends the term of a watch without notifications', async () => {
    await saveTestWatch({ notify: false });
    await selectOption(/^All stories/);

    expect(deviceClient.putRegistration.mock.calls).toMatchObject([[{ watches: [] }]]);
    expect(isWatchSubscribed()).toBe(false);
  });

  test('sends an edited term under the same deviceId', async () => {
    await saveTestWatch();
    const { deviceId } = deviceClient.registration;

    await saveTestWatch({ term: 'Northwind' });

    expect(deviceClient.registration).toMatchObject({ deviceId, watches: [{ term: 'Northwind' }] });
  });

  test('does not send an unchanged registration after a relaunch', async () => {
    await saveTestWatch();

    await relaunchApp({ services });

    expect(deviceClient.putRegistration).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['turning off the last watch', () => saveTestWatch({ notify: false })],
    ['deleting the last watch', () => act(() => deleteWatch(WATCH_ID))],
    [
      'revoking the permission',
      () => {
        services.notificationCenter.permission = 'denied';
        return returnToForeground();
      },
    ],
  ])('%s deletes the registration', async (_description, applyChange) => {
    await saveTestWatch();

    await applyChange();
    await advanceTime();

    expect(deviceClient.registration).toBeNull();
  });
});

describe.each([
  ['sync', () => advanceTime(5 * 60_000)],
  ['launch', () => relaunchApp({ services, initialUrl: '/settings' })],
])('retry at the next %s', (_triggerName, triggerRetry) => {
  test('repeats a failed registration', async () => {
    deviceClient.putRegistration.mockRejectedValueOnce(NETWORK_ERROR);
    await saveTestWatch();
    expect(isWatchSubscribed()).toBe(false);
    expect(screen.getByText(PENDING_MESSAGE)).toBeOnTheScreen();

    await triggerRetry();

    expect(isWatchSubscribed()).toBe(true);
    expect(screen.queryByText(PENDING_MESSAGE)).toBeNull();
  });

  test('repeats a failed deletion', async () => {
    await saveTestWatch();
    deviceClient.deleteRegistration.mockRejectedValueOnce(new DeviceRequestError(503));
    await saveTestWatch({ notify: false });
    expect(isWatchSubscribed()).toBe(true);

    await triggerRetry();

    expect(deviceClient.registration).toBeNull();
    expect(isWatchSubscribed()).toBe(false);
  });
});

describe('recovery', () => {
  test('an edited watch is not subscribed while the server has its previous term', async () => {
    await saveTestWatch();
    deviceClient.putRegistration.mockRejectedValueOnce(NETWORK_ERROR);

    await saveTestWatch({ term: 'Northwind' });

    expect(isWatchSubscribed()).toBe(false);
  });

  test('deletes a first registration whose response was lost', async () => {
    dropNextPutResponse();
    await saveTestWatch();

    await saveTestWatch({ notify: false });

    expect(deviceClient.registration).toBeNull();
  });

  test('reverts a change whose response was lost', async () => {
    await selectOption(/^All stories/);
    dropNextPutResponse();
    await selectOption(/^Main stories/);

    await selectOption(/^All stories/);

    expect(deviceClient.registration.mode).toBe('all');
  });

  test('registers again after a 401', async () => {
    await saveTestWatch();
    deviceClient.registration = null;

    await returnToForeground();

    expect(deviceClient.registration).toMatchObject({ watches: [{ term: 'Acme' }] });
  });

  test('treats a 401 to a deletion as a success', async () => {
    await saveTestWatch();
    deviceClient.registration = null;

    await saveTestWatch({ notify: false });
    await returnToForeground();

    expect(deviceClient.deleteRegistration).toHaveBeenCalledTimes(1);
  });

  test('registers under a new deviceId after a 403', async () => {
    await saveTestWatch();
    const { deviceId } = deviceClient.registration;
    deviceClient.putRegistration.mockRejectedValueOnce(new DeviceRequestError(403));

    await selectOption(/^All stories/);

    expect(deviceClient.registration.mode).toBe('all');
    expect(deviceClient.registration.deviceId).not.toBe(deviceId);
  });

  test('keeps the registration while the stored watches cannot be read', async () => {
    await saveTestWatch();
    setStorageFailure((operation, key) => operation === 'read' && key.includes('watches/'));

    await relaunchApp({ services });

    expect(deviceClient.registration).toMatchObject({ watches: [{ term: 'Acme' }] });
  });
});
