import { stemmer } from 'stemmer';

import { groupBy } from '../collections/group-by';
import type { Term, TermKind } from './term';
import { BOILERPLATE_WORDS } from './vocabulary/boilerplate';
import { PARTY_DESCRIPTIONS, TRADE_WORDS } from './vocabulary/common-nouns';
import { CITIES_BY_STATE, COUNTRY_GROUPS, STATE_GROUPS } from './vocabulary/locations';
import { COMPANY_ALIAS_GROUPS, SYNONYM_GROUPS } from './vocabulary/synonyms';

interface LexiconEntry {
  stems: string[];
  /** One term, or a city followed by its state. */
  terms: Term[];
  isProperNoun: boolean;
}

const BOILERPLATE_STEMS = new Set(BOILERPLATE_WORDS.map(stemmer));

function stemPhrase(phrase: string): string[] {
  return phrase.split(' ').map(stemmer);
}

/** Maps every comma-separated phrase of `group` to the term of its first phrase. */
function parseGroup(group: string, kind: TermKind, impliedTerms: Term[] = []): LexiconEntry[] {
  const phrases = group.split(', ').map(stemPhrase);
  const text = phrases[0]?.join(' ') ?? '';
  const term: Term = { text, kind: BOILERPLATE_STEMS.has(text) ? 'boilerplate' : kind };
  const terms = [term, ...impliedTerms];
  return phrases.map((stems) => ({ stems, terms, isProperNoun: kind !== 'word' }));
}

function parseCities([state, cities]: [string, string]): LexiconEntry[] {
  const stateTerm: Term = { text: stemPhrase(state).join(' '), kind: 'state' };
  return cities.split(', ').flatMap((city) => parseGroup(city, 'city', [stateTerm]));
}

const WORD_GROUPS = [SYNONYM_GROUPS, BOILERPLATE_WORDS, PARTY_DESCRIPTIONS, TRADE_WORDS].flat();

const ENTRIES_BY_FIRST_STEM = groupBy(
  [
    ...WORD_GROUPS.flatMap((group) => parseGroup(group, 'word')),
    ...COMPANY_ALIAS_GROUPS.flatMap((group) => parseGroup(group, 'name')),
    ...COUNTRY_GROUPS.flatMap((group) => parseGroup(group, 'country')),
    ...STATE_GROUPS.flatMap((group) => parseGroup(group, 'state')),
    ...Object.entries(CITIES_BY_STATE).flatMap(parseCities),
  ].sort((left, right) => right.stems.length - left.stems.length),
  (entry) => entry.stems[0],
);

/** Returns the longest vocabulary phrase that starts at `stems[startIndex]`. */
export function findLexiconEntry(
  stems: readonly string[],
  startIndex: number,
  isCapitalized: boolean,
): LexiconEntry | undefined {
  return ENTRIES_BY_FIRST_STEM.get(stems[startIndex])?.find(
    (entry) =>
      (isCapitalized || !entry.isProperNoun) &&
      entry.stems.every((stem, offset) => stem === stems[startIndex + offset]),
  );
}
