import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatStoryCount } from '../../format/format-number';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/theme/tokens';
import { CategoryChips } from './category-chips';
import { setSortOrder, useFeedViewStore } from './feed-view-store';
import { GroupTabs } from './group-tabs';

const SORT_OPTIONS = [
  { value: 'importance', label: 'Importance' },
  { value: 'time', label: 'Time' },
] as const;

interface FeedControlsProps {
  stories: readonly Story[];
  filteredStoryCount: number;
}

export function FeedControls({ stories, filteredStoryCount }: FeedControlsProps): ReactElement {
  const { filter, sortOrder } = useFeedViewStore();
  return (
    <View style={styles.controls}>
      <GroupTabs />
      {/* Each group starts with its own chip offsets and scroll position. */}
      <CategoryChips key={filter.group} stories={stories} filter={filter} />
      <View style={styles.sortRow}>
        <SectionHeader
          title={formatStoryCount(filteredStoryCount)}
          trailing={
            <SegmentedControl
              label="Sort by"
              options={SORT_OPTIONS}
              value={sortOrder}
              onChange={setSortOrder}
            />
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingVertical: SPACING.xs },
  sortRow: { paddingTop: 2, paddingHorizontal: SPACING.lg },
});
