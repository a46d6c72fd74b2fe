import { parseFeed } from '@dollar-docket/domain/stories/feed';
import type { Story } from '@dollar-docket/domain/stories/story';

import { createFeed } from '../../support/story-factory';
import { createFakeNotificationServices } from './fake-notification-services';

function createFakeFeedClient(stories: Story[]) {
  const fetchFeed = jest.fn();

  /** Answers later requests with a feed of `nextStories`, generated at the time of the request. */
  function setStories(nextStories: Story[], feedOverrides = {}) {
    fetchFeed.mockImplementation(async () => parseFeed(createFeed(nextStories, feedOverrides)));
  }

  /** Leaves the next request pending, and returns the function that answers it. */
  function deferResponse() {
    let sendResponse;
    fetchFeed.mockReturnValueOnce(new Promise((resolve) => (sendResponse = resolve)));
    return sendResponse;
  }

  setStories(stories);
  return { fetchFeed, setStories, deferResponse };
}

function createFakeNetworkMonitor(isInitiallyOnline: boolean) {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = isInitiallyOnline;
  return {
    isOnline: async () => isOnline,
    addListener(listener: (isOnline: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      for (const listener of listeners) listener(isOnline);
    },
  };
}

export interface FakeServiceOptions {
  stories?: Story[];
  isOnline?: boolean;
}

export function createFakeServices({ stories = [], isOnline = true }: FakeServiceOptions = {}) {
  return {
    ...createFakeNotificationServices(),
    articleBrowser: {
      probeUrl: jest.fn().mockResolvedValue(true),
      openUrl: jest.fn().mockResolvedValue(undefined),
    },
    feedClient: createFakeFeedClient(stories),
    networkMonitor: createFakeNetworkMonitor(isOnline),
    systemUi: {
      confirmAction: jest.fn().mockResolvedValue(true),
      shareLink: jest.fn().mockResolvedValue(undefined),
      setColorScheme: jest.fn(),
    },
    widgetPublisher: { publishSnapshot: jest.fn().mockResolvedValue(undefined) },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
