import { subHours } from 'date-fns';
import { describe, expect, test } from 'vitest';

import { createStory } from '../../../../test/support/story-factory';
import { buildDigest, rankDigestCandidates } from './digest';

const RANKED_STORIES = [
  createStory({ id: 'merger', category: 'mna', importance: 90, headline: 'Acme buys Northwind' }),
  createStory({ id: 'toll', category: 'scam_alerts', importance: 60, headline: 'Toll text scam' }),
  createStory({ id: 'rates', category: 'rates', importance: 59, headline: 'Mortgage rates fall' }),
  createStory({ id: 'jury', category: 'scam_alerts', importance: 40, headline: 'Jury duty scam' }),
];

function buildTestDigest(overrides) {
  const recipient = { mode: 'all', categories: [], acknowledgedStoryIds: [], ...overrides };
  return buildDigest(RANKED_STORIES, recipient);
}

describe('buildDigest', () => {
  test.each([
    ['all', [], ['merger', 'toll', 'rates']],
    ['all', ['scam_alerts'], ['merger', 'toll', 'rates']],
    ['main', [], ['merger', 'toll']],
    ['categories', ['scam_alerts'], ['toll', 'jury']],
  ])('mode %s with categories %j selects %j', (mode, categories, expectedIds) => {
    const digest = buildTestDigest({ mode, categories });

    expect(digest.stories.map((story) => story.id)).toEqual(expectedIds);
  });

  test.each([
    { mode: 'off' },
    { mode: 'categories', categories: [] },
    { mode: 'main', acknowledgedStoryIds: ['merger', 'toll'] },
  ])('returns null for %j', (recipient) => {
    expect(buildTestDigest(recipient)).toBeNull();
  });

  test('replaces an acknowledged story with the next in rank', () => {
    expect(buildTestDigest({ acknowledgedStoryIds: ['merger'] }).body).toBe(
      '• Toll text scam\n• Mortgage rates fall\n• Jury duty scam',
    );
  });
});

test('rankDigestCandidates orders the last 24 hours by importance', () => {
  const now = new Date('2027-01-07T13:00:00Z');
  const stories = [
    createStory({ id: 'old', importance: 100, publishedAt: subHours(now, 25).toISOString() }),
    createStory({ id: 'minor', importance: 40, publishedAt: subHours(now, 1).toISOString() }),
    createStory({ id: 'major', importance: 80, publishedAt: subHours(now, 24).toISOString() }),
  ];

  expect(rankDigestCandidates(stories, now).map((story) => story.id)).toEqual(['major', 'minor']);
});
