import { CATEGORIES, type CategoryGroupKey, type CategoryKey } from '../categories/category';
import type { Story } from './story';

/** A null field does not restrict the result. */
export interface CategoryFilter {
  group: CategoryGroupKey | null;
  category: CategoryKey | null;
}

export function filterStories(
  stories: readonly Story[],
  { group, category }: CategoryFilter,
): Story[] {
  return stories.filter(
    (story) =>
      (category === null || story.category === category) &&
      (group === null || CATEGORIES[story.category].group === group),
  );
}

export function countStoriesByCategory(stories: readonly Story[]): Map<CategoryKey, number> {
  const storyCounts = new Map<CategoryKey, number>();
  for (const { category } of stories)
    storyCounts.set(category, (storyCounts.get(category) ?? 0) + 1);
  return storyCounts;
}
