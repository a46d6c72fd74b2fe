import { createSampleRecords, createUpcomingRecords } from '../sample/sample-records';
import { parseRecordTime, type StubRecord } from '../stub-aggregator/article-list-file';
import type { StubAggregator } from '../stub-aggregator/stub-aggregator';
import { loadReplayRecords } from './replay-records';

const PUBLISH_INTERVAL_MS = 60_000;

/**
 * Publishes a file every minute, so that `lastIngestedAt` stays current. Each file holds all of
 * `records` that are due. The server ignores repeats, so a late timer loses none.
 */
function schedulePublishing(aggregator: StubAggregator, records: readonly StubRecord[]): void {
  setInterval(() => {
    const now = new Date();
    const dueRecords = records.filter((record) => (parseRecordTime(record) ?? 0) <= now.getTime());
    aggregator.addFile(now, dueRecords);
  }, PUBLISH_INTERVAL_MS).unref();
}

/** Publishes the sample's past stories now, and each later story when it is due. */
export function publishSample(aggregator: StubAggregator, articleOrigin: string): void {
  const options = { now: new Date(), articleOrigin };
  aggregator.addRecords(createSampleRecords(options), options.now);
  schedulePublishing(aggregator, createUpcomingRecords(options));
}

export async function publishReplay(aggregator: StubAggregator, filePath: string): Promise<void> {
  const now = new Date();
  const records = await loadReplayRecords(filePath, now);
  aggregator.addRecords(records, now);
  // The server treats a file without records as absent, so later files repeat the last record.
  schedulePublishing(aggregator, records.slice(-1));
}
