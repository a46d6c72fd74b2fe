import { getRetentionCutoff } from '@dollar-docket/domain/stories/story';

import type { Database } from '../database/tables';

/** Deletes expired stories with their articles, and the progress of files that are as old. */
export async function deleteExpiredRows(database: Database, now: Date): Promise<void> {
  const cutoff = getRetentionCutoff(now);
  await database.deleteFrom('stories').where('publishedAt', '<', cutoff).execute();
  await database.deleteFrom('aggregatorFiles').where('fileTime', '<', cutoff).execute();
}
