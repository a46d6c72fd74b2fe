import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import type { Feed } from '../stories/feed';
import { getCoveredInterval } from '../stories/feed-coverage';

/** Returns YYYY-MM-DD in the device's time zone. */
export function formatLocalDate(time: Date): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns the `dayCount` local dates that end with the date of `now`, oldest first. */
export function listRecentDates(dayCount: number, now: Date): string[] {
  return eachDayOfInterval({ start: subDays(now, dayCount - 1), end: now }).map(formatLocalDate);
}

/** Returns the local dates for which `feed` has data, including those without a story. */
export function listCoveredDates(feed: Feed): string[] {
  const interval = getCoveredInterval(feed);
  return interval ? eachDayOfInterval(interval).map(formatLocalDate) : [];
}
