import { groupBy } from '../collections/group-by';
import type { KeywordMatches } from './keyword-index';
import type { KeywordList } from './keyword-list';

export interface KeywordRule {
  /** Every list must match. */
  required: [KeywordList, ...KeywordList[]];
  /** No list may match. */
  excluded?: KeywordList[];
}

export interface KeywordRuleSet {
  rules: KeywordRule[];
  /** Exclusions that apply to every rule. */
  excluded?: KeywordList[];
}

interface IndexedRule<Label> extends Required<KeywordRule> {
  label: Label;
  /** The lowest rank wins. */
  rank: number;
}

/** Rules by their first required list, so that a headline is tested against few of them. */
type RuleIndex<Label> = Map<KeywordList, IndexedRule<Label>[]>;

/** Indexes labelled rule sets, which are given in priority order. */
export function buildRuleIndex<Label>(ruleSets: [Label, KeywordRuleSet][]): RuleIndex<Label> {
  const indexedRules = ruleSets
    .flatMap(([label, ruleSet]) =>
      ruleSet.rules.map(({ required, excluded = [] }) => ({
        label,
        required,
        excluded: [...excluded, ...(ruleSet.excluded ?? [])],
      })),
    )
    .map((rule, rank) => ({ ...rule, rank }));
  return groupBy(indexedRules, (rule) => rule.required[0]);
}

export function collectKeywordLists(index: RuleIndex<unknown>): KeywordList[] {
  return [...index.values()].flat().flatMap((rule) => [...rule.required, ...rule.excluded]);
}

function isRuleSatisfied(
  { required, excluded }: IndexedRule<unknown>,
  matches: KeywordMatches,
): boolean {
  return required.every((list) => matches.has(list)) && !excluded.some((list) => matches.has(list));
}

/** Returns the first rule in priority order that `matches` satisfies. */
export function findMatchingRule<Label>(
  index: RuleIndex<Label>,
  matches: KeywordMatches,
): IndexedRule<Label> | undefined {
  let firstRule: IndexedRule<Label> | undefined;
  for (const list of matches.keys()) {
    for (const rule of index.get(list) ?? []) {
      const hasPriority = firstRule === undefined || rule.rank < firstRule.rank;
      if (hasPriority && isRuleSatisfied(rule, matches)) firstRule = rule;
    }
  }
  return firstRule;
}
