import { TOKEN_CLASSES, type HeadlineToken } from './tokenize-headline';

/**
 * Comma-separated phrases, any one of which matches. Within a phrase:
 * - `scam` matches in any case, and also with the ending "s" or "es".
 * - `SNAP` and `Fed` contain a capital, so they match only as written or in all capitals.
 * - `launder*` matches every word with that prefix.
 * - `tax fraud|evasion` offers alternatives for one word.
 * - `$` matches a dollar amount, `¤` an amount in another currency, `%` a percentage, `#` a number
 *   and `@` a capitalized word.
 */
export type KeywordList = string;

/** A range of UTF-16 indexes in the headline. */
export interface KeywordMatch {
  startIndex: number;
  endIndex: number;
}

export type KeywordMatches = ReadonlyMap<KeywordList, KeywordMatch>;

/** A trie with one edge per keyword of a phrase. */
export interface KeywordIndex {
  /** The lists with a phrase that ends at this node. */
  lists: KeywordList[];
  children: Map<string, KeywordIndex>;
  /** The prefix keywords among `children`, by their first `MIN_PREFIX_LENGTH` characters. */
  prefixes: Map<string, string[]>;
}

const MIN_PREFIX_LENGTH = 4;
const VALID_KEYWORD = new RegExp(
  `^(?:[A-Za-z\\d&]+|[a-z]{${MIN_PREFIX_LENGTH},}\\*|'s|[${TOKEN_CLASSES.join('')}])$`,
);

function createNode(): KeywordIndex {
  return { lists: [], children: new Map(), prefixes: new Map() };
}

function listKeywordForms(keyword: string): string[] {
  if (!VALID_KEYWORD.test(keyword)) throw new Error(`keyword="${keyword}" cannot match any token`);
  if (/[A-Z]/.test(keyword)) return [keyword, keyword.toUpperCase()];
  if (!/^[a-z]{2,}$/.test(keyword)) return [keyword];
  return [keyword, /(?:x|ss|ch|sh)$/.test(keyword) ? `${keyword}es` : `${keyword}s`];
}

function getOrCreateChild(node: KeywordIndex, form: string): KeywordIndex {
  const existingChild = node.children.get(form);
  if (existingChild !== undefined) return existingChild;

  const child = createNode();
  node.children.set(form, child);
  if (form.endsWith('*')) {
    const prefixKey = form.slice(0, MIN_PREFIX_LENGTH);
    node.prefixes.set(prefixKey, [...(node.prefixes.get(prefixKey) ?? []), form.slice(0, -1)]);
  }
  return child;
}

function insertPhrase(
  node: KeywordIndex,
  [word, ...remainingWords]: string[],
  list: KeywordList,
): void {
  if (word === undefined) {
    node.lists.push(list);
    return;
  }
  for (const form of new Set(word.split('|').flatMap(listKeywordForms))) {
    insertPhrase(getOrCreateChild(node, form), remainingWords, list);
  }
}

/** Throws for a keyword that no token can match, such as one with a hyphen. */
export function buildKeywordIndex(lists: KeywordList[]): KeywordIndex {
  const root = createNode();
  for (const list of new Set(lists)) {
    for (const phrase of list.split(',')) insertPhrase(root, phrase.trim().split(/\s+/), list);
  }
  return root;
}

/** Returns each list's first match in `tokens`, and the longest of those that start together. */
export function findKeywordMatches(index: KeywordIndex, tokens: HeadlineToken[]): KeywordMatches {
  const matches = new Map<KeywordList, KeywordMatch>();

  function visitNode(node: KeywordIndex | undefined, startIndex: number, tokenIndex: number): void {
    if (node === undefined) return;
    for (const list of node.lists) {
      const endIndex = tokens[tokenIndex - 1]?.endIndex ?? startIndex;
      const match = matches.get(list);
      if (match === undefined) matches.set(list, { startIndex, endIndex });
      else if (match.startIndex === startIndex) match.endIndex = Math.max(match.endIndex, endIndex);
    }

    const token = tokens[tokenIndex];
    if (token === undefined || node.children.size === 0) return;
    const { word, casedWord, tokenClass } = token;
    visitNode(node.children.get(word), startIndex, tokenIndex + 1);
    if (casedWord !== word) visitNode(node.children.get(casedWord), startIndex, tokenIndex + 1);
    if (tokenClass !== null) visitNode(node.children.get(tokenClass), startIndex, tokenIndex + 1);
    for (const prefix of node.prefixes.get(word.slice(0, MIN_PREFIX_LENGTH)) ?? []) {
      if (word.startsWith(prefix))
        visitNode(node.children.get(`${prefix}*`), startIndex, tokenIndex + 1);
    }
  }

  tokens.forEach((token, tokenIndex) => visitNode(index, token.startIndex, tokenIndex));
  return matches;
}
