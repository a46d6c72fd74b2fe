import * as insightsModule from '@dollar-docket/domain/insights/calculate-insights';
import { screen } from '@testing-library/react-native';

import { createSources, createStories, createStory } from '../support/story-factory';
import { setStorageFailure, storedValues } from './support/fake-async-storage';
import { launchApp, relaunchApp } from './support/launch-app';
import { listVisibleHeadlines, openTab, pressButton, toggleStar } from './support/user-actions';

const story = createStory();

function createLongSources(sourceCount) {
  return createSources(sourceCount).map((source) => ({
    ...source,
    url: source.url.padEnd(400, 'x'),
  }));
}

test("a cache above Android's 2 MB value limit loads offline", async () => {
  const stories = [
    ...createStories(999, { sources: createLongSources(5) }),
    createStory({ sources: createLongSources(300) }),
  ];
  expect(JSON.stringify(stories).length).toBeGreaterThan(2 * 1024 * 1024);
  await launchApp({ stories });
  await relaunchApp({ isOnline: false });
  expect(screen.getByRole('heading', { name: '1,000 stories' })).toBeOnTheScreen();
});

test('a corrupt feed cache does not affect saved stories', async () => {
  await launchApp({ stories: [story] });
  await toggleStar(story);
  storedValues.set('feed-cache/value', '{"version":1,"data":{"stor');
  await relaunchApp({ isOnline: false, initialUrl: '/saved' });
  expect(listVisibleHeadlines()).toEqual([story.headline]);
});

describe('a launch in which every read fails', () => {
  beforeEach(async () => {
    await launchApp({ stories: [story] });
    await toggleStar(story);
    setStorageFailure((operation) => operation === 'read');
  });

  test('tells the user', async () => {
    await relaunchApp({ isOnline: false });
    expect(screen.getByText(/^Some of your data couldn't be loaded/)).toBeOnTheScreen();
  });

  test('overwrites nothing, even after a sync', async () => {
    const valuesBefore = new Map(storedValues);
    await relaunchApp({ stories: createStories(2) });
    expect(storedValues).toEqual(valuesBefore);
  });
});

test('an unknown link leads to the feed', async () => {
  await launchApp({ stories: [story], initialUrl: '/no/such/page' });
  await pressButton('Go to the feed');
  expect(listVisibleHeadlines()).toEqual([story.headline]);
});

test('a link to a deleted watch says so', async () => {
  await launchApp({ initialUrl: '/watch/unknown' });
  expect(screen.getByText('This watch was deleted.')).toBeOnTheScreen();
});

test('a screen that failed to render recovers through "Try again"', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const insightsSpy = jest.spyOn(insightsModule, 'calculateInsights').mockImplementation(() => {
    throw new Error('simulated render failure');
  });
  await launchApp({ stories: [story] });
  await openTab('Insights');
  insightsSpy.mockRestore();
  consoleSpy.mockRestore();
  await pressButton('Try again');
  expect(screen.getByText('Not enough data yet.')).toBeOnTheScreen();
});
