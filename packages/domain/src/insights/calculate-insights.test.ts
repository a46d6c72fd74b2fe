import { subDays, subHours } from 'date-fns';
import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createFeed, createSources, createStory } from '../../../../test/support/story-factory';
import { CATEGORY_KEYS } from '../categories/category';
import { calculateInsights } from './calculate-insights';
import { summarizeStories } from './daily-summary';

const NOW = new Date(2027, 0, 7, 12);

function createAgedStory(ageDays, overrides = {}) {
  return createStory({ publishedAt: subDays(NOW, ageDays).toISOString(), ...overrides });
}

function calculateWeekInsights(cachedStories, evictedStories = []) {
  const feed = createFeed(cachedStories, { generatedAt: NOW.toISOString() });
  return calculateInsights(feed, summarizeStories(new Map(), evictedStories), 7, NOW);
}

describe('calculateInsights', () => {
  test('counts only the stories in the range', () => {
    expect(
      calculateWeekInsights([0, 6, 7].map((ageDays) => createAgedStory(ageDays))).storyCount,
    ).toBe(2);
  });

  test('distinguishes a day without stories from a day without data', () => {
    const { dailyCounts } = calculateWeekInsights([createAgedStory(2), createAgedStory(0)]);
    expect(dailyCounts.map((day) => day.storyCount)).toEqual([null, null, null, null, 1, 0, 1]);
  });

  test('has no data for the days after lastIngestedAt', () => {
    const feed = createFeed([createAgedStory(2)], {
      lastIngestedAt: subDays(NOW, 2).toISOString(),
    });
    expect(
      calculateInsights(feed, new Map(), 3, NOW).dailyCounts.map((day) => day.storyCount),
    ).toEqual([1, null, null]);
  });

  test('orders categories by story count', () => {
    const stories = ['rates', 'mna', 'mna'].map((category) => createAgedStory(0, { category }));
    expect(calculateWeekInsights(stories).categoryCounts).toEqual([
      ['mna', 2],
      ['rates', 1],
    ]);
  });

  test('counts every outlet of a story as a source', () => {
    const stories = [1, 2].map((sourceCount) =>
      createAgedStory(0, { sources: createSources(sourceCount) }),
    );
    expect(calculateWeekInsights(stories).topSourceCounts).toEqual([
      ['Outlet 1', 2],
      ['Outlet 2', 1],
    ]);
  });

  test('lists the ten largest amounts', () => {
    const stories = Array.from({ length: 12 }, (_, amountUsd) => createAgedStory(0, { amountUsd }));
    const { largestAmountStories } = calculateWeekInsights(stories);
    expect(largestAmountStories.map((story) => story.amountUsd)).toEqual([
      11, 10, 9, 8, 7, 6, 5, 4, 3, 2,
    ]);
  });

  test('counts a summarized story once when it returns to the cache with another date', () => {
    const story = createAgedStory(1);
    const returnedStory = { ...story, publishedAt: subDays(NOW, 2).toISOString() };
    expect(calculateWeekInsights([returnedStory], [story]).storyCount).toBe(1);
  });

  test('totals and rankings do not depend on which stories have left the cache', () => {
    const storyArbitrary = fastCheck
      .record({
        publishedAt: fastCheck.nat(60).map((ageHours) => subHours(NOW, ageHours).toISOString()),
        category: fastCheck.constantFrom(...CATEGORY_KEYS),
        amountUsd: fastCheck.option(fastCheck.nat(20)),
        sources: fastCheck.integer({ min: 1, max: 14 }).map(createSources),
      })
      .map(createStory);
    fastCheck.assert(
      fastCheck.property(
        fastCheck.array(storyArbitrary, { minLength: 60 }),
        fastCheck.nat(60),
        (stories, evictedCount) => {
          const insights = calculateWeekInsights(
            stories.slice(evictedCount),
            stories.slice(0, evictedCount),
          );
          expect(insights).toEqual({
            ...calculateWeekInsights(stories),
            dailyCounts: expect.any(Array),
          });
        },
      ),
      { seed: 1, numRuns: 50 },
    );
  });
});
