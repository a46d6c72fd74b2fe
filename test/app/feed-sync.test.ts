import { act, screen } from '@testing-library/react-native';

import { createFeed, createStories, createStory } from '../support/story-factory';
import { setStorageFailure } from './support/fake-async-storage';
import { createFakeServices } from './support/fake-services';
import {
  advanceTime,
  launchApp,
  relaunchApp,
  returnToForeground,
  syncStories,
} from './support/launch-app';
import {
  listVisibleHeadlines,
  pressButton,
  pullToRefresh,
  scrollList,
} from './support/user-actions';

const EMPTY_FEED_TEXT = 'No stories yet. Connect to load the feed.';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 7, 9, 12) }));

function launchWithCache() {
  return launchApp({ stories: [createStory({ headline: 'Cached' })] });
}

function launchWithFailingServer() {
  const services = createFakeServices();
  services.feedClient.fetchFeed.mockRejectedValue(new Error('status=500'));
  return launchApp({ services });
}

describe('launch', () => {
  test('shows skeleton rows during the first download', async () => {
    const services = createFakeServices();
    const sendResponse = services.feedClient.deferResponse();
    await launchApp({ services });
    expect(screen.getByLabelText('Loading stories')).toBeOnTheScreen();
    await act(async () => sendResponse(createFeed([])));
  });

  test('shows the cache before the server answers', async () => {
    const services = await launchWithCache();
    await advanceTime(61_000);
    const sendResponse = services.feedClient.deferResponse();
    await relaunchApp({ services });
    expect(listVisibleHeadlines()).toEqual(['Cached']);
    await act(async () => sendResponse(createFeed([])));
  });

  test('offline, shows the cache under a banner with its time', async () => {
    await launchWithCache();
    await advanceTime(120_000);
    await relaunchApp({ isOnline: false });
    expect(listVisibleHeadlines()).toEqual(['Cached']);
    expect(screen.getByText('Offline, showing stories from 9:12 AM')).toBeOnTheScreen();
  });

  test('offline without a cache, shows the empty state', async () => {
    await launchApp({ isOnline: false });
    expect(screen.getByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
  });

  test('with a failing server and no cache, shows the empty state', async () => {
    await launchWithFailingServer();
    expect(screen.getByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
  });
});

describe('automatic sync', () => {
  test('runs every five minutes', async () => {
    const { feedClient } = await launchWithCache();
    await advanceTime(10 * 60_000);
    expect(feedClient.fetchFeed).toHaveBeenCalledTimes(3);
  });

  test.each([
    [59_000, 1],
    [60_000, 2],
  ])(
    'a return to the foreground after %d ms makes %d requests in total',
    async (elapsedMs, expected) => {
      const { feedClient } = await launchWithCache();
      await advanceTime(elapsedMs);
      await returnToForeground();
      expect(feedClient.fetchFeed).toHaveBeenCalledTimes(expected);
    },
  );

  test('runs on reconnecting', async () => {
    const { networkMonitor } = await launchApp({
      stories: [createStory({ headline: 'Downloaded' })],
      isOnline: false,
    });
    act(() => networkMonitor.setOnline(true));
    await advanceTime();
    expect(listVisibleHeadlines()).toEqual(['Downloaded']);
  });

  test('ignores a network event that does not change connectivity', async () => {
    const { feedClient, networkMonitor } = await launchWithCache();
    await advanceTime(61_000);
    act(() => networkMonitor.setOnline(true));
    await advanceTime();
    expect(feedClient.fetchFeed).toHaveBeenCalledTimes(1);
  });

  test('counts a failed attempt toward the 60-second limit', async () => {
    const { feedClient } = await launchWithFailingServer();
    await returnToForeground();
    expect(feedClient.fetchFeed).toHaveBeenCalledTimes(1);
  });

  test('is not blocked after the device clock is set back', async () => {
    const { feedClient } = await launchWithCache();
    jest.setSystemTime(new Date(2027, 0, 1));
    await returnToForeground();
    expect(feedClient.fetchFeed).toHaveBeenCalledTimes(2);
  });
});

describe('pull to refresh', () => {
  test('within 60 seconds of a sync, says "Up to date" without a request', async () => {
    const { feedClient } = await launchWithCache();
    await pullToRefresh();
    expect(screen.getByText('Up to date')).toBeOnTheScreen();
    expect(feedClient.fetchFeed).toHaveBeenCalledTimes(1);
  });

  test('retries at once after a failure', async () => {
    const { feedClient } = await launchWithFailingServer();
    feedClient.setStories([createStory({ headline: 'Downloaded' })]);
    await pullToRefresh();
    expect(listVisibleHeadlines()).toEqual(['Downloaded']);
  });

  test('keeps the cache and shows a toast when the server fails', async () => {
    const { feedClient } = await launchWithCache();
    feedClient.fetchFeed.mockRejectedValue(new Error('status=500'));
    await advanceTime(60_000);
    await pullToRefresh();
    expect(screen.getByText("Couldn't refresh, try again")).toBeOnTheScreen();
    expect(listVisibleHeadlines()).toEqual(['Cached']);
  });
});

describe('a sync that adds 15 stories while the reader is at row 40', () => {
  let headlinesBeforeSync;
  let newStories;

  beforeEach(async () => {
    const stories = createStories(80);
    const services = await launchApp({ stories });
    await scrollList('feed-list', 40 * 110);
    headlinesBeforeSync = listVisibleHeadlines();
    newStories = createStories(15, { importance: 99 });
    await syncStories(services, [...newStories, ...stories]);
  });

  test('does not move the visible rows', () => {
    expect(headlinesBeforeSync).not.toHaveLength(0);
    expect(listVisibleHeadlines()).toEqual(headlinesBeforeSync);
  });

  test('is applied by the "15 new stories" button', async () => {
    await pressButton('15 new stories');
    expect(screen.getByRole('heading', { name: '95 stories' })).toBeOnTheScreen();
  });
});

test('says when the news was last updated if that was over two hours ago', async () => {
  const services = createFakeServices();
  services.feedClient.setStories([createStory()], {
    lastIngestedAt: new Date(2027, 0, 6, 3, 5).toISOString(),
  });
  await launchApp({ services });
  expect(screen.getByText('News last updated Jan 6, 3:05 AM')).toBeOnTheScreen();
});

test('shows a downloaded feed that cannot be stored, and reports the failed save', async () => {
  setStorageFailure((operation) => operation === 'write');
  await launchApp({ stories: [createStory({ headline: 'Downloaded' })] });
  expect(listVisibleHeadlines()).toEqual(['Downloaded']);
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
});
