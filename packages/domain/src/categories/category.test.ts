import { expect, test } from 'vitest';

import { CATEGORIES, CATEGORY_GROUP_KEYS, CATEGORY_KEYS } from './category';

test('lists the categories of each group together, in group order', () => {
  const groups = CATEGORY_KEYS.map((category) => CATEGORIES[category].group);
  expect(groups.filter((group, index) => group !== groups[index - 1])).toEqual(CATEGORY_GROUP_KEYS);
});

test.each(['label', 'shortLabel'] as const)('gives each category a distinct %s', (field) => {
  const labels = new Set(CATEGORY_KEYS.map((category) => CATEGORIES[category][field]));
  expect(labels.size).toBe(CATEGORY_KEYS.length);
});
