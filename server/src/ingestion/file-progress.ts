import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { sql, type Insertable } from 'kysely';

import type { Database, Tables } from '../database/tables';

/** A file can appear this long after its minute. */
const MAX_PUBLICATION_DELAY_MS = 30 * millisecondsInMinute;
/** Files normally appear every quarter hour. */
const MAX_REGULAR_GAP_MS = 20 * millisecondsInMinute;

export interface PendingFile {
  fileTime: Date;
  failureCount: number;
}

/**
 * Returns the minutes of the backfill window that are due for a request, oldest first.
 * Files that failed before come last, so they cannot block the others.
 */
export async function listPendingFiles(
  database: Database,
  backfillHours: number,
  now: Date,
): Promise<PendingFile[]> {
  const windowStartTime = now.getTime() - backfillHours * millisecondsInHour;
  const firstTime = Math.ceil(windowStartTime / millisecondsInMinute) * millisecondsInMinute;
  const rows = await database
    .selectFrom('aggregatorFiles')
    .select(['fileTime', 'failureCount', 'retryAt'])
    .where('fileTime', '>=', new Date(firstTime))
    .execute();
  const rowsByTime = new Map(rows.map((row) => [row.fileTime.getTime(), row]));

  const pendingFiles: PendingFile[] = [];
  for (let time = firstTime; time <= now.getTime(); time += millisecondsInMinute) {
    const row = rowsByTime.get(time);
    const isDue = !row || (row.retryAt !== null && row.retryAt <= now);
    if (isDue)
      pendingFiles.push({ fileTime: new Date(time), failureCount: row?.failureCount ?? 0 });
  }
  return pendingFiles.sort((left, right) => left.failureCount - right.failureCount);
}

export async function saveFileProgress(
  database: Database,
  row: Insertable<Tables['aggregatorFiles']>,
): Promise<void> {
  await database
    .insertInto('aggregatorFiles')
    .values(row)
    .onConflict((conflict) => conflict.column('fileTime').doUpdateSet(row))
    .execute();
}

/** Ends the requests for each of `fileTimes` that was too old to appear at `requestedAt`. */
export async function saveAbsentFiles(
  database: Database,
  fileTimes: readonly Date[],
  requestedAt: Date,
): Promise<void> {
  const finalFileTimes = fileTimes.filter(
    (fileTime) => requestedAt.getTime() - fileTime.getTime() >= MAX_PUBLICATION_DELAY_MS,
  );
  await sql`
    insert into aggregator_files (file_time, status, updated_at)
    select unnest(${finalFileTimes}::timestamptz[]), 'absent', ${requestedAt}
    on conflict (file_time) do update
    set status = excluded.status, updated_at = excluded.updated_at, retry_at = null
  `.execute(database);
}

/**
 * An outage can look like absent files. If no file was read for unusually long before
 * `runStartedAt`, the minutes that were found absent in that gap become pending once more.
 */
export async function resetAbsentFilesAfterGap(
  database: Database,
  lastIngestedAt: Date | null,
  runStartedAt: Date,
): Promise<void> {
  const gapStart = lastIngestedAt ?? new Date(0);
  if (runStartedAt.getTime() - gapStart.getTime() <= MAX_REGULAR_GAP_MS) return;
  await database
    .deleteFrom('aggregatorFiles')
    .where('status', '=', 'absent')
    .where('updatedAt', '>=', gapStart)
    .where('updatedAt', '<', runStartedAt)
    .execute();
}
