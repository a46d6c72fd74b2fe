import { min } from 'date-fns/min';

import type { Article } from '../articles/article';
import { groupBy } from '../collections/group-by';
import { normalizeHeadline } from '../headlines/normalize-headline';
import type { StorySource, UnscoredStory } from '../stories/story';
import { hasOutletName, selectLeadArticle } from './select-lead-article';

/** Orders by `publishedAt`. The URL makes the order total. */
function compareArticles(left: Article, right: Article): number {
  return (
    left.publishedAt.getTime() - right.publishedAt.getTime() || (left.url < right.url ? -1 : 1)
  );
}

function hasSameWording(leftHeadline: string, rightHeadline: string): boolean {
  return (
    leftHeadline === rightHeadline ||
    normalizeHeadline(leftHeadline) === normalizeHeadline(rightHeadline)
  );
}

/** Represents an outlet by its first article, and takes its name from another if that has none. */
function buildSources(leadArticle: Article, articles: readonly Article[]): StorySource[] {
  const articlesByOutlet = groupBy([leadArticle, ...articles], (article) => article.outletDomain);
  return [...articlesByOutlet.values()].map((outletArticles) => {
    const [{ url, headline, outletDomain } = leadArticle] = outletArticles;
    const name = outletArticles.find(hasOutletName)?.outletName ?? outletDomain;
    return hasSameWording(headline, leadArticle.headline) ? { name, url } : { name, url, headline };
  });
}

/**
 * Builds the story that `articles` report. The result does not depend on their order.
 * @throws If `articles` is empty.
 */
export function buildStory(storyId: string, articles: readonly Article[]): UnscoredStory {
  const sortedArticles = [...articles].sort(compareArticles);
  const leadArticle = selectLeadArticle(sortedArticles);
  if (!leadArticle) throw new Error(`story has no articles: storyId=${storyId}`);

  const sources = buildSources(leadArticle, sortedArticles);
  return {
    id: storyId,
    headline: leadArticle.headline,
    url: leadArticle.url,
    sourceName: sources[0]?.name ?? leadArticle.outletName,
    sources,
    publishedAt: min(articles.map((article) => article.publishedAt)).toISOString(),
    category: leadArticle.category,
    matchedKeywords: leadArticle.matchedKeywords,
    amountText: leadArticle.amountText,
    amountUsd: leadArticle.amountUsd,
    firstSeenAt: min(articles.map((article) => article.firstSeenAt)).toISOString(),
  };
}
