import { millisecondsInHour } from 'date-fns/constants';

import type { Article } from '../articles/article';
import type { HeadlineProfile } from './headline-profile';
import type { HashedHeadline } from './hash-headline';

export const MERGE_WINDOW_MS = 48 * millisecondsInHour;

export interface IndexedStory {
  id: string;
  /** The range of the `publishedAt` values of its articles, in epoch milliseconds. */
  earliestTime: number;
  latestTime: number;
  /** In ingestion order. */
  members: IndexedArticle[];
  /** One per distinct normalized headline, in ingestion order. */
  headlines: IndexedHeadline[];
  /** The profiles of the first `headlines`, at the same indexes. */
  profiles: HeadlineProfile[];
}

export interface IndexedArticle {
  article: Article;
  story: IndexedStory;
  /** Increases in ingestion order. */
  sequence: number;
}

/** `sequence` and `publishedTime` are those of the first article of `story` with this headline. */
export interface IndexedHeadline extends HashedHeadline {
  story: IndexedStory;
  sequence: number;
  publishedTime: number;
}

/** Tests whether `story` spans at most 48 hours after it gains an article from `publishedTime`. */
export function isWithinMergeWindow(story: IndexedStory, publishedTime: number): boolean {
  return (
    publishedTime - story.earliestTime <= MERGE_WINDOW_MS &&
    story.latestTime - publishedTime <= MERGE_WINDOW_MS
  );
}

export function createEmptyStory(id: string): IndexedStory {
  return {
    id,
    earliestTime: Infinity,
    latestTime: -Infinity,
    members: [],
    headlines: [],
    profiles: [],
  };
}
