import type { Story } from '@dollar-docket/domain/stories/story';
import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { AppState, Dimensions } from 'react-native';

import { AppProviders } from '../../../apps/mobile/src/app-providers';
import { createFakeServices, type FakeServiceOptions, type FakeServices } from './fake-services';
import { resetStores } from './store-registry';

const PHONE_WIDTH = 393;
const SYNC_INTERVAL_MS = 5 * 60_000;

interface LaunchOptions extends FakeServiceOptions {
  services?: FakeServices;
  /** The deep link that starts the app. */
  initialUrl?: string;
  windowWidth?: number;
  fontScale?: number;
}

const appStateListeners = new Set<(appState: 'active') => void>();

/** Advances the fake clock, and runs the timers, promises and renders that become due. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real routes with fake services and fake timers, and waits for the first sync. */
export async function launchApp(options: LaunchOptions = {}) {
  const {
    services = createFakeServices(options),
    initialUrl,
    windowWidth = PHONE_WIDTH,
    fontScale = 1,
  } = options;
  Dimensions.set({ window: { width: windowWidth, height: 852, scale: 3, fontScale } });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  renderRouter('apps/mobile/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
  });
  // The first step loads the stores and mounts the routes, whose effects run in the second.
  await advanceTime();
  await advanceTime();
  return services;
}

/** Ends the app's process and launches it again on the same storage. */
export async function relaunchApp(options: LaunchOptions = {}) {
  screen.unmount();
  resetStores();
  return launchApp(options);
}

export async function returnToForeground() {
  act(() => appStateListeners.forEach((listener) => listener('active')));
  await advanceTime();
}

/** Makes the server answer with `stories`, and waits for the next periodic sync. */
export async function syncStories(services: FakeServices, stories: Story[]) {
  services.feedClient.setStories(stories);
  await advanceTime(SYNC_INTERVAL_MS);
}
