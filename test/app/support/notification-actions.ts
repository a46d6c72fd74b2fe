import { act, fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { saveWatch, watches } from '../../../apps/mobile/src/features/watches/watch-store';
import { createFakeServices, type FakeServiceOptions } from './fake-services';
import { advanceTime, launchApp } from './launch-app';

export const WATCH_ID = randomUUID();

/** Opens Settings on a device whose notification permission is `permission`. */
export function launchWithPermission(permission, options: FakeServiceOptions = {}) {
  const services = createFakeServices(options);
  services.notificationCenter.permission = permission;
  return launchApp({ services, initialUrl: '/settings' });
}

/** Adds or changes the watch `WATCH_ID`, which by default notifies for "Acme". */
export async function saveTestWatch(changes = {}) {
  await act(() =>
    saveWatch({
      id: WATCH_ID,
      term: 'Acme',
      matchType: 'company',
      matchField: 'headline',
      notify: true,
      ...changes,
    }),
  );
  await advanceTime();
}

export function isWatchSubscribed() {
  return watches.getRecords().get(WATCH_ID).serverSubscribed;
}

export async function turnOnWatchNotifications() {
  fireEvent(screen.getByLabelText('Notify me'), 'valueChange', true);
  await advanceTime();
}
