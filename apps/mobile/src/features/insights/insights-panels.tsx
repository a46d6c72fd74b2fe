import {
  MIN_INSIGHTS_STORY_COUNT,
  type Insights,
} from '@dollar-docket/domain/insights/calculate-insights';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/use-layout';
import { EmptyState } from '../../ui/empty-state';
import { SPACING } from '../../ui/theme/tokens';
import { CategoryPanel } from './category-panel';
import { DailyChart } from './daily-chart';
import { SourcePanel } from './source-panel';
import { StoryRankingPanel } from './story-ranking-panel';

export function InsightsPanels({ insights }: { insights: Insights }): ReactElement {
  const { isTablet } = useLayout();
  if (insights.storyCount < MIN_INSIGHTS_STORY_COUNT) {
    return (
      <EmptyState
        icon="stats-chart-outline"
        title="Not enough data yet."
        description={`Insights appear once this device has at least ${MIN_INSIGHTS_STORY_COUNT} stories from the selected period. Load the feed to get started.`}
      />
    );
  }

  const columnStyle = [styles.panels, isTablet && styles.tabletColumn];
  const sourcePanel = <SourcePanel insights={insights} />;
  return (
    <View style={[styles.panels, isTablet && styles.tabletColumns]}>
      <View style={columnStyle}>
        {/* A change of range resets the selected day. */}
        <DailyChart key={insights.dailyCounts.length} insights={insights} />
        <CategoryPanel insights={insights} />
        {isTablet && sourcePanel}
      </View>
      <View style={columnStyle}>
        <StoryRankingPanel
          title="Largest amounts"
          metric="amount"
          stories={insights.largestAmountStories}
        />
        <StoryRankingPanel
          title="Most covered"
          metric="sourceCount"
          stories={insights.mostCoveredStories}
        />
        {!isTablet && sourcePanel}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { gap: SPACING.lg },
  tabletColumns: { flexDirection: 'row', gap: SPACING.xxl },
  tabletColumn: { flex: 1 },
});
