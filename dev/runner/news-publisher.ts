import { createSampleRecords, createUpcomingRecords } from '../sample/sample-records';
import type { StubRecord } from '../stub-aggregator/article-list-file';
import type { StubAggregator } from '../stub-aggregator/stub-aggregator';
import { loadReplayRecords } from './replay-records';

const PUBLISH_INTERVAL_MS = 60_000;

/**
 * Publishes a file every minute, even an empty one, so that `lastIngestedAt` stays current.
 * Each file holds all the due records. The server ignores repeats, so a late timer loses none.
 */
function schedulePublishing(
  aggregator: StubAggregator,
  upcomingRecords: readonly (StubRecord & { date: string })[],
): void {
  setInterval(() => {
    const now = new Date();
    const dueRecords = upcomingRecords.filter((record) => new Date(record.date) <= now);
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
  aggregator.addRecords(await loadReplayRecords(filePath, now), now);
  schedulePublishing(aggregator, []);
}
