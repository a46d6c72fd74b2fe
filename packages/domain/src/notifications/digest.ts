import type { DeviceRegistration } from '../devices/device-api';
import { isMainStory } from '../stories/importance';
import {
  isPublishedWithinHours,
  sortByImportance,
  TOP_STORY_COUNT,
  TOP_STORY_WINDOW_HOURS,
} from '../stories/ranking';
import type { Story } from '../stories/story';
import { formatMessageBody } from './message-body';

export interface DigestRecipient extends Pick<DeviceRegistration, 'mode' | 'categories'> {
  /** The stories of the digests that the device acknowledged. */
  acknowledgedStoryIds: readonly string[];
}

export interface Digest {
  body: string;
  stories: Story[];
}

/** Returns the stories of the 24 hours before `now`, most important first. */
export function rankDigestCandidates(stories: readonly Story[], now: Date): Story[] {
  return sortByImportance(
    stories.filter((story) => isPublishedWithinHours(story, TOP_STORY_WINDOW_HOURS, now)),
  );
}

function matchesMode(story: Story, { mode, categories }: DigestRecipient): boolean {
  switch (mode) {
    case 'off':
      return false;
    case 'all':
      return true;
    case 'main':
      return isMainStory(story);
    case 'categories':
      return categories.includes(story.category);
  }
}

/** Returns the first three `rankedStories` that are new to `recipient` and match its mode. */
export function buildDigest(
  rankedStories: readonly Story[],
  recipient: DigestRecipient,
): Digest | null {
  const stories: Story[] = [];
  for (const story of rankedStories) {
    if (matchesMode(story, recipient) && !recipient.acknowledgedStoryIds.includes(story.id)) {
      stories.push(story);
      if (stories.length === TOP_STORY_COUNT) break;
    }
  }
  if (stories.length === 0) return null;
  return { body: formatMessageBody(stories.map((story) => story.headline)), stories };
}
