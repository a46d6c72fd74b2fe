import { extractAmount } from '@dollar-docket/domain/amounts/extract-amount';
import type { Article } from '@dollar-docket/domain/articles/article';
import { addHours } from 'date-fns/addHours';

export const FIRST_PUBLISHED_AT = new Date('2026-03-03T14:00:00Z');

let articleSequence = 0;

/**
 * Returns an article with its own URL and outlet, published `hour` hours after
 * `FIRST_PUBLISHED_AT`.
 */
export function createArticle(
  headline: string,
  { hour = 0, ...overrides }: Partial<Article> & { hour?: number } = {},
): Article {
  articleSequence += 1;
  const publishedAt = addHours(FIRST_PUBLISHED_AT, hour);
  return {
    url: `https://outlet-${articleSequence}.example/article`,
    outletDomain: `outlet-${articleSequence}.example`,
    outletName: `Outlet ${articleSequence}`,
    headline,
    publishedAt,
    firstSeenAt: publishedAt,
    category: 'healthcare',
    matchedKeywords: ['fraud'],
    ...(extractAmount(headline) ?? { amountText: null, amountUsd: null }),
    ...overrides,
  };
}
