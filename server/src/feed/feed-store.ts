import { MAX_FEED_STORY_COUNT } from '@dollar-docket/domain/stories/feed';
import { getRetentionCutoff } from '@dollar-docket/domain/stories/story';

import type { Clock } from '../clock';
import {
  countStories,
  listNewestStories,
  readLatestChangeSequence,
} from '../database/story-queries';
import type { Database } from '../database/tables';
import { readIngestionState, type IngestionState } from '../ingestion/ingestion-state';
import { DailyFeedCache } from './daily-feed-cache';
import { buildFeedSnapshot, type FeedSnapshot } from './feed-snapshot';

/** What this instance last read from PostgreSQL. `GET /feed` and `GET /health` both serve it. */
export interface FeedState {
  snapshot: FeedSnapshot;
  dailyFeeds: DailyFeedCache;
  generatedAt: Date;
  changeSequence: number;
  storyCount: number;
  ingestion: IngestionState;
  /** True if the last refresh failed, so the other fields may be out of date. */
  hasRefreshFailed: boolean;
}

/** Holds the feed in memory, where it remains available during a database outage. */
export class FeedStore {
  readonly #database: Database;
  readonly #clock: Clock;
  readonly #maxSnapshotAgeMs: number;
  #state: FeedState | undefined;
  #lastRefresh: Promise<void> = Promise.resolve();

  constructor(database: Database, clock: Clock, maxSnapshotAgeMs: number) {
    this.#database = database;
    this.#clock = clock;
    this.#maxSnapshotAgeMs = maxSnapshotAgeMs;
  }

  getState(): FeedState {
    if (!this.#state) throw new Error('getState was called before refreshState succeeded');
    return this.#state;
  }

  /**
   * Rebuilds the snapshot if the stored data changed or its scores are `maxSnapshotAgeMs` old.
   * Calls run one after another, so an older result never replaces a newer one.
   */
  refreshState(): Promise<void> {
    const refresh = this.#lastRefresh.then(async () => {
      this.#state = await this.#loadState();
    });
    this.#lastRefresh = refresh.catch(() => {
      if (this.#state) this.#state = { ...this.#state, hasRefreshFailed: true };
    });
    return refresh;
  }

  async #loadState(): Promise<FeedState> {
    const database = this.#database;
    // Both are read before the stories, so the snapshot contains everything that they describe.
    const ingestion = await readIngestionState(database);
    const changeSequence = await readLatestChangeSequence(database);
    const now = this.#clock.getCurrentTime();

    const state = this.#state;
    if (
      state?.changeSequence === changeSequence &&
      state.ingestion.lastIngestedAt?.getTime() === ingestion.lastIngestedAt?.getTime() &&
      now.getTime() - state.generatedAt.getTime() < this.#maxSnapshotAgeMs
    ) {
      return { ...state, ingestion, hasRefreshFailed: false };
    }

    const stories = await listNewestStories(database, {
      start: getRetentionCutoff(now),
      limit: MAX_FEED_STORY_COUNT,
    });
    return {
      snapshot: await buildFeedSnapshot(stories, ingestion.lastIngestedAt, now),
      dailyFeeds: new DailyFeedCache(database, ingestion.lastIngestedAt, now),
      generatedAt: now,
      changeSequence,
      storyCount: await countStories(database),
      ingestion,
      hasRefreshFailed: false,
    };
  }
}
