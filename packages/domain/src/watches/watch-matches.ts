import { z } from 'zod';

import { filterStoriesContaining } from '../stories/folded-story-text';
import { sortByTime } from '../stories/ranking';
import { storySchema, type Story } from '../stories/story';
import { createWatchMatcher, foldWatchTerm } from './match-watch';
import type { Watch, WatchCriteria } from './watch';

export const MAX_WATCH_MATCH_COUNT = 100;

export const watchMatchSchema = z.object({
  story: storySchema,
  /** The time at which this device first saw the story match. */
  matchedAt: z.iso.datetime(),
});

export type WatchMatch = z.infer<typeof watchMatchSchema>;

/**
 * Returns the newest 100 matches among `previousMatches` and `stories`, newest first.
 * A story that matched before keeps its `matchedAt` and takes its content from `stories`.
 */
export function mergeWatchMatches(
  criteria: WatchCriteria,
  previousMatches: readonly WatchMatch[],
  stories: readonly Story[],
  matchedAt: string,
): WatchMatch[] {
  const matchStory = createWatchMatcher(criteria);
  const previousTimes = new Map(previousMatches.map((match) => [match.story.id, match.matchedAt]));
  const candidates = previousMatches
    .map((match) => match.story)
    .concat(filterStoriesContaining(stories, foldWatchTerm(criteria)));
  const storiesById = new Map(candidates.filter(matchStory).map((story) => [story.id, story]));
  return sortByTime([...storiesById.values()])
    .slice(0, MAX_WATCH_MATCH_COUNT)
    .map((story) => ({ story, matchedAt: previousTimes.get(story.id) ?? matchedAt }));
}

export function listUnreadMatches(
  { lastViewedAt }: Pick<Watch, 'lastViewedAt'>,
  matches: readonly WatchMatch[],
): WatchMatch[] {
  const lastViewedTime = Date.parse(lastViewedAt);
  return matches.filter((match) => Date.parse(match.matchedAt) > lastViewedTime);
}
