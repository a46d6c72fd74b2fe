import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatNewStoryCount } from '../../format/format-number';
import { useServices } from '../../services/app-services';
import { buildAccessibilityActions } from '../../ui/accessibility-actions';
import { CountBadge } from '../../ui/count-badge';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { SwipeableRow, type SwipeableRowProps } from '../../ui/swipeable-row';
import { confirmWatchDeletion } from './confirm-watch-deletion';
import { openWatchForm } from './open-watch-form';
import type { WatchActivity } from './use-watch-activity';
import { describeWatch, getWatchType } from './watch-labels';

interface WatchRowProps extends Pick<SwipeableRowProps, 'isOpen' | 'onOpen' | 'onClose'> {
  activity: WatchActivity;
}

export function WatchRow({ activity, ...swipeProps }: WatchRowProps): ReactElement {
  const { systemUi } = useServices();
  const { watch, matches, unreadStoryIds } = activity;
  const subtitle = describeWatch(watch, matches.length);
  const label = [
    watch.term,
    subtitle,
    unreadStoryIds.length > 0 && formatNewStoryCount(unreadStoryIds.length),
    watch.notify && 'notifications on',
  ]
    .filter(Boolean)
    .join(', ');

  const editWatch = (): void => openWatchForm({ id: watch.id });
  const deleteWatch = (): void => void confirmWatchDeletion(systemUi, watch);

  function openDetails(): void {
    // The release that ends a swipe is not a tap.
    if (!swipeProps.isOpen) router.navigate({ pathname: '/watch/[id]', params: { id: watch.id } });
  }

  return (
    <SwipeableRow
      {...swipeProps}
      actions={[
        {
          label: 'Edit',
          icon: 'pencil',
          backgroundColor: 'neutralActionBackground',
          onPress: editWatch,
        },
        {
          label: 'Delete',
          icon: 'trash',
          backgroundColor: 'destructiveActionBackground',
          onPress: deleteWatch,
        },
      ]}
    >
      <ListRow
        aria-label={label}
        icon={getWatchType(watch).icon}
        title={watch.term}
        subtitle={subtitle}
        onPress={openDetails}
        trailing={
          <>
            {watch.notify && <Icon name="notifications" size={16} color="textSecondary" />}
            <CountBadge count={unreadStoryIds.length} variant="row" />
            <Icon name="chevron-forward" size={16} color="textSecondary" />
          </>
        }
        {...buildAccessibilityActions({ Edit: editWatch, Delete: deleteWatch })}
      />
    </SwipeableRow>
  );
}
