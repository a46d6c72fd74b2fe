import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../ui/app-text';
import { createThemedStyles } from '../../ui/theme/theme';
import { SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { Headline } from '../story/headline';
import { useStorySelection } from '../story/story-selection';

export function BriefHeadline({ story, rank }: { story: Story; rank: number }): ReactElement {
  const styles = useStyles();
  const { showStory } = useStorySelection();
  return (
    <Touchable
      aria-label={`Top story ${rank}: ${story.headline}`}
      onPress={() => showStory(story)}
      style={styles.row}
    >
      <AppText variant="callout" weight="700" color="textOnBrandSecondary" isNumeric>
        {rank}
      </AppText>
      <Headline
        article={story}
        emphasis="bold"
        variant="callout"
        weight="500"
        color="textOnBrand"
        style={styles.headline}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.brandSeparator,
  },
  headline: { flex: 1 },
}));
