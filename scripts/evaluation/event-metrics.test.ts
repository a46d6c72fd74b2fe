import { expect, test } from 'vitest';

import { calculateEventMetrics } from './event-metrics';
import type { ScoredRow } from './scored-row';

/** Each argument lists the event ids of one story's rows. */
function createRows(...stories: string[][]): ScoredRow[] {
  return stories.flatMap((eventIds) => {
    const story = { category: 'mna' as const };
    return eventIds.map((eventId) => ({ title: eventId, categories: ['mna'], eventId, story }));
  });
}

test('reports no error for one story per event', () => {
  expect(calculateEventMetrics(createRows(['talks', 'talks'], ['closing']))).toMatchObject({
    duplicateRate: { numerator: 0, denominator: 2 },
    hiddenEventRate: { numerator: 0, denominator: 2 },
  });
});

test('counts each further story that represents an event as a duplicate', () => {
  const rows = createRows(['talks'], ['talks'], ['talks'], ['closing']);

  expect(calculateEventMetrics(rows).duplicateRate).toEqual({ numerator: 2, denominator: 4 });
});

test('counts an event that is in the minority of its only story as hidden', () => {
  expect(calculateEventMetrics(createRows(['talks', 'closing', 'closing']))).toMatchObject({
    hiddenEventRate: { numerator: 1, denominator: 2 },
    hiddenEvents: [{ row: { eventId: 'talks' }, otherRow: { eventId: 'closing' } }],
  });
});

test('does not count an event as hidden while another story represents it', () => {
  const rows = createRows(['talks', 'closing', 'closing'], ['talks']);

  expect(calculateEventMetrics(rows).hiddenEvents).toEqual([]);
});

test('resolves a tie in favor of the earliest event', () => {
  const rows = createRows(['talks', 'closing', 'closing', 'talks']);

  expect(calculateEventMetrics(rows).hiddenEvents).toMatchObject([{ row: { eventId: 'closing' } }]);
});

test.each([
  ['a dropped row', { story: undefined }],
  ['a row without a category label', { categories: [] }],
  ['a row without an eventId', { eventId: undefined }],
])('ignores %s', (_description, overrides) => {
  const rows = createRows(['talks']).map((row) => ({ ...row, ...overrides }));

  expect(calculateEventMetrics(rows).hiddenEventRate.denominator).toBe(0);
});
