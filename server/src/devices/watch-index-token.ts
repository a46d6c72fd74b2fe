import { foldText } from '@dollar-docket/domain/text/fold-text';
import { foldWatchTerm, isWordCharacter } from '@dollar-docket/domain/watches/match-watch';
import type { WatchCriteria } from '@dollar-docket/domain/watches/watch';

/** The index token of a term without a word, such as "$$". Every text has this token. */
const EMPTY_TOKEN = '';

function splitIntoWords(foldedText: string): string[] {
  return foldedText
    .replace(/[^a-z\d ]/g, (character) => (isWordCharacter(character) ? character : ' '))
    .split(' ');
}

/** Returns the longest word of the term, which is usually its rarest. */
export function getWatchIndexToken(criteria: WatchCriteria): string {
  return splitIntoWords(foldWatchTerm(criteria)).reduce(
    (longestWord, word) => (word.length > longestWord.length ? word : longestWord),
    EMPTY_TOKEN,
  );
}

/** Returns a list that includes the index token of every watch that can match `text`. */
export function listIndexTokens(text: string): string[] {
  return [EMPTY_TOKEN, ...splitIntoWords(foldText(text))];
}
