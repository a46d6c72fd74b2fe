import { describe, expect, test } from 'vitest';

import { createFeed, createStory } from '../../../../test/support/story-factory';
import { parseFeed } from './feed';

describe('parseFeed', () => {
  test('accepts a feed with only the required fields', () => {
    const story = createStory({ publishedAt: '2025-01-05T14:00:00Z' });
    const generatedAt = '2025-01-05T17:00:00Z';
    expect(parseFeed({ stories: [story], generatedAt })).toEqual({
      stories: [{ ...story, scoredAt: generatedAt }],
      generatedAt,
      lastIngestedAt: null,
    });
  });

  test.each([
    ['an unknown category', createStory({ category: 'sports' })],
    ['an invalid date', createStory({ publishedAt: 'yesterday' })],
    ['no source', createStory({ sources: [] })],
    ['a null value', null],
  ])('skips a story with %s and keeps the others', (_, invalidStory) => {
    const feed = parseFeed(createFeed([invalidStory, createStory({ id: 'valid' })]));
    expect(feed.stories.map((story) => story.id)).toEqual(['valid']);
  });

  test('keeps one story per id', () => {
    const story = createStory();
    expect(parseFeed(createFeed([story, story])).stories).toHaveLength(1);
  });

  test('rejects a feed in which every story is invalid', () => {
    expect(() => parseFeed(createFeed([{}, {}]))).toThrow('storyCount=2');
  });

  test('rejects a body that is not a feed', () => {
    expect(() => parseFeed({ error: 'sign in to this network' })).toThrow('stories');
  });
});
