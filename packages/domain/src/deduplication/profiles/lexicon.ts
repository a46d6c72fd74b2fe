import { stemmer } from 'stemmer';

import { groupBy } from '../../collections/group-by';
import { BOILERPLATE_WORDS } from '../vocabulary/boilerplate';
import { CAPITALIZED_WORDS, PARTY_DESCRIPTIONS, TRADE_WORDS } from '../vocabulary/common-nouns';
import { CITIES_BY_STATE, COUNTRY_GROUPS, STATE_GROUPS } from '../vocabulary/locations';
import { COMPANY_ALIAS_GROUPS, SYNONYM_GROUPS } from '../vocabulary/synonyms';
import { createTerm, type Term, type TermKind } from './term';

/** One word or phrase of the vocabulary. */
export interface LexiconEntry {
  stems: string[];
  /** One term, or a city followed by its state. */
  terms: Term[];
  requiresCapital: boolean;
}

const BOILERPLATE_STEMS = new Set(BOILERPLATE_WORDS.map(stemmer));
const WORD_GROUPS = [
  SYNONYM_GROUPS,
  BOILERPLATE_WORDS,
  PARTY_DESCRIPTIONS,
  TRADE_WORDS,
  CAPITALIZED_WORDS,
].flat();

function stemPhrase(phrase: string): string[] {
  return phrase.split(' ').map(stemmer);
}

/** Maps every comma-separated phrase of `group` to the term of its first phrase. */
function parseGroup(group: string, kind: TermKind, impliedTerms: Term[] = []): LexiconEntry[] {
  const phrases = group.split(', ').map(stemPhrase);
  const text = phrases[0]?.join(' ') ?? '';
  const term = createTerm(text, BOILERPLATE_STEMS.has(text) ? 'boilerplate' : kind);
  const terms = [term, ...impliedTerms];
  return phrases.map((stems) => ({ stems, terms, requiresCapital: kind !== 'word' }));
}

function parseCities([state, cities]: [string, string]): LexiconEntry[] {
  const stateTerm = createTerm(stemPhrase(state).join(' '), 'state');
  return cities.split(', ').flatMap((city) => parseGroup(city, 'city', [stateTerm]));
}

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

/** Returns the entries that start with `firstStem`, longest first. */
export function listLexiconEntries(firstStem: string): readonly LexiconEntry[] {
  return ENTRIES_BY_FIRST_STEM.get(firstStem) ?? [];
}
