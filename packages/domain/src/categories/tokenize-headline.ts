import { extractAmount } from '../amounts/extract-amount';
import { foldText } from '../text/fold-text';

export const TOKEN_CLASSES = [
  '<amount>', // US dollars
  '<millions>', // one million US dollars or more
  '<billions>', // one billion US dollars or more
  '<foreign-amount>',
  '<percent>',
  '<number>',
  '<name>', // any capitalized word
] as const;

type TokenClass = (typeof TOKEN_CLASSES)[number];

export interface HeadlineToken {
  /** Lower case without accents. */
  word: string;
  /** The original case, without the punctuation of "U.S." and "401(k)". */
  casedWord: string;
  tokenClasses: TokenClass[];
  startIndex: number;
  endIndex: number;
}

const NUMBER = String.raw`\d+(?:[.,]\d+)*`;
const CURRENCY_SYMBOL = String.raw`(?:[A-Z]{0,3}\$|[£€₹₦¥₱₩]|Rs\.?|RM|Rp|Tk|K?Shs?|AED|GH[S₵¢]) ?`;
const UNIT = String.raw`(?:[ -](?:[MmBb]|[Tt][Rr])(?:illion|ILLION|l?n)\b|[A-Za-z]*)`;
/** Kwacha, naira, peso and rand. A unit or comma distinguishes "N2.5bn" from "N95". */
const CURRENCY_LETTER = String.raw`[KNPR](?=\d+(?:,\d{3}|(?:\.\d+)?[ -]?[MmBb](?:n|illion)?\b))`;
const AMOUNT = `(?:${CURRENCY_SYMBOL}|${CURRENCY_LETTER})${NUMBER}${UNIT}`;
const NUMERAL = String.raw`${NUMBER}(?:%|\([A-Za-z]\)|[A-Za-z\d]*)`;
const ABBREVIATION = String.raw`(?:[A-Za-z]\.)+[A-Za-z]\b\.?`;
const WORD = String.raw`[A-Za-z\u00c0-\u024f][\u0300-\u036fA-Za-z\d\u00c0-\u024f]*(?:&[A-Z]\b)?`;
const POSSESSIVE_SUFFIX = String.raw`['\u2019][Ss]\b`;
/** A token of its own, so that a phrase does not span two clauses by accident. */
const CLAUSE_SEPARATOR = '[,;:?!]';
const TOKEN = new RegExp(
  [AMOUNT, NUMERAL, ABBREVIATION, WORD, POSSESSIVE_SUFFIX, CLAUSE_SEPARATOR].join('|'),
  'g',
);
const AMOUNT_TOKEN = new RegExp(`^${AMOUNT}`);
const NUMBER_TOKEN = new RegExp(`^${NUMBER}$`);
const CAPITALIZED_TOKEN = /^[A-Z\u00c0-\u00de]/;
const NON_LETTER = /[^A-Za-z]/;
const DIGIT = /\d/;

function classifyAmount(amountUsd: number): TokenClass[] {
  if (amountUsd >= 1e9) return ['<amount>', '<millions>', '<billions>'];
  return amountUsd >= 1e6 ? ['<amount>', '<millions>'] : ['<amount>'];
}

function classifyToken(text: string): TokenClass[] {
  if (!DIGIT.test(text)) return CAPITALIZED_TOKEN.test(text) ? ['<name>'] : [];
  const amount = extractAmount(text);
  if (amount !== null) return classifyAmount(amount.amountUsd);
  if (AMOUNT_TOKEN.test(text)) return ['<foreign-amount>'];
  if (text.endsWith('%')) return ['<percent>'];
  return NUMBER_TOKEN.test(text) ? ['<number>'] : [];
}

function createToken(text: string, startIndex: number): HeadlineToken {
  const endIndex = startIndex + text.length;
  // Most tokens consist of ASCII letters, and need neither folding nor pattern tests.
  if (!NON_LETTER.test(text)) {
    const word = text.toLowerCase();
    const tokenClasses: TokenClass[] = text.charCodeAt(0) === word.charCodeAt(0) ? [] : ['<name>'];
    return { word, casedWord: text, tokenClasses, startIndex, endIndex };
  }
  const casedWord = text.replace(/[.()]/g, '');
  const tokenClasses = classifyToken(text);
  return { word: foldText(casedWord), casedWord, tokenClasses, startIndex, endIndex };
}

/** Splits at spaces, hyphens and punctuation. An amount is one token, as is a possessive "'s". */
export function tokenizeHeadline(headline: string): HeadlineToken[] {
  const tokens: HeadlineToken[] = [];
  for (let match = TOKEN.exec(headline); match !== null; match = TOKEN.exec(headline)) {
    tokens.push(createToken(match[0], match.index));
  }
  return tokens;
}
