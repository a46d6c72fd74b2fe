import { runWithAdvisoryLock } from '../database/advisory-lock';
import type { Database } from '../database/tables';
import { calculateRetryTime } from './calculate-retry-time';
import { deleteExpiredRows } from './delete-expired-rows';
import { resetAbsentFilesAfterGap } from './file-progress';
import {
  ingestPendingFiles,
  type IngestionContext,
  type IngestionSummary,
} from './ingest-pending-files';
import { readIngestionState, updateIngestionState } from './ingestion-state';

/** A run fails if it is throttled, or if all of its requests fail. */
function isFailedRun(summary: IngestionSummary): boolean {
  const successCount = summary.ingestedFileCount + summary.absentFileCount;
  return summary.retryAfterMs !== undefined || (summary.failedFileCount > 0 && successCount === 0);
}

/**
 * Applies retention, ingests the pending files and records the outcome for all instances.
 * Does nothing while another instance is ingesting, and sends no request during a backoff.
 */
export async function runIngestion(
  database: Database,
  context: IngestionContext,
  signal: AbortSignal,
): Promise<void> {
  const { clock, logger, intervalMs } = context;
  await runWithAdvisoryLock(database, 'ingestion', async (connection) => {
    const startedAt = clock.getCurrentTime();
    await deleteExpiredRows(connection, startedAt);
    const state = await readIngestionState(connection);
    if (state.retryAt !== null && state.retryAt > startedAt) return;

    const summary = await ingestPendingFiles(connection, context, signal);
    const hasReadFile = summary.ingestedFileCount > 0;
    if (hasReadFile) await resetAbsentFilesAfterGap(connection, state.lastIngestedAt, startedAt);

    const finishedAt = clock.getCurrentTime();
    const failureCount = isFailedRun(summary) ? state.consecutiveFailureCount + 1 : 0;
    const failure = { failureCount, intervalMs, retryAfterMs: summary.retryAfterMs };
    const retryAt = failureCount > 0 ? calculateRetryTime(failure, finishedAt) : null;
    await updateIngestionState(connection, {
      lastRunAt: finishedAt,
      lastIngestedAt: hasReadFile ? finishedAt : state.lastIngestedAt,
      consecutiveFailureCount: failureCount,
      retryAt,
    });
    const durationMs = finishedAt.getTime() - startedAt.getTime();
    logger.info({ ...summary, durationMs, retryAt }, 'ingestion run finished');
  });
}
