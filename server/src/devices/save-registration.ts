import type { DeviceRegistration } from '@dollar-docket/domain/devices/device-api';
import { foldWatchTerm } from '@dollar-docket/domain/watches/match-watch';
import { sql } from 'kysely';
import { isDeepStrictEqual } from 'node:util';

import type { Database } from '../database/tables';
import { hashToken } from './device-repository';
import { getWatchIndexToken } from './watch-index-token';

/** A watch is unchanged while this key is, so a change of case or accents is not a new watch. */
function getWatchKey(watch: DeviceRegistration['watches'][number]): string {
  return `${watch.id} ${watch.matchField} ${foldWatchTerm(watch)}`;
}

/** An unchanged watch keeps its row, and with it its registration time, queue and messages. */
async function replaceWatches(
  transaction: Database,
  { deviceId, watches }: DeviceRegistration,
  now: Date,
): Promise<void> {
  const storedWatches = await transaction
    .selectFrom('watches')
    .select(['id', 'term', 'matchField'])
    .where('deviceId', '=', deviceId)
    .execute();
  const watchKeys = new Set(watches.map(getWatchKey));
  const obsoleteIds = storedWatches
    .filter((watch) => !watchKeys.has(getWatchKey(watch)))
    .map((watch) => watch.id);
  if (obsoleteIds.length > 0) {
    await transaction
      .deleteFrom('watches')
      .where('deviceId', '=', deviceId)
      .where('id', 'in', obsoleteIds)
      .execute();
    // `watchId` has no foreign key, because its check would slow every batch of alerts.
    await transaction
      .deleteFrom('outboxMessages')
      .where('deviceId', '=', deviceId)
      .where('watchId', 'in', obsoleteIds)
      .execute();
  }
  if (watches.length === 0) return;

  await transaction
    .insertInto('watches')
    .values(
      watches.map((watch) => ({
        ...watch,
        deviceId,
        indexToken: getWatchIndexToken(watch),
        registeredAt: now,
      })),
    )
    .onConflict((conflict) =>
      conflict.columns(['deviceId', 'id']).doUpdateSet({ term: sql`excluded.term` }),
    )
    .execute();
}

/**
 * Creates or replaces a registration. A token identifies one device, so its registration under
 * another `deviceId` is deleted.
 * @returns 'token-mismatch', with nothing changed, if `deviceId` is registered with another token.
 */
export function saveRegistration(
  database: Database,
  registration: DeviceRegistration,
  now: Date,
): Promise<'saved' | 'token-mismatch'> {
  const { deviceId, mode } = registration;
  const categories = [...new Set(registration.categories)].sort();
  const tokenHash = hashToken(registration.pushToken);

  return database.transaction().execute(async (transaction) => {
    // A first registration has no row to lock, so concurrent requests serialize on the keys.
    for (const lockName of [tokenHash, deviceId]) {
      await sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`.execute(
        transaction,
      );
    }
    const storedDevice = await transaction
      .selectFrom('devices')
      .selectAll()
      .where('id', '=', deviceId)
      .forUpdate()
      .executeTakeFirst();
    if (storedDevice && storedDevice.tokenHash !== tokenHash) return 'token-mismatch';

    if (!storedDevice) {
      await transaction.deleteFrom('devices').where('tokenHash', '=', tokenHash).execute();
    } else if (
      storedDevice.mode !== mode ||
      !isDeepStrictEqual(storedDevice.categories, categories)
    ) {
      // An uncollected digest was selected for the previous mode and categories.
      await transaction
        .deleteFrom('outboxMessages')
        .where('deviceId', '=', deviceId)
        .where('messageType', '=', 'digest')
        .execute();
    }
    const settings = { mode, categories, lastSeenAt: now };
    await transaction
      .insertInto('devices')
      .values({ id: deviceId, tokenHash, ...settings })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(settings))
      .execute();
    await replaceWatches(transaction, registration, now);
    return 'saved';
  });
}
