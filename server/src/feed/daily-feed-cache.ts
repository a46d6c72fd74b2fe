import { getRetentionCutoff } from '@dollar-docket/domain/stories/story';
import { getEpochDay } from '@dollar-docket/domain/time/epoch-day';
import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import { listNewestStories } from '../database/story-queries';
import type { Database } from '../database/tables';
import { buildFeedSnapshot, type FeedSnapshot } from './feed-snapshot';

const MAX_DAILY_STORY_COUNT = 5000;
const MAX_CACHE_BYTES = 64 * 1024 * 1024;
/** Stands for every expired or future day, so arbitrary dates cause no additional queries. */
const EMPTY_EPOCH_DAY = 0;

/** Builds the snapshot of a UTC day on its first request. Concurrent requests share one query. */
export class DailyFeedCache {
  readonly #generatedAt: Date;
  readonly #snapshotsByEpochDay: LRUCache<number, FeedSnapshot>;

  constructor(database: Database, lastIngestedAt: Date | null, generatedAt: Date) {
    this.#generatedAt = generatedAt;
    this.#snapshotsByEpochDay = new LRUCache<number, FeedSnapshot>({
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: ({ bodies }) =>
        bodies.identity.length + bodies.gzip.length + bodies.br.length,
      // Without this, evicting an entry that is still loading rejects the requests that await it.
      ignoreFetchAbort: true,
      fetchMethod: async (epochDay) => {
        const stories = await listNewestStories(database, {
          start: new Date(epochDay * millisecondsInDay),
          end: new Date((epochDay + 1) * millisecondsInDay),
          limit: MAX_DAILY_STORY_COUNT,
        });
        return buildFeedSnapshot(stories, lastIngestedAt, generatedAt);
      },
    });
  }

  getSnapshot(date: Date): Promise<FeedSnapshot> {
    const epochDay = getEpochDay(date.getTime());
    const isRetained =
      epochDay >= getEpochDay(getRetentionCutoff(this.#generatedAt).getTime()) &&
      epochDay <= getEpochDay(this.#generatedAt.getTime());
    return this.#snapshotsByEpochDay.forceFetch(isRetained ? epochDay : EMPTY_EPOCH_DAY);
  }
}
