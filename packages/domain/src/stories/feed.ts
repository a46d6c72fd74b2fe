import { z } from 'zod';

import { storySchema, type Story } from './story';

export const MAX_FEED_STORY_COUNT = 1000;

/** The body of `GET /feed`. */
export interface Feed {
  stories: Story[];
  generatedAt: string;
  lastIngestedAt: string | null;
}

const feedEnvelopeSchema = z.object({
  stories: z.array(z.unknown()),
  generatedAt: z.iso.datetime(),
  lastIngestedAt: z.iso.datetime().nullable().default(null),
});

/** Returns the valid stories among `values`, once per id, with `scoredAt` set. */
export function parseStories(values: readonly unknown[], scoredAt: string): Story[] {
  const storiesById = new Map<string, Story>();
  for (const value of values) {
    const { data: story } = storySchema.safeParse(value);
    if (story) storiesById.set(story.id, { ...story, scoredAt });
  }
  return [...storiesById.values()];
}

/**
 * Validates a `GET /feed` body and skips its invalid stories.
 * @throws If the envelope is invalid, or if it has stories and none of them is valid.
 */
export function parseFeed(body: unknown): Feed {
  const envelope = feedEnvelopeSchema.parse(body);
  const stories = parseStories(envelope.stories, envelope.generatedAt);
  if (stories.length === 0 && envelope.stories.length > 0) {
    throw new Error(`feed has no valid story: storyCount=${envelope.stories.length}`);
  }
  return { ...envelope, stories };
}
