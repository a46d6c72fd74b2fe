import { expect } from 'vitest';

import { longPressElement, relaunchOffline } from '../../dev/preview/page-actions';
import { test } from './support/browser-test';
import { fetchFeed, findStoryRow, listRowHeadlines } from './support/feed-queries';

test('a fresh install lists the most important recent stories first', async ({ page, backend }) => {
  const { stories, generatedAt } = await fetchFeed(backend);
  const recentStories = stories.filter(
    (story) => Date.parse(generatedAt) - Date.parse(story.publishedAt) <= 48 * 3_600_000,
  );
  const headlines = await listRowHeadlines(page.getByTestId('feed-list'));
  expect(headlines).toEqual(
    recentStories.slice(0, headlines.length).map((story) => story.headline),
  );
});

test('the brief counts the stories of the last 24 hours', async ({ page, backend }) => {
  const { stories, generatedAt } = await fetchFeed(backend);
  const dayStories = stories.filter(
    (story) => Date.parse(generatedAt) - Date.parse(story.publishedAt) <= 24 * 3_600_000,
  );
  expect(await page.getByTestId('brief').textContent()).toContain(
    `Last 24 hours${dayStories.length} stories`,
  );
});

test('a story from two outlets appears once with "+1 sources"', async ({ page, backend }) => {
  const { stories } = await fetchFeed(backend);
  const rows = await findStoryRow(
    page,
    stories.find((story) => story.sources.length === 2).headline,
  );
  expect(await rows.allTextContents()).toEqual([expect.stringContaining('+1 sources')]);
});

test('"$3.5 million" is highlighted in its row', async ({ page }) => {
  const row = await findStoryRow(page, '$3.5 million');
  const style = await row
    .getByText('$3.5 million', { exact: true })
    .first()
    .evaluate((element) => {
      const { fontWeight, backgroundColor } = getComputedStyle(element);
      return { fontWeight, backgroundColor };
    });
  expect(style).toEqual({ fontWeight: '700', backgroundColor: 'rgb(255, 240, 189)' });
});

test('the Time option lists the newest stories first', async ({ page, backend }) => {
  const { stories } = await fetchFeed(backend);
  const newestStories = stories.sort(
    (left, right) => Date.parse(right.publishedAt) - Date.parse(left.publishedAt),
  );
  await page.getByRole('radio', { name: 'Time' }).click();
  await expect
    .poll(async () => (await listRowHeadlines(page.getByTestId('feed-list'))).slice(0, 3))
    .toEqual(newestStories.slice(0, 3).map((story) => story.headline));
});

test('an offline relaunch shows the cached stories under the offline banner', async ({ page }) => {
  const [topHeadline] = await listRowHeadlines(page.getByTestId('feed-list'));
  await relaunchOffline(page);
  expect(await page.getByRole('alert').textContent()).toMatch(
    /^Offline, showing stories from .*\d:\d\d [AP]M$/,
  );
  await expect.poll(() => listRowHeadlines(page.getByTestId('feed-list'))).toContain(topHeadline);
});

test("a row opens the publisher's page", async ({ page }) => {
  const [topHeadline] = await listRowHeadlines(page.getByTestId('feed-list'));
  const articlePage = page.context().waitForEvent('page');
  await page.getByTestId('story-headline').first().click();
  expect(await (await articlePage).getByRole('heading', { level: 1 }).textContent()).toBe(
    topHeadline,
  );
});

test('a long press opens the actions and not the article', async ({ page }) => {
  await longPressElement(page.getByTestId('story-headline').first());
  await page.getByRole('dialog').getByText('Watch source').click();
  expect(page.context().pages()).toHaveLength(1);
});

test('fewer than 40 rows are mounted while scrolling on a tablet', async ({
  createPage,
  backend,
}) => {
  const page = await createPage({ apiUrl: backend.apiUrl, device: 'portraitTablet' });
  await page.goto('/');
  await page.getByTestId('story-row').first().hover();
  for (let stepIndex = 0; stepIndex < 10; stepIndex++) {
    await page.mouse.wheel(0, 1500);
    expect(await page.getByTestId('story-row').count()).toBeLessThan(40);
  }
});
