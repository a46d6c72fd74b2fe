import type { Feed } from '@dollar-docket/domain/stories/feed';
import { listMissedDates } from '@dollar-docket/domain/stories/feed-coverage';
import { STORY_RETENTION_DAYS } from '@dollar-docket/domain/stories/story';
import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';

import type { FeedClient } from '../../services/feed-client';
import { createPersistedValue } from '../../storage/persisted-value';
import { summarizeUncachedStories } from '../insights/summary-store';
import { recordWatchMatches } from '../watches/watch-store';

/** UTC dates whose stories entered and left the feed between two syncs. */
export const missedDates = createPersistedValue('missed-dates', z.array(z.iso.date()), []);

export async function recordMissedDates(previousFeed: Feed, nextFeed: Feed): Promise<void> {
  const newDates = listMissedDates(previousFeed, nextFeed);
  await missedDates.update((dates) =>
    [...new Set([...newDates, ...dates])].filter(
      (date) => differenceInDays(Date.now(), date) < STORY_RETENTION_DAYS,
    ),
  );
}

/**
 * Adds the stories of each missed date to the watch matches and the daily summaries. After a
 * failed request, the remaining dates wait for the next sync.
 */
export async function downloadMissedDates(feedClient: FeedClient, cachedFeed: Feed): Promise<void> {
  for (const missedDate of missedDates.getValue()) {
    const dayFeed = await feedClient.fetchFeed(missedDate).catch(() => null);
    if (!dayFeed) return;
    await recordWatchMatches(dayFeed.stories);
    await summarizeUncachedStories(dayFeed.stories, cachedFeed);
    await missedDates.update((dates) => dates.filter((date) => date !== missedDate));
  }
}
