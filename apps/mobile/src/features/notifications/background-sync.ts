import { millisecondsInHour } from 'date-fns/constants';

import type { AppServices } from '../../services/app-services';
import { feedCache, getFeed } from '../feed/feed-store';
import { syncFeed } from '../feed/sync-feed';
import { syncNotifications } from './sync-notifications';

/** Limits the mobile data that the closed app uses. */
const MIN_FEED_DOWNLOAD_INTERVAL_MS = 3 * millisecondsInHour;

async function syncOutdatedFeed(services: AppServices): Promise<boolean> {
  await feedCache.hydrate();
  const feed = getFeed();
  // The difference is negative after the device's clock is set back.
  const feedAgeMs = feed ? Math.abs(Date.now() - Date.parse(feed.fetchedAt)) : Infinity;
  if (feedAgeMs < MIN_FEED_DOWNLOAD_INTERVAL_MS) return true;
  const result = await syncFeed(services);
  return result !== 'download_failed' && result !== 'save_failed';
}

/** Collects messages first, because the system may end the run. Resolves to false on a failure. */
export async function runBackgroundSync(services: AppServices): Promise<boolean> {
  const hasCollectedMessages = await syncNotifications(services);
  const hasSyncedFeed = await syncOutdatedFeed(services);
  return hasCollectedMessages && hasSyncedFeed;
}
