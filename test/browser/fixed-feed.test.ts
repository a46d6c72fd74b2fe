import { expect, onTestFinished } from 'vitest';

import { getButton, openTab } from '../../dev/preview/page-actions';
import { startStubFeedServer } from '../../dev/stub-feed-server';
import { createFeed, createStories, createStory } from '../support/story-factory';
import { test } from './support/browser-test';
import { listRowHeadlines } from './support/feed-queries';

const story = createStory({
  headline: 'Firm pays $3.5 million in tax fraud case',
  amountText: '$3.5 million',
  amountUsd: 3_500_000,
  importance: 62,
});

async function launchWithStubServer(createPage) {
  const feedServer = await startStubFeedServer(createFeed([story, ...createStories(4)]));
  onTestFinished(() => feedServer.close());
  const page = await createPage({ apiUrl: feedServer.url });
  await page.goto('/');
  await page.getByTestId('story-row').first().waitFor();
  return { page, feedServer };
}

test('Insights ranks "$3.5 million" as 3,500,000 dollars', async ({ createPage }) => {
  const { page } = await launchWithStubServer(createPage);
  await openTab(page, 'Insights');
  expect(await getButton(page, `1. 3,500,000 dollars. ${story.headline}`).textContent()).toContain(
    '$3.5M',
  );
});

test.for([
  { type: 'server-error' },
  { type: 'dropped-connection' },
  { type: 'delay', delayMs: 60_000 },
])('the fault $type keeps the cache and shows the failure toast', async (fault, { createPage }) => {
  const { page, feedServer } = await launchWithStubServer(createPage);
  feedServer.setFault(fault);
  await page.clock.setSystemTime(Date.now() + 120_000);
  await page.reload();
  expect(await page.getByRole('alert').textContent()).toBe("Couldn't refresh, try again");
  expect(await listRowHeadlines(page.getByTestId('feed-list'))).toContain(story.headline);
});
