import { CATEGORIES, type CategoryKey } from '@dollar-docket/domain/categories/category';
import type { CategoryFilter } from '@dollar-docket/domain/stories/category-filter';
import type { SortOrder } from '@dollar-docket/domain/stories/feed-sections';
import { create } from 'zustand';

export const NO_FILTER: CategoryFilter = { group: null, category: null };

export const useFeedViewStore = create<{ filter: CategoryFilter; sortOrder: SortOrder }>(() => ({
  filter: NO_FILTER,
  sortOrder: 'importance',
}));

export function setFilter(filter: CategoryFilter): void {
  useFeedViewStore.setState({ filter });
}

export function selectCategory(category: CategoryKey): void {
  setFilter({ group: CATEGORIES[category].group, category });
}

export function setSortOrder(sortOrder: SortOrder): void {
  useFeedViewStore.setState({ sortOrder });
}
