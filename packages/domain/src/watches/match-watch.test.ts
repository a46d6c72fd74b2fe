import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createSources, createStory } from '../../../../test/support/story-factory';
import { createWatchMatcher } from './match-watch';

function isHeadlineMatch(term, headline) {
  return (
    createWatchMatcher({ term, matchField: 'headline' })(createStory({ headline })) !== undefined
  );
}

describe('headline watch', () => {
  test.each([
    ['AT&T', 'AT&T to pay $9M in refunds'],
    ['C++', 'C++ startup raises $5M'],
    ['401(k)', 'IRS raises 401(k) limit'],
    ['Acme', 'Acme’s O’Neil charged with bribery'],
    ["O'Neil", 'Acme’s O’Neil charged with bribery'],
    ['O’Neil', "O'Neil charged with bribery"],
    ['Jose', 'Renée Fox and José Ruiz charged'],
    ['Soren Lukasz', 'Søren Łukasz charged'],
    [' acme \u00a0 FREIGHT ', 'Acme Freight settles'],
    ['Meta', 'Metal dealer sues Meta'],
    ['Smith-Jones', 'Smith\u2011Jones pleads guilty'],
  ])('%j matches %j', (term, headline) => {
    expect(isHeadlineMatch(term, headline)).toBe(true);
  });

  test.each([
    ['C++', 'Acme raises $5M in Series C'],
    ['.*', 'Acme settles fraud case'],
    ['%%', 'Acme settles fraud case'],
    ['(Acme', 'Acme settles fraud case'],
    ['Meta', 'Metal dealer admits tax fraud'],
    ['Ren', 'Renée Fox and José Ruiz charged'],
    ['40', 'IRS raises 401(k) limit'],
    ['\u200b\u200b', 'Acme settles fraud case'],
  ])('%j does not match %j', (term, headline) => {
    expect(isHeadlineMatch(term, headline)).toBe(false);
  });

  describe('a story with two headlines', () => {
    const [leadSource, secondSource] = createSources(2);
    const otherSource = { ...secondSource, headline: 'Acme Freight settles' };
    const story = createStory({ headline: 'Trucker settles', sources: [leadSource, otherSource] });

    test("returns the other outlet's article when only its headline matches", () => {
      expect(createWatchMatcher({ term: 'Acme', matchField: 'headline' })(story)).toBe(otherSource);
    });

    test('prefers the displayed article when both match', () => {
      expect(createWatchMatcher({ term: 'settles', matchField: 'headline' })(story)).toBe(
        leadSource,
      );
    });

    test('does not match a term that spans both headlines', () => {
      expect(
        createWatchMatcher({ term: 'settles Acme', matchField: 'headline' })(story),
      ).toBeUndefined();
    });
  });

  test('any printable term matches itself between spaces, in any case', () => {
    const terms = fastCheck.string({ minLength: 2 }).filter((term) => term.trim() !== '');
    fastCheck.assert(
      fastCheck.property(terms, (term) => {
        expect(isHeadlineMatch(term, `Court hears ${term.toUpperCase()} case`)).toBe(true);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  test('no term matches inside a longer word', () => {
    fastCheck.assert(
      fastCheck.property(
        fastCheck.stringMatching(/^[a-z0-9]{2,12}$/),
        fastCheck.constantFrom('x', '7', 'é', 'ж'),
        (term, affix) => {
          expect(isHeadlineMatch(term, `${affix}${term} ${term}${affix}`)).toBe(false);
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe('source watch', () => {
  const matchStory = createWatchMatcher({ term: 'Example Times', matchField: 'source' });

  test('matches any outlet of a story, with or without "The"', () => {
    const source = { name: 'The Example Times', url: 'https://times.example/a' };
    expect(matchStory(createStory({ sources: [...createSources(2), source] }))).toBe(source);
  });

  test('does not match a longer outlet name', () => {
    expect(matchStory(createStory({ sourceName: 'New Example Times' }))).toBeUndefined();
  });

  test('does not match a headline', () => {
    expect(matchStory(createStory({ headline: 'Example Times is sold' }))).toBeUndefined();
  });
});
