import type { Insights } from '@dollar-docket/domain/insights/calculate-insights';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '../../ui/section';
import { CountBars } from './count-bars';

export function SourcePanel({ insights }: { insights: Insights }): ReactElement {
  return (
    <Section title="Top sources">
      <CountBars
        accessibilityHint="Searches for this source"
        bars={insights.topSourceCounts.map(([sourceName, storyCount]) => ({
          label: sourceName,
          storyCount,
          color: 'chartBar',
          onPress: () =>
            router.navigate({ pathname: '/search', params: { query: `"${sourceName}"` } }),
        }))}
      />
    </Section>
  );
}
