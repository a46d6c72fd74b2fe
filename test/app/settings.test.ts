import { screen } from '@testing-library/react-native';

import { DARK_COLORS } from '../../apps/mobile/src/ui/theme/colors';
import { createStory } from '../support/story-factory';
import { storedValues } from './support/fake-async-storage';
import { launchApp, relaunchApp, syncStories } from './support/launch-app';
import {
  addWatch,
  clearCacheInSettings,
  listVisibleHeadlines,
  openTab,
  pressButton,
  pressElement,
  selectOption,
  toggleStar,
} from './support/user-actions';

const initialUrl = '/settings';
const story = createStory({ headline: 'Acme settles' });

function listStoredCollections() {
  return new Set([...storedValues.keys()].map((key) => key.split('/')[0]));
}

test('the dark theme applies after a relaunch', async () => {
  await launchApp({ initialUrl });
  await selectOption('Dark');
  await relaunchApp({ initialUrl });
  expect(screen.getByText('Settings')).toHaveStyle({ color: DARK_COLORS.textPrimary });
});

test('the theme also applies to system dialogs', async () => {
  const { systemUi } = await launchApp({ initialUrl });
  await selectOption('Dark');
  expect(systemUi.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test("the aggregator's credit opens its site", async () => {
  const { articleBrowser } = await launchApp({ initialUrl });
  await pressElement(screen.getByText('The GDELT Project'));
  expect(articleBrowser.openUrl).toHaveBeenCalledWith('https://www.gdeltproject.org/');
});

describe('clear cache', () => {
  test('removes the feed and its history, and nothing else', async () => {
    const services = await launchApp({ stories: [story] });
    await toggleStar(story);
    await addWatch('Acme');
    await syncStories(services, [createStory()]);
    await openTab('Feed');
    await pressButton('Settings');
    const collectionsBefore = [...listStoredCollections()];
    await pressButton(/^Clear cache/);
    const removedCollections = collectionsBefore.filter(
      (name) => !listStoredCollections().has(name),
    );
    expect(removedCollections.sort()).toEqual(['daily-summaries', 'feed-cache', 'missed-dates']);
  });

  test('resets the 60-second limit, so the feed reloads on return', async () => {
    const { feedClient } = await launchApp({ stories: [story] });
    feedClient.setStories([createStory({ headline: 'Reloaded' })]);
    await clearCacheInSettings();
    expect(listVisibleHeadlines()).toEqual(['Reloaded']);
  });

  test('does nothing when the user cancels', async () => {
    const { systemUi } = await launchApp({ stories: [story], initialUrl });
    systemUi.confirmAction.mockResolvedValue(false);
    await pressButton(/^Clear cache/);
    expect(screen.getByText('1 story downloaded')).toBeOnTheScreen();
  });
});
