import { CATEGORIES, type CategoryKey } from '@dollar-docket/domain/categories/category';
import type { Insights } from '@dollar-docket/domain/insights/calculate-insights';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { CATEGORY_ICONS, getCategoryColor } from '../../ui/category-appearance';
import { Section } from '../../ui/section';
import { TextButton } from '../../ui/text-button';
import { selectCategory } from '../feed/feed-view-store';
import { CountBars } from './count-bars';

const COLLAPSED_CATEGORY_COUNT = 5;

function showCategoryInFeed(category: CategoryKey): void {
  selectCategory(category);
  router.navigate('/');
}

export function CategoryPanel({
  insights: { categoryCounts },
}: {
  insights: Insights;
}): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCounts = isExpanded
    ? categoryCounts
    : categoryCounts.slice(0, COLLAPSED_CATEGORY_COUNT);
  return (
    <Section
      title="By category"
      trailing={
        categoryCounts.length > COLLAPSED_CATEGORY_COUNT && (
          <TextButton
            label={isExpanded ? 'Show fewer' : `Show all ${categoryCounts.length}`}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )
      }
    >
      <CountBars
        accessibilityHint="Shows this category in the feed"
        bars={visibleCounts.map(([category, storyCount]) => ({
          label: CATEGORIES[category].label,
          storyCount,
          color: getCategoryColor(category),
          icon: CATEGORY_ICONS[category],
          onPress: () => showCategoryInFeed(category),
        }))}
      />
    </Section>
  );
}
