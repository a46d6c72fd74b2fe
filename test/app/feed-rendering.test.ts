import { screen } from '@testing-library/react-native';

import { getDisplayedArticle } from '../../apps/mobile/src/features/story/displayed-article';
import { createStories, createStory } from '../support/story-factory';
import { launchApp } from './support/launch-app';
import { scrollList, toggleStar } from './support/user-actions';

// Every render of a row calls getDisplayedArticle once, which makes its calls a render log.
jest.mock('../../apps/mobile/src/features/story/displayed-article', () => {
  const actual = jest.requireActual('../../apps/mobile/src/features/story/displayed-article');
  return { getDisplayedArticle: jest.fn(actual.getDisplayedArticle) };
});

const topStory = createStory({ importance: 100 });

beforeEach(() => launchApp({ stories: [topStory, ...createStories(999)] }));

test('fewer than 40 of 1,000 rows are mounted after scrolling', async () => {
  for (const scrollOffset of [2_000, 50_000, 100_000]) await scrollList('feed-list', scrollOffset);
  expect(screen.getAllByTestId('story-row', { includeHiddenElements: true }).length).toBeLessThan(
    40,
  );
});

test('starring a story renders only its row again', async () => {
  getDisplayedArticle.mockClear();
  await toggleStar(topStory);
  expect(getDisplayedArticle.mock.calls.map(([story]) => story.id)).toEqual([topStory.id]);
});
