import { listAmounts } from '../amounts/extract-amount';
import type { Article } from '../articles/article';
import { extractFacts, type Fact } from './extract-facts';
import { extractTerms } from './extract-terms';
import type { Term } from './term';
import { DEVELOPMENTS } from './vocabulary/developments';

const EXPLAINER = /\?|^(?:how|what|why)\b|\b(?:here['\u2019]s|what to)\b/i;
const VALUATION = /\b(?:valuation|valued|values|valuing)\b/;

/** Everything that event matching knows about one headline. */
export interface HeadlineProfile {
  outletDomain: string;
  /** Distinct terms in headline order, without the dollar amounts. */
  terms: Term[];
  amountsUsd: number[];
  statesValuation: boolean;
  facts: Fact[];
  developments: string[];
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
  const textWithoutAmounts = amounts.reduce(
    (text, { amountText }) => text.replace(amountText, ' '),
    article.headline,
  );
  const termsByText = new Map(extractTerms(textWithoutAmounts).map((term) => [term.text, term]));
  const terms = [...termsByText.values()];
  return {
    outletDomain: article.outletDomain,
    terms,
    amountsUsd: amounts.map((amount) => amount.amountUsd),
    statesValuation: VALUATION.test(normalizedHeadline),
    facts: extractFacts(article, normalizedHeadline, terms),
    developments: DEVELOPMENTS.filter(([, pattern]) => pattern.test(normalizedHeadline)).map(
      ([development]) => development,
    ),
    isExplainer: isExplainerHeadline(article.headline),
  };
}

/** Returns an amount of `left` that differs from one of `right` by at most `tolerance` of the larger. */
export function findCloseAmount(
  left: HeadlineProfile,
  right: HeadlineProfile,
  tolerance: number,
): number | undefined {
  return left.amountsUsd.find((leftAmount) =>
    right.amountsUsd.some(
      (rightAmount) =>
        Math.abs(leftAmount - rightAmount) <= tolerance * Math.max(leftAmount, rightAmount),
    ),
  );
}

export function findTerm(profile: HeadlineProfile, text: string): Term | undefined {
  return profile.terms.find((term) => term.text === text);
}

/** Returns the index key of an amount, which is rounded to two significant digits. */
export function getAmountKey(amountUsd: number): string {
  return `$${amountUsd.toPrecision(2)}`;
}
