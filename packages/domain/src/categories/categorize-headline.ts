import type { CategoryKey } from './category';
import { buildKeywordIndex, findKeywordMatches } from './keyword-index';
import { collectKeywordLists, findMatchingRule, type KeywordRuleSet } from './keyword-rule';
import { tokenizeHeadline } from './tokenize-headline';

export type HeadlineDropReason = 'off_topic' | 'promotional' | 'foreign';

export type Categorization =
  | { status: 'categorized'; category: CategoryKey; matchedKeywords: string[] }
  | { status: 'dropped'; reason: HeadlineDropReason };

const FRAUD = 'fraud*, defraud*, scheme, theft, stole*, steal*, false claims, kickback';

const RULE_SETS: [CategoryKey, KeywordRuleSet][] = [
  ['tax_customs', { rules: [{ required: ['tax, customs, IRS', `${FRAUD}, evasion, evad*`] }] }],
  ['healthcare', { rules: [{ required: ['medicare, medicaid, health care, healthcare', FRAUD] }] }],
  ['benefits', { rules: [{ required: ['SNAP, unemployment, covid, PPP, benefit', FRAUD] }] }],
  [
    'investment_ponzi',
    {
      rules: [
        { required: ['ponzi, insider trading'] },
        { required: ['investor, investment, securities', FRAUD] },
      ],
    },
  ],
  ['crypto', { rules: [{ required: ['crypto*, bitcoin', `${FRAUD}, scam*, launder*`] }] }],
  [
    'laundering_sanctions',
    { rules: [{ required: ['launder*'] }, { required: ['sanctions', 'US, treasury, OFAC'] }] },
  ],
  ['bribery', { rules: [{ required: ['brib*, embezzl*, kickback, public corruption'] }] }],
  ['scam_alerts', { rules: [{ required: ['scam, scammer, elder fraud'] }] }],
  ['tax_changes', { rules: [{ required: ['IRS, tax credit|cut|bracket|law|bill'] }] }],
  [
    'rates',
    {
      rules: [
        { required: ['mortgage|savings|CD|interest rate'] },
        { required: ['Fed', 'rate, inflation'] },
      ],
    },
  ],
  ['refunds', { rules: [{ required: ['refund, rebate, $ settlement'] }] }],
  ['tech_ai', { rules: [{ required: ['AI, startup', 'raises $, IPO, acquire, funding round'] }] }],
  ['mna', { rules: [{ required: ['merger, acquisition, acquire, takeover bid'] }] }],
  [
    'celebrity_homes',
    { rules: [{ required: ['lists, sells, buys', 'mansion, penthouse, home', '$'] }] },
  ],
];

const KEYWORD_INDEX = buildKeywordIndex(
  RULE_SETS.flatMap(([, ruleSet]) => collectKeywordLists(ruleSet)),
);

/** Returns the first category in priority order with a rule that `headline` satisfies. */
export function categorizeHeadline(headline: string, hostname: string): Categorization {
  const matches = findKeywordMatches(KEYWORD_INDEX, tokenizeHeadline(headline));
  for (const [category, ruleSet] of RULE_SETS) {
    const rule = findMatchingRule(ruleSet, matches);
    if (rule === undefined) continue;
    if (/\.(?:uk|in|au|nz|ng)$/.test(hostname)) return { status: 'dropped', reason: 'foreign' };
    const matchedKeywords = rule.required.map((list) =>
      headline.slice(matches.get(list)?.startIndex, matches.get(list)?.endIndex),
    );
    return { status: 'categorized', category, matchedKeywords };
  }
  return { status: 'dropped', reason: 'off_topic' };
}
