import type { ReactElement } from 'react';

import { useServices } from '../../services/app-services';
import { Banner } from '../../ui/banner';
import type { ButtonProps } from '../../ui/button';
import {
  openNotificationSettings,
  requestNotificationPermission,
  usePermissionStore,
} from './permission-store';

const BANNER_CONTENTS = {
  denied: {
    message: 'Notifications for Dollar Docket are turned off in system settings.',
    label: 'Open system settings',
    runAction: openNotificationSettings,
  },
  // A choice is stored before the prompt is answered, so the app can exit between the two.
  undetermined: {
    message: 'Dollar Docket needs your permission to send notifications.',
    label: 'Allow notifications',
    runAction: requestNotificationPermission,
  },
};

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

  if (permission === null || permission === 'granted') return null;
  if (permission === 'undetermined' && !isPermissionNeeded) return null;

  const { message, label, runAction } = BANNER_CONTENTS[permission];
  return (
    <Banner
      variant="caution"
      icon="notifications-off-outline"
      message={message}
      action={{ label, variant: buttonVariant, onPress: () => void runAction(services) }}
    />
  );
}
