import { expect, test } from 'vitest';

import { COUNTRY_GROUPS, STATE_GROUPS, CITIES_BY_STATE } from '../vocabulary/locations';
import { COMPANY_ALIAS_GROUPS, SYNONYM_GROUPS } from '../vocabulary/synonyms';
import { extractTerms } from './extract-terms';

function listTermIds(headline: string) {
  return extractTerms(headline).map((term) => term.id);
}

test.each([
  ['inflections', 'embezzles donations', 'embezzlement of donation'],
  ['possessives', 'Acme’s auditor', 'Acme auditor'],
  ['accents', 'Nuñez', 'Nunez'],
  ['hyphens', 'anti-money-laundering', 'money laundering'],
  ['periods in abbreviations', 'N.Y. and the F.B.I.', 'New York FBI'],
])('ignores differences in %s', (_description, left, right) => {
  expect(listTermIds(left)).toEqual(listTermIds(right));
});

test.each([
  ['a word outside the dictionary', 'Quillon', ['name']],
  ['a capitalized word inside a sentence', 'trouble at Apple', ['word', 'name']],
  ['a common word in title case', 'Trouble at Apple', ['word', 'word']],
  ['a common word after a colon', 'big trouble: Apple', ['boilerplate', 'word', 'word']],
  ["the subject of a company's verb", 'Apple Settles', ['name', 'boilerplate']],
  ['an uncommon word in title case', 'Trouble at Zenith', ['word', 'possibleName']],
  ['an agency', 'trouble at the IRS', ['word', 'word']],
  ['a city', 'Las Vegas', ['city', 'state']],
  ['a lower-case word that is also a country', 'turkey', ['word']],
])('classifies %s', (_description, headline, expectedKinds) => {
  expect(extractTerms(headline).map((term) => term.kind)).toEqual(expectedKinds);
});

test('maps all phrases of each vocabulary group to one term', () => {
  const groups = [...SYNONYM_GROUPS, ...COMPANY_ALIAS_GROUPS, ...COUNTRY_GROUPS, ...STATE_GROUPS];

  const ambiguousGroups = groups.filter(
    (group) => new Set(group.toUpperCase().split(', ').flatMap(listTermIds)).size !== 1,
  );

  expect(ambiguousGroups).toEqual([]);
});

test('adds the term of its state to each city', () => {
  for (const [state, cities] of Object.entries(CITIES_BY_STATE)) {
    for (const city of cities.toUpperCase().split(', ')) {
      expect(extractTerms(city).slice(1), city).toEqual(extractTerms(state.toUpperCase()));
    }
  }
});
