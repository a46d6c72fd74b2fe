import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatRelativeTime } from '../../format/format-time';
import { useClock } from '../../hooks/use-clock';
import { AppText } from '../../ui/app-text';
import { createThemedStyles } from '../../ui/theme/theme';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import type { ReactionEmoji } from './reaction-store';

/** Enlarges the source count's touch target to 44 points without enlarging the line. */
const TOUCH_TARGET_OUTSET = 11;

interface StoryMetadataProps {
  story: Story;
  sourceName: string;
  reaction: ReactionEmoji | undefined;
  onSourcesPress: () => void;
}

export function StoryMetadata({
  story,
  sourceName,
  reaction,
  onSourcesPress,
}: StoryMetadataProps): ReactElement {
  const styles = useStyles();
  const relativeTime = useClock((now) => formatRelativeTime(story.publishedAt, now, 'short'));
  const otherSourceCount = story.sources.length - 1;
  return (
    <View style={styles.metadata}>
      <AppText variant="footnote" color="textSecondary" style={styles.sourceName}>
        {sourceName}
      </AppText>
      {otherSourceCount > 0 ? (
        <Touchable onPress={onSourcesPress} style={styles.sourceCountTarget}>
          <View style={styles.sourceCount}>
            <AppText variant="footnote" weight="600">
              +{otherSourceCount} sources
            </AppText>
          </View>
        </Touchable>
      ) : (
        <AppText variant="footnote" color="textSecondary">
          ·
        </AppText>
      )}
      <AppText variant="footnote" color="textSecondary">
        {relativeTime}
      </AppText>
      {reaction && <AppText variant="footnote">{reaction}</AppText>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
    marginTop: 2,
  },
  sourceName: { flexShrink: 1 },
  sourceCountTarget: { paddingVertical: TOUCH_TARGET_OUTSET, marginVertical: -TOUCH_TARGET_OUTSET },
  sourceCount: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADII.tag,
    backgroundColor: colors.controlBackground,
  },
}));
