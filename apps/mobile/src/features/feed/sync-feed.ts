import { sortByImportance } from '@dollar-docket/domain/stories/ranking';

import type { AppServices } from '../../services/app-services';
import { hydrateStores } from '../../storage/hydrate-stores';
import { createTaskQueue } from '../../storage/task-queue';
import { dailySummaries, summarizeEvictedStories } from '../insights/summary-store';
import { recordWatchMatches } from '../watches/watch-store';
import { updateWidget } from '../widget/update-widget';
import type { CachedFeed } from './cached-feed';
import { feedCache, getFeed, useSyncStore } from './feed-store';
import { downloadMissedDates, missedDates, recordMissedDates } from './missed-dates';

export const MIN_SYNC_INTERVAL_MS = 60_000;

/** A `manual` sync may follow a failed attempt at once, and is attempted even when offline. */
export type SyncTrigger = 'automatic' | 'manual';
type SyncResult = 'updated' | 'up_to_date' | 'skipped' | 'download_failed' | 'save_failed';

const enqueueTask = createTaskQueue();

function isWithinSyncInterval(time: string | undefined): boolean {
  if (time === undefined) return false;
  const elapsedMs = Date.now() - Date.parse(time);
  // `elapsedMs` is negative after the device's clock is set back, which must not block syncing.
  return elapsedMs >= 0 && elapsedMs < MIN_SYNC_INTERVAL_MS;
}

async function downloadFeed({ feedClient }: AppServices): Promise<CachedFeed | null> {
  useSyncStore.setState({ downloadStatus: 'in_progress', lastAttemptAt: new Date().toISOString() });
  try {
    const feed = await feedClient.fetchFeed();
    const downloadedFeed = {
      ...feed,
      stories: sortByImportance(feed.stories),
      fetchedAt: new Date().toISOString(),
    };
    useSyncStore.setState({ downloadedFeed, downloadStatus: 'succeeded', isOnline: true });
    return downloadedFeed;
  } catch {
    useSyncStore.setState({ downloadStatus: 'failed' });
    return null;
  }
}

/**
 * Replaces the cache last. The earlier steps are idempotent, so the next sync
 * repeats them safely.
 */
async function storeFeed(feed: CachedFeed): Promise<void> {
  const previousFeed = feedCache.getValue();
  if (previousFeed) {
    await summarizeEvictedStories(previousFeed, feed);
    await recordMissedDates(previousFeed, feed);
  }
  await recordWatchMatches(feed.stories);
  await feedCache.update(() => feed);
}

async function updateFeed(services: AppServices): Promise<SyncResult> {
  const feed = await downloadFeed(services);
  if (!feed) return 'download_failed';
  await updateWidget(services.widgetPublisher);
  try {
    await storeFeed(feed);
    await downloadMissedDates(services.feedClient, feed);
    return 'updated';
  } catch {
    return 'save_failed';
  }
}

/** Downloads and stores the feed, at most once per 60 seconds. Runs with or without React. */
export function syncFeed(
  services: AppServices,
  trigger: SyncTrigger = 'automatic',
): Promise<SyncResult> {
  return enqueueTask(async () => {
    await hydrateStores();
    if (isWithinSyncInterval(getFeed()?.fetchedAt)) return 'up_to_date';
    if (trigger === 'automatic') {
      if (isWithinSyncInterval(useSyncStore.getState().lastAttemptAt)) return 'skipped';
      if (!(await services.networkMonitor.isOnline())) return 'skipped';
    }
    return updateFeed(services);
  });
}

/** Removes the feed and the daily summaries after any running sync, and resets the sync limit. */
export function clearCache({ widgetPublisher }: AppServices): Promise<void> {
  return enqueueTask(async () => {
    await Promise.all([feedCache.clear(), dailySummaries.clear(), missedDates.clear()]);
    useSyncStore.setState({
      downloadedFeed: null,
      downloadStatus: 'not_started',
      lastAttemptAt: undefined,
    });
    await updateWidget(widgetPublisher);
  });
}
