import { listAmounts } from '@dollar-docket/domain/amounts/extract-amount';
import type { Story } from '@dollar-docket/domain/stories/story';

const NO_BREAK_SPACE = '\u00a0';
const NO_BREAK_HYPHEN = '\u2011';

export interface HeadlineSegments {
  prefix: string;
  /** Empty if the headline has no amount. Its spaces and hyphens allow no line break. */
  amount: string;
  suffix: string;
}

/** Skips occurrences in another currency, such as the first in "C$5 million, or $5 million". */
function findAmountIndex(headline: string, amountText: string): number {
  const index = headline.indexOf(amountText);
  return /[A-Z]/.test(headline.charAt(index - 1)) ? headline.lastIndexOf(amountText) : index;
}

function replaceBreakableCharacters(text: string): string {
  return text.replaceAll(' ', NO_BREAK_SPACE).replaceAll('-', NO_BREAK_HYPHEN);
}

function preventAmountBreaks(text: string): string {
  return listAmounts(text).reduce(
    (result, { amountText }) => result.replace(amountText, replaceBreakableCharacters),
    text,
  );
}

export function splitHeadline({
  headline,
  amountText,
}: Pick<Story, 'headline' | 'amountText'>): HeadlineSegments {
  if (!amountText || !headline.includes(amountText))
    return { prefix: headline, amount: '', suffix: '' };
  const index = findAmountIndex(headline, amountText);
  return {
    prefix: preventAmountBreaks(headline.slice(0, index)),
    amount: replaceBreakableCharacters(amountText),
    suffix: preventAmountBreaks(headline.slice(index + amountText.length)),
  };
}

/** Returns the headline as plain text whose amounts allow no line break. */
export function formatPlainHeadline(article: Pick<Story, 'headline' | 'amountText'>): string {
  const { prefix, amount, suffix } = splitHeadline(article);
  return prefix + amount + suffix;
}
