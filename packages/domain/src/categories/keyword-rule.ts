import type { KeywordList, KeywordMatches } from './keyword-index';

interface KeywordRule {
  /** Every list must match. */
  required: KeywordList[];
  /** No list may match. */
  excluded?: KeywordList[];
}

export interface KeywordRuleSet {
  rules: KeywordRule[];
  /** Exclusions that apply to every rule. */
  excluded?: KeywordList[];
}

export function collectKeywordLists({ rules, excluded = [] }: KeywordRuleSet): KeywordList[] {
  return [...excluded, ...rules.flatMap((rule) => [...rule.required, ...(rule.excluded ?? [])])];
}

/** Returns the first rule of `ruleSet` that `matches` satisfies. */
export function findMatchingRule(
  ruleSet: KeywordRuleSet,
  matches: KeywordMatches,
): KeywordRule | undefined {
  const hasMatch = (list: KeywordList): boolean => matches.has(list);
  if (ruleSet.excluded?.some(hasMatch)) return undefined;
  return ruleSet.rules.find(
    (rule) => rule.required.every(hasMatch) && !rule.excluded?.some(hasMatch),
  );
}
