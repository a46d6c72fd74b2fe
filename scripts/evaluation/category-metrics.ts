import type { CategoryKey } from '@dollar-docket/domain/categories/category';

import { calculateRatio, type Ratio } from './ratio';
import type { ScoredRow } from './scored-row';

interface CategoryMetrics {
  precision: Ratio;
  recall: Ratio;
}

function hasCorrectCategory({ story, categories }: ScoredRow): boolean {
  return story !== undefined && categories.includes(story.category);
}

/**
 * Precision covers the rows kept in one of `categories`, and recall the rows labelled with one.
 * A row is correct if the category of its story is any of its labels.
 */
export function calculateCategoryMetrics(
  rows: readonly ScoredRow[],
  categories: readonly CategoryKey[],
): CategoryMetrics {
  const keptRows = rows.filter(({ story }) => story && categories.includes(story.category));
  const labelledRows = rows.filter((row) =>
    row.categories.some((label) => categories.includes(label)),
  );
  return {
    precision: calculateRatio(keptRows, hasCorrectCategory),
    recall: calculateRatio(labelledRows, hasCorrectCategory),
  };
}

/** Returns the rows that were kept in a wrong category, or dropped although they have one. */
export function listCategoryErrors(rows: readonly ScoredRow[]): ScoredRow[] {
  return rows.filter((row) => (row.story ? !hasCorrectCategory(row) : row.categories.length > 0));
}
