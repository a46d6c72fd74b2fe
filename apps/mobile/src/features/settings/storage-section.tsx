import type { ReactElement } from 'react';

import { formatStoryCount } from '../../format/format-number';
import { formatDayAndTime } from '../../format/format-time';
import { useClock } from '../../hooks/use-clock';
import { useServices, type AppServices } from '../../services/app-services';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { showToast } from '../../ui/toast-store';
import { useFeed } from '../feed/feed-store';
import { clearCache } from '../feed/sync-feed';

async function confirmCacheClearing(services: AppServices): Promise<void> {
  const isConfirmed = await services.systemUi.confirmAction({
    title: 'Clear cache?',
    message:
      'This removes the downloaded feed and your Insights history. Saved stories, watches and settings stay.',
    confirmLabel: 'Clear',
  });
  if (!isConfirmed) return;
  await clearCache(services).then(
    () => showToast('Cache cleared'),
    () => showToast("Couldn't clear the cache, try again"),
  );
}

export function StorageSection(): ReactElement {
  const services = useServices();
  const feed = useFeed();
  const lastSyncLabel = useClock((now) =>
    feed ? formatDayAndTime(feed.fetchedAt, now) : 'Not yet',
  );
  return (
    <Section title="On this device">
      <RowGroup>
        <ListRow icon="sync" title="Last sync" subtitle={lastSyncLabel} />
        <ListRow
          icon="trash"
          iconColor="error"
          title="Clear cache"
          subtitle={`${formatStoryCount(feed?.stories.length ?? 0)} downloaded`}
          onPress={() => void confirmCacheClearing(services)}
        />
      </RowGroup>
    </Section>
  );
}
