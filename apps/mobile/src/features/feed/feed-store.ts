import { storySchema } from '@dollar-docket/domain/stories/story';
import { z } from 'zod';
import { create } from 'zustand';

import { createPersistedValue } from '../../storage/persisted-value';

const cachedFeedSchema = z.object({
  /** In importance order. */
  stories: z.array(storySchema),
  generatedAt: z.iso.datetime(),
  lastIngestedAt: z.iso.datetime().nullable(),
  /** The time of the last successful sync, by the device's clock. */
  fetchedAt: z.iso.datetime(),
});

export type CachedFeed = z.infer<typeof cachedFeedSchema>;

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
