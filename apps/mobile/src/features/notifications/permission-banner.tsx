import type { ReactElement } from 'react';

import { useServices } from '../../services/app-services';
import { Banner } from '../../ui/banner';
import type { ButtonProps } from '../../ui/button';
import {
  openNotificationSettings,
  requestNotificationPermission,
  usePermissionStore,
} from './permission-store';

interface PermissionBannerProps {
  /** Whether the user has turned on a notification that needs the permission. */
  isPermissionNeeded?: boolean;
  buttonVariant?: ButtonProps['variant'];
}

export function PermissionBanner({
  isPermissionNeeded = true,
  buttonVariant = 'secondary',
}: PermissionBannerProps): ReactElement | null {
  const services = useServices();
  const permission = usePermissionStore((state) => state.permission);

  if (permission === 'denied') {
    return (
      <Banner
        variant="caution"
        icon="notifications-off-outline"
        message="Notifications for Dollar Docket are turned off in system settings."
        action={{
          label: 'Open system settings',
          variant: buttonVariant,
          onPress: () => void openNotificationSettings(services),
        }}
      />
    );
  }
  // Restoring a backup keeps the user's choices but not the permission.
  if (permission === 'undetermined' && isPermissionNeeded) {
    return (
      <Banner
        variant="caution"
        icon="notifications-outline"
        message="Dollar Docket needs your permission to send notifications."
        action={{
          label: 'Allow notifications',
          variant: buttonVariant,
          onPress: () => void requestNotificationPermission(services),
        }}
      />
    );
  }
  return null;
}
