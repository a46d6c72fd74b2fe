import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '../../ui/row-group';
import { SPACING } from '../../ui/theme/tokens';
import { FeedStatusBanner } from '../feed/feed-status-banner';
import type { WatchActivity } from './use-watch-activity';
import { WatchRow } from './watch-row';

export function WatchList({ activities }: { activities: readonly WatchActivity[] }): ReactElement {
  const [openWatchId, setOpenWatchId] = useState<string | null>(null);
  return (
    <View style={styles.list}>
      <FeedStatusBanner />
      <RowGroup>
        {activities.map((activity) => {
          const watchId = activity.watch.id;
          return (
            <WatchRow
              key={watchId}
              activity={activity}
              isOpen={watchId === openWatchId}
              onOpen={() => setOpenWatchId(watchId)}
              onClose={() =>
                setOpenWatchId((currentId) => (currentId === watchId ? null : currentId))
              }
            />
          );
        })}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.md, paddingHorizontal: SPACING.lg } });
