import { millisecondsInHour } from 'date-fns/constants';

import type { Article } from '../articles/article';
import type { HashedHeadline } from './near-duplicates/hash-headline';
import type { HeadlineProfile } from './profiles/headline-profile';

export const MERGE_WINDOW_MS = 48 * millisecondsInHour;

export interface IndexedStory {
  id: string;
  /** The range of the `publishedAt` values of its articles, in epoch milliseconds. */
  earliestTime: number;
  latestTime: number;
  /** In ingestion order. */
  members: IndexedArticle[];
  /** The profiles of its first distinct headlines, in ingestion order. */
  profiles: HeadlineProfile[];
}

export interface IndexedArticle {
  article: Article;
  story: IndexedStory;
  /** Increases in ingestion order. */
  sequence: number;
  /** Undefined if an earlier article of `story` has the same normalized headline. */
  headline: IndexedHeadline | undefined;
}

/** `sequence` and `publishedTime` are those of the first article of `story` with this headline. */
export interface IndexedHeadline extends HashedHeadline {
  story: IndexedStory;
  sequence: number;
  publishedTime: number;
  /** Defined for the headlines in `story.profiles`. */
  profile: HeadlineProfile | undefined;
}

/** Tests whether `story` spans at most 48 hours after it gains an article from `publishedTime`. */
export function isWithinMergeWindow(story: IndexedStory, publishedTime: number): boolean {
  return (
    publishedTime - story.earliestTime <= MERGE_WINDOW_MS &&
    story.latestTime - publishedTime <= MERGE_WINDOW_MS
  );
}
