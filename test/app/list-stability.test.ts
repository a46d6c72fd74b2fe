import { createStories } from '../support/story-factory';
import { advanceTime, launchApp, syncStories } from './support/launch-app';
import {
  addWatch,
  enterText,
  listVisibleHeadlines,
  pressButton,
  scrollList,
} from './support/user-actions';

async function openSearchResults() {
  await pressButton('Search');
  await enterText('Search stories', 'fraud');
}

async function openWatchDetails() {
  await addWatch('fraud');
  await pressButton(/^fraud,/);
}

test.each([
  ['search-results', openSearchResults],
  ['watch-list', () => addWatch('fraud')],
  ['watch-matches', openWatchDetails],
])('a sync does not move the rows of the scrolled list %s', async (testId, openList) => {
  const stories = createStories(40);
  const services = await launchApp({ stories });
  await openList();
  await scrollList(testId, 8 * 110);
  const headlinesBeforeSync = listVisibleHeadlines();
  await advanceTime(1000);
  await syncStories(services, [...createStories(15), ...stories]);
  expect(headlinesBeforeSync).not.toHaveLength(0);
  expect(listVisibleHeadlines()).toEqual(headlinesBeforeSync);
});
