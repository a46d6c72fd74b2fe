import { sortByTime } from '@dollar-docket/domain/stories/ranking';
import type { Story } from '@dollar-docket/domain/stories/story';
import { MAX_WATCH_COUNT } from '@dollar-docket/domain/watches/watch';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNewStoryCount } from '../../format/format-number';
import { useFrozenValue } from '../../hooks/use-frozen-value';
import { useIsScrolled } from '../../hooks/use-is-scrolled';
import { TabHeader } from '../../navigation/tab-header';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Note } from '../../ui/note';
import { ScrollContent } from '../../ui/scroll-content';
import { SPACING } from '../../ui/theme/tokens';
import { StoryList } from '../story/story-list';
import type { StoryRowProps } from '../story/story-row';
import { StorySplitView } from '../story/story-split-view';
import { openWatchForm } from './open-watch-form';
import { countUnreadStories, useWatchActivity, type WatchActivity } from './use-watch-activity';
import { getWatchMatcher } from './use-watches';
import { WatchList } from './watch-list';

const LATEST_MATCH_COUNT = 20;

function listLatestMatches(activities: readonly WatchActivity[]): Story[] {
  const matches = activities.flatMap((activity) => activity.matches.slice(0, LATEST_MATCH_COUNT));
  const storiesById = new Map(matches.map(({ story }) => [story.id, story]));
  return sortByTime([...storiesById.values()]).slice(0, LATEST_MATCH_COUNT);
}

function addWatch(): void {
  openWatchForm({});
}

export function WatchesScreen(): ReactElement {
  const activities = useWatchActivity();
  const unreadStoryCount = countUnreadStories(activities);
  const latestStories = useMemo(() => listLatestMatches(activities), [activities]);
  const [isScrolled, onScroll] = useIsScrolled();
  // A sync changes these rows only by adding unread stories.
  const stories = useFrozenValue(latestStories, isScrolled && unreadStoryCount > 0);
  const unreadLabel =
    unreadStoryCount > 0 ? formatNewStoryCount(unreadStoryCount) : 'No new stories';
  const subtitle = `${unreadLabel} · ${activities.length} of ${MAX_WATCH_COUNT} watches`;

  function getRowProps(story: Story): Omit<StoryRowProps, 'story'> {
    return {
      source: activities.map(({ watch }) => getWatchMatcher(watch)(story)).find(Boolean),
      isUnread: activities.some(({ unreadStoryIds }) => unreadStoryIds.includes(story.id)),
    };
  }

  return (
    <StorySplitView stories={stories}>
      <TabHeader title="Watches" subtitle={activities.length > 0 ? subtitle : undefined}>
        <IconButton
          icon="add"
          label="Add watch"
          color="textOnBrand"
          backgroundColor="brandBackground"
          onPress={addWatch}
        />
      </TabHeader>
      {activities.length > 0 ? (
        <StoryList
          testID="watch-list"
          onScroll={onScroll}
          sections={[{ title: 'Latest matches', stories }]}
          header={<WatchList activities={activities} />}
          getRowProps={getRowProps}
          placeholder={
            <View style={styles.note}>
              <Note text="Matching stories will appear here. Swipe a watch to edit or delete it." />
            </View>
          }
        />
      ) : (
        <ScrollContent>
          <EmptyState
            icon="eye-outline"
            title="Add a word, name or company to follow."
            description="Matching stories are collected here, tagged in the feed and, if you like, sent as notifications."
            action={{ label: 'Add your first watch', variant: 'secondary', onPress: addWatch }}
          />
        </ScrollContent>
      )}
    </StorySplitView>
  );
}

const styles = StyleSheet.create({ note: { paddingTop: SPACING.md } });
