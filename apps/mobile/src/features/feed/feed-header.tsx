import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../ui/theme/tokens';
import { BriefCard } from './brief-card';
import type { CachedFeed } from './cached-feed';
import { FeedControls } from './feed-controls';
import { FeedStatusBanner } from './feed-status-banner';

interface FeedHeaderProps {
  feed: CachedFeed | null;
  filteredStoryCount: number;
  isBriefVisible: boolean;
  onBriefHeightChange: (height: number) => void;
}

export function FeedHeader({
  feed,
  filteredStoryCount,
  isBriefVisible,
  onBriefHeightChange,
}: FeedHeaderProps): ReactElement {
  const [bannerHeight, setBannerHeight] = useState(0);
  return (
    <View>
      <View onLayout={(event) => onBriefHeightChange(event.nativeEvent.layout.height)}>
        <BriefCard feed={feed} />
      </View>
      {/* Outside the viewport the height is fixed, so a connectivity change moves no row. */}
      <View
        onLayout={(event) => setBannerHeight(event.nativeEvent.layout.height)}
        style={!isBriefVisible && { height: bannerHeight, overflow: 'hidden' }}
      >
        <FeedStatusBanner style={styles.banner} />
      </View>
      {feed?.stories.length ? (
        <FeedControls stories={feed.stories} filteredStoryCount={filteredStoryCount} />
      ) : (
        <View style={styles.spacer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  spacer: { height: SPACING.xl },
});
