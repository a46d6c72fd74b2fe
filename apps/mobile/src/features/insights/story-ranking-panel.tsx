import type { Story } from '@dollar-docket/domain/stories/story';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCompactAmount, formatCount } from '../../format/format-number';
import { useLayout } from '../../hooks/use-layout';
import { AppText } from '../../ui/app-text';
import { ListRow } from '../../ui/list-row';
import { RowGroup } from '../../ui/row-group';
import { Section } from '../../ui/section';
import { createThemedStyles } from '../../ui/theme/theme';
import { RADII, SPACING } from '../../ui/theme/tokens';
import { Touchable } from '../../ui/touchable';
import { formatPlainHeadline } from '../story/split-headline';
import { useStorySelection } from '../story/story-selection';

type Metric = 'amount' | 'sourceCount';

interface StoryRankingPanelProps {
  title: string;
  metric: Metric;
  stories: readonly Story[];
}

function formatMetric(story: Story, metric: Metric): { text: string; spokenText: string } {
  if (metric === 'sourceCount') {
    const text = formatCount(story.sources.length, 'source');
    return { text, spokenText: text };
  }
  const amountUsd = story.amountUsd ?? 0;
  return { text: formatCompactAmount(amountUsd), spokenText: formatCount(amountUsd, 'dollar') };
}

export function StoryRankingPanel({
  title,
  metric,
  stories,
}: StoryRankingPanelProps): ReactElement {
  const styles = useStyles();
  const { isLargeText } = useLayout();
  const { showStory } = useStorySelection();
  return (
    <Section title={title}>
      <RowGroup>
        {stories.length === 0 && <ListRow title="None in this period" />}
        {stories.map((story, index) => {
          const { text, spokenText } = formatMetric(story, metric);
          return (
            <Touchable
              key={story.id}
              feedback="tint"
              aria-label={`${index + 1}. ${spokenText}. ${story.headline}`}
              onPress={() => showStory(story)}
              style={[styles.row, isLargeText && styles.stackedRow]}
            >
              <AppText
                variant="callout"
                weight="600"
                color="textSecondary"
                isNumeric
                style={styles.rank}
              >
                {index + 1}
              </AppText>
              <AppText variant="callout" style={!isLargeText && styles.headline}>
                {formatPlainHeadline(story)}
              </AppText>
              <View style={[styles.value, styles[metric]]}>
                <AppText
                  variant={metric === 'amount' ? 'callout' : 'footnote'}
                  weight="700"
                  color={metric === 'amount' ? 'amountText' : 'textPrimary'}
                >
                  {text}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </RowGroup>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  stackedRow: { flexDirection: 'column', alignItems: 'flex-start' },
  rank: { minWidth: SPACING.xl },
  headline: { flex: 1 },
  value: { paddingHorizontal: 6, paddingVertical: 2, borderRadius: RADII.tag },
  amount: { backgroundColor: colors.amountBackground },
  sourceCount: { backgroundColor: colors.controlBackground },
}));
