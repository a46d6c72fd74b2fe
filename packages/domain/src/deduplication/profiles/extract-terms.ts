import { analyzeWords, type Word } from './analyze-words';
import type { LexiconEntry } from './lexicon';
import { createTerm, type Term, type TermKind } from './term';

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
 * Classifies a word outside the vocabulary. The capital of a dictionary word proves nothing in
 * title case or at the start of a sentence, so there `isInNamePosition` is false.
 */
function classifyWord(word: Word, isInNamePosition: boolean): TermKind {
  if (!word.isCapitalized) return 'word';
  if (isInNamePosition || !word.isInDictionary) return 'name';
  return word.isCommon ? 'word' : 'possibleName';
}

/** Returns the terms of `headline` in order, without stop words. */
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
      const startsSentence = words[index - 1]?.endsSentence ?? true;
      const isInNamePosition =
        (isSentenceCase && !startsSentence) || isBeforeCompanyVerb(words, index);
      terms.push(createTerm(word.stem, classifyWord(word, isInNamePosition)));
    }
  });
  return terms;
}
