import { create } from 'zustand';

import type { AppServices } from '../../services/app-services';
import type { NotificationPermission } from '../../services/notification-center';
import { showToast } from '../../ui/toast-store';

/** `permission` is null until the system has been queried. */
export const usePermissionStore = create<{ permission: NotificationPermission | null }>(() => ({
  permission: null,
}));

export async function refreshNotificationPermission({ pushGateway }: AppServices): Promise<void> {
  usePermissionStore.setState({ permission: await pushGateway.getPermission().catch(() => null) });
}

/** Call it only when the user turns a notification on. It asks at most once, and never rejects. */
export async function requestNotificationPermission(services: AppServices): Promise<void> {
  const { permission } = usePermissionStore.getState();
  if (permission === 'granted' || permission === 'denied') return;

  // The answer is unknown while the prompt is open, so no banner appears behind it.
  usePermissionStore.setState({ permission: null });
  try {
    usePermissionStore.setState({ permission: await services.pushGateway.requestPermission() });
  } catch {
    showToast("Couldn't turn on notifications, try again");
    await refreshNotificationPermission(services);
  }
}

export async function openNotificationSettings(services: AppServices): Promise<void> {
  await services.pushGateway
    .openSystemSettings()
    .catch(() => showToast("Couldn't open system settings"));
  await refreshNotificationPermission(services);
}
