import { TOP_STORY_WINDOW_HOURS } from '@dollar-docket/domain/stories/ranking';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { deleteUnusedDevices } from '../devices/device-repository';

/** Applies the retention limits. `watches` and `scannedStories` are deleted by cascade. */
export async function deleteExpiredNotificationRows(database: Database, now: Date): Promise<void> {
  // The stories of an older digest are too old for any later digest.
  const digestCutoff = subHours(now, TOP_STORY_WINDOW_HOURS);
  await deleteUnusedDevices(database, now);
  await database.deleteFrom('outboxMessages').where('expiresAt', '<=', now).execute();
  await database.deleteFrom('acknowledgedDigests').where('createdAt', '<', digestCutoff).execute();
  await database.deleteFrom('digestBatches').where('scheduledAt', '<', digestCutoff).execute();
  await database
    .deleteFrom('watchAlertQueues')
    .where('nextAlertAt', '<=', now)
    .where(sql`cardinality(story_ids)`, '=', 0)
    .execute();
}
