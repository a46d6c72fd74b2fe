import { getNewsUpdateTime, isNewsStale } from '@dollar-docket/domain/stories/feed-coverage';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { formatTimestamp } from '../../format/format-time';
import { useClock } from '../../hooks/use-clock';
import { Banner } from '../../ui/banner';
import { useFeed, useSyncStore } from './feed-store';

/**
 * Renders a banner if the device is offline or `lastIngestedAt` is stale, and
 * otherwise nothing.
 */
export function FeedStatusBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const feed = useFeed();
  const isOnline = useSyncStore((state) => state.isOnline);
  const hasDownloadFailed = useSyncStore((state) => state.downloadStatus === 'failed');
  const message = useClock((now) => {
    if (!feed) return '';
    if (!isOnline) return `Offline, showing stories from ${formatTimestamp(feed.fetchedAt, now)}`;
    // An old cache that the running sync is about to replace is not reported.
    const isStale = isNewsStale(feed, hasDownloadFailed ? now : new Date(feed.fetchedAt));
    return isStale ? `News last updated ${formatTimestamp(getNewsUpdateTime(feed), now)}` : '';
  });
  if (message === '') return null;
  return (
    <View style={style}>
      <Banner icon={isOnline ? 'time-outline' : 'cloud-offline-outline'} message={message} />
    </View>
  );
}
