import type { CategoryKey } from './category';
import { isForeignStory, REGION_KEYWORD_LISTS } from './foreign-story';
import {
  buildKeywordIndex,
  findKeywordMatches,
  type KeywordMatch,
  type KeywordMatches,
} from './keyword-index';
import {
  buildRuleIndex,
  collectKeywordLists,
  findMatchingRule,
  type KeywordRuleSet,
} from './keyword-rule';
import { BENEFITS_RULES } from './keywords/benefits';
import { BRIBERY_RULES } from './keywords/bribery';
import { CELEBRITY_HOMES_RULES } from './keywords/celebrity-homes';
import { CRYPTO_RULES } from './keywords/crypto';
import { HEALTHCARE_RULES } from './keywords/healthcare';
import { IGNORED_PHRASE } from './keywords/ignored-phrases';
import { INVESTMENT_PONZI_RULES } from './keywords/investment-ponzi';
import { LAUNDERING_SANCTIONS_RULES } from './keywords/laundering-sanctions';
import { MNA_RULES, TEAM_SALE_RULES } from './keywords/mna';
import { NON_NEWS } from './keywords/non-news';
import { PROMOTION_RULES } from './keywords/promotions';
import { RATES_RULES } from './keywords/rates';
import { REFUNDS_RULES } from './keywords/refunds';
import { SCAM_ALERTS_RULES } from './keywords/scam-alerts';
import { TAX_CHANGES_RULES } from './keywords/tax-changes';
import { TAX_CUSTOMS_RULES } from './keywords/tax-customs';
import { TECH_AI_RULES } from './keywords/tech-ai';

export type HeadlineDropReason = 'off_topic' | 'promotional' | 'foreign';

export type Categorization =
  | { status: 'categorized'; category: CategoryKey; matchedKeywords: string[] }
  | { status: 'dropped'; reason: HeadlineDropReason };

/** The order of `CATEGORY_KEYS`, except that `tech_ai` precedes the more general `mna`. */
const RULE_SETS_BY_PRIORITY: [CategoryKey, KeywordRuleSet][] = [
  ['tax_customs', TAX_CUSTOMS_RULES],
  ['healthcare', HEALTHCARE_RULES],
  ['benefits', BENEFITS_RULES],
  ['investment_ponzi', INVESTMENT_PONZI_RULES],
  ['crypto', CRYPTO_RULES],
  ['laundering_sanctions', LAUNDERING_SANCTIONS_RULES],
  ['bribery', BRIBERY_RULES],
  ['scam_alerts', SCAM_ALERTS_RULES],
  ['tax_changes', TAX_CHANGES_RULES],
  ['rates', RATES_RULES],
  ['refunds', REFUNDS_RULES],
  ['tech_ai', TECH_AI_RULES],
  ['mna', MNA_RULES],
  ['mna', TEAM_SALE_RULES],
  ['celebrity_homes', CELEBRITY_HOMES_RULES],
];

const CATEGORY_RULE_INDEX = buildRuleIndex(RULE_SETS_BY_PRIORITY);
const PROMOTION_RULE_INDEX = buildRuleIndex([['promotional', PROMOTION_RULES]]);
const KEYWORD_INDEX = buildKeywordIndex([
  ...collectKeywordLists(CATEGORY_RULE_INDEX),
  ...collectKeywordLists(PROMOTION_RULE_INDEX),
  ...REGION_KEYWORD_LISTS,
  IGNORED_PHRASE,
  NON_NEWS,
]);

/** Returns the matches outside ignored phrases, with indexes that refer to `headline`. */
function findRelevantMatches(headline: string): KeywordMatches {
  const matches = findKeywordMatches(KEYWORD_INDEX, headline);
  const ignoredRange = matches.get(IGNORED_PHRASE);
  if (ignoredRange === undefined) return matches;

  const { startIndex, endIndex } = ignoredRange;
  // The semicolon prevents the adjacent words from forming a phrase.
  const blankedPrefix = `${headline.slice(0, startIndex)};`.padEnd(endIndex);
  return findRelevantMatches(blankedPrefix + headline.slice(endIndex));
}

/** Returns the matched substrings in headline order, joining those that overlap or are adjacent. */
function listMatchedKeywords(headline: string, matches: KeywordMatch[]): string[] {
  const ranges: KeywordMatch[] = [];
  for (const match of [...matches].sort((first, second) => first.startIndex - second.startIndex)) {
    const previous = ranges.at(-1);
    if (
      previous !== undefined &&
      headline.slice(previous.endIndex, match.startIndex).trim() === ''
    ) {
      previous.endIndex = Math.max(previous.endIndex, match.endIndex);
    } else {
      ranges.push({ ...match });
    }
  }
  return [...new Set(ranges.map((range) => headline.slice(range.startIndex, range.endIndex)))];
}

/**
 * Returns the first category in priority order with a rule that the sanitized `headline` satisfies.
 * The outlet's lower-case `hostname` only helps to decide whether the story concerns the US.
 */
export function categorizeHeadline(headline: string, hostname: string): Categorization {
  const matches = findRelevantMatches(headline);
  const rule = findMatchingRule(CATEGORY_RULE_INDEX, matches);
  if (rule === undefined || matches.has(NON_NEWS)) {
    return { status: 'dropped', reason: 'off_topic' };
  }
  if (findMatchingRule(PROMOTION_RULE_INDEX, matches) !== undefined) {
    return { status: 'dropped', reason: 'promotional' };
  }
  if (isForeignStory(rule.label, matches, hostname)) {
    return { status: 'dropped', reason: 'foreign' };
  }

  const ruleMatches = rule.required.flatMap((list) => matches.get(list) ?? []);
  const matchedKeywords = listMatchedKeywords(headline, ruleMatches);
  return { status: 'categorized', category: rule.label, matchedKeywords };
}
