import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { CATEGORY_KEYS } from '../categories/category';

export const STORY_RETENTION_DAYS = 30;

/** Returns the earliest `publishedAt` that is accepted, indexed and stored at `now`. */
export function getRetentionCutoff(now: Date): Date {
  return new Date(now.getTime() - STORY_RETENTION_DAYS * millisecondsInDay);
}

const storySourceSchema = z.object({
  name: z.string(),
  url: z.string(),
  /** Present only where the outlet's headline differs from `Story.headline`. */
  headline: z.string().optional(),
});

/** Compiled, because the app validates 1,000 stories before it shows the first screen. */
export const storySchema = z.compile(
  z.object({
    id: z.string().min(1),
    headline: z.string().min(1),
    url: z.string(),
    sourceName: z.string(),
    /** One entry per outlet, including the outlet of the displayed article. */
    sources: z.array(storySourceSchema).min(1),
    publishedAt: z.iso.datetime(),
    category: z.enum(CATEGORY_KEYS),
    matchedKeywords: z.array(z.string()).optional(),
    /** An exact substring of `headline`. */
    amountText: z.string().nullable(),
    amountUsd: z.number().nullable(),
    importance: z.number().min(0).max(100),
    firstSeenAt: z.iso.datetime(),
    /** The time at which `importance` was computed. The app copies it from `generatedAt`. */
    scoredAt: z.iso.datetime().optional(),
  }),
);

export type StorySource = z.infer<typeof storySourceSchema>;
export type Story = z.infer<typeof storySchema>;

/** The fields of a story that do not depend on the current time. */
export type UnscoredStory = Omit<Story, 'importance' | 'scoredAt'>;

/** Returns the displayed headline, followed by every other distinct headline of the outlets. */
export function listStoryHeadlines(story: Pick<Story, 'headline' | 'sources'>): string[] {
  const headlines = new Set([story.headline]);
  for (const source of story.sources) {
    if (source.headline !== undefined) headlines.add(source.headline);
  }
  return [...headlines];
}

/** Returns the stories whose id is not among `excludedStories`. */
export function excludeStories(
  stories: readonly Story[],
  excludedStories: readonly Story[],
): Story[] {
  const excludedIds = new Set(excludedStories.map((story) => story.id));
  return stories.filter((story) => !excludedIds.has(story.id));
}
