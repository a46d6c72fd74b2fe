import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useForegroundEffect } from '../../hooks/use-foreground-effect';
import { useServices, type AppServices } from '../../services/app-services';
import { useFeed, useSyncStore } from './feed-store';
import { refreshFeed } from './refresh-feed';
import { MIN_SYNC_INTERVAL_MS } from './sync-feed';

const SYNC_INTERVAL_MS = 5 * millisecondsInMinute;
const EMPTY_FEED_SYNC_INTERVAL_MS = MIN_SYNC_INTERVAL_MS + millisecondsInSecond;

async function checkConnectionAndSync(services: AppServices): Promise<void> {
  const isOnline = await services.networkMonitor.isOnline();
  useSyncStore.setState({ isOnline });
  if (isOnline) await refreshFeed(services, 'automatic');
}

function handleNetworkEvent(services: AppServices, isOnline: boolean): void {
  // Android also sends an event for each change in signal strength.
  if (isOnline === useSyncStore.getState().isOnline) return;
  useSyncStore.setState({ isOnline });
  if (isOnline && AppState.currentState !== 'background') void refreshFeed(services, 'automatic');
}

/** Syncs on launch, on returning to the foreground, on reconnecting, and periodically. */
export function useAutomaticSync(): void {
  const services = useServices();
  const hasStories = Boolean(useFeed()?.stories.length);

  useForegroundEffect(
    () => void checkConnectionAndSync(services),
    hasStories ? SYNC_INTERVAL_MS : EMPTY_FEED_SYNC_INTERVAL_MS,
  );
  useEffect(
    () => services.networkMonitor.addListener((isOnline) => handleNetworkEvent(services, isOnline)),
    [services],
  );
}
