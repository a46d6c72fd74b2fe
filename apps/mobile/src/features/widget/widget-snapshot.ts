import { buildBrief } from '@dollar-docket/domain/stories/brief';
import { getNewsUpdateTime } from '@dollar-docket/domain/stories/feed-coverage';
import { TOP_STORY_COUNT } from '@dollar-docket/domain/stories/ranking';

import type { WidgetSnapshot } from '../../services/widget-publisher';
import type { CachedFeed } from '../feed/cached-feed';

/** Selects the brief's top stories, and fills up to three with the most important older ones. */
export function buildWidgetSnapshot(feed: CachedFeed | null): WidgetSnapshot {
  if (!feed) return { stories: [], updatedAt: null };
  const { topStories } = buildBrief(feed);
  return {
    stories: [...new Set([...topStories, ...feed.stories])].slice(0, TOP_STORY_COUNT),
    updatedAt: getNewsUpdateTime(feed).toISOString(),
  };
}
