import { foldText } from '../text/fold-text';

/** A dollar amount, an amount in another currency, a percentage, a number, a capitalized word. */
export const TOKEN_CLASSES = ['$', '¤', '%', '#', '@'] as const;

type TokenClass = (typeof TOKEN_CLASSES)[number];

export interface HeadlineToken {
  /** Lower case without accents. */
  word: string;
  /** The original case, without the periods of an abbreviation. */
  casedWord: string;
  tokenClass: TokenClass | null;
  startIndex: number;
  endIndex: number;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const CURRENCY_SYMBOL = String.raw`(?:[A-Z]{0,3}\$|[£€₹₦¥₱₩]|(?:Rs\.?|RM|Rp|Tk|K?Sh|AED|GH[S₵¢]) ?)`;
const AMOUNT = String.raw`${CURRENCY_SYMBOL}${NUMBER}(?:[ -]?(?:[MmBb]|[Tt]r)illion|[A-Za-z]*)`;
const ABBREVIATION = String.raw`(?:[A-Za-z]\.)+[A-Za-z]\b\.?`;
const POSSESSIVE_SUFFIX = String.raw`\b['\u2019][Ss]\b`;
const WORD = String.raw`[A-Za-z\u00c0-\u024f][A-Za-z\d\u00c0-\u024f\u0300-\u036f]*(?:&[A-Z]\b)?`;
const TOKEN = new RegExp(
  [AMOUNT, `${NUMBER}(?:%|[A-Za-z\\d]*)`, ABBREVIATION, WORD, POSSESSIVE_SUFFIX].join('|'),
  'g',
);
const NON_LETTER = /[^A-Za-z]/;

const TOKEN_CLASS_PATTERNS: [TokenClass, RegExp][] = [
  ['$', /^(?:US)?\$/],
  ['¤', new RegExp(`^${AMOUNT}`)],
  ['%', /%$/],
  ['#', new RegExp(`^${NUMBER}$`)],
  ['@', /^\p{Lu}/u],
];

function createToken(text: string, startIndex: number): HeadlineToken {
  const endIndex = startIndex + text.length;
  // Nine tokens in ten consist of ASCII letters and need no folding.
  if (!NON_LETTER.test(text)) {
    const word = text.toLowerCase();
    const tokenClass = text.charCodeAt(0) === word.charCodeAt(0) ? null : '@';
    return { word, casedWord: text, tokenClass, startIndex, endIndex };
  }
  const casedWord = text.replaceAll('.', '');
  const tokenClass = TOKEN_CLASS_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
  return { word: foldText(casedWord), casedWord, tokenClass, startIndex, endIndex };
}

/** Splits at spaces, hyphens and punctuation. An amount is one token, and so is a possessive "'s". */
export function tokenizeHeadline(headline: string): HeadlineToken[] {
  const tokens: HeadlineToken[] = [];
  for (let match = TOKEN.exec(headline); match !== null; match = TOKEN.exec(headline)) {
    tokens.push(createToken(match[0], match.index));
  }
  return tokens;
}
