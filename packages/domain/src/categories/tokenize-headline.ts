import { foldText } from '../text/fold-text';

export interface HeadlineToken {
  /** Lower case without accents. Every dollar amount is "$", and every percentage is "%". */
  word: string;
  /** The original case, without the periods of an abbreviation. */
  casedWord: string;
  startIndex: number;
  endIndex: number;
}

const LETTER_OR_DIGIT = String.raw`[A-Za-z\d\u00c0-\u024f\u0300-\u036f]`;
const DOLLAR_AMOUNT = String.raw`(?:US)?\$\d+(?:[.,]\d+)*(?:[ -]?(?:[MmBb]|[Tt]r)illion|[A-Za-z]*)`;
const PERCENTAGE = String.raw`\d+(?:\.\d+)?%`;
const ABBREVIATION = String.raw`(?:[A-Za-z]\.)+[A-Za-z]\b\.?`;
const POSSESSIVE_SUFFIX = String.raw`['\u2019][Ss]\b`;
const TOKEN = new RegExp(
  `(${DOLLAR_AMOUNT}|${PERCENTAGE}|${ABBREVIATION}|${LETTER_OR_DIGIT}+(?:&[A-Z]\\b)?|[£€₹₦¥₱])(?:${POSSESSIVE_SUFFIX})?`,
  'g',
);
const SPECIAL_CHARACTER = /[^A-Za-z\d]/;

function normalizeWord(casedWord: string): string {
  if (casedWord.includes('$')) return '$';
  return casedWord.endsWith('%') ? '%' : foldText(casedWord);
}

/** Splits `headline` at spaces, hyphens and punctuation, and omits the possessive "'s". */
export function tokenizeHeadline(headline: string): HeadlineToken[] {
  const tokens: HeadlineToken[] = [];
  for (let match = TOKEN.exec(headline); match !== null; match = TOKEN.exec(headline)) {
    const text = match[1] ?? '';
    const isPlainWord = !SPECIAL_CHARACTER.test(text);
    const casedWord = isPlainWord ? text : text.replaceAll('.', '');
    const word = isPlainWord ? text.toLowerCase() : normalizeWord(casedWord);
    tokens.push({ word, casedWord, startIndex: match.index, endIndex: match.index + text.length });
  }
  return tokens;
}
