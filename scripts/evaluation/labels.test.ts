import { expect, test } from 'vitest';

import { parseLabels } from './labels';

test('returns the categories and the eventId', () => {
  expect(parseLabels({ labels: ['mna', 'tech_ai'], eventId: 7 }, 1)).toEqual({
    categories: ['mna', 'tech_ai'],
    eventId: '7',
  });
});

test.each(['none', 'foreign'])('returns no category for "%s"', (label) => {
  expect(parseLabels({ labels: [label] }, 1)?.categories).toEqual([]);
});

test.each([{}, { labels: [] }, { labels: ['borderline'] }])('does not score %j', (record) => {
  expect(parseLabels(record, 1)).toBeUndefined();
});

test.each([{ labels: ['mergers'] }, { labels: 'mna' }])(
  'names the row and field of %j',
  (record) => {
    expect(() => parseLabels(record, 12)).toThrow(/^row 12: labels/);
  },
);
