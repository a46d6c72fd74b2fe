import { isPublishedWithinHours, sortByTime } from './ranking';
import type { Story } from './story';

const RECENT_SECTION_HOURS = 48;

export type SortOrder = 'importance' | 'time';

interface FeedSections {
  recentStories: Story[];
  earlierStories: Story[];
}

/**
 * Splits `rankedStories` (in importance order) at 48 hours before `generatedAt`. A score stops
 * falling after 30 hours, so in a single list old, widely covered stories would stay on top.
 */
export function buildFeedSections(
  rankedStories: readonly Story[],
  sortOrder: SortOrder,
  generatedAt: Date,
): FeedSections {
  const sections: FeedSections = { recentStories: [], earlierStories: [] };
  for (const story of sortOrder === 'time' ? sortByTime(rankedStories) : rankedStories) {
    const isRecent = isPublishedWithinHours(story, RECENT_SECTION_HOURS, generatedAt);
    (isRecent ? sections.recentStories : sections.earlierStories).push(story);
  }
  return sections;
}
