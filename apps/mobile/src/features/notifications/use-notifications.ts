import { router } from 'expo-router';
import { useEffect } from 'react';

import { useForegroundEffect } from '../../hooks/use-foreground-effect';
import { useServices } from '../../services/app-services';
import type { NotificationTarget } from '../../services/notification-center';
import { watches } from '../watches/watch-store';
import { digestSettings } from './digest-settings';
import { refreshNotificationPermission, usePermissionStore } from './permission-store';
import { listNotifyingWatches } from './subscription';
import { syncRegistration } from './sync-notifications';

function openNotificationTarget(target: NotificationTarget): void {
  if (target.screen !== 'feed') {
    router.push({ pathname: `/${target.screen}/[id]`, params: { id: target.id } });
  } else if (router.canDismiss()) {
    router.dismissTo('/');
  } else {
    // `dismissTo` does not change the tab when no screen covers the tabs.
    router.navigate('/');
  }
}

/** Follows changes of the permission and of the user's choices, and opens tapped notifications. */
export function useNotifications(): void {
  const services = useServices();
  const permission = usePermissionStore((state) => state.permission);
  const settings = digestSettings.useValue();
  const serializedWatches = watches.useRecords((records) =>
    JSON.stringify(listNotifyingWatches(records)),
  );

  useForegroundEffect(() => void refreshNotificationPermission(services));
  useEffect(() => {
    if (permission !== null) void syncRegistration(services);
  }, [services, permission, settings, serializedWatches]);
  useEffect(() => services.pushGateway.addTapListener(openNotificationTarget), [services]);
}
