import type { PushMessage } from '@dollar-docket/domain/devices/device-api';
import { TOP_STORY_COUNT } from '@dollar-docket/domain/stories/ranking';
import { storySchema } from '@dollar-docket/domain/stories/story';
import { z } from 'zod';

import { createPersistedValue } from '../../storage/persisted-value';
import { recordWatchMatches } from '../watches/watch-store';

const MAX_NOTIFIED_STORY_COUNT = 100;

/** The stories that recent notifications name, newest first, so a tap opens one without a sync. */
export const notifiedStories = createPersistedValue('notified-stories', z.array(storySchema), []);

export async function storeMessageStories({ stories }: PushMessage): Promise<void> {
  await recordWatchMatches(stories);
  await notifiedStories.update((previousStories) =>
    [...stories.slice(0, TOP_STORY_COUNT), ...previousStories].slice(0, MAX_NOTIFIED_STORY_COUNT),
  );
}
