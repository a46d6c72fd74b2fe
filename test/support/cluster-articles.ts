import type { Article } from '@dollar-docket/domain/articles/article';
import type { CategoryKey } from '@dollar-docket/domain/categories/category';
import { StoryIndex } from '@dollar-docket/domain/deduplication/story-index';

import { createArticle } from './article-factory';

export type HeadlinePair = [
  description: string,
  category: CategoryKey,
  first: string,
  second: string,
];

/** Returns, for each article, the index of the first article of its story. */
export function clusterArticles(articles: Article[]): number[] {
  const index = new StoryIndex((text) => text);
  const storyIds = articles.map((article) => index.assignArticleToStory(article).storyId);
  return storyIds.map((storyId) => storyIds.indexOf(storyId));
}

/** Publishes `headlines` one hour apart, each at its own outlet. */
export function clusterHeadlines(category: CategoryKey, headlines: string[]): number[] {
  return clusterArticles(
    headlines.map((headline, hour) => createArticle(headline, { category, hour })),
  );
}
