import { expect, test } from 'vitest';

import { buildKeywordIndex, findKeywordMatches } from './keyword-index';
import { buildRuleIndex, collectKeywordLists, findMatchingRule } from './keyword-rule';

const RULE_INDEX = buildRuleIndex([
  ['crime', { rules: [{ required: ['tax', 'fraud'], excluded: ['novel'] }], excluded: ['beware'] }],
  ['alert', { rules: [{ required: ['fraud'] }] }],
]);
const KEYWORD_INDEX = buildKeywordIndex(collectKeywordLists(RULE_INDEX));

function findLabel(headline: string) {
  return findMatchingRule(RULE_INDEX, findKeywordMatches(KEYWORD_INDEX, headline))?.label;
}

test('selects the earlier rule set, whatever the word order', () => {
  expect(findLabel('Fraud hits tax office')).toBe('crime');
});

test('requires every list of a rule', () => {
  expect(findLabel('Tax office opens')).toBeUndefined();
});

test('skips a rule whose own exclusion matches', () => {
  expect(findLabel('A tax fraud novel')).toBe('alert');
});

test('skips a rule when an exclusion of its rule set matches', () => {
  expect(findLabel('Beware of tax fraud')).toBe('alert');
});
