import { screen, within } from '@testing-library/react-native';
import { subHours } from 'date-fns';

import { LIGHT_COLORS } from '../../apps/mobile/src/ui/theme/colors';
import { createSources, createStory } from '../support/story-factory';
import { advanceTime, launchApp } from './support/launch-app';
import {
  getStoryRow,
  listVisibleHeadlines,
  pressButton,
  pressElement,
  selectOption,
} from './support/user-actions';

function createAgedStory(ageHours: number, overrides = {}) {
  return createStory({ publishedAt: subHours(Date.now(), ageHours).toISOString(), ...overrides });
}

function createRankedStories() {
  return [
    createAgedStory(1, { headline: 'Newest', importance: 49, category: 'scam_alerts' }),
    createAgedStory(5, { headline: 'Most important', importance: 90, category: 'healthcare' }),
    createAgedStory(3, { headline: 'Middle', importance: 60, category: 'scam_alerts' }),
    createAgedStory(30, { headline: 'Yesterday', importance: 20, category: 'rates' }),
  ];
}

describe('order', () => {
  test('a fresh install lists stories by importance', async () => {
    await launchApp({ stories: createRankedStories() });
    expect(listVisibleHeadlines()).toEqual(['Most important', 'Middle', 'Newest', 'Yesterday']);
  });

  test('the Time option lists the newest story first', async () => {
    await launchApp({ stories: createRankedStories() });
    await selectOption('Time');
    expect(listVisibleHeadlines()).toEqual(['Newest', 'Middle', 'Most important', 'Yesterday']);
  });

  test('a story older than 48 hours follows recent ones under Earlier, whatever its score', async () => {
    await launchApp({
      stories: [
        createAgedStory(49, { headline: 'Old', importance: 100 }),
        createAgedStory(47, { headline: 'Recent', importance: 20 }),
      ],
    });
    expect(listVisibleHeadlines()).toEqual(['Recent', 'Old']);
    expect(screen.getByRole('heading', { name: 'Earlier' })).toBeOnTheScreen();
  });
});

describe('brief', () => {
  test('counts the stories of the last 24 hours', async () => {
    await launchApp({ stories: createRankedStories() });
    expect(within(screen.getByTestId('brief')).getByText('3 stories')).toBeOnTheScreen();
  });

  test('a top headline opens its story', async () => {
    const stories = createRankedStories();
    await launchApp({ stories });
    await pressButton('Top story 1: Most important');
    expect(screen).toHavePathname(`/story/${stories[1].id}`);
  });

  test('the busiest category filters the feed', async () => {
    await launchApp({ stories: createRankedStories() });
    await pressButton('Busiest category: Scam alerts, 2 stories');
    expect(listVisibleHeadlines()).toEqual(['Middle', 'Newest']);
  });
});

describe('category filter', () => {
  beforeEach(() => launchApp({ stories: createRankedStories() }));

  test('a group keeps only its stories', async () => {
    await selectOption('Your wallet');
    expect(listVisibleHeadlines()).toEqual(['Middle', 'Newest', 'Yesterday']);
  });

  test('a group shows only its chips', async () => {
    await selectOption('Big money');
    expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  });

  test('a chip keeps only its category', async () => {
    await pressElement(screen.getByRole('checkbox', { name: 'Rates & your money, 1 story' }));
    expect(listVisibleHeadlines()).toEqual(['Yesterday']);
  });

  test('an empty category has a button that clears the filter', async () => {
    await pressElement(screen.getByRole('checkbox', { name: 'Crypto fraud, 0 stories' }));
    await pressButton('Show all stories');
    expect(listVisibleHeadlines()).toHaveLength(4);
  });
});

describe('row', () => {
  const headline = 'Firm pays $3.5 million in tax fraud case';
  const storyFields = {
    headline,
    amountText: '$3.5 million',
    amountUsd: 3_500_000,
    importance: 75,
    sources: createSources(2),
  };

  test('a story from two outlets appears once with "+1 sources"', async () => {
    await launchApp({ stories: [createStory(storyFields)] });
    expect(listVisibleHeadlines()).toEqual([headline]);
    expect(getStoryRow(headline).getByText('+1 sources')).toBeOnTheScreen();
  });

  test('a story from one outlet shows no source count', async () => {
    await launchApp({ stories: [createStory({ headline })] });
    expect(getStoryRow(headline).queryByText(/sources/)).toBeNull();
  });

  test('highlights the amount in bold accent', async () => {
    await launchApp({ stories: [createStory(storyFields)] });
    expect(getStoryRow(headline).getByText('$3.5 million')).toHaveStyle({
      fontWeight: '700',
      color: LIGHT_COLORS.amountText,
      backgroundColor: LIGHT_COLORS.amountBackground,
    });
  });

  test('its relative time advances while the app is open', async () => {
    await launchApp({ stories: [createAgedStory(0.5, { headline })] });
    await advanceTime(2 * 60_000);
    expect(getStoryRow(headline).getByText('32m ago')).toBeOnTheScreen();
  });

  test('has one complete accessibility label', async () => {
    await launchApp({ stories: [createAgedStory(2, storyFields)] });
    expect(getStoryRow(headline).getByRole('link')).toHaveAccessibleName(
      `${headline}. Outlet 1 and 1 more source. 2 hours ago. Tax & customs fraud. Importance 75. Main story`,
    );
  });
});
