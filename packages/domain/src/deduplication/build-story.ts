import { min } from 'date-fns/min';

import type { Article } from '../articles/article';
import type { StorySource, UnscoredStory } from '../stories/story';

/** Builds the story that `articles` report. */
export function buildStory(storyId: string, articles: readonly Article[]): UnscoredStory {
  const leadArticle = articles.find((article) => article.amountUsd !== null) ?? articles[0];
  if (!leadArticle) throw new Error(`story has no articles: storyId=${storyId}`);

  const sourcesByDomain = new Map<string, StorySource>();
  for (const { outletDomain, outletName, url, headline } of [leadArticle, ...articles]) {
    if (sourcesByDomain.has(outletDomain)) continue;
    sourcesByDomain.set(outletDomain, {
      name: outletName,
      url,
      ...(headline !== leadArticle.headline && { headline }),
    });
  }
  return {
    id: storyId,
    headline: leadArticle.headline,
    url: leadArticle.url,
    sourceName: leadArticle.outletName,
    sources: [...sourcesByDomain.values()],
    publishedAt: min(articles.map((article) => article.publishedAt)).toISOString(),
    category: leadArticle.category,
    matchedKeywords: leadArticle.matchedKeywords,
    amountText: leadArticle.amountText,
    amountUsd: leadArticle.amountUsd,
    firstSeenAt: min(articles.map((article) => article.firstSeenAt)).toISOString(),
  };
}
