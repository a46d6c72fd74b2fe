import { differenceInHours } from 'date-fns/differenceInHours';

import type { Article } from '../articles/article';
import { groupBy } from '../collections/group-by';
import { extractTerms } from './profiles/extract-terms';
import { isExplainerHeadline } from './profiles/headline-profile';
import { selectTopKeys } from './select-top-keys';

/** An amount in a smaller fraction of the headlines is a side detail, not the story's amount. */
const MIN_AMOUNT_HEADLINE_FRACTION = 0.1;
/** A headline gains nothing by being shorter than this. */
const TYPICAL_TERM_COUNT = 9;
const MAX_READABLE_HEADLINE_LENGTH = 130;
/** An article that is this much later than the first is often a reaction to the event. */
const FOLLOW_UP_DELAY_HOURS = 18;
const SECONDARY_ARTICLE_FACTOR = 0.6;
const TRAILING_ELLIPSIS = /(?:\.\.\.|\u2026)$/;

/**
 * Returns a value proportional to the cosine similarity of each headline to those of other outlets.
 */
function calculateCentralities(articles: readonly Article[]): [Article, number][] {
  const outletsByTermId = new Map<number, Set<string>>();
  const termIdsByArticle = new Map<Article, number[]>();
  for (const article of articles) {
    const termIds = [...new Set(extractTerms(article.headline).map((term) => term.id))];
    termIdsByArticle.set(article, termIds);
    for (const termId of termIds) {
      const outlets = outletsByTermId.get(termId) ?? new Set();
      outletsByTermId.set(termId, outlets.add(article.outletDomain));
    }
  }
  return [...termIdsByArticle].map(([article, termIds]) => {
    const otherOutletCount = termIds.reduce(
      (sum, termId) => sum + (outletsByTermId.get(termId)?.size ?? 1) - 1,
      0,
    );
    return [article, otherOutletCount / Math.sqrt(Math.max(TYPICAL_TERM_COUNT, termIds.length))];
  });
}

/** An explainer, a truncated headline and a very long one do not show at once what happened. */
function isUnclearHeadline(headline: string): boolean {
  return (
    isExplainerHeadline(headline) ||
    TRAILING_ELLIPSIS.test(headline) ||
    headline.length > MAX_READABLE_HEADLINE_LENGTH
  );
}

export function hasOutletName(article: Article): boolean {
  return article.outletName !== article.outletDomain;
}

/**
 * Returns the article whose headline has the most in common with the others, preferring one that
 * states the amount. Copies of a headline count once. `articles` must be in order of publication.
 */
export function selectLeadArticle(articles: readonly Article[]): Article | undefined {
  const [firstArticle] = articles;
  if (!firstArticle || articles.length === 1) return firstArticle;

  const distinctArticles = [...groupBy(articles, (article) => article.headline).values()].flatMap(
    (copies) => copies.find(hasOutletName) ?? copies.slice(0, 1),
  );

  const amountCount = distinctArticles.filter((article) => article.amountUsd !== null).length;
  const requiresAmount = amountCount / distinctArticles.length >= MIN_AMOUNT_HEADLINE_FRACTION;
  const scoreByArticle = new Map<Article, number>();
  for (const [article, centrality] of calculateCentralities(distinctArticles)) {
    if (requiresAmount && article.amountUsd === null) continue;
    const isSecondary =
      isUnclearHeadline(article.headline) ||
      differenceInHours(article.publishedAt, firstArticle.publishedAt) >= FOLLOW_UP_DELAY_HOURS;
    scoreByArticle.set(article, isSecondary ? centrality * SECONDARY_ARTICLE_FACTOR : centrality);
  }
  return selectTopKeys(scoreByArticle, 1)[0];
}
