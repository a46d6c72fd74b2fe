import type { ReactElement } from 'react';

import { useServices } from '../../services/app-services';
import { SwitchRow } from '../../ui/switch-row';
import { PermissionBanner } from '../notifications/permission-banner';
import { requestNotificationPermission } from '../notifications/permission-store';
import { TimingNote } from '../notifications/timing-note';

interface NotifyFieldProps {
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function NotifyField({ value, onValueChange }: NotifyFieldProps): ReactElement {
  const services = useServices();

  function changeValue(isEnabled: boolean): void {
    onValueChange(isEnabled);
    if (isEnabled) void requestNotificationPermission(services);
  }

  return (
    <>
      <SwitchRow label="Notify me" value={value} onValueChange={changeValue} />
      {value && <PermissionBanner />}
      {value && <TimingNote />}
    </>
  );
}
