import { CATEGORY_KEYS, type CategoryKey } from '@dollar-docket/domain/categories/category';
import { expect, test } from 'vitest';

import { calculateCategoryMetrics, listCategoryErrors } from './category-metrics';

function createRow(title: string, categories: CategoryKey[], category?: CategoryKey) {
  return { title, categories, eventId: undefined, story: category && { category } };
}

const ROWS = [
  createRow('correct', ['mna'], 'mna'),
  createRow('second label', ['mna', 'tech_ai'], 'tech_ai'),
  createRow('wrong category', ['crypto'], 'mna'),
  createRow('false positive', [], 'mna'),
  createRow('false negative', ['mna']),
  createRow('other false negative', ['rates']),
  createRow('true negative', []),
];

test('divides the correct rows by the kept rows and by the labelled rows', () => {
  expect(calculateCategoryMetrics(ROWS, CATEGORY_KEYS)).toEqual({
    precision: { numerator: 2, denominator: 4 },
    recall: { numerator: 2, denominator: 5 },
  });
});

test("counts a row kept under another of its labels toward a category's recall", () => {
  expect(calculateCategoryMetrics(ROWS, ['mna'])).toEqual({
    precision: { numerator: 1, denominator: 3 },
    recall: { numerator: 2, denominator: 3 },
  });
});

test('lists wrong categories, false positives and false negatives as errors', () => {
  expect(listCategoryErrors(ROWS).map((row) => row.title)).toEqual([
    'wrong category',
    'false positive',
    'false negative',
    'other false negative',
  ]);
});
