import { screen } from '@testing-library/react-native';

import { createSources, createStory } from '../support/story-factory';
import { launchApp, syncStories } from './support/launch-app';
import { enterText, listVisibleHeadlines, pressButton, toggleStar } from './support/user-actions';

const sources = createSources(2);
sources[1].headline = 'Northwind chief charged';
const acmeStory = createStory({ headline: 'Acme settles', sourceName: 'Prairie Post' });
const mergedStory = createStory({ headline: 'Trucking chief charged', sources });
let services;

beforeEach(async () => {
  services = await launchApp({ stories: [acmeStory, mergedStory] });
});

async function enterQuery(query) {
  await pressButton('Search');
  await enterText('Search stories', query);
}

test.each([
  ['a headline', 'ACME', 'Acme settles'],
  ['a source', 'prairie', 'Acme settles'],
  ["another outlet's headline", 'northwind', 'Northwind chief charged'],
])('finds a story by %s', async (_, query, expectedHeadline) => {
  await enterQuery(query);
  expect(listVisibleHeadlines()).toEqual([expectedHeadline]);
});

test('lists a story once if it is both cached and saved', async () => {
  await toggleStar(acmeStory);
  await enterQuery('acme');
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});

test('finds a saved story that has left the feed', async () => {
  await toggleStar(acmeStory);
  await syncStories(services, [mergedStory]);
  await enterQuery('acme');
  expect(listVisibleHeadlines()).toEqual(['Acme settles']);
});

test.each([
  [1, /^Type at least 2 characters/],
  [81, 'Use at most 80 characters.'],
])('a query of %d characters shows the limit', async (length, expectedText) => {
  await enterQuery('a'.repeat(length));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('without results, offers a watch for the query', async () => {
  await enterQuery(' Globex ');
  await pressButton("Create a watch for 'Globex'");
  expect(screen.getByLabelText('Word, name or company')).toHaveDisplayValue('Globex');
});
