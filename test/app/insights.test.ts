import { screen } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import { createStories, createStory } from '../support/story-factory';
import { launchApp } from './support/launch-app';
import { listVisibleHeadlines, pressButton, selectOption } from './support/user-actions';

const NOW = new Date(2027, 0, 7, 12);
const initialUrl = '/insights';

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('a fresh install that is offline shows "Not enough data yet."', async () => {
  await launchApp({ isOnline: false, initialUrl });
  expect(screen.getByText('Not enough data yet.')).toBeOnTheScreen();
});

test.each([
  [4, 'Not enough data yet.'],
  [5, 'Stories per day'],
])('%d stories in range show %j', async (storyCount, expectedHeading) => {
  await launchApp({ stories: createStories(storyCount), initialUrl });
  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

describe('with six stories this week and three before it', () => {
  const amountStory = createStory({
    headline: 'Firm pays $3.5 million in refunds',
    amountText: '$3.5 million',
    amountUsd: 3_500_000,
    category: 'refunds',
    sourceName: 'Prairie Post',
    publishedAt: subDays(NOW, 1).toISOString(),
  });

  beforeEach(() => {
    const olderStories = createStories(3, { publishedAt: subDays(NOW, 10).toISOString() });
    return launchApp({ stories: [amountStory, ...createStories(5), ...olderStories], initialUrl });
  });

  test('shows the five panels', () => {
    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Insights',
      'Stories per day',
      'By category',
      'Largest amounts',
      'Most covered',
      'Top sources',
    ]);
  });

  test('shows the disclaimer', () => {
    expect(screen.getByText(/not a finding about any person named/)).toBeOnTheScreen();
  });

  test.each([
    ['7 days', '6 stories, Jan 1 – Jan 7'],
    ['30 days', '9 stories, Dec 28 – Jan 7'],
  ])('%s states its total and the period with data', async (range, expectedLabel) => {
    await selectOption(range);
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('a selected bar shows its date and count', async () => {
    await selectOption('Wed, Jan 6: 1 story');
    expect(screen.getByText('Wed, Jan 6: 1 story')).toBeOnTheScreen();
  });

  test('an amount of 3,500,000 is ranked and opens its story', async () => {
    await pressButton(`1. 3,500,000 dollars. ${amountStory.headline}`);
    expect(screen).toHavePathname(`/story/${amountStory.id}`);
  });

  test('a category filters the feed', async () => {
    await pressButton('Refunds & settlements, 1 story');
    expect(screen).toHavePathname('/');
    expect(listVisibleHeadlines()).toEqual([amountStory.headline]);
  });

  test('a source opens Search with its stories', async () => {
    await pressButton('Prairie Post, 1 story');
    expect(screen).toHavePathname('/search');
    expect(listVisibleHeadlines()).toEqual([amountStory.headline]);
  });
});
