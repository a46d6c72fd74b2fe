import { describe, expect } from 'vitest';

import {
  addWatch,
  getButton,
  openTab,
  relaunchOffline,
  swipeRowOpen,
} from '../../dev/preview/page-actions';
import { test } from './support/browser-test';
import { fetchFeed, listRowHeadlines } from './support/feed-queries';

describe('a watch for "Acme"', () => {
  test.beforeEach(({ page }) => addWatch(page, 'Acme'));

  test('tags its matches in the feed', async ({ page }) => {
    await openTab(page, 'Feed');
    const row = page.getByTestId('feed-list').getByRole('link', { name: /^Acme/ }).first();
    expect(await row.getByTestId('watch-tag').textContent()).toContain('Acme');
  });

  test('lists its newest match first on the detail screen', async ({ page, backend }) => {
    const [newestMatch] = (await fetchFeed(backend)).stories
      .filter((story) => /\bAcme\b/.test(story.headline))
      .sort((left, right) => Date.parse(right.publishedAt) - Date.parse(left.publishedAt));
    await getButton(page, /^Acme, Word/).click();
    expect((await listRowHeadlines(page.getByTestId('watch-matches')))[0]).toBe(
      newestMatch.headline,
    );
  });

  test('makes "acme" a duplicate', async ({ page }) => {
    await addWatch(page, 'acme');
    expect(await page.getByRole('alert').textContent()).toBe('Already watching');
  });

  test('is deleted with a swipe', async ({ page }) => {
    page.on('dialog', (dialog) => dialog.accept());
    await swipeRowOpen(getButton(page, /^Acme, Word/));
    await getButton(page, 'Delete').click();
    await expect
      .poll(() => page.getByText('Add a word, name or company to follow.').isVisible())
      .toBe(true);
  });
});

test('a starred story opens offline after the cache is cleared', async ({ page }) => {
  const [headline] = await listRowHeadlines(page.getByTestId('feed-list'));
  await getButton(page, 'Star').first().click();
  page.on('dialog', (dialog) => dialog.accept());
  await getButton(page, 'Settings').click();
  await getButton(page, /^Clear cache/).click();
  await page.getByText('Cache cleared').waitFor();
  await relaunchOffline(page, '/saved');
  await page.getByTestId('saved-list').getByTestId('story-headline').click();
  await expect.poll(() => page.getByRole('heading', { name: headline }).isVisible()).toBe(true);
});

test('Insights on a fresh install that is offline has not enough data', async ({
  createPage,
  backend,
}) => {
  const page = await createPage({ apiUrl: backend.apiUrl });
  await relaunchOffline(page);
  await openTab(page, 'Insights');
  await expect.poll(() => page.getByText('Not enough data yet.').isVisible()).toBe(true);
});

test("a widget's link opens its story on a cold start", async ({ createPage, backend }) => {
  const [story] = (await fetchFeed(backend)).stories;
  const page = await createPage({ apiUrl: backend.apiUrl });
  await page.goto(`/story/${story.id}`);
  await expect
    .poll(() => page.getByRole('heading', { name: story.headline }).isVisible())
    .toBe(true);
});
