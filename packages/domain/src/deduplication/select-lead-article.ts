import type { Article } from '../articles/article';
import { groupBy } from '../collections/group-by';
import { normalizeHeadline } from '../headlines/normalize-headline';
import { createTokenSet } from './hash-headline';
import { isExplainerHeadline } from './headline-profile';
import { selectTopKeys } from './select-top-keys';
import { STOP_WORDS } from './vocabulary/stop-words';

/** An amount in a smaller fraction of the headlines is a side detail, not the story's amount. */
const MIN_AMOUNT_HEADLINE_FRACTION = 0.1;
const INCOMPLETE_HEADLINE_FACTOR = 0.6;
const TRAILING_ELLIPSIS = /(?:\.\.\.|\u2026)$/;

function listContentWords(headline: string): string[] {
  return [...createTokenSet(normalizeHeadline(headline))].filter((word) => !STOP_WORDS.has(word));
}

/** Returns a value proportional to the cosine similarity of each headline to all of them together. */
function calculateCentralities(articles: readonly Article[]): Map<Article, number> {
  const wordLists = articles.map(({ headline }) => listContentWords(headline));
  const occurrencesByWord = groupBy(wordLists.flat(), (word) => word);
  return new Map(
    articles.map((article, index) => {
      const words = wordLists[index] ?? [];
      const total = words.reduce(
        (sum, word) => sum + (occurrencesByWord.get(word)?.length ?? 0),
        0,
      );
      return [article, total / Math.sqrt(Math.max(1, words.length))];
    }),
  );
}

/** Explainers and truncated headlines do not state what happened. */
function isIncompleteHeadline(headline: string): boolean {
  return isExplainerHeadline(headline) || TRAILING_ELLIPSIS.test(headline);
}

export function hasOutletName(article: Article): boolean {
  return article.outletName !== article.outletDomain;
}

/**
 * Returns the article whose headline has the most in common with the others, preferring one that
 * states the amount. Copies of a headline count once. Ties go to the first of `articles`.
 */
export function selectLeadArticle(articles: readonly Article[]): Article | undefined {
  const distinctArticles = [...groupBy(articles, (article) => article.headline).values()].flatMap(
    (copies) => copies.find(hasOutletName) ?? copies.slice(0, 1),
  );
  if (distinctArticles.length <= 1) return distinctArticles[0];

  const amountCount = distinctArticles.filter((article) => article.amountUsd !== null).length;
  const requiresAmount = amountCount / distinctArticles.length >= MIN_AMOUNT_HEADLINE_FRACTION;
  const scoreByArticle = new Map<Article, number>();
  for (const [article, centrality] of calculateCentralities(distinctArticles)) {
    if (requiresAmount && article.amountUsd === null) continue;
    const factor = isIncompleteHeadline(article.headline) ? INCOMPLETE_HEADLINE_FACTOR : 1;
    scoreByArticle.set(article, centrality * factor);
  }
  return selectTopKeys(scoreByArticle, 1)[0];
}
