import type { Article } from '@dollar-docket/domain/articles/article';
import { buildStory } from '@dollar-docket/domain/deduplication/build-story';
import type { StoryIndex } from '@dollar-docket/domain/deduplication/story-index';

import type { Clock } from '../clock';
import { readLatestChangeSequence } from '../database/story-queries';
import type { Database } from '../database/tables';
import { deleteExpiredRows } from './delete-expired-rows';
import { saveFileProgress } from './file-progress';
import type { FileContent } from './read-file-content';
import { restoreStoryIndex } from './restore-story-index';
import { upsertArticles, upsertStories } from './upsert-rows';
import { writeInBatches } from './write-in-batches';

/**
 * Assigns `articles` in `index`, and stores the added and corrected ones. Their stories follow,
 * which the deferred foreign key allows, so each story is built and written once.
 */
async function storeArticles(
  transaction: Database,
  index: StoryIndex,
  articles: readonly Article[],
  now: Date,
  signal: AbortSignal,
): Promise<void> {
  const changedStoryIds = new Set<string>();
  await writeInBatches(articles, signal, {
    createRows: (batch) =>
      batch
        .map((article) => index.assignArticleToStory(article))
        .filter((assignment) => assignment.status !== 'unchanged'),
    writeRows: (assignments) => {
      for (const { storyId } of assignments) changedStoryIds.add(storyId);
      return upsertArticles(transaction, assignments, now);
    },
  });
  await writeInBatches([...changedStoryIds], signal, {
    createRows: (storyIds) => storyIds.map((id) => buildStory(id, index.listStoryArticles(id))),
    writeRows: (stories) => upsertStories(transaction, stories),
  });
}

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

      await storeArticles(transaction, index, articles, now, signal);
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
