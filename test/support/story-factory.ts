import type { Feed } from '@dollar-docket/domain/stories/feed';
import type { Story, StorySource } from '@dollar-docket/domain/stories/story';

let storySequence = 0;

/** Returns a valid single-source story with a unique id, published at the current time. */
export function createStory(overrides: Partial<Story> = {}): Story {
  storySequence += 1;
  const id = overrides.id ?? `story-${storySequence}`;
  const url = overrides.url ?? `https://harbor-ledger.example/${id}`;
  const sourceName = overrides.sourceName ?? overrides.sources?.[0]?.name ?? 'Harbor Ledger';
  const publishedAt = overrides.publishedAt ?? new Date().toISOString();
  return {
    id,
    headline: `Preparer sentenced in tax fraud case ${storySequence}`,
    url,
    sourceName,
    sources: [{ name: sourceName, url }],
    publishedAt,
    category: 'tax_customs',
    amountText: null,
    amountUsd: null,
    importance: 50,
    firstSeenAt: publishedAt,
    ...overrides,
  };
}

/** Returns `sourceCount` outlets, named "Outlet 1", "Outlet 2" and so on. */
export function createSources(sourceCount: number): StorySource[] {
  return Array.from({ length: sourceCount }, (_, index) => ({
    name: `Outlet ${index + 1}`,
    url: `https://outlet-${index + 1}.example/article`,
  }));
}

export function createFeed(stories: Story[], overrides: Partial<Feed> = {}): Feed {
  const generatedAt = overrides.generatedAt ?? new Date().toISOString();
  return { stories, generatedAt, lastIngestedAt: generatedAt, ...overrides };
}

export function createStories(storyCount: number, overrides: Partial<Story> = {}): Story[] {
  return Array.from({ length: storyCount }, () => createStory(overrides));
}
