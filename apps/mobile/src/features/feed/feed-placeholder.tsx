import type { ReactElement } from 'react';

import { useServices } from '../../services/app-services';
import { EmptyState } from '../../ui/empty-state';
import { SkeletonRows } from '../story/skeleton-rows';
import type { CachedFeed } from './cached-feed';
import { useIsLoadingFirstFeed, useSyncStore } from './feed-store';
import { NO_FILTER, setFilter } from './feed-view-store';
import { refreshFeed } from './refresh-feed';

/** The content of the feed list when it has no rows. */
export function FeedPlaceholder({ feed }: { feed: CachedFeed | null }): ReactElement {
  const services = useServices();
  const isDownloading = useSyncStore((state) => state.downloadStatus === 'in_progress');
  const isLoading = useIsLoadingFirstFeed();
  const retryAction = {
    label: 'Try again',
    variant: 'secondary',
    isBusy: isDownloading,
    onPress: () => void refreshFeed(services, 'manual'),
  } as const;

  if (isLoading) return <SkeletonRows />;
  if (!feed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="No stories yet. Connect to load the feed."
        description="Once loaded, the feed stays on this device for reading offline."
        action={retryAction}
      />
    );
  }
  if (feed.stories.length === 0) {
    return (
      <EmptyState
        icon="hourglass-outline"
        title="The first stories are on their way."
        description="The news is still being collected. Check back in a minute or two."
        action={retryAction}
      />
    );
  }
  return (
    <EmptyState
      icon="funnel-outline"
      title="No stories in this category."
      description="New stories appear here as soon as they are reported."
      action={{
        label: 'Show all stories',
        variant: 'secondary',
        onPress: () => setFilter(NO_FILTER),
      }}
    />
  );
}
