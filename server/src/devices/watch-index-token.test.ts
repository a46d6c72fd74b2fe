import { createWatchMatcher } from '@dollar-docket/domain/watches/match-watch';
import fastCheck from 'fast-check';
import { expect, test } from 'vitest';

import { createStory } from '../../../test/support/story-factory';
import { getWatchIndexToken, listIndexTokens } from './watch-index-token';

test.each([
  ['Bank of Northwind', 'northwind'],
  ['AT&T', 'at'],
  ['401(k)', '401'],
  ['José', 'jose'],
  ['O’Neil', 'neil'],
  ['%%', ''],
])('the index token of %j is %j', (term, expectedToken) => {
  expect(getWatchIndexToken({ term, matchField: 'headline' })).toBe(expectedToken);
});

test('the index token of a source watch ignores a leading "The"', () => {
  expect(getWatchIndexToken({ term: 'The AP', matchField: 'source' })).toBe('ap');
});

test('a headline has the index token of every term that matches it', () => {
  const texts = fastCheck.string({
    unit: fastCheck.constantFrom(..."abAB1 &'’.+(-éßøЖ中💰"),
    maxLength: 6,
  });

  fastCheck.assert(
    fastCheck.property(texts, texts, texts, (prefix, term, suffix) => {
      const criteria = { term, matchField: 'headline' };
      const headline = prefix + term + suffix;
      fastCheck.pre(createWatchMatcher(criteria)(createStory({ headline })) !== undefined);

      expect(listIndexTokens(headline)).toContain(getWatchIndexToken(criteria));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
