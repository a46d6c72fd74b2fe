import { feedCache } from '../features/feed/feed-store';
import { missedDates } from '../features/feed/missed-dates';
import { dailySummaries } from '../features/insights/summary-store';
import { digestSettings } from '../features/notifications/digest-settings';
import { notifiedStories } from '../features/notifications/notified-stories';
import { savedStories } from '../features/saved/saved-store';
import { themeSetting } from '../features/settings/theme-store';
import { reactions } from '../features/story/reaction-store';
import { watches, watchMatches } from '../features/watches/watch-store';

const LAUNCH_STORES = [themeSetting, digestSettings, feedCache, savedStories, watches, reactions];
/**
 * These can be several times larger than the feed cache, and the first screen does
 * not need them.
 */
const HISTORY_STORES = [watchMatches, dailySummaries, missedDates, notifiedStories];

/** Reads the stores that the first screen needs. */
export async function hydrateLaunchStores(): Promise<void> {
  await Promise.all(LAUNCH_STORES.map((store) => store.hydrate()));
}

/** Reads every stored record that has not been read yet. Resolves to false if any read fails. */
export async function hydrateStores(): Promise<boolean> {
  const results = await Promise.all(
    [...LAUNCH_STORES, ...HISTORY_STORES].map((store) => store.hydrate()),
  );
  return results.every(Boolean);
}
