import type { CategoryKey } from '@dollar-docket/domain/categories/category';

import { parseLabels, type Labels } from './labels';
import type { PipelineResult } from './run-pipeline';

export interface ScoredRow extends Labels {
  title: string;
  /** Undefined for a dropped row. The rows of one story share one object. */
  story: { category: CategoryKey } | undefined;
}

/** Returns the labelled rows among `results` in date order, without the borderline ones. */
export function selectScoredRows(results: readonly PipelineResult[]): ScoredRow[] {
  return results
    .flatMap(({ record, time, story }, index) => {
      const labels = parseLabels(record, index + 1);
      return labels ? { ...labels, title: String(record.title), time, story } : [];
    })
    .sort((left, right) => left.time - right.time);
}
