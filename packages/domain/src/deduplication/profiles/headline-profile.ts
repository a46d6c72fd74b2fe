import { listAmounts } from '../../amounts/extract-amount';
import type { Article } from '../../articles/article';
import type { CategoryKey } from '../../categories/category';
import { DEVELOPMENTS } from '../vocabulary/developments';
import { extractFacts, type Fact } from './extract-facts';
import { extractTerms } from './extract-terms';
import { AMOUNT_WEIGHT, WEIGHT_BY_TERM_KIND, type TermKind } from './term';

const EXPLAINER =
  /\?|^(?:analysis|explainer|how|opinion|what|why)\b|\b(?:here['\u2019]s|what to)\b/i;
const VALUATION = /\bvalu(?:ation|ed|es|ing)\b/;

/** Everything that event matching knows about one headline. */
export interface HeadlineProfile {
  outletDomain: string;
  category: CategoryKey;
  /** Distinct terms in headline order, without the dollar amounts. */
  termIds: number[];
  /** The kind of the term at the same index of `termIds`. */
  termKinds: TermKind[];
  /** The weight of all terms and of one amount. */
  totalWeight: number;
  amountsUsd: number[];
  statesValuation: boolean;
  facts: Fact[];
  development: string | undefined;
  isExplainer: boolean;
}

/** Tests whether `headline` asks or explains instead of stating what happened. */
export function isExplainerHeadline(headline: string): boolean {
  return EXPLAINER.test(headline);
}

export function createHeadlineProfile(
  article: Article,
  normalizedHeadline: string,
): HeadlineProfile {
  const amounts = listAmounts(article.headline);
  const terms = extractTerms(
    amounts.reduce((text, { amountText }) => text.replace(amountText, ' '), article.headline),
  );
  const termIds = terms.map((term) => term.id);
  const distinctTerms = terms.filter((term, index) => termIds.indexOf(term.id) === index);
  return {
    outletDomain: article.outletDomain,
    category: article.category,
    termIds: distinctTerms.map((term) => term.id),
    termKinds: distinctTerms.map((term) => term.kind),
    totalWeight: distinctTerms.reduce(
      (sum, term) => sum + WEIGHT_BY_TERM_KIND[term.kind],
      amounts.length > 0 ? AMOUNT_WEIGHT : 0,
    ),
    amountsUsd: amounts.map((amount) => amount.amountUsd),
    statesValuation: VALUATION.test(normalizedHeadline),
    facts: extractFacts(article, normalizedHeadline, distinctTerms),
    development: DEVELOPMENTS.find(([, pattern]) => pattern.test(normalizedHeadline))?.[0],
    isExplainer: isExplainerHeadline(article.headline),
  };
}

/** Returns undefined if `profile` lacks the term. */
export function findTermKind(profile: HeadlineProfile, termId: number): TermKind | undefined {
  const index = profile.termIds.indexOf(termId);
  return index === -1 ? undefined : profile.termKinds[index];
}
