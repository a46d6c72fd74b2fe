import { CATEGORY_KEYS, type CategoryKey } from '@dollar-docket/domain/categories/category';

import { calculateCategoryMetrics, listCategoryErrors } from './category-metrics';
import { calculateEventMetrics, type EventError } from './event-metrics';
import { formatDecimal, formatPercentage } from './ratio';
import type { PipelineResult } from './run-pipeline';
import type { ScoredRow } from './scored-row';

const COLUMN_WIDTH = 22;

function formatColumns(...cells: string[]): string {
  return cells
    .map((cell) => cell.padEnd(COLUMN_WIDTH))
    .join('')
    .trimEnd();
}

function formatCategoryLine(
  title: string,
  rows: readonly ScoredRow[],
  categories: readonly CategoryKey[],
): string {
  const { precision, recall } = calculateCategoryMetrics(rows, categories);
  return formatColumns(title, formatDecimal(precision), formatDecimal(recall));
}

function formatCategoryError({ categories, story, title }: ScoredRow): string {
  return `  expected ${categories.join('|') || 'dropped'}, actual ${story?.category ?? 'dropped'}: ${title}`;
}

function formatEventError({ row, otherRow }: EventError, relation: string): string {
  return `  ${row.eventId}: ${row.title}\n    ${relation}: ${otherRow.title}`;
}

function formatSection(title: string, entries: string[]): string {
  return [`${title} (${entries.length})`, ...entries].join('\n');
}

export function formatCounts(
  results: readonly PipelineResult[],
  rows: readonly ScoredRow[],
): string {
  const stories = results.flatMap(({ story }) => story ?? []);
  return [
    formatColumns('Rows', String(results.length)),
    formatColumns('Kept', String(stories.length)),
    formatColumns('Stories', String(new Set(stories).size)),
    formatColumns('Scored rows', String(rows.length)),
  ].join('\n');
}

export function formatMetrics(rows: readonly ScoredRow[]): string {
  const lines = [
    formatColumns('Category', 'Precision', 'Recall'),
    ...CATEGORY_KEYS.map((category) => formatCategoryLine(category, rows, [category])),
    formatCategoryLine('All categories', rows, CATEGORY_KEYS),
  ];
  if (rows.some((row) => row.eventId !== undefined)) {
    const { duplicateRate, hiddenEventRate } = calculateEventMetrics(rows);
    lines.push(
      '',
      formatColumns('Duplicate rate', formatPercentage(duplicateRate)),
      formatColumns('Hidden-event rate', formatPercentage(hiddenEventRate)),
    );
  }
  return lines.join('\n');
}

export function formatErrors(rows: readonly ScoredRow[]): string {
  const { duplicates, hiddenEvents } = calculateEventMetrics(rows);
  return [
    formatSection('Category errors', listCategoryErrors(rows).map(formatCategoryError).sort()),
    formatSection(
      'Duplicates',
      duplicates.map((error) => formatEventError(error, 'repeats')),
    ),
    formatSection(
      'Hidden events',
      hiddenEvents.map((error) => formatEventError(error, 'merged with')),
    ),
  ].join('\n\n');
}

/**
 * Returns one JSON line per result. The URL is the record's own, which identifies the input row.
 */
export function formatPredictions(results: readonly PipelineResult[]): string {
  return results
    .map(({ record, story }) => ({
      url: record.url ?? null,
      category: story?.category ?? null,
      storyId: story?.id ?? null,
    }))
    .map((prediction) => `${JSON.stringify(prediction)}\n`)
    .join('');
}
