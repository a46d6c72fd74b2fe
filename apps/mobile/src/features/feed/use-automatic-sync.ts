import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useEffect } from 'react';

import { useForegroundEffect } from '../../hooks/use-foreground-effect';
import { useServices, type AppServices } from '../../services/app-services';
import { useFeed, useSyncStore } from './feed-store';
import { refreshFeed } from './refresh-feed';
import { MIN_SYNC_INTERVAL_MS } from './sync-feed';

const SYNC_INTERVAL_MS = 5 * millisecondsInMinute;
const EMPTY_FEED_SYNC_INTERVAL_MS = MIN_SYNC_INTERVAL_MS + millisecondsInSecond;

function handleConnectivity(services: AppServices, isOnline: boolean): void {
  useSyncStore.setState({ isOnline });
  if (isOnline) void refreshFeed(services, 'automatic');
}

/** Syncs on launch, on returning to the foreground, on reconnecting, and periodically. */
export function useAutomaticSync(): void {
  const services = useServices();
  const hasStories = Boolean(useFeed()?.stories.length);

  useForegroundEffect(
    () =>
      void services.networkMonitor
        .isOnline()
        .then((isOnline) => handleConnectivity(services, isOnline)),
    hasStories ? SYNC_INTERVAL_MS : EMPTY_FEED_SYNC_INTERVAL_MS,
  );
  useEffect(
    () => services.networkMonitor.addListener((isOnline) => handleConnectivity(services, isOnline)),
    [services],
  );
}
