import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDayAndTime } from '../../format/format-time';
import { useClock } from '../../hooks/use-clock';
import { AppText } from '../../ui/app-text';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ScrollContent } from '../../ui/scroll-content';
import { SPACING } from '../../ui/theme/tokens';
import { useSyncStore } from '../feed/feed-store';
import { useMatchingWatches } from '../watches/use-watches';
import { CategorySection } from './category-section';
import { Headline } from './headline';
import { ImportanceSection } from './importance-section';
import { ReactionPicker } from './reaction-picker';
import { SourcesSection } from './sources-section';
import { StoryTags } from './story-tags';
import { useArticleOpener } from './use-article-opener';

export function StoryDetails({ story }: { story: Story }): ReactElement {
  const watches = useMatchingWatches(story);
  const isOnline = useSyncStore((state) => state.isOnline);
  const publicationTime = useClock((now) => formatDayAndTime(story.publishedAt, now));
  const { isOpening, openUrl } = useArticleOpener(story.url);
  return (
    <ScrollContent>
      <View style={styles.title}>
        <StoryTags category={story.category} watches={watches} />
        <Headline article={story} variant="title" role="heading" selectable />
        <AppText variant="callout" color="textSecondary">
          {story.sourceName} · {publicationTime}
        </AppText>
      </View>
      <View style={styles.actions}>
        {!isOnline && (
          <Banner
            icon="cloud-offline-outline"
            message="You're offline. The full article needs a connection."
          />
        )}
        <Button
          label={`Read on ${story.sourceName}`}
          icon="open-outline"
          isBusy={isOpening}
          onPress={openUrl}
        />
        <ReactionPicker storyId={story.id} />
      </View>
      <ImportanceSection story={story} />
      <SourcesSection story={story} />
      <CategorySection story={story} />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  title: { gap: 6, paddingHorizontal: SPACING.xs },
  actions: { gap: 10 },
});
