import { subHours } from 'date-fns/subHours';

import { createFeed, createStory } from '../../../../../test/support/story-factory';
import { buildWidgetSnapshot } from './widget-snapshot';

const NOW = new Date('2027-03-04T12:00:00Z');

/** Returns the ages of the selected stories, given the ages of a feed in importance order. */
function selectStoryAges(agesInHours) {
  const stories = agesInHours.map((ageHours) =>
    createStory({ id: String(ageHours), publishedAt: subHours(NOW, ageHours).toISOString() }),
  );
  const snapshot = buildWidgetSnapshot(createFeed(stories, { generatedAt: NOW.toISOString() }));
  return snapshot.stories.map((story) => Number(story.id));
}

test('selects the three most important stories of the last 24 hours', () => {
  expect(selectStoryAges([25, 23, 1, 5, 2])).toEqual([23, 1, 5]);
});

test('fills up to three with the most important older stories', () => {
  expect(selectStoryAges([90, 30, 2, 40])).toEqual([2, 90, 30]);
});

test('repeats no story when the feed has fewer than three', () => {
  expect(selectStoryAges([1, 2])).toEqual([1, 2]);
});

test('reports the time of the last ingestion, so that an outage is visible', () => {
  const lastIngestedAt = subHours(NOW, 9).toISOString();

  expect(buildWidgetSnapshot(createFeed([], { lastIngestedAt })).updatedAt).toBe(lastIngestedAt);
});

test('is empty without a feed', () => {
  expect(buildWidgetSnapshot(null)).toEqual({ stories: [], updatedAt: null });
});
