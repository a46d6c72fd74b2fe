import { calculateInsights } from '@dollar-docket/domain/insights/calculate-insights';
import { useMemo, useState, type ReactElement } from 'react';

import { useToday } from '../../hooks/use-clock';
import { TabHeader } from '../../navigation/tab-header';
import { Note } from '../../ui/note';
import { Screen } from '../../ui/screen';
import { ScrollContent } from '../../ui/scroll-content';
import { SegmentedControl } from '../../ui/segmented-control';
import { FeedStatusBanner } from '../feed/feed-status-banner';
import { useFeed, useIsLoadingFirstFeed } from '../feed/feed-store';
import { CATEGORY_DISCLAIMER } from '../story/category-disclaimer';
import { SkeletonRows } from '../story/skeleton-rows';
import { InsightsPanels } from './insights-panels';
import { dailySummaries } from './summary-store';

const RANGE_OPTIONS = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
];

export function InsightsScreen(): ReactElement {
  const [dayCount, setDayCount] = useState(7);
  const feed = useFeed();
  const isLoading = useIsLoadingFirstFeed();
  const summaries = dailySummaries.useRecords((allRecords) => allRecords);
  const today = useToday();
  const insights = useMemo(
    () => calculateInsights(feed, summaries, dayCount, today),
    [feed, summaries, dayCount, today],
  );
  return (
    <Screen>
      <TabHeader title="Insights">
        <SegmentedControl
          label="Period"
          options={RANGE_OPTIONS}
          value={dayCount}
          onChange={setDayCount}
        />
      </TabHeader>
      <ScrollContent maxWidth="100%">
        <FeedStatusBanner />
        {isLoading ? <SkeletonRows /> : <InsightsPanels insights={insights} />}
        <Note text={CATEGORY_DISCLAIMER} />
      </ScrollContent>
    </Screen>
  );
}
