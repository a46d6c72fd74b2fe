import type { CategoryKey } from '../categories/category';
import { countStoriesByCategory } from './category-filter';
import type { Feed } from './feed';
import { getNewsUpdateTime, isNewsStale } from './feed-coverage';
import { isPublishedWithinHours, TOP_STORY_COUNT, TOP_STORY_WINDOW_HOURS } from './ranking';
import type { Story } from './story';

interface Brief {
  storyCount: number;
  topStories: Story[];
  busiestCategory: { category: CategoryKey; storyCount: number } | undefined;
}

/**
 * Summarizes the last 24 hours of `feed`, whose stories must be in importance order. If its news
 * is stale, the period ends at the last update, so that an outage is not shown as a day without
 * news. Among equally busy categories, the one with the most important story wins.
 */
export function buildBrief(feed: Feed): Brief {
  const generatedAt = new Date(feed.generatedAt);
  const periodEnd = isNewsStale(feed, generatedAt) ? getNewsUpdateTime(feed) : generatedAt;
  const stories = feed.stories.filter((story) =>
    isPublishedWithinHours(story, TOP_STORY_WINDOW_HOURS, periodEnd),
  );
  const [busiestCategory] = [...countStoriesByCategory(stories)]
    .map(([category, storyCount]) => ({ category, storyCount }))
    .sort((left, right) => right.storyCount - left.storyCount);
  return {
    storyCount: stories.length,
    topStories: stories.slice(0, TOP_STORY_COUNT),
    busiestCategory,
  };
}
