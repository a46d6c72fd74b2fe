import type { FastifyBaseLogger } from 'fastify';

import { ThrottledError, type NewsAggregator } from '../aggregator/news-aggregator';
import type { Clock } from '../clock';
import type { Database } from '../database/tables';
import { calculateRetryTime } from './calculate-retry-time';
import {
  listPendingFiles,
  saveAbsentFiles,
  saveFileProgress,
  type PendingFile,
} from './file-progress';
import { prefetchResults } from './prefetch-results';
import { readFileContent } from './read-file-content';
import type { StoryWriter } from './story-writer';

const DOWNLOAD_CONCURRENCY = 8;
/** This many failed files in a row indicate an outage, and end the run. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface IngestionContext {
  aggregator: NewsAggregator;
  storyWriter: StoryWriter;
  clock: Clock;
  logger: Pick<FastifyBaseLogger, 'info' | 'warn'>;
  intervalMs: number;
  backfillHours: number;
}

export interface IngestionSummary {
  ingestedFileCount: number;
  absentFileCount: number;
  failedFileCount: number;
  recordCount: number;
  invalidRecordCount: number;
  articleCount: number;
  /** Present if the aggregator throttled a request, which ends the run. */
  retryAfterMs?: number;
}

async function saveFailedFile(
  connection: Database,
  { clock, intervalMs }: IngestionContext,
  file: PendingFile,
): Promise<void> {
  const now = clock.getCurrentTime();
  const failureCount = file.failureCount + 1;
  await saveFileProgress(connection, {
    fileTime: file.fileTime,
    status: 'failed',
    failureCount,
    retryAt: calculateRetryTime({ failureCount, intervalMs }, now),
    updatedAt: now,
  });
}

/**
 * Downloads the pending files concurrently and stores them one at a time, in order.
 * `connection` must hold the ingestion lock.
 * @throws If `signal` aborts or `connection` fails. Committed files remain.
 */
export async function ingestPendingFiles(
  connection: Database,
  context: IngestionContext,
  signal: AbortSignal,
): Promise<IngestionSummary> {
  const { aggregator, storyWriter, clock, logger, backfillHours } = context;
  const startedAt = clock.getCurrentTime();
  const pendingFiles = await listPendingFiles(connection, backfillHours, startedAt);
  const downloads = prefetchResults(pendingFiles, DOWNLOAD_CONCURRENCY, (file, prefetchSignal) => {
    const downloadSignal = AbortSignal.any([signal, prefetchSignal]);
    return readFileContent(aggregator, file.fileTime, clock.getCurrentTime(), downloadSignal);
  });
  const summary: IngestionSummary = {
    ingestedFileCount: 0,
    absentFileCount: 0,
    failedFileCount: 0,
    recordCount: 0,
    invalidRecordCount: 0,
    articleCount: 0,
  };
  const absentFileTimes: Date[] = [];
  let consecutiveFailureCount = 0;

  for (const { item: file, result } of downloads) {
    const { fileTime } = file;
    try {
      const content = await result;
      if (content) {
        await storyWriter.storeFile(connection, fileTime, content, signal);
        summary.ingestedFileCount += 1;
        summary.recordCount += content.recordCount;
        summary.invalidRecordCount += content.invalidRecordCount;
        summary.articleCount += content.articles.length;
        logger.info({ fileTime, ...summary }, 'ingestion progress');
      } else {
        absentFileTimes.push(fileTime);
        summary.absentFileCount += 1;
      }
      consecutiveFailureCount = 0;
    } catch (error) {
      signal.throwIfAborted();
      logger.warn({ err: error, fileTime }, 'file ingestion failed');
      summary.failedFileCount += 1;
      if (error instanceof ThrottledError) {
        summary.retryAfterMs = error.retryAfterMs;
        break;
      }
      await saveFailedFile(connection, context, file);
      consecutiveFailureCount += 1;
      if (consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) break;
    }
  }
  await saveAbsentFiles(connection, absentFileTimes, startedAt);
  return summary;
}
