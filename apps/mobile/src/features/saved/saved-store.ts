import { storySchema, type Story } from '@dollar-docket/domain/stories/story';
import { useMemo } from 'react';
import { z } from 'zod';

import { createPersistedCollection } from '../../storage/persisted-collection';

const savedStorySchema = z.object({
  storyId: z.string(),
  story: storySchema,
  savedAt: z.iso.datetime(),
});

/** Keyed by story id. */
export const savedStories = createPersistedCollection('saved-stories', savedStorySchema);

export function saveStory(story: Story, savedAt: string): Promise<void> {
  return savedStories.update(() => [[story.id, { storyId: story.id, story, savedAt }]]);
}

export function removeSavedStory(storyId: string): Promise<void> {
  return savedStories.update(() => [[storyId, null]]);
}

/** Returns the saved stories, most recently saved first. */
export function useSavedStories(): Story[] {
  const records = savedStories.useRecords((allRecords) => allRecords);
  return useMemo(
    () =>
      [...records.values()]
        .sort((left, right) => Date.parse(right.savedAt) - Date.parse(left.savedAt))
        .map((savedStory) => savedStory.story),
    [records],
  );
}
