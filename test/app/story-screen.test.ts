import { screen, within } from '@testing-library/react-native';
import { addDays, subHours } from 'date-fns';

import { createSources, createStory } from '../support/story-factory';
import { createFakeServices } from './support/fake-services';
import { launchApp, relaunchApp } from './support/launch-app';
import {
  getStoryRow,
  listVisibleHeadlines,
  pressButton,
  pressElement,
  pressStory,
} from './support/user-actions';

const NOW = new Date(2027, 0, 7, 9, 12);
const sources = createSources(12);
sources[1].headline = 'Testing boss gets 18 years';
const story = createStory({
  headline: 'Lab owner sentenced in $412 million Medicare scheme',
  amountText: '$412 million',
  amountUsd: 412e6,
  importance: 100,
  matchedKeywords: ['Medicare', 'scheme'],
  publishedAt: subHours(NOW, 2).toISOString(),
  sources,
});
const initialUrl = `/story/${story.id}`;

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test.each(['+11 sources', '100'])('pressing %j in a row opens the story screen', async (text) => {
  await launchApp({ stories: [story] });
  await pressElement(getStoryRow(story.headline).getByText(text));
  expect(screen).toHavePathname(initialUrl);
});

describe('opened by a cold deep link', () => {
  let services;
  beforeEach(async () => {
    services = await launchApp({ stories: [story], initialUrl });
  });

  test('shows the story after one sync', () => {
    expect(screen.getByRole('heading', { name: story.headline })).toBeOnTheScreen();
    expect(services.feedClient.fetchFeed).toHaveBeenCalledTimes(1);
  });

  test('leads back to the feed', async () => {
    await pressButton('Back');
    expect(listVisibleHeadlines()).toEqual([story.headline]);
  });

  test('shows the parts of the score', () => {
    expect(screen.getAllByLabelText(/ points$/).map((part) => part.props['aria-label'])).toEqual([
      '12 sources: 74 points',
      'Amount of $100 million or more: 25 points',
      'Published 2 hours ago: 28 points',
    ]);
  });

  test('keeps the parts of a stored copy as they were when it was scored', async () => {
    jest.setSystemTime(addDays(NOW, 7));
    await relaunchApp({ isOnline: false, initialUrl });
    expect(
      screen.getByLabelText('Published 2 hours ago, as of Jan 7, 9:12 AM: 28 points'),
    ).toBeOnTheScreen();
  });

  test('names the keywords behind the category', () => {
    expect(screen.getByText('The headline says “Medicare”, “scheme”')).toBeOnTheScreen();
  });

  test('lists ten outlets, then all of them', async () => {
    expect(screen.getAllByRole('link')).toHaveLength(10);
    await pressButton('Show all 12');
    expect(screen.getAllByRole('link')).toHaveLength(12);
  });

  test("an outlet's row opens that outlet's article", async () => {
    await pressElement(screen.getByText('Testing boss gets 18 years'));
    expect(services.articleBrowser.openUrl).toHaveBeenCalledWith(sources[1].url);
  });

  test('shares the headline and the link with one tap', async () => {
    await pressButton('Share');
    expect(services.systemUi.shareLink).toHaveBeenCalledWith(
      `${story.headline} (Outlet 1)`,
      story.url,
    );
  });
});

test('says that an unknown story is no longer available', async () => {
  await launchApp({ stories: [createStory()], initialUrl });
  expect(screen.getByText('This story is no longer available.')).toBeOnTheScreen();
});

test('offers a retry when the sync for an unknown story fails', async () => {
  const services = createFakeServices();
  services.feedClient.fetchFeed.mockRejectedValue(new Error('status=500'));
  await launchApp({ services, initialUrl });
  services.feedClient.setStories([story]);
  await pressButton('Try again');
  expect(screen.getByRole('heading', { name: story.headline })).toBeOnTheScreen();
});

describe('on a tablet', () => {
  const secondStory = createStory();

  function getPaneHeadline(headline) {
    return within(screen.getByTestId('story-pane')).getByRole('heading', { name: headline });
  }

  test('the pane starts on the top story', async () => {
    await launchApp({ stories: [secondStory, story], windowWidth: 768 });
    expect(getPaneHeadline(story.headline)).toBeOnTheScreen();
  });

  test('a row tap selects its story and opens the article', async () => {
    const { articleBrowser } = await launchApp({
      stories: [secondStory, story],
      windowWidth: 1180,
    });
    await pressStory(secondStory);
    expect(getPaneHeadline(secondStory.headline)).toBeOnTheScreen();
    expect(articleBrowser.openUrl).toHaveBeenCalledWith(secondStory.url);
  });
});
