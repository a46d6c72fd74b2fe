import { CATEGORY_KEYS } from '@dollar-docket/domain/categories/category';
import { calculateInsights } from '@dollar-docket/domain/insights/calculate-insights';
import { addDays, addSeconds, setHours } from 'date-fns';

import { getFeed } from '../../apps/mobile/src/features/feed/feed-store';
import { syncFeed } from '../../apps/mobile/src/features/feed/sync-feed';
import { dailySummaries } from '../../apps/mobile/src/features/insights/summary-store';
import { saveWatch, watchMatches } from '../../apps/mobile/src/features/watches/watch-store';
import { createFeed, createSources, createStory } from '../support/story-factory';
import { createFakeServices } from './support/fake-services';
import { resetStores } from './support/store-registry';

const FIRST_DAY = new Date(2027, 0, 1);
const STORIES_PER_DAY = 800;
const MATCHES_PER_DAY = 8;

function createDayStories(dayIndex) {
  return Array.from({ length: STORIES_PER_DAY }, (_, index) =>
    createStory({
      headline: index % (STORIES_PER_DAY / MATCHES_PER_DAY) === 0 ? 'Acme settles' : 'Firm settles',
      publishedAt: addSeconds(addDays(FIRST_DAY, dayIndex), index * 100).toISOString(),
      category: CATEGORY_KEYS[index % CATEGORY_KEYS.length],
      amountUsd: (index * 7919 + dayIndex) % 100_003,
      sources: createSources(1 + (index % 3)),
    }),
  );
}

let services;
/** Every story that the server has, oldest first. */
let publishedStories;

async function serveFeed(date) {
  return createFeed(
    date
      ? publishedStories.filter((story) => story.publishedAt.startsWith(date))
      : publishedStories.slice(-1000),
  );
}

/** Publishes the stories up to the evening of `dayIndex`, then syncs in a new process. */
async function syncOnDay(dayIndex) {
  while (publishedStories.length <= dayIndex * STORIES_PER_DAY) {
    publishedStories.push(...createDayStories(publishedStories.length / STORIES_PER_DAY));
  }
  jest.setSystemTime(setHours(addDays(FIRST_DAY, dayIndex), 23));
  resetStores();
  await syncFeed(services);
}

function getDeviceInsights() {
  return calculateInsights(getFeed(), dailySummaries.getRecords(), 30, new Date());
}

beforeEach(() => {
  jest.useFakeTimers();
  publishedStories = [];
  services = createFakeServices();
  services.feedClient.fetchFeed.mockImplementation(serveFeed);
});

test('Insights are exact after 30 daily syncs at 800 stories a day', async () => {
  for (let dayIndex = 0; dayIndex < 30; dayIndex++) await syncOnDay(dayIndex);
  const insights = getDeviceInsights();
  expect(insights.dailyCounts.map((day) => day.storyCount)).toEqual(
    Array(30).fill(STORIES_PER_DAY),
  );
  expect(insights).toEqual(
    calculateInsights(createFeed(publishedStories), new Map(), 30, new Date()),
  );
});

test('summaries expire after 30 days', async () => {
  for (const dayIndex of [0, 1, 2, 32]) await syncOnDay(dayIndex);
  expect([...dailySummaries.getRecords().keys()].sort()[0]).toBe('2027-01-03');
});

describe('a three-day gap between syncs', () => {
  beforeEach(async () => {
    await syncOnDay(0);
    await saveWatch({
      id: 'watch',
      term: 'Acme',
      matchType: 'company',
      matchField: 'headline',
      notify: false,
    });
  });

  test('loses no count', async () => {
    await syncOnDay(4);
    expect(getDeviceInsights().storyCount).toBe(5 * STORIES_PER_DAY);
  });

  test('loses no watch match', async () => {
    await syncOnDay(4);
    expect(watchMatches.getRecords().get('watch')).toHaveLength(5 * MATCHES_PER_DAY);
  });

  test('is filled at the next sync if the requests for the missed days fail', async () => {
    services.feedClient.fetchFeed
      .mockImplementationOnce(serveFeed)
      .mockRejectedValueOnce(new Error('status=500'));
    await syncOnDay(4);
    await syncOnDay(5);
    expect(getDeviceInsights().storyCount).toBe(6 * STORIES_PER_DAY);
  });
});
