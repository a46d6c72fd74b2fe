import { analyzeWords, type Word } from './analyze-words';
import type { LexiconEntry } from './lexicon';
import { createTerm, type Term } from './term';

/** Verbs whose subject is usually a company, as in "Harbor raises" and "Harbor to pay". */
const COMPANY_VERBS = new Set(
  'acquire acquires agrees buy buys fined pay pays raises settle settles talks'.split(' '),
);

function findLexiconEntry(
  words: readonly Word[],
  word: Word,
  index: number,
): LexiconEntry | undefined {
  return word.lexiconEntries.find(
    ({ stems, requiresCapital }) =>
      (word.isCapitalized || !requiresCapital) &&
      // A stop word counts only as the start of a phrase, such as "New York".
      (!word.isStopWord || stems.length > 1) &&
      stems.every((stem, offset) => stem === words[index + offset]?.stem),
  );
}

function isBeforeCompanyVerb(words: readonly Word[], index: number): boolean {
  return words.slice(index + 1, index + 3).some((word) => COMPANY_VERBS.has(word.text));
}

/**
 * Returns the terms of `headline` in order, without stop words. A capitalized word outside the
 * vocabulary is a name, except that a capital is no evidence for a common word in title case or at
 * the start of the headline.
 */
export function extractTerms(headline: string): Term[] {
  const words = analyzeWords(headline);
  const isSentenceCase = words.some(
    (word) => word.isCommon && !word.isCapitalized && !word.isStopWord,
  );

  const terms: Term[] = [];
  let phraseEndIndex = 0;
  words.forEach((word, index) => {
    if (index < phraseEndIndex) return;
    const entry = findLexiconEntry(words, word, index);
    if (entry) {
      terms.push(...entry.terms);
      phraseEndIndex = index + entry.stems.length;
    } else if (!word.isStopWord) {
      const isName =
        word.isCapitalized &&
        (!word.isCommon || (isSentenceCase && index > 0) || isBeforeCompanyVerb(words, index));
      terms.push(createTerm(word.stem, isName ? 'name' : 'word'));
    }
  });
  return terms;
}
