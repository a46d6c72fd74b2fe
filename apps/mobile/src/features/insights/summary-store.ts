import {
  dailySummarySchema,
  EMPTY_DAILY_SUMMARY,
  summarizeStories,
  type DailySummary,
} from '@dollar-docket/domain/insights/daily-summary';
import { formatLocalDate, listCoveredDates } from '@dollar-docket/domain/insights/local-date';
import type { Feed } from '@dollar-docket/domain/stories/feed';
import {
  excludeStories,
  STORY_RETENTION_DAYS,
  type Story,
} from '@dollar-docket/domain/stories/story';
import { subDays } from 'date-fns/subDays';

import { createPersistedCollection, type RecordChange } from '../../storage/persisted-collection';

/** Keyed by local date (YYYY-MM-DD). */
export const dailySummaries = createPersistedCollection('daily-summaries', dailySummarySchema);

/** Adds the `stories` that `cachedFeed` does not hold to the summaries of their days. */
export function summarizeUncachedStories(
  stories: readonly Story[],
  cachedFeed: Feed,
): Promise<void> {
  return dailySummaries.update((summaries) =>
    summarizeStories(summaries, excludeStories(stories, cachedFeed.stories)),
  );
}

/** Preserves what Insights needs from `previousFeed`, and removes summaries older than 30 days. */
export async function summarizeEvictedStories(previousFeed: Feed, nextFeed: Feed): Promise<void> {
  await summarizeUncachedStories(previousFeed.stories, nextFeed);
  // The server's time decides expiry, so that a wrong device clock cannot erase the summaries.
  const oldestRetainedDate = formatLocalDate(subDays(nextFeed.generatedAt, STORY_RETENTION_DAYS));
  await dailySummaries.update((summaries) => [
    // An empty summary records that a day had no stories, which differs from having no data.
    ...listCoveredDates(previousFeed)
      .filter((date) => date >= oldestRetainedDate && !summaries.has(date))
      .map((date): RecordChange<DailySummary> => [date, EMPTY_DAILY_SUMMARY]),
    ...[...summaries.keys()]
      .filter((date) => date < oldestRetainedDate)
      .map((date): RecordChange<DailySummary> => [date, null]),
  ]);
}
