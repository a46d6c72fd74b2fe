import { subHours } from 'date-fns';
import { describe, expect, test } from 'vitest';

import { createFeed, createStory } from '../../../../test/support/story-factory';
import { buildBrief } from './brief';

const generatedAt = '2027-01-07T12:00:00.000Z';

function createAgedStory(ageHours, category = 'rates') {
  return createStory({ publishedAt: subHours(generatedAt, ageHours).toISOString(), category });
}

describe('buildBrief', () => {
  const stories = [
    createAgedStory(25),
    createAgedStory(24, 'crypto'),
    createAgedStory(3, 'mna'),
    createAgedStory(2, 'mna'),
    createAgedStory(1),
  ];
  const brief = buildBrief(createFeed(stories, { generatedAt }));

  test('counts the stories of the last 24 hours', () => {
    expect(brief.storyCount).toBe(4);
  });

  test('selects the first three stories of the period', () => {
    expect(brief.topStories).toEqual(stories.slice(1, 4));
  });

  test('finds the busiest category of the period', () => {
    expect(brief.busiestCategory).toEqual({ category: 'mna', storyCount: 2 });
  });

  test('ends the period at lastIngestedAt during an aggregator outage', () => {
    const lastIngestedAt = subHours(generatedAt, 30).toISOString();
    const feed = createFeed([createAgedStory(31), createAgedStory(55)], {
      generatedAt,
      lastIngestedAt,
    });
    expect(buildBrief(feed).storyCount).toBe(1);
  });
});
