import { stemmer } from 'stemmer';

import { normalizeHeadline } from '../headlines/normalize-headline';
import { findLexiconEntry } from './lexicon';
import type { Term } from './term';
import { COMMON_WORDS } from './vocabulary/dictionary';
import { STOP_WORDS } from './vocabulary/stop-words';

const POSSESSIVE_SUFFIX = /['\u2019]s\b/gi;
const WORD_SEPARATOR = /[\s/-]/;
/** The one or two words before a verb whose subject is a company, as in "Harbor to pay". */
const COMPANY_SUBJECT =
  /(?:^| )((?:\S+ )??\S+) (?:raises|acquires|buys|settles|pays|agrees|fined|in talks|to (?:acquire|buy|pay|settle))\b/;

function splitWords(text: string): string[] {
  return normalizeHeadline(text).split(' ');
}

function listCapitalizedWords(text: string): string[] {
  const parts = text.split(WORD_SEPARATOR).filter((part) => part !== part.toLowerCase());
  return splitWords(parts.join(' '));
}

/**
 * Returns the capitalized words that are names. A capital is no evidence in title case or at the
 * start of a headline, so there a common word is a name only as the subject of a company's verb.
 */
function listNameWords(words: string[], capitalizedWords: string[]): string[] {
  const isSentenceCase = words.some(
    (word) => COMMON_WORDS.has(word) && !STOP_WORDS.has(word) && !capitalizedWords.includes(word),
  );
  const subjectWords = COMPANY_SUBJECT.exec(words.join(' '))?.[1]?.split(' ') ?? [];
  return capitalizedWords.filter(
    (word) =>
      (isSentenceCase && word !== words[0]) ||
      !COMMON_WORDS.has(word) ||
      subjectWords.includes(word),
  );
}

/** Returns the terms of `headline` in order, without stop words. */
export function extractTerms(headline: string): Term[] {
  const text = headline.replace(POSSESSIVE_SUFFIX, '');
  const words = splitWords(text);
  const stems = words.map(stemmer);
  const capitalizedWords = listCapitalizedWords(text);
  const nameWords = listNameWords(words, capitalizedWords);

  const terms: Term[] = [];
  let phraseEndIndex = 0;
  words.forEach((word, index) => {
    if (index < phraseEndIndex) return;
    const entry = findLexiconEntry(stems, index, capitalizedWords.includes(word));
    // A stop word counts as the start of a phrase, such as "New York".
    if (STOP_WORDS.has(word) && (!entry || entry.stems.length === 1)) return;

    if (entry) {
      terms.push(...entry.terms);
      phraseEndIndex = index + entry.stems.length;
    } else {
      terms.push({ text: stems[index] ?? word, kind: nameWords.includes(word) ? 'name' : 'word' });
    }
  });
  return terms;
}
