import { describe, expect, test } from 'vitest';

import { createFeed, createStory } from '../../../../test/support/story-factory';
import { isNewsStale, listMissedDates } from './feed-coverage';

describe('listMissedDates', () => {
  const previousFeed = createFeed([], { generatedAt: '2027-01-01T22:00:00Z' });

  function listDatesUntil(oldestPublishedAt) {
    const stories = [createStory({ publishedAt: oldestPublishedAt })];
    return listMissedDates(
      previousFeed,
      createFeed(stories, { generatedAt: '2027-02-01T00:00:00Z' }),
    );
  }

  test('is empty when the next feed reaches back to the previous one', () => {
    expect(listDatesUntil('2027-01-01T21:59:00Z')).toEqual([]);
  });

  test('includes the partial dates at both ends of the gap', () => {
    expect(listDatesUntil('2027-01-03T01:00:00Z')).toEqual([
      '2027-01-03',
      '2027-01-02',
      '2027-01-01',
    ]);
  });

  test('keeps the newest seven dates of a longer gap', () => {
    expect(listDatesUntil('2027-01-20T01:00:00Z').at(-1)).toBe('2027-01-14');
  });
});

test.each([
  ['2027-01-07T10:00:00Z', false],
  ['2027-01-07T09:59:59Z', true],
])('isNewsStale at 12:00 with lastIngestedAt=%s is %s', (lastIngestedAt, expected) => {
  expect(isNewsStale(createFeed([], { lastIngestedAt }), new Date('2027-01-07T12:00:00Z'))).toBe(
    expected,
  );
});
