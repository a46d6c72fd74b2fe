import type { CategoryKey } from '../categories/category';
import type { Feed } from '../stories/feed';
import type { Story } from '../stories/story';
import { summarizeStories, type DailySummaries } from './daily-summary';
import { listCoveredDates, listRecentDates } from './local-date';
import {
  RANKING_LENGTH,
  selectLargestAmounts,
  selectMostCovered,
  selectTopCounts,
  sumCounts,
  type CountEntry,
} from './rankings';

export const MIN_INSIGHTS_STORY_COUNT = 5;

export interface DailyCount {
  date: string;
  /** Null if the device has no data for the date. */
  storyCount: number | null;
}

export interface Insights {
  storyCount: number;
  dailyCounts: DailyCount[];
  categoryCounts: CountEntry<CategoryKey>[];
  largestAmountStories: Story[];
  mostCoveredStories: Story[];
  topSourceCounts: CountEntry<string>[];
}

/**
 * Combines `feed` and `summaries` over the `dayCount` local days that end with the
 * day of `now`.
 */
export function calculateInsights(
  feed: Feed | null,
  summaries: DailySummaries,
  dayCount: number,
  now: Date,
): Insights {
  const allSummaries = new Map([...summaries, ...summarizeStories(summaries, feed?.stories ?? [])]);
  const coveredDates = new Set(feed ? listCoveredDates(feed) : []);
  const dates = listRecentDates(dayCount, now);
  const days = dates.flatMap((date) => allSummaries.get(date) ?? []);
  const sourceCounts = sumCounts(days.map((day) => day.sourceCounts));
  return {
    storyCount: days.reduce((total, day) => total + day.storyIds.length, 0),
    dailyCounts: dates.map((date) => ({
      date,
      storyCount: allSummaries.get(date)?.storyIds.length ?? (coveredDates.has(date) ? 0 : null),
    })),
    categoryCounts: selectTopCounts(sumCounts(days.map((day) => day.categoryCounts))),
    largestAmountStories: selectLargestAmounts(days.flatMap((day) => day.largestAmountStories)),
    mostCoveredStories: selectMostCovered(days.flatMap((day) => day.mostCoveredStories)),
    topSourceCounts: selectTopCounts(sourceCounts, RANKING_LENGTH),
  };
}
