import { MIN_PREFIX_LENGTH, parseKeywordList, type KeywordList, type Phrase } from './keyword-list';
import { tokenizeHeadline, type HeadlineToken } from './tokenize-headline';

/** A range of UTF-16 indexes in the headline. */
export interface KeywordMatch {
  startIndex: number;
  endIndex: number;
}

export type KeywordMatches = Map<KeywordList, KeywordMatch>;

/** A trie with one edge per word of a phrase. */
interface KeywordIndex {
  /** The lists with a phrase that ends at this node. */
  lists: KeywordList[];
  children: Map<string, KeywordIndex> | null;
  /** The prefix edges of `children`, by their first `MIN_PREFIX_LENGTH` characters. */
  prefixes: Map<string, string[]> | null;
}

interface PhraseSearch {
  tokens: HeadlineToken[];
  /** The headline index at which the phrase starts. */
  startIndex: number;
  matches: KeywordMatches;
}

function createNode(): KeywordIndex {
  return { lists: [], children: null, prefixes: null };
}

function addChild(node: KeywordIndex, form: string): KeywordIndex {
  const child = createNode();
  node.children ??= new Map();
  node.children.set(form, child);
  if (form.endsWith('*')) {
    const prefixKey = form.slice(0, MIN_PREFIX_LENGTH);
    node.prefixes ??= new Map();
    node.prefixes.set(prefixKey, [...(node.prefixes.get(prefixKey) ?? []), form.slice(0, -1)]);
  }
  return child;
}

function insertPhrase(node: KeywordIndex, [forms, ...remainder]: Phrase, list: KeywordList): void {
  if (forms === undefined) node.lists.push(list);
  for (const form of forms ?? []) {
    insertPhrase(node.children?.get(form) ?? addChild(node, form), remainder, list);
  }
}

export function buildKeywordIndex(lists: KeywordList[]): KeywordIndex {
  const root = createNode();
  for (const list of new Set(lists)) {
    for (const phrase of parseKeywordList(list)) insertPhrase(root, phrase, list);
  }
  return root;
}

function visitChild(
  search: PhraseSearch,
  child: KeywordIndex | undefined,
  tokenIndex: number,
): void {
  if (child === undefined) return;
  const { tokens, startIndex, matches } = search;
  const endIndex = tokens[tokenIndex]?.endIndex ?? startIndex;
  for (const list of child.lists) {
    const match = matches.get(list);
    if (match === undefined) matches.set(list, { startIndex, endIndex });
    else if (match.startIndex === startIndex) match.endIndex = Math.max(match.endIndex, endIndex);
  }
  matchToken(search, child, tokenIndex + 1);
}

/** Follows every edge of `node` that the token at `tokenIndex` matches. */
function matchToken(search: PhraseSearch, node: KeywordIndex, tokenIndex: number): void {
  const { children, prefixes } = node;
  const token = search.tokens[tokenIndex];
  if (children === null || token === undefined) return;

  const { word, casedWord, tokenClasses } = token;
  visitChild(search, children.get(word), tokenIndex);
  if (casedWord !== word) visitChild(search, children.get(casedWord), tokenIndex);
  for (const tokenClass of tokenClasses) visitChild(search, children.get(tokenClass), tokenIndex);
  for (const prefix of prefixes?.get(word.slice(0, MIN_PREFIX_LENGTH)) ?? []) {
    if (word.startsWith(prefix)) visitChild(search, children.get(`${prefix}*`), tokenIndex);
  }
}

/** Returns each list's first match in `headline`: the longest, if several start together. */
export function findKeywordMatches(index: KeywordIndex, headline: string): KeywordMatches {
  const tokens = tokenizeHeadline(headline);
  const matches: KeywordMatches = new Map();
  tokens.forEach(({ startIndex }, tokenIndex) => {
    matchToken({ tokens, startIndex, matches }, index, tokenIndex);
  });
  return matches;
}
