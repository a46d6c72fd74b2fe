import { z } from 'zod';

import { CATEGORY_KEYS } from '../categories/category';
import { groupBy } from '../collections/group-by';
import { countStoriesByCategory } from '../stories/category-filter';
import { storySchema, type Story } from '../stories/story';
import { formatLocalDate } from './local-date';
import { selectLargestAmounts, selectMostCovered, sumCounts } from './rankings';

/** What Insights needs from the stories of one local day after they leave the feed cache. */
export const dailySummarySchema = z.object({
  storyIds: z.array(z.string()),
  categoryCounts: z.array(z.tuple([z.enum(CATEGORY_KEYS), z.number()])),
  sourceCounts: z.array(z.tuple([z.string(), z.number()])),
  largestAmountStories: z.array(storySchema),
  mostCoveredStories: z.array(storySchema),
});

export type DailySummary = z.infer<typeof dailySummarySchema>;

/** Keyed by local date (YYYY-MM-DD). */
export type DailySummaries = ReadonlyMap<string, DailySummary>;

export const EMPTY_DAILY_SUMMARY: DailySummary = {
  storyIds: [],
  categoryCounts: [],
  sourceCounts: [],
  largestAmountStories: [],
  mostCoveredStories: [],
};

function countStoriesBySource(stories: readonly Story[]): Map<string, number> {
  const storyCounts = new Map<string, number>();
  for (const story of stories) {
    // Two domains can share a name, and a story counts once for it.
    for (const name of new Set(story.sources.map((source) => source.name))) {
      storyCounts.set(name, (storyCounts.get(name) ?? 0) + 1);
    }
  }
  return storyCounts;
}

function extendSummary(summary: DailySummary, stories: readonly Story[]): DailySummary {
  return {
    storyIds: summary.storyIds.concat(stories.map((story) => story.id)),
    categoryCounts: sumCounts([summary.categoryCounts, [...countStoriesByCategory(stories)]]),
    sourceCounts: sumCounts([summary.sourceCounts, [...countStoriesBySource(stories)]]),
    largestAmountStories: selectLargestAmounts(summary.largestAmountStories.concat(stories)),
    mostCoveredStories: selectMostCovered(summary.mostCoveredStories.concat(stories)),
  };
}

/**
 * Returns the summaries that change when `stories` are added. A story that any day has counted is
 * skipped, because its day can move with its `publishedAt` or with the device's time zone.
 */
export function summarizeStories(
  summaries: DailySummaries,
  stories: readonly Story[],
): DailySummaries {
  const uncountedStories = new Map(stories.map((story) => [story.id, story]));
  for (const summary of summaries.values()) {
    summary.storyIds.forEach((storyId) => uncountedStories.delete(storyId));
  }

  const storiesByDate = groupBy(uncountedStories.values(), (story) =>
    formatLocalDate(new Date(story.publishedAt)),
  );
  return new Map(
    [...storiesByDate].map(([date, dayStories]) => [
      date,
      extendSummary(summaries.get(date) ?? EMPTY_DAILY_SUMMARY, dayStories),
    ]),
  );
}
