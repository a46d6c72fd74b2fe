import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { getEpochDay } from '../time/epoch-day';
import type { Feed } from './feed';

const STALE_NEWS_AGE_MS = 2 * millisecondsInHour;
const MAX_MISSED_DATE_COUNT = 7;

/** Returns the time of the newest news that `feed` can contain. */
export function getNewsUpdateTime(feed: Feed): Date {
  return new Date(feed.lastIngestedAt ?? feed.generatedAt);
}

export function isNewsStale(feed: Feed, now: Date): boolean {
  return now.getTime() - getNewsUpdateTime(feed).getTime() > STALE_NEWS_AGE_MS;
}

/** Returns the period for which `feed` holds every story, or null if it has no story. */
export function getCoveredInterval(feed: Feed): { start: Date; end: Date } | null {
  if (feed.stories.length === 0) return null;
  const end = getNewsUpdateTime(feed);
  const startTime = feed.stories.reduce(
    (earliestTime, story) => Math.min(earliestTime, Date.parse(story.publishedAt)),
    end.getTime(),
  );
  return { start: new Date(startTime), end };
}

/** Returns the UTC dates (YYYY-MM-DD) of the gap between two feeds: at most 7, newest first. */
export function listMissedDates(previousFeed: Feed, nextFeed: Feed): string[] {
  const gapStartTime = getNewsUpdateTime(previousFeed).getTime();
  const gapEndTime = getCoveredInterval(nextFeed)?.start.getTime();
  if (gapEndTime === undefined || gapEndTime <= gapStartTime) return [];

  const dateCount = getEpochDay(gapEndTime) - getEpochDay(gapStartTime) + 1;
  return Array.from({ length: Math.min(dateCount, MAX_MISSED_DATE_COUNT) }, (_, dayOffset) =>
    new Date(gapEndTime - dayOffset * millisecondsInDay).toISOString().slice(0, 10),
  );
}
