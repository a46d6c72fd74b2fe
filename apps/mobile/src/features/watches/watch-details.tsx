import { groupBy } from '@dollar-docket/domain/collections/group-by';
import type { Story } from '@dollar-docket/domain/stories/story';
import { listUnreadMatches } from '@dollar-docket/domain/watches/watch-matches';
import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../format/format-time';
import { useToday } from '../../hooks/use-clock';
import { useFrozenValue } from '../../hooks/use-frozen-value';
import { useIsScrolled } from '../../hooks/use-is-scrolled';
import { goBack } from '../../navigation/go-back';
import { StackHeader } from '../../navigation/stack-header';
import { useServices } from '../../services/app-services';
import { AppText } from '../../ui/app-text';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme/tokens';
import { showSaveFailure } from '../../ui/toast-store';
import { StoryList, type StorySection } from '../story/story-list';
import { StorySplitView } from '../story/story-split-view';
import { confirmWatchDeletion } from './confirm-watch-deletion';
import { openWatchForm } from './open-watch-form';
import type { WatchActivity } from './use-watch-activity';
import { getWatchMatcher } from './use-watches';
import { describeWatch } from './watch-labels';
import { markWatchViewed } from './watch-store';

function groupStoriesByDay(stories: readonly Story[], today: Date): StorySection[] {
  const storiesByDay = groupBy(stories, (story) => formatDay(story.publishedAt, today));
  return [...storiesByDay].map(([title, dayStories]) => ({ title, stories: dayStories }));
}

export function WatchDetails({
  watch,
  matches: latestMatches,
  unreadStoryIds,
}: WatchActivity): ReactElement {
  const { systemUi } = useServices();
  const today = useToday();
  const [isScrolled, onScroll] = useIsScrolled();
  const matches = useFrozenValue(latestMatches, isScrolled);
  const stories = matches.map((match) => match.story);
  const matchStory = getWatchMatcher(watch);

  // Rows keep their "New" tag for the whole visit, although the watch is marked as viewed at once.
  const [lastViewedAt] = useState(watch.lastViewedAt);
  const newStories = listUnreadMatches({ lastViewedAt }, matches).map((match) => match.story);
  const shouldMarkViewed = useIsFocused() && matches === latestMatches && unreadStoryIds.length > 0;
  useEffect(() => {
    if (shouldMarkViewed) markWatchViewed(watch.id).catch(showSaveFailure);
  }, [shouldMarkViewed, watch.id]);

  return (
    <StorySplitView stories={stories}>
      <StackHeader>
        <IconButton
          icon="create-outline"
          label="Edit watch"
          onPress={() => openWatchForm({ id: watch.id })}
        />
        <IconButton
          icon="trash-outline"
          label="Delete watch"
          onPress={() => void confirmWatchDeletion(systemUi, watch, goBack)}
        />
      </StackHeader>
      <StoryList
        testID="watch-matches"
        onScroll={onScroll}
        sections={groupStoriesByDay(stories, today)}
        getRowProps={(story) => ({
          source: matchStory(story),
          isUnread: newStories.includes(story),
        })}
        header={
          <View style={styles.header}>
            <AppText variant="largeTitle" role="heading">
              {watch.term}
            </AppText>
            <AppText variant="callout" color="textSecondary">
              {describeWatch(watch, matches.length)} · Notifications {watch.notify ? 'on' : 'off'}
            </AppText>
          </View>
        }
        placeholder={
          <View style={styles.placeholder}>
            <EmptyState
              icon="hourglass-outline"
              title="No stories yet."
              description="Stories that match this watch will be collected here as they reach the feed."
            />
          </View>
        }
      />
    </StorySplitView>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xl },
  placeholder: { paddingTop: SPACING.lg },
});
