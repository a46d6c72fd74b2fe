import { create } from 'zustand';

import { createPersistedValue } from '../../storage/persisted-value';
import { cachedFeedSchema, type CachedFeed } from './cached-feed';

export const feedCache = createPersistedValue<CachedFeed | null>(
  'feed-cache',
  cachedFeedSchema,
  null,
);

interface SyncState {
  /** The newest download. It differs from `feedCache` until it has been written there. */
  downloadedFeed: CachedFeed | null;
  downloadStatus: 'not_started' | 'in_progress' | 'succeeded' | 'failed';
  lastAttemptAt: string | undefined;
  isOnline: boolean;
}

export const useSyncStore = create<SyncState>(() => ({
  downloadedFeed: null,
  downloadStatus: 'not_started',
  lastAttemptAt: undefined,
  isOnline: true,
}));

export function getFeed(): CachedFeed | null {
  return useSyncStore.getState().downloadedFeed ?? feedCache.getValue();
}

export function useFeed(): CachedFeed | null {
  const cachedFeed = feedCache.useValue();
  return useSyncStore((state) => state.downloadedFeed) ?? cachedFeed;
}

/** Returns true while the app has no feed and is about to receive one. */
export function useIsLoadingFirstFeed(): boolean {
  const isDownloadExpected = useSyncStore(
    ({ downloadStatus, isOnline }) =>
      downloadStatus === 'in_progress' || (downloadStatus === 'not_started' && isOnline),
  );
  return useFeed() === null && isDownloadExpected;
}
