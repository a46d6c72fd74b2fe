import { StoryIndex } from '@dollar-docket/domain/deduplication/story-index';

import type { Database } from '../database/tables';
import { hashText } from './hash-text';

/** Indexing one page blocks the event loop, and requests are served between pages. */
const PAGE_SIZE = 500;

/** Rebuilds the index from the stored articles, in their original ingestion order. */
export async function restoreStoryIndex(
  database: Database,
  signal: AbortSignal,
): Promise<StoryIndex> {
  const index = new StoryIndex(hashText);
  let lastSequence = 0;
  for (;;) {
    signal.throwIfAborted();
    const rows = await database
      .selectFrom('articles')
      .select(['storyId', 'sequence', 'url', 'outletDomain', 'outletName', 'headline', 'category'])
      .select(['publishedAt', 'firstSeenAt', 'matchedKeywords', 'amountText', 'amountUsd'])
      .where('sequence', '>', lastSequence)
      .orderBy('sequence')
      .limit(PAGE_SIZE)
      .execute();
    for (const { storyId, sequence, ...article } of rows) {
      index.restoreArticle(article, storyId);
      lastSequence = sequence;
    }
    if (rows.length < PAGE_SIZE) return index;
  }
}
