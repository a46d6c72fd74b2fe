import type { DailyCount, Insights } from '@dollar-docket/domain/insights/calculate-insights';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber, formatStoryCount } from '../../format/format-number';
import { AppText } from '../../ui/app-text';
import { Card } from '../../ui/card';
import { playHaptic } from '../../ui/haptics';
import { IconButton } from '../../ui/icon-button';
import { SPACING } from '../../ui/theme/tokens';
import { DailyBar } from './daily-bar';

/** With more bars than this, they are too narrow for labels or for a precise tap. */
const MAX_LABELLED_BAR_COUNT = 7;

function formatChartDate(day: DailyCount | undefined, pattern = 'MMM d'): string {
  return day ? format(parseISO(day.date), pattern) : '';
}

function describeDay(day: DailyCount): string {
  const count = day.storyCount === null ? 'no data' : formatStoryCount(day.storyCount);
  return `${formatChartDate(day, 'EEE, MMM d')}: ${count}`;
}

function describePeriod(days: readonly DailyCount[]): string {
  return [...new Set([formatChartDate(days[0]), formatChartDate(days.at(-1))])].join(' – ');
}

export function DailyChart({
  insights: { storyCount, dailyCounts },
}: {
  insights: Insights;
}): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(dailyCounts.length - 1);
  const selectedDay = dailyCounts[selectedIndex];
  const daysWithData = dailyCounts.filter((day) => day.storyCount !== null);
  const largestCount = Math.max(1, ...dailyCounts.map((day) => day.storyCount ?? 0));
  const hasLabels = dailyCounts.length <= MAX_LABELLED_BAR_COUNT;

  /** `index` wraps around at both ends. */
  function selectDay(index: number): void {
    playHaptic('selection');
    setSelectedIndex((index + dailyCounts.length) % dailyCounts.length);
  }

  return (
    <Card>
      <View>
        <AppText variant="overline" color="textSecondary" role="heading">
          Stories per day
        </AppText>
        <View
          accessible
          aria-label={`${formatStoryCount(storyCount)}, ${describePeriod(daysWithData)}`}
          style={styles.total}
        >
          <AppText variant="largeTitle" isNumeric>
            {formatNumber(storyCount)}
          </AppText>
          <AppText variant="callout" color="textSecondary">
            in total, {describePeriod(daysWithData)}
          </AppText>
        </View>
      </View>
      <View role="radiogroup" aria-label="Stories per day" collapsable={false} style={styles.bars}>
        {dailyCounts.map((day, index) => (
          <DailyBar
            key={day.date}
            proportion={day.storyCount === null ? null : day.storyCount / largestCount}
            description={describeDay(day)}
            labels={
              hasLabels
                ? { value: `${day.storyCount ?? '–'}`, day: formatChartDate(day, 'EEE') }
                : undefined
            }
            isSelected={index === selectedIndex}
            onPress={() => selectDay(index)}
          />
        ))}
      </View>
      <View style={styles.selection}>
        {!hasLabels && (
          <IconButton
            icon="chevron-back"
            label="Previous day"
            backgroundColor="controlBackground"
            onPress={() => selectDay(selectedIndex - 1)}
          />
        )}
        <AppText variant="footnote" weight="600" style={styles.selectionLabel}>
          {selectedDay && describeDay(selectedDay)}
        </AppText>
        {!hasLabels && (
          <IconButton
            icon="chevron-forward"
            label="Next day"
            backgroundColor="controlBackground"
            onPress={() => selectDay(selectedIndex + 1)}
          />
        )}
      </View>
      {daysWithData.length < dailyCounts.length && (
        <AppText variant="footnote" color="textSecondary">
          This device has data for {daysWithData.length} of these {dailyCounts.length} days. Dashed
          bars mark the rest.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  bars: { flexDirection: 'row' },
  selection: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  selectionLabel: { flex: 1, textAlign: 'center' },
});
