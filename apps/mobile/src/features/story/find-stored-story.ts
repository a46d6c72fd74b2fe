import type { Story } from '@dollar-docket/domain/stories/story';

import { getFeed } from '../feed/feed-store';
import { dailySummaries } from '../insights/summary-store';
import { notifiedStories } from '../notifications/notified-stories';
import { savedStories } from '../saved/saved-store';
import { watchMatches } from '../watches/watch-store';

/** Searches every store that holds stories, starting with the feed, whose copy is the newest. */
export function findStoredStory(storyId: string): Story | undefined {
  return [
    ...(getFeed()?.stories ?? []),
    ...[...watchMatches.getRecords().values()].flat().map((match) => match.story),
    ...notifiedStories.getValue(),
    ...[...savedStories.getRecords().values()].map((savedStory) => savedStory.story),
    ...[...dailySummaries.getRecords().values()].flatMap((summary) =>
      summary.largestAmountStories.concat(summary.mostCoveredStories),
    ),
  ].find((story) => story.id === storyId);
}
