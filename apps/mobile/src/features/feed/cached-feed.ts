import { storySchema } from '@dollar-docket/domain/stories/story';
import { z } from 'zod';

export const cachedFeedSchema = z.object({
  /** In importance order. */
  stories: z.array(storySchema),
  generatedAt: z.iso.datetime(),
  lastIngestedAt: z.iso.datetime().nullable(),
  /** The time of the last successful sync, by the device's clock. */
  fetchedAt: z.iso.datetime(),
});

export type CachedFeed = z.infer<typeof cachedFeedSchema>;
