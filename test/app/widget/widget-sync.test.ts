import { screen } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { Linking } from 'react-native';

import { syncFeed } from '../../../apps/mobile/src/features/feed/sync-feed';
import { runBackgroundSync } from '../../../apps/mobile/src/features/notifications/background-sync';
import { buildWidgetContent } from '../../../apps/mobile/src/features/widget/widget-content';
import { createStory } from '../../support/story-factory';
import { createFakeServices } from '../support/fake-services';
import { launchApp, relaunchApp } from '../support/launch-app';
import { resetStores } from '../support/store-registry';
import { pressButton } from '../support/user-actions';

function createRankedStories() {
  return [
    createStory({ headline: 'Fourth', importance: 40 }),
    createStory({ headline: 'Second', importance: 80 }),
    createStory({ headline: 'First', importance: 90 }),
    createStory({ headline: 'Third', importance: 60 }),
  ];
}

function getWidgetRows({ widgetPublisher }) {
  const [snapshot] = widgetPublisher.publishSnapshot.mock.lastCall;
  return buildWidgetContent(snapshot, new Date()).rows;
}

function listWidgetHeadlines(services) {
  return getWidgetRows(services).map((row) => row.headline.prefix);
}

/** Relaunches offline, with `url` supplied by the operating system instead of the test router. */
function relaunchFromLink(url) {
  jest.spyOn(jest.requireMock('expo-linking'), 'getLinkingURL').mockReturnValue(url);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);
  return relaunchApp({ initialUrl: null, isOnline: false });
}

test('a sync publishes the top three headlines', async () => {
  const services = await launchApp({ stories: createRankedStories() });

  expect(listWidgetHeadlines(services)).toEqual(['First', 'Second', 'Third']);
});

test("a headline's link opens its story from a cold start, even offline", async () => {
  const services = await launchApp({ stories: createRankedStories() });

  await relaunchFromLink(getWidgetRows(services)[1].url);

  expect(screen.getByRole('heading', { name: 'Second' })).toBeOnTheScreen();
});

test('clearing the cache empties the widget', async () => {
  const services = await launchApp({ stories: createRankedStories() });

  await pressButton('Settings');
  await pressButton(/^Clear cache/);

  expect(listWidgetHeadlines(services)).toEqual([]);
});

describe('without the app on screen', () => {
  let services;

  beforeEach(async () => {
    jest.useFakeTimers();
    services = createFakeServices({ stories: createRankedStories() });
    await syncFeed(services);
    resetStores();
    jest.setSystemTime(addHours(Date.now(), 3));
  });

  test('a background sync publishes the changed top stories', async () => {
    services.feedClient.setStories([
      ...createRankedStories(),
      createStory({ headline: 'Breaking', importance: 100 }),
    ]);

    await runBackgroundSync(services);

    expect(listWidgetHeadlines(services)).toEqual(['Breaking', 'First', 'Second']);
  });

  test('a failed download keeps the headlines', async () => {
    services.feedClient.fetchFeed.mockRejectedValue(new Error('HTTP 500'));

    await runBackgroundSync(services);

    expect(listWidgetHeadlines(services)).toEqual(['First', 'Second', 'Third']);
  });

  test('a failed widget update does not fail the sync', async () => {
    jest.spyOn(console, 'warn').mockReturnValueOnce();
    services.widgetPublisher.publishSnapshot.mockRejectedValue(new Error('widget unavailable'));

    expect(await syncFeed(services)).toBe('updated');
  });
});
