/** Dutch, French, German, Indonesian, Italian, Portuguese and Spanish. */
const FOREIGN_FUNCTION_WORDS = `aan een gaat het niet voor wordt aux avec dans des est les sur une
  auf das ein f\u00fcr gegen ist mit nach nicht und dari dengan untuk yang che gli nel sono ao
  n\u00e3o uma cuando el las los para por que sobre tras una`.split(/\s+/);

/** A single match can be part of a name or a quotation. */
const MAX_FOREIGN_WORD_COUNT = 1;

/**
 * Returns false for a headline with several lower-case function words of another language. The
 * aggregator's `lang` can describe the site instead of the article.
 */
export function isEnglishHeadline(headline: string): boolean {
  const foreignWords = headline.split(' ').filter((word) => FOREIGN_FUNCTION_WORDS.includes(word));
  return foreignWords.length <= MAX_FOREIGN_WORD_COUNT;
}
