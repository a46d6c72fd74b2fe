import { fireEvent, screen } from '@testing-library/react-native';

import { createStory } from '../support/story-factory';
import { launchApp, relaunchApp, syncStories } from './support/launch-app';
import {
  getStoryRow,
  listVisibleHeadlines,
  longPressStory,
  openTab,
  pressButton,
  pressStory,
  selectOption,
} from './support/user-actions';

const FAILURE_TEXT = 'This article could not be opened.';
const story = createStory();

describe('tapping a row', () => {
  test('opens the article in the in-app browser', async () => {
    const { articleBrowser } = await launchApp({ stories: [story] });
    await pressStory(story);
    expect(articleBrowser.openUrl.mock.calls).toEqual([[story.url]]);
  });

  test.each(['javascript:alert(1)', 'https://', ''])('refuses the link %j', async (url) => {
    const { articleBrowser } = await launchApp({ stories: [{ ...story, url }] });
    await pressStory(story);
    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
    expect(articleBrowser.openUrl).not.toHaveBeenCalled();
  });

  test('reports a link that the browser rejects', async () => {
    const { articleBrowser } = await launchApp({ stories: [story] });
    articleBrowser.openUrl.mockRejectedValue(new Error('no activity handles the URL'));
    await pressStory(story);
    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  });

  test('opens an unreachable host only through "Open anyway"', async () => {
    const { articleBrowser } = await launchApp({ stories: [story] });
    articleBrowser.probeUrl.mockResolvedValue(false);
    await pressStory(story);
    expect(articleBrowser.openUrl).not.toHaveBeenCalled();
    await pressButton('Open anyway');
    expect(articleBrowser.openUrl).toHaveBeenCalledWith(story.url);
  });

  test('offline, opens the story screen, whose article cannot be opened', async () => {
    await launchApp({ stories: [story] });
    await relaunchApp({ isOnline: false });
    await pressStory(story);
    await pressButton('Read on Harbor Ledger');
    expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  });
});

describe('the long-press sheet', () => {
  let services;
  beforeEach(async () => {
    services = await launchApp({ stories: [story] });
    await longPressStory(story);
  });

  test('shares the story', async () => {
    await pressButton('Share');
    expect(services.systemUi.shareLink).toHaveBeenCalledWith(
      expect.stringContaining(story.headline),
      story.url,
    );
  });

  test('sets a reaction that the row still shows after a relaunch', async () => {
    await selectOption('React: Surprised');
    await relaunchApp({ services });
    expect(getStoryRow(story.headline).getByText('😮')).toBeOnTheScreen();
  });

  test('removes a reaction that is chosen again', async () => {
    await selectOption('React: Surprised');
    await longPressStory(story);
    await selectOption('React: Surprised');
    expect(getStoryRow(story.headline).queryByText('😮')).toBeNull();
  });

  test('adds a watch for the source', async () => {
    await pressButton('Watch source, Harbor Ledger');
    await openTab('Watches');
    expect(screen.getByLabelText('Harbor Ledger, Source · 1 story')).toBeOnTheScreen();
  });

  test('rejects a source that is already watched', async () => {
    await pressButton('Watch source, Harbor Ledger');
    await longPressStory(story);
    await pressButton('Watch source, Harbor Ledger');
    expect(screen.getByText('Already watching')).toBeOnTheScreen();
  });

  test('stars a story that a sync has evicted meanwhile', async () => {
    await syncStories(services, [createStory()]);
    await pressButton('Star');
    await openTab('Saved');
    expect(listVisibleHeadlines()).toEqual([story.headline]);
  });
});

test("a screen reader's action opens the sheet", async () => {
  await launchApp({ stories: [story] });
  fireEvent(getStoryRow(story.headline).getByRole('link'), 'accessibilityAction', {
    nativeEvent: { actionName: 'More actions' },
  });
  expect(screen.getByText('Watch source')).toBeOnTheScreen();
});
