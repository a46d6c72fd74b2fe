import { act, screen } from '@testing-library/react-native';

import { createFeed, createStories } from '../support/story-factory';
import { setStorageFailure } from './support/fake-async-storage';
import { advanceTime, launchApp, relaunchApp } from './support/launch-app';
import {
  clearCacheInSettings,
  listVisibleHeadlines,
  openTab,
  pressButton,
  pressStory,
  toggleStar,
} from './support/user-actions';

const stories = createStories(5);
const [firstStory, secondStory] = stories;
let services;

beforeEach(async () => {
  services = await launchApp({ stories });
});

async function starStories(storiesToStar) {
  for (const story of storiesToStar) {
    await toggleStar(story);
    await advanceTime(100);
  }
}

test('without stars, shows the empty state', async () => {
  await openTab('Saved');
  expect(screen.getByText('Star a story to keep it here.')).toBeOnTheScreen();
});

test('lists the most recently saved story first', async () => {
  await starStories([firstStory, secondStory]);
  await openTab('Saved');
  expect(listVisibleHeadlines()).toEqual([secondStory.headline, firstStory.headline]);
});

test('unstarring removes the story', async () => {
  await starStories([firstStory, secondStory]);
  await openTab('Saved');
  await toggleStar(firstStory);
  expect(listVisibleHeadlines()).toEqual([secondStory.headline]);
});

test('Undo restores an unstarred story at its index', async () => {
  await starStories([firstStory, secondStory]);
  await openTab('Saved');
  await toggleStar(firstStory);
  await pressButton('Undo');
  expect(listVisibleHeadlines()).toEqual([secondStory.headline, firstStory.headline]);
});

test('a saved story opens offline after the cache is cleared', async () => {
  await toggleStar(firstStory);
  act(() => services.networkMonitor.setOnline(false));
  await clearCacheInSettings();
  await relaunchApp({ isOnline: false });
  expect(listVisibleHeadlines()).toEqual([]);
  await openTab('Saved');
  await pressStory(firstStory);
  expect(screen.getByRole('heading', { name: firstStory.headline })).toBeOnTheScreen();
});

test('five stars during a sync survive a relaunch', async () => {
  const sendResponse = services.feedClient.deferResponse();
  await advanceTime(5 * 60_000);
  await starStories(stories);
  sendResponse(createFeed(createStories(1)));
  await advanceTime();
  await relaunchApp({ isOnline: false, initialUrl: '/saved' });
  expect(listVisibleHeadlines()).toEqual(stories.map((story) => story.headline).reverse());
});

test('a failed save is reported and leaves the story unstarred', async () => {
  setStorageFailure((operation) => operation === 'write');
  await toggleStar(firstStory);
  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Unstar')).toBeNull();
});
