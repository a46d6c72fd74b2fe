import { foldText } from '../text/fold-text';

/** A number with its decimal point, or a run of letters and digits. */
const TOKEN = /\d+\.\d+[a-z]*|[a-z\d\u00df-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;
/** Apostrophes, thousands separators, and the periods of abbreviations such as "U.S.". */
const WORD_INTERNAL_PUNCTUATION = /'|,(?=\d{3})|\.(?=[a-z]\b)/g;

/**
 * Returns the lower-case tokens of a sanitized headline, separated by single spaces.
 * Decimal points remain, so "$3.5 million" and "$35 million" stay distinct.
 */
export function normalizeHeadline(headline: string): string {
  return foldText(headline).replace(WORD_INTERNAL_PUNCTUATION, '').match(TOKEN)?.join(' ') ?? '';
}
