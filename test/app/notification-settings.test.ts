import { act, screen } from '@testing-library/react-native';

import { createStory } from '../support/story-factory';
import { launchApp, relaunchApp, returnToForeground } from './support/launch-app';
import { launchWithPermission, turnOnWatchNotifications } from './support/notification-actions';
import { enterText, pressButton, pressElement, selectOption } from './support/user-actions';

function querySystemSettingsButton() {
  return screen.queryByRole('button', { name: 'Open system settings' });
}

function toggleCategory(name: string) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

describe('permission', () => {
  test('a fresh install is off, asks nothing and sends nothing', async () => {
    const { notificationCenter, deviceClient } = await launchWithPermission('undetermined');

    expect(screen.getByRole('radio', { name: /^Off/ })).toBeChecked();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(notificationCenter.requestPermission).not.toHaveBeenCalled();
    expect(deviceClient.putRegistration).not.toHaveBeenCalled();
    expect(deviceClient.listMessages).not.toHaveBeenCalled();
  });

  test('only the first mode that is turned on asks', async () => {
    const { notificationCenter } = await launchWithPermission('undetermined');

    await selectOption(/^All stories/);
    await selectOption(/^Main stories/);

    expect(notificationCenter.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('the switch of a watch asks, and the watch registers while the mode is off', async () => {
    const { notificationCenter, deviceClient } = await launchApp({ initialUrl: '/watch-form' });
    await enterText('Word, name or company', 'Acme');

    await turnOnWatchNotifications();
    expect(notificationCenter.requestPermission).toHaveBeenCalledTimes(1);
    await pressButton('Save watch');

    expect(deviceClient.registration).toMatchObject({ mode: 'off', watches: [{ term: 'Acme' }] });
  });

  test('a refusal shows a banner whose button opens the system settings', async () => {
    const { notificationCenter, deviceClient } = await launchWithPermission('undetermined');
    notificationCenter.promptAnswer = 'denied';

    await selectOption(/^All stories/);
    await pressButton('Open system settings');

    expect(notificationCenter.openSystemSettings).toHaveBeenCalledTimes(1);
    expect(deviceClient.putRegistration).not.toHaveBeenCalled();
  });

  test('a refusal shows the banner in the watch form', async () => {
    const { notificationCenter } = await launchApp({ initialUrl: '/watch-form' });
    notificationCenter.promptAnswer = 'denied';

    await turnOnWatchNotifications();

    expect(querySystemSettingsButton()).toBeOnTheScreen();
  });

  test('a denied permission shows the banner while the mode is off', async () => {
    await launchWithPermission('denied');

    expect(querySystemSettingsButton()).toBeOnTheScreen();
  });

  test('returning with the permission granted removes the banner and registers', async () => {
    const { notificationCenter, deviceClient } = await launchWithPermission('denied');
    await selectOption(/^All stories/);

    notificationCenter.permission = 'granted';
    await returnToForeground();

    expect(querySystemSettingsButton()).toBeNull();
    expect(deviceClient.registration).toMatchObject({ mode: 'all' });
  });

  test('a mode restored to a device that has not asked offers the prompt', async () => {
    await launchWithPermission('granted');
    await selectOption(/^All stories/);
    const { deviceClient } = await relaunchApp({ initialUrl: '/settings' });

    await pressButton('Allow notifications');

    expect(deviceClient.registration).toMatchObject({ mode: 'all' });
  });
});

describe('categories', () => {
  test('with only Scam alerts selected, the next digest has only scam alerts', async () => {
    const stories = [
      createStory({ headline: 'Acme buys Northwind', category: 'mna', importance: 90 }),
      createStory({ headline: 'Toll text scam', category: 'scam_alerts', importance: 50 }),
      createStory({ headline: 'Jury duty scam', category: 'scam_alerts', importance: 40 }),
    ];
    const { pushGateway, notificationCenter } = await launchWithPermission('granted', { stories });
    await selectOption(/^Categories/);
    await toggleCategory('Scam alerts');

    await act(pushGateway.fireDigest);

    expect(notificationCenter.notifications).toMatchObject([
      { body: '• Toll text scam\n• Jury duty scam' },
    ]);
  });

  test('a group is selected and cleared without changing other groups', async () => {
    const { deviceClient } = await launchWithPermission('granted');
    await selectOption(/^Categories/);
    await toggleCategory('Crypto fraud');

    await pressButton('Select all: Big money');
    expect(deviceClient.registration.categories).toEqual([
      'crypto',
      'mna',
      'tech_ai',
      'celebrity_homes',
    ]);
    await pressButton('Clear: Big money');
    expect(deviceClient.registration.categories).toEqual(['crypto']);
  });

  test('the selection survives another mode and a relaunch', async () => {
    const services = await launchWithPermission('granted');
    await selectOption(/^Categories/);
    await toggleCategory('Scam alerts');
    await selectOption(/^Off/);

    await relaunchApp({ services, initialUrl: '/settings' });
    await selectOption('Categories, 1 of 14 selected');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Scam alerts');
  });
});
