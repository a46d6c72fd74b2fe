import { millisecondsInHour } from 'date-fns/constants';

import { normalizeHeadline } from '../headlines/normalize-headline';
import { listStoryHeadlines, type Story } from './story';

/** The period that the brief, the widget and digests rank. */
export const TOP_STORY_WINDOW_HOURS = 24;
/** The number of headlines in the brief, the widget and a digest. */
export const TOP_STORY_COUNT = 3;

function countDistinctHeadlines(story: Story): number {
  if (story.sources.every((source) => source.headline === undefined)) return 1;
  return new Set(listStoryHeadlines(story).map(normalizeHeadline)).size;
}

/**
 * Orders by importance. Syndication saturates the score, so ties order by the number of distinct
 * normalized headlines, then by amount, then by time. The id makes the order total.
 */
export function sortByImportance(stories: readonly Story[]): Story[] {
  return stories
    .map((story) => ({
      story,
      headlineCount: countDistinctHeadlines(story),
      publishedTime: Date.parse(story.publishedAt),
    }))
    .sort(
      (left, right) =>
        right.story.importance - left.story.importance ||
        right.headlineCount - left.headlineCount ||
        (right.story.amountUsd ?? 0) - (left.story.amountUsd ?? 0) ||
        right.publishedTime - left.publishedTime ||
        (left.story.id < right.story.id ? -1 : 1),
    )
    .map(({ story }) => story);
}

/** Orders by `publishedAt`, newest first. Ties keep their input order. */
export function sortByTime(stories: readonly Story[]): Story[] {
  return stories
    .map((story) => ({ story, publishedTime: Date.parse(story.publishedAt) }))
    .sort((left, right) => right.publishedTime - left.publishedTime)
    .map(({ story }) => story);
}

export function isPublishedWithinHours(
  story: Pick<Story, 'publishedAt'>,
  windowHours: number,
  now: Date,
): boolean {
  return now.getTime() - Date.parse(story.publishedAt) <= windowHours * millisecondsInHour;
}
