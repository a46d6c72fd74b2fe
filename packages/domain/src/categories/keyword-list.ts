import { TOKEN_CLASSES } from './tokenize-headline';

/**
 * Comma-separated phrases, any one of which matches. Within a phrase:
 * - `scam` matches in any case, and also with the plural ending "s" or "es".
 * - `SNAP` and `Fed` contain a capital, so they match only as written.
 * - `launder*` matches every word with that prefix, which has at least four letters.
 * - `tax fraud|evasion` offers alternatives for one word.
 * - `'s`, `:` and `?` count as words.
 * - A placeholder such as `<amount>` matches a class of tokens; see `TOKEN_CLASSES`.
 */
export type KeywordList = string;

/** For each word of a phrase, the spellings, prefixes and placeholders that match it. */
export type Phrase = string[][];

export const MIN_PREFIX_LENGTH = 4;

const VALID_KEYWORD = new RegExp(
  `^(?:[A-Za-z\\d&]+|[a-z]{${MIN_PREFIX_LENGTH},}\\*|'s|[:?]|${TOKEN_CLASSES.join('|')})$`,
);

function listKeywordForms(keyword: string): string[] {
  if (!VALID_KEYWORD.test(keyword)) throw new Error(`keyword="${keyword}" has invalid syntax`);
  if (!/^[a-z]{2,}$/.test(keyword)) return [keyword];
  return [keyword, /(?:x|ss|ch|sh)$/.test(keyword) ? `${keyword}es` : `${keyword}s`];
}

/** Throws for a keyword that no token can match, such as one with a hyphen. */
export function parseKeywordList(list: KeywordList): Phrase[] {
  return list.split(',').map((phrase) => {
    const words = phrase.trim().split(/\s+/);
    return words.map((word) => [...new Set(word.split('|').flatMap(listKeywordForms))]);
  });
}
