import type { HeadlineToken } from './tokenize-headline';

/**
 * Comma-separated phrases, any one of which matches. Within a phrase:
 * - `scam` matches in any case, and also with the ending "s" or "es".
 * - `SNAP` and `Fed` contain a capital, so they match only as written or in all capitals.
 * - `launder*` matches every word with that prefix.
 * - `tax fraud|evasion` offers alternatives for one word.
 * - `$` matches a dollar amount, and `%` a percentage.
 */
export type KeywordList = string;

/** A range of UTF-16 indexes in the headline. */
export interface KeywordMatch {
  startIndex: number;
  endIndex: number;
}

export type KeywordMatches = ReadonlyMap<KeywordList, KeywordMatch>;

interface WordPattern {
  words: Set<string>;
  prefixes: string[];
}

interface Phrase {
  patterns: WordPattern[];
  lists: KeywordList[];
}

/** Phrases by the first `INDEX_KEY_LENGTH` characters of their first word. */
export type KeywordIndex = ReadonlyMap<string, Phrase[]>;

const INDEX_KEY_LENGTH = 4;
const VALID_KEYWORD = new RegExp(`^(?:[A-Za-z\\d&]+|[a-z]{${INDEX_KEY_LENGTH},}\\*|[$%£€₹₦¥₱])$`);

function getIndexKey(word: string): string {
  return word.slice(0, INDEX_KEY_LENGTH);
}

function listWordForms(keyword: string): string[] {
  if (keyword !== keyword.toLowerCase()) return [keyword, keyword.toUpperCase()];
  return [keyword, /(?:x|ss|ch|sh)$/.test(keyword) ? `${keyword}es` : `${keyword}s`];
}

function parseWordPattern(source: string): WordPattern {
  const pattern: WordPattern = { words: new Set(), prefixes: [] };
  for (const keyword of source.split('|')) {
    if (!VALID_KEYWORD.test(keyword)) {
      throw new Error(`keyword="${keyword}" in "${source}" cannot match a headline token`);
    }
    if (keyword.endsWith('*')) pattern.prefixes.push(keyword.slice(0, -1));
    else for (const form of listWordForms(keyword)) pattern.words.add(form);
  }
  return pattern;
}

function parsePhrases(lists: Iterable<KeywordList>): Phrase[] {
  const phrasesBySource = new Map<string, Phrase>();
  for (const list of new Set(lists)) {
    for (const source of list.trim().split(/\s*,\s*/)) {
      const patterns = source.split(/\s+/).map(parseWordPattern);
      const phrase = phrasesBySource.get(source) ?? { patterns, lists: [] };
      phrase.lists.push(list);
      phrasesBySource.set(source, phrase);
    }
  }
  return [...phrasesBySource.values()];
}

export function buildKeywordIndex(lists: Iterable<KeywordList>): KeywordIndex {
  const index = new Map<string, Phrase[]>();
  for (const phrase of parsePhrases(lists)) {
    const { words = [], prefixes = [] } = phrase.patterns[0] ?? {};
    const keys = [...words, ...prefixes].map((word) => getIndexKey(word.toLowerCase()));
    for (const key of new Set(keys)) index.set(key, [...(index.get(key) ?? []), phrase]);
  }
  return index;
}

function matchesToken({ words, prefixes }: WordPattern, token: HeadlineToken | undefined): boolean {
  if (token === undefined) return false;
  return (
    words.has(token.word) ||
    words.has(token.casedWord) ||
    prefixes.some((prefix) => token.word.startsWith(prefix))
  );
}

/** Returns each list's first match in `tokens`, and the longest of those that start together. */
export function findKeywordMatches(index: KeywordIndex, tokens: HeadlineToken[]): KeywordMatches {
  const matches = new Map<KeywordList, KeywordMatch>();
  tokens.forEach(({ word, startIndex }, tokenIndex) => {
    for (const { patterns, lists } of index.get(getIndexKey(word)) ?? []) {
      if (
        !patterns.every((pattern, offset) => matchesToken(pattern, tokens[tokenIndex + offset]))
      ) {
        continue;
      }
      const endIndex = tokens[tokenIndex + patterns.length - 1]?.endIndex ?? startIndex;
      for (const list of lists) {
        const previous = matches.get(list);
        const isLonger = previous?.startIndex === startIndex && endIndex > previous.endIndex;
        if (previous === undefined || isLonger) matches.set(list, { startIndex, endIndex });
      }
    }
  });
  return matches;
}
