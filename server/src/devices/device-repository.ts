import { subDays } from 'date-fns/subDays';
import { hash } from 'node:crypto';

import type { Database } from '../database/tables';

const UNUSED_DEVICE_RETENTION_DAYS = 90;

export interface RegisteredDevice {
  id: string;
  lastSeenAt: Date;
}

/** Tokens are random secrets, so the hash needs neither a salt nor key stretching. */
export function hashToken(pushToken: string): string {
  return hash('sha256', pushToken, 'base64url');
}

export function findDeviceByToken(
  database: Database,
  pushToken: string,
): Promise<RegisteredDevice | undefined> {
  return database
    .selectFrom('devices')
    .select(['id', 'lastSeenAt'])
    .where('tokenHash', '=', hashToken(pushToken))
    .executeTakeFirst();
}

/** Writes at most once a day per device, so most polls only read. */
export async function updateLastSeenAt(
  database: Database,
  device: RegisteredDevice,
  now: Date,
): Promise<void> {
  if (device.lastSeenAt > subDays(now, 1)) return;
  await database
    .updateTable('devices')
    .set('lastSeenAt', now)
    .where('id', '=', device.id)
    .execute();
}

/** Foreign keys cascade to the watches, queues, messages and digest history of the device. */
export async function deleteDevice(database: Database, deviceId: string): Promise<void> {
  await database.deleteFrom('devices').where('id', '=', deviceId).execute();
}

export async function deleteUnusedDevices(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('devices')
    .where('lastSeenAt', '<=', subDays(now, UNUSED_DEVICE_RETENTION_DAYS))
    .execute();
}
