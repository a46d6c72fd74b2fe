import {
  getImportanceBreakdown,
  isMainStory,
  LARGE_AMOUNT_USD,
  MAIN_STORY_MIN_IMPORTANCE,
  MAX_IMPORTANCE,
  VERY_LARGE_AMOUNT_USD,
} from '@dollar-docket/domain/stories/importance';
import type { Story } from '@dollar-docket/domain/stories/story';
import { differenceInHours } from 'date-fns/differenceInHours';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '../../format/format-number';
import { formatRelativeTime, formatTimestamp } from '../../format/format-time';
import { useClock } from '../../hooks/use-clock';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { ProportionBar } from '../../ui/proportion-bar';
import { Section } from '../../ui/section';

function describeAmount(amountUsd: number | null): string {
  if (amountUsd === null) return 'No amount in the headline';
  if (amountUsd >= VERY_LARGE_AMOUNT_USD) return 'Amount of $100 million or more';
  return amountUsd >= LARGE_AMOUNT_USD ? 'Amount of $1 million or more' : 'Amount under $1 million';
}

/** A stored copy keeps its score, so once it has aged the label says when the age applied. */
function describeRecency({ publishedAt, scoredAt }: Story, now: Date): string {
  const scoringTime = scoredAt ?? now;
  const scoredAge = formatRelativeTime(publishedAt, scoringTime, 'long');
  if (differenceInHours(now, scoringTime) < 1) return `Published ${scoredAge}`;
  return `Published ${scoredAge}, as of ${formatTimestamp(scoringTime, now)}`;
}

export function ImportanceSection({ story }: { story: Story }): ReactElement {
  const { coverageScore, amountScore, recencyScore } = getImportanceBreakdown(story);
  const components = [
    { label: formatCount(story.sources.length, 'source'), score: coverageScore },
    { label: describeAmount(story.amountUsd), score: amountScore },
    { label: useClock((now) => describeRecency(story, now)), score: recencyScore },
  ];
  return (
    <Section
      title={`Importance ${story.importance}`}
      trailing={
        isMainStory(story) && (
          <AppText variant="callout" weight="600" color="amountText">
            Main story
          </AppText>
        )
      }
    >
      <Card>
        {components.map(({ label, score }) => (
          <View key={label} accessible aria-label={`${label}: ${formatCount(score, 'point')}`}>
            <ProportionBar
              label={label}
              valueText={`+${score}`}
              proportion={score / MAX_IMPORTANCE}
              color="brandBackground"
            />
          </View>
        ))}
        <AppText variant="footnote" color="textSecondary">
          Scores stop at {MAX_IMPORTANCE}. Main stories score {MAIN_STORY_MIN_IMPORTANCE} or more.
        </AppText>
      </Card>
    </Section>
  );
}
