import type { Story, StorySource } from '@dollar-docket/domain/stories/story';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useClock } from '../../hooks/use-clock';
import { useLayout } from '../../hooks/use-layout';
import { useServices } from '../../services/app-services';
import { buildAccessibilityActions } from '../../ui/accessibility-actions';
import { Icon } from '../../ui/icon';
import { createThemedStyles } from '../../ui/theme/theme';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { useSyncStore } from '../feed/feed-store';
import { useStar } from '../saved/use-star';
import { useMatchingWatches } from '../watches/use-watches';
import { describeStoryRow } from './describe-story-row';
import { getDisplayedArticle } from './displayed-article';
import { Headline } from './headline';
import { useReaction } from './reaction-store';
import { ScoreButton } from './score-button';
import { shareArticle } from './share-article';
import { openStoryActions, useStoryActionsStore } from './story-actions-store';
import { StoryMetadata } from './story-metadata';
import { useStorySelection } from './story-selection';
import { StoryTags } from './story-tags';
import { useArticleOpener } from './use-article-opener';

export interface StoryRowProps {
  story: Story;
  /** The outlet whose article to show, where a watch or a search matched that one. */
  source?: StorySource;
  isUnread?: boolean;
}

export const StoryRow = memo(function StoryRow({
  story,
  source,
  isUnread = false,
}: StoryRowProps): ReactElement {
  const styles = useStyles();
  const { systemUi } = useServices();
  const { isLargeText } = useLayout();
  const { selectedStoryId, showStory } = useStorySelection();
  const article = getDisplayedArticle(story, source);
  const { isOpening, openUrl } = useArticleOpener(article.url);
  const star = useStar(story);
  const reaction = useReaction(story.id);
  const watches = useMatchingWatches(story);
  const label = useClock((now) =>
    describeStoryRow({ story, article, watches, reaction, isSaved: star.isSaved, isUnread }, now),
  );

  const showDetails = (): void => showStory(story);
  const showActions = (): void => openStoryActions({ story, article });

  function handlePress(): void {
    // The release that ends a long press is not a tap.
    if (useStoryActionsStore.getState().target) return;
    const { isOnline } = useSyncStore.getState();
    const hasStoryPane = selectedStoryId !== undefined;
    if (hasStoryPane || !isOnline) showDetails();
    if (isOnline) openUrl();
  }

  return (
    <GestureDetector
      touchAction="pan-y"
      gesture={Gesture.LongPress().runOnJS(true).onStart(showActions)}
    >
      <View testID="story-row" collapsable={false}>
        <Touchable
          role="link"
          aria-label={label}
          feedback="tint"
          onPress={handlePress}
          style={[styles.row, isLargeText && styles.stackedRow, isOpening && styles.openingRow]}
          {...buildAccessibilityActions({
            'Show details': showDetails,
            [star.label]: star.toggleStar,
            Share: () => shareArticle(systemUi, article),
            'More actions': showActions,
          })}
        >
          <ScoreButton story={story} onPress={showDetails} />
          <View style={!isLargeText && styles.content}>
            <View style={[styles.text, !isLargeText && styles.textBesideStar]}>
              <StoryTags category={story.category} watches={watches} isUnread={isUnread} />
              <Headline testID="story-headline" article={article} />
            </View>
            <StoryMetadata
              story={story}
              sourceName={article.sourceName}
              reaction={reaction}
              onSourcesPress={showDetails}
            />
          </View>
        </Touchable>
        <Touchable aria-label={star.label} onPress={star.toggleStar} style={styles.star}>
          <Icon
            name={star.icon}
            size={22}
            color={star.isSaved ? 'starSelected' : 'textSecondary'}
          />
        </Touchable>
        {selectedStoryId === story.id && <View style={styles.selectionIndicator} />}
      </View>
    </GestureDetector>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  stackedRow: { flexDirection: 'column', gap: SPACING.xs },
  openingRow: { backgroundColor: colors.pressedOverlay },
  content: { flex: 1 },
  text: { gap: 2, marginBottom: 2 },
  textBesideStar: { marginRight: SPACING.xxl },
  star: { position: 'absolute', top: 0, right: 2, alignItems: 'center', justifyContent: 'center' },
  selectionIndicator: {
    position: 'absolute',
    top: SPACING.md,
    bottom: SPACING.md,
    left: SPACING.xs,
    width: SPACING.xs,
    borderRadius: RADII.capsule,
    backgroundColor: colors.textPrimary,
  },
}));
