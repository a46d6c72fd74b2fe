import { expect, test } from 'vitest';

import { buildKeywordIndex, findKeywordMatches } from './keyword-index';

function findMatchedText(list: string, headline: string) {
  const match = findKeywordMatches(buildKeywordIndex([list]), headline).get(list);
  return match && headline.slice(match.startIndex, match.endIndex);
}

test.each([
  ['scam', 'Two SCAMS spread', 'SCAMS'],
  ['tax', 'New taxes', 'taxes'],
  ['Fed', 'The Fed’s choice', 'Fed'],
  ['podcast :', 'Podcast: Rates', 'Podcast:'],
  ['US', 'The U.S. acts', 'U.S.'],
  ['launder*', 'Cash laundering ring', 'laundering'],
  ['tax fraud|evasion', 'A tax-evasion case', 'tax-evasion'],
  ['pied a terre', 'A pied-à-terre tax', 'pied-à-terre'],
  ['M&A', 'Bank M&A slows', 'M&A'],
  ['401k', 'New 401(k) limit', '401(k)'],
  ['tax, tax fraud, fraud', 'A tax fraud and a fraud', 'tax fraud'],
  ['owes <amount>', 'Acme owes US$900', 'owes US$900'],
  ['<millions>', 'From $900,000 to $1.5 million', '$1.5 million'],
  ['<foreign-amount>', 'A $3M or C$4M fine', 'C$4M'],
  ['<foreign-amount>', 'N95 masks cost P7.1 billion', 'P7.1 billion'],
  ['<billions>', 'From $900M to $1.5bn', '$1.5bn'],
  ['<percent>', 'Up 2.5% now', '2.5%'],
  ['<number> shares', 'Buys 4,210 shares', '4,210 shares'],
  ["<name> <name> 's", 'At Élise Marlow’s home', 'Élise Marlow’s'],
])('"%s" matches in "%s"', (list, headline, expectedText) => {
  expect(findMatchedText(list, headline)).toBe(expectedText);
});

test.each([
  ['tax', 'Taxi fares rise'],
  ['SNAP', 'Cold Snap Ends'],
  ['Fed', 'Feds fed the rumor'],
  ['Fed', 'New FED on cars'],
  ['US', 'Tell us more'],
  ['tax fraud', 'Tax and fraud'],
  ['tax fraud', 'After the new tax, fraud falls'],
  ['<amount>', 'A HK$5 million fine'],
  ['<name> buys', 'The man buys'],
])('"%s" does not match in "%s"', (list, headline) => {
  expect(findMatchedText(list, headline)).toBeUndefined();
});

test.each(['bid-rigging', 'tax*', '<money>', 'tax,, fraud'])('rejects the list "%s"', (list) => {
  expect(() => buildKeywordIndex([list])).toThrow('has invalid syntax');
});
