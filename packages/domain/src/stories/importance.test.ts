import { subHours, subMinutes } from 'date-fns';
import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createSources, createStory } from '../../../../test/support/story-factory';
import { getImportanceBreakdown, isMainStory, scoreStory } from './importance';

const NOW = new Date('2027-01-07T12:00:00Z');

function createScoredStory({ sourceCount = 1, amountUsd = null, ageMinutes = 40 * 60 }) {
  const publishedAt = subMinutes(NOW, ageMinutes).toISOString();
  const story = createStory({ sources: createSources(sourceCount), amountUsd, publishedAt });
  return { ...scoreStory(story, NOW), scoredAt: NOW.toISOString() };
}

describe('scoreStory', () => {
  test.each([
    [1, 20],
    [2, 32],
    [3, 40],
    [7, 60],
  ])('%i sources score %i', (sourceCount, expected) => {
    expect(createScoredStory({ sourceCount }).importance).toBe(expected);
  });

  test.each([
    [999_999, 0],
    [1e6, 15],
    [99_999_999, 15],
    [1e8, 25],
  ])('amountUsd=%i adds %i', (amountUsd, expected) => {
    expect(createScoredStory({ amountUsd }).importance).toBe(20 + expected);
  });

  test.each([
    [-5, 30],
    [0, 30],
    [3, 27],
    [30, 0],
    [31, 0],
  ])('an age of %i hours adds %i', (ageHours, expected) => {
    expect(createScoredStory({ ageMinutes: ageHours * 60 }).importance).toBe(20 + expected);
  });

  test('caps the score at 100', () => {
    expect(createScoredStory({ sourceCount: 300, amountUsd: 1e9 }).importance).toBe(100);
  });
});

test('isMainStory is true from an importance of 60', () => {
  expect([59, 60].map((importance) => isMainStory({ importance }))).toEqual([false, true]);
});

describe('getImportanceBreakdown', () => {
  test('reports the uncapped components of a capped score', () => {
    const story = createScoredStory({ sourceCount: 12, amountUsd: 412e6, ageMinutes: 120 });
    expect(getImportanceBreakdown(story)).toEqual({
      coverageScore: 74,
      amountScore: 25,
      recencyScore: 28,
    });
  });

  test('derives recency from the stored score when scoredAt is absent', () => {
    const story = createStory({
      amountUsd: 3.5e6,
      importance: 62,
      publishedAt: subHours(NOW, 500).toISOString(),
    });
    expect(getImportanceBreakdown(story).recencyScore).toBe(27);
  });

  test('the capped sum of the components equals the score', () => {
    const parameters = fastCheck.record({
      sourceCount: fastCheck.integer({ min: 1, max: 60 }),
      amountUsd: fastCheck.constantFrom(null, 10, 5e6, 5e9),
      ageMinutes: fastCheck.nat(40 * 60),
    });
    fastCheck.assert(
      fastCheck.property(parameters.map(createScoredStory), (story) => {
        const { coverageScore, amountScore, recencyScore } = getImportanceBreakdown(story);
        expect(Math.min(100, coverageScore + amountScore + recencyScore)).toBe(story.importance);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
