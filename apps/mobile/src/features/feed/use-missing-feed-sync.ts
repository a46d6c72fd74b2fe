import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from '../../services/app-services';
import { getFeed } from './feed-store';
import { refreshFeed } from './refresh-feed';

/** Syncs when the calling route gains focus without a feed, as after the cache was cleared. */
export function useMissingFeedSync(): void {
  const services = useServices();
  useFocusEffect(
    useCallback(() => {
      if (!getFeed()) void refreshFeed(services, 'automatic');
    }, [services]),
  );
}
