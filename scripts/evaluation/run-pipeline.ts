import type { Article } from '@dollar-docket/domain/articles/article';
import { prepareArticle } from '@dollar-docket/domain/articles/prepare-article';
import { buildStory } from '@dollar-docket/domain/deduplication/build-story';
import { StoryIndex } from '@dollar-docket/domain/deduplication/story-index';
import type { UnscoredStory } from '@dollar-docket/domain/stories/story';

import { parseRecordTime } from '../../dev/stub-aggregator/article-list-file';
import { hashText } from '../../server/src/ingestion/hash-text';

type InputRecord = Record<string, unknown>;

export interface PipelineResult {
  record: InputRecord;
  /** The current time with which the record was ingested, in epoch milliseconds. */
  time: number;
  /** The story in its final state, or undefined for a dropped record. */
  story: UnscoredStory | undefined;
}

interface StoryDraft {
  storyId: string;
  articles: Article[];
  results: PipelineResult[];
}

/** A record without a valid date arrives with the record before it, or with the first dated one. */
function createPendingResults(records: readonly InputRecord[]): PipelineResult[] {
  const times = records.map(parseRecordTime);
  let time = times.find((recordTime) => recordTime !== null) ?? Date.now();
  return records.map((record, index) => {
    time = times[index] ?? time;
    return { record, time, story: undefined };
  });
}

function ingestInDateOrder(results: readonly PipelineResult[]): Set<StoryDraft> {
  const index = new StoryIndex(hashText);
  const drafts = new Set<StoryDraft>();
  const latestDraftById = new Map<string, StoryDraft>();
  for (const result of results.toSorted((left, right) => left.time - right.time)) {
    const now = new Date(result.time);
    const prepared = prepareArticle(result.record, now);
    if (prepared.status === 'dropped') continue;

    index.evictExpiredStories(now);
    const { storyId, status } = index.assignArticleToStory(prepared.article);
    const articles = index.listStoryArticles(storyId);
    // A new story can reuse the id of an expired one.
    if (status === 'added' && articles.length === 1) latestDraftById.delete(storyId);

    const draft = latestDraftById.get(storyId) ?? { storyId, articles, results: [] };
    draft.articles = articles;
    draft.results.push(result);
    drafts.add(draft);
    latestDraftById.set(storyId, draft);
  }
  return drafts;
}

/**
 * Runs the server's pipeline in memory, in date order, with each record's date as the current time.
 * Returns one result per record, in input order.
 */
export function runPipeline(records: readonly InputRecord[]): PipelineResult[] {
  const results = createPendingResults(records);
  for (const draft of ingestInDateOrder(results)) {
    const story = buildStory(draft.storyId, draft.articles);
    for (const result of draft.results) result.story = story;
  }
  return results;
}
