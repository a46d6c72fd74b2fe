import { CATEGORIES } from '@dollar-docket/domain/categories/category';
import { isMainStory } from '@dollar-docket/domain/stories/importance';
import type { Story } from '@dollar-docket/domain/stories/story';
import type { Watch } from '@dollar-docket/domain/watches/watch';

import { formatCount } from '../../format/format-number';
import { formatRelativeTime } from '../../format/format-time';
import type { DisplayedArticle } from './displayed-article';
import { REACTION_LABELS, type ReactionEmoji } from './reaction-store';

interface StoryRowContent {
  story: Story;
  article: DisplayedArticle;
  watches: readonly Watch[];
  reaction: ReactionEmoji | undefined;
  isSaved: boolean;
  isUnread: boolean;
}

/** Returns everything that a row shows as one label for screen readers. */
export function describeStoryRow(content: StoryRowContent, now: Date): string {
  const { story, article, watches, reaction, isSaved, isUnread } = content;
  const otherSourceCount = story.sources.length - 1;
  return [
    article.headline,
    otherSourceCount > 0
      ? `${article.sourceName} and ${formatCount(otherSourceCount, 'more source')}`
      : article.sourceName,
    formatRelativeTime(story.publishedAt, now, 'long'),
    CATEGORIES[story.category].label,
    `Importance ${story.importance}`,
    isMainStory(story) && 'Main story',
    ...watches.map((watch) => `Watching ${watch.term}`),
    isUnread && 'New',
    isSaved && 'Starred',
    reaction && `Your reaction: ${REACTION_LABELS[reaction]}`,
  ]
    .filter(Boolean)
    .join('. ');
}
