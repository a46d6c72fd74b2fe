import type { StoryIndex } from '@dollar-docket/domain/deduplication/story-index';

import type { Clock } from '../clock';
import { readLatestChangeSequence } from '../database/story-queries';
import type { Database } from '../database/tables';
import { deleteExpiredRows } from './delete-expired-rows';
import { saveFileProgress } from './file-progress';
import type { FileContent } from './read-file-content';
import { restoreStoryIndex } from './restore-story-index';
import { saveAssignments } from './save-assignments';

/** Assigning one batch blocks the event loop, and requests are served between batches. */
const BATCH_SIZE = 200;

/** Assigns articles to stories with an in-memory index, and keeps it equal to the stored data. */
export class StoryWriter {
  readonly #clock: Clock;
  /** The index as of the last commit. It is valid until another instance changes a story. */
  #cache: { index: StoryIndex; changeSequence: number } | undefined;

  constructor(clock: Clock) {
    this.#clock = clock;
  }

  /**
   * Commits the articles of a file, their stories and the file's progress row in one transaction.
   * `connection` must hold the ingestion lock.
   */
  async storeFile(
    connection: Database,
    fileTime: Date,
    { articles, ...recordCounts }: FileContent,
    signal: AbortSignal,
  ): Promise<void> {
    const index = await this.#takeIndex(connection, signal);
    const now = this.#clock.getCurrentTime();
    const changeSequence = await connection.transaction().execute(async (transaction) => {
      // Both use the same time, because a new story can reuse the id of an expired one.
      index.evictExpiredStories(now);
      await deleteExpiredRows(transaction, now);

      for (let offset = 0; offset < articles.length; offset += BATCH_SIZE) {
        signal.throwIfAborted();
        const batch = articles.slice(offset, offset + BATCH_SIZE);
        const assignments = batch.map((article) => index.assignArticleToStory(article));
        await saveAssignments(transaction, index, assignments, now);
      }
      await saveFileProgress(transaction, {
        fileTime,
        status: 'ingested',
        ...recordCounts,
        articleCount: articles.length,
        retryAt: null,
        updatedAt: now,
      });
      return readLatestChangeSequence(transaction);
    });
    this.#cache = { index, changeSequence };
  }

  /** Empties the cache, so the changes of a transaction that fails are discarded with the index. */
  async #takeIndex(connection: Database, signal: AbortSignal): Promise<StoryIndex> {
    const cache = this.#cache;
    this.#cache = undefined;
    const changeSequence = await readLatestChangeSequence(connection);
    if (cache?.changeSequence === changeSequence) return cache.index;
    return restoreStoryIndex(connection, signal);
  }
}
