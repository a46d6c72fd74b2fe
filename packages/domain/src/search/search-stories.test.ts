import { describe, expect, test } from 'vitest';

import { createStory } from '../../../../test/support/story-factory';
import { findMatchingSource, parseSearchQuery, searchStories } from './search-stories';

const otherSource = {
  name: 'Prairie Post',
  url: 'https://post.example/a',
  headline: 'Acme chief pleads guilty',
};
const story = createStory({
  headline: 'José O’Neil admits $2M tax fraud',
  sources: [{ name: 'Harbor Ledger', url: 'https://ledger.example/a' }, otherSource],
});

describe('parseSearchQuery', () => {
  test.each([
    [' a ', 'too_short'],
    ['""', 'too_short'],
    ['ab', 'valid'],
    ['x'.repeat(80), 'valid'],
    ['x'.repeat(81), 'too_long'],
  ])('%j is %s', (text, expected) => {
    expect(parseSearchQuery(text).status).toBe(expected);
  });

  test('treats text in typographic quotes as one token', () => {
    expect(parseSearchQuery('“Tax  Fraud” Acme').tokens).toEqual(['tax fraud', 'acme']);
  });
});

describe('searchStories', () => {
  test.each([
    "jose o'neil",
    'FRAUD tax',
    'frau',
    '$2m',
    'prairie post',
    'acme',
    '"tax fraud"',
    '"tax fr',
  ])('%j finds the story', (text) => {
    expect(searchStories([story], parseSearchQuery(text).tokens)).toEqual([story]);
  });

  test.each(['tax evasion', '"fraud tax"', '.*', '(acme'])('%j finds nothing', (text) => {
    expect(searchStories([story], parseSearchQuery(text).tokens)).toEqual([]);
  });
});

test('findMatchingSource returns the outlet whose headline contains the tokens', () => {
  expect(findMatchingSource(story, ['acme'])).toBe(otherSource);
});
