import type { FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TOP_SCROLL_TOLERANCE } from '../../hooks/use-is-scrolled';
import { useServices } from '../../services/app-services';
import { useColors } from '../../ui/theme/theme';
import { StoryList, type StoryListItem } from '../story/story-list';
import { StorySplitView } from '../story/story-split-view';
import { BriefBackdrop } from './brief-backdrop';
import { FeedHeader } from './feed-header';
import { FeedPlaceholder } from './feed-placeholder';
import { useFeedViewStore } from './feed-view-store';
import { NewStoriesButton } from './new-stories-button';
import { refreshFeed } from './refresh-feed';
import { useDisplayedFeed } from './use-displayed-feed';
import { useFeedSections } from './use-feed-sections';
import { useIsBriefInset } from './use-is-brief-inset';

type ScrollPosition = 'top' | 'within_brief' | 'below_brief';

export function FeedScreen(): ReactElement {
  const services = useServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isBriefInset = useIsBriefInset();
  const listRef = useRef<FlashListRef<StoryListItem>>(null);
  const [briefHeight, setBriefHeight] = useState(0);
  const [scrollPosition, setScrollPosition] = useState<ScrollPosition>('top');
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isBriefVisible = scrollPosition !== 'below_brief';

  const filter = useFeedViewStore((state) => state.filter);
  const { feed, newStoryCount } = useDisplayedFeed(scrollPosition !== 'top', filter);
  const sections = useFeedSections(feed);
  const stories = useMemo(() => sections.flatMap((section) => section.stories), [sections]);

  function updateScrollPosition(scrollOffset: number): void {
    if (scrollOffset <= TOP_SCROLL_TOLERANCE) setScrollPosition('top');
    else
      setScrollPosition(scrollOffset < briefHeight - insets.top ? 'within_brief' : 'below_brief');
  }

  function scrollToTop(): void {
    listRef.current?.scrollToTop({ animated: false });
    setScrollPosition('top');
  }

  async function handleRefresh(): Promise<void> {
    setScrollPosition('top');
    setIsRefreshing(true);
    await refreshFeed(services, 'manual');
    setIsRefreshing(false);
  }

  useScrollToTop(listRef);
  // Insights can set the filter while the list is scrolled far past the filter's controls.
  const revealFilter = useEffectEvent(() => {
    if (!isBriefVisible)
      listRef.current?.scrollToOffset({ offset: briefHeight - insets.top, animated: false });
  });
  useEffect(() => revealFilter(), [filter]);

  return (
    <StorySplitView stories={stories}>
      <BriefBackdrop isBriefVisible={isBriefVisible}>
        <StoryList
          ref={listRef}
          testID="feed-list"
          sections={sections}
          header={
            <FeedHeader
              feed={feed}
              filteredStoryCount={stories.length}
              isBriefVisible={isBriefVisible}
              onBriefHeightChange={setBriefHeight}
            />
          }
          placeholder={<FeedPlaceholder feed={feed} />}
          onScroll={(event) => updateScrollPosition(event.nativeEvent.contentOffset.y)}
          refreshControl={
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={() => void handleRefresh()}
              progressViewOffset={insets.top}
              tintColor={isBriefInset ? colors.textPrimary : colors.textOnBrand}
              colors={[colors.textOnBrand]}
              style={styles.refreshControl}
            />
          }
        />
      </BriefBackdrop>
      {newStoryCount > 0 && <NewStoriesButton storyCount={newStoryCount} onPress={scrollToTop} />}
    </StorySplitView>
  );
}

// On iOS, `progressViewOffset` would otherwise move the spinner behind the opaque brief.
const styles = StyleSheet.create({ refreshControl: { zIndex: 1 } });
