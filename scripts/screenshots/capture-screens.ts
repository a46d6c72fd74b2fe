import type { Page } from 'playwright-core';

import {
  addWatch,
  fillWatchForm,
  getButton,
  longPressElement,
  openTab,
  relaunchOffline,
  swipeRowOpen,
} from '../../dev/preview/page-actions';

/** Saves the page's current state as the screenshot `name`. */
type CaptureScreen = (name: string) => Promise<void>;

async function scrollContent(page: Page, distance: number): Promise<void> {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, distance);
}

async function captureEmptyStates(page: Page, captureScreen: CaptureScreen): Promise<void> {
  // A handler that never answers keeps the request pending.
  await page.route('**/feed', () => undefined, { times: 1 });
  await page.goto('/');
  await page.getByRole('progressbar').waitFor();
  await captureScreen('feed-loading');
  await page.route('**/feed', (route) => route.abort(), { times: 1 });
  await page.reload();
  await page.getByRole('alert').waitFor();
  await captureScreen('feed-error');
  for (const tab of ['Watches', 'Saved', 'Insights'] as const) {
    await openTab(page, tab);
    await captureScreen(`${tab.toLowerCase()}-empty`);
  }
  await page.goto('/story/unknown');
  await getButton(page, 'Go to the feed').waitFor();
  await captureScreen('story-unavailable');
  await getButton(page, 'Go to the feed').click();
}

async function captureWatches(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await addWatch(page, 'Acme', 'Company');
  await addWatch(page, 'Dana Whitlock', 'Name');
  await fillWatchForm(page, 'tariff');
  await page.getByRole('switch').click();
  await getButton(page, 'Allow').click();
  await captureScreen('watch-form');
  await getButton(page, 'Save watch').click();
  await captureScreen('watches');
  await swipeRowOpen(getButton(page, /^Dana Whitlock/));
  await captureScreen('watches-swipe');
  await getButton(page, /^tariff/).click();
  await captureScreen('watch-detail');
}

async function captureFeed(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/');
  await page.getByTestId('story-row').first().waitFor();
  await captureScreen('feed');
  await scrollContent(page, 330);
  await longPressElement(page.getByTestId('story-headline').first());
  await captureScreen('story-actions');
  await page.getByRole('dialog').getByLabel('React: Surprised').click();
  for (const rowIndex of [0, 1]) {
    await page.getByTestId('story-row').nth(rowIndex).getByLabel('Star', { exact: true }).click();
  }
  await page.getByRole('radio', { name: 'Your wallet' }).click();
  await page.getByRole('checkbox', { name: 'Refunds' }).click();
  await captureScreen('feed-filtered');
  await openTab(page, 'Saved');
  await captureScreen('saved');
  await getButton(page, /show details$/)
    .last()
    .click();
  await captureScreen('story');
  await page.getByRole('heading', { name: 'Why this category' }).scrollIntoViewIfNeeded();
  await captureScreen('story-sources');
}

async function captureInsights(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/insights');
  await captureScreen('insights');
  await page.getByRole('radio', { name: '30 days' }).click();
  await captureScreen('insights-30-days');
  await scrollContent(page, 1150);
  await captureScreen('insights-rankings');
}

async function captureSearch(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/search');
  await page.getByRole('textbox').fill('medicare');
  await captureScreen('search');
  await page.getByRole('textbox').fill('Globex Holdings');
  await captureScreen('search-no-results');
}

async function captureSettings(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await page.goto('/settings');
  await captureScreen('settings');
  await page.getByRole('radio', { name: 'Categories' }).click();
  await page.getByRole('checkbox', { name: 'Scam alerts' }).click();
  await captureScreen('settings-categories');
  await scrollContent(page, 5000);
  await captureScreen('settings-about');
}

/** Uses a fresh install as a reader would, and captures each screen and state. */
export async function captureScreens(page: Page, captureScreen: CaptureScreen): Promise<void> {
  await captureEmptyStates(page, captureScreen);
  await captureWatches(page, captureScreen);
  await captureFeed(page, captureScreen);
  await captureInsights(page, captureScreen);
  await captureSearch(page, captureScreen);
  await captureSettings(page, captureScreen);
  await relaunchOffline(page);
  await captureScreen('feed-offline');
}
