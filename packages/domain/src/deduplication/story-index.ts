import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Article } from '../articles/article';
import { normalizeHeadline } from '../headlines/normalize-headline';
import { STORY_RETENTION_DAYS } from '../stories/story';
import { calculateJaccardSimilarity } from './jaccard-similarity';

const MERGE_WINDOW_MS = 48 * millisecondsInHour;
const MIN_JACCARD_SIMILARITY = 0.8;

export interface StoryAssignment {
  storyId: string;
  /** `added` and `corrected` require `article` to be stored; `unchanged` requires nothing. */
  status: 'added' | 'corrected' | 'unchanged';
  /** The indexed article. A correction keeps the original `publishedAt` and `firstSeenAt`. */
  article: Article;
}

interface IndexedStory {
  id: string;
  publishedTime: number;
  members: IndexedArticle[];
}

interface IndexedArticle {
  article: Article;
  tokens: Set<string>;
  story: IndexedStory;
}

function tokenizeHeadline(headline: string): Set<string> {
  return new Set(normalizeHeadline(headline).split(' '));
}

/** Groups articles into stories, one article at a time. */
export class StoryIndex {
  private readonly storiesById = new Map<string, IndexedStory>();
  private readonly articlesByUrl = new Map<string, IndexedArticle>();

  constructor(private readonly hashText: (text: string) => string) {}

  assignArticleToStory(article: Article): StoryAssignment {
    const existing = this.articlesByUrl.get(article.url);
    if (!existing) {
      const storyId = this.findMatchingStory(article)?.id ?? this.createStoryId(article);
      this.restoreArticle(article, storyId);
      return { storyId, status: 'added', article };
    }
    const storyId = existing.story.id;
    if (existing.article.headline === article.headline) {
      return { storyId, status: 'unchanged', article: existing.article };
    }
    const { publishedAt, firstSeenAt } = existing.article;
    existing.article = { ...article, publishedAt, firstSeenAt };
    existing.tokens = tokenizeHeadline(article.headline);
    return { storyId, status: 'corrected', article: existing.article };
  }

  /** Adds a stored article to its story. Call it in the original ingestion order. */
  restoreArticle(article: Article, storyId: string): void {
    const publishedTime = article.publishedAt.getTime();
    const story = this.storiesById.get(storyId) ?? { id: storyId, publishedTime, members: [] };
    const member = { article, tokens: tokenizeHeadline(article.headline), story };
    story.publishedTime = Math.min(story.publishedTime, publishedTime);
    story.members.push(member);
    this.storiesById.set(storyId, story);
    this.articlesByUrl.set(article.url, member);
  }

  /** Returns the articles of `storyId` in ingestion order, or none for an unknown id. */
  listStoryArticles(storyId: string): Article[] {
    return this.storiesById.get(storyId)?.members.map((member) => member.article) ?? [];
  }

  /** Removes each story published more than 30 days before `now`, with all of its articles. */
  evictExpiredStories(now: Date): void {
    const cutoffTime = now.getTime() - STORY_RETENTION_DAYS * millisecondsInDay;
    for (const story of this.storiesById.values()) {
      if (story.publishedTime >= cutoffTime) continue;
      this.storiesById.delete(story.id);
      for (const { article } of story.members) this.articlesByUrl.delete(article.url);
    }
  }

  private findMatchingStory(article: Article): IndexedStory | undefined {
    const tokens = tokenizeHeadline(article.headline);
    for (const { story, tokens: candidateTokens } of this.articlesByUrl.values()) {
      if (
        Math.abs(article.publishedAt.getTime() - story.publishedTime) <= MERGE_WINDOW_MS &&
        calculateJaccardSimilarity(tokens, candidateTokens) >= MIN_JACCARD_SIMILARITY
      ) {
        return story;
      }
    }
    return undefined;
  }

  private createStoryId(article: Article): string {
    const normalizedHeadline = normalizeHeadline(article.headline);
    const storyId = this.hashText(normalizedHeadline);
    if (!this.storiesById.has(storyId)) return storyId;
    return this.hashText(
      `${normalizedHeadline}\n${article.publishedAt.toISOString().slice(0, 10)}`,
    );
  }
}
