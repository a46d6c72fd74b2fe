import type { DeviceRegistration } from '@dollar-docket/domain/devices/device-api';
import type { WatchCriteria } from '@dollar-docket/domain/watches/watch';

interface DevicesTable extends Pick<DeviceRegistration, 'mode' | 'categories'> {
  id: string;
  tokenHash: string;
  /** The time of the last request of the device, to within one day. */
  lastSeenAt: Date;
}

interface WatchesTable extends WatchCriteria {
  deviceId: string;
  id: string;
  /** One word of `term`. Only stories that contain it are compared with the watch. */
  indexToken: string;
  registeredAt: Date;
}

export interface DeviceTables {
  devices: DevicesTable;
  watches: WatchesTable;
}
