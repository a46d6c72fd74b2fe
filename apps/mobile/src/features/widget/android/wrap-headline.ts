import type { HeadlineSegments } from '../../story/split-headline';

const ELLIPSIS = '…';

/** Slightly above the advance widths of Roboto Medium. Any other character counts as 1 em. */
const CHARACTER_WIDTHS = [
  { pattern: /[ \u00a0ijlI.,:;!'‘’]/, widthEm: 0.28 },
  { pattern: /[frt()\u2011-]/, widthEm: 0.37 },
  { pattern: /[mwMW%]/, widthEm: 0.88 },
  { pattern: /[a-zà-ÿ?"“”]/, widthEm: 0.57 },
  { pattern: /[\d$]/, widthEm: 0.6 },
  { pattern: /[A-Z&]/, widthEm: 0.68 },
];

function estimateWidthEm(text: string): number {
  return [...text].reduce(
    (totalWidthEm, character) =>
      totalWidthEm +
      (CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character))?.widthEm ?? 1),
    0,
  );
}

/** Breaks `text` at spaces. Joining the result with spaces restores `text`. */
function breakIntoLines(text: string, maxWidthEm: number, maxLineCount: number): string[] {
  const lines: string[] = [];
  for (const word of text.split(' ')) {
    const extendedLine = `${lines.at(-1)} ${word}`;
    const reservedText = lines.length === maxLineCount ? ELLIPSIS : '';
    if (lines.length > 0 && estimateWidthEm(extendedLine + reservedText) <= maxWidthEm) {
      lines[lines.length - 1] = extendedLine;
    } else {
      lines.push(word);
    }
  }
  return lines;
}

/**
 * Returns the segments of each line, with an ellipsis if `maxLineCount` lines are too few.
 * A TextWidget has one style and cannot be measured, so a headline with a highlighted amount must
 * be wrapped in advance, from estimated widths.
 */
export function wrapHeadline(
  { prefix, amount, suffix }: HeadlineSegments,
  maxWidthEm: number,
  maxLineCount: number,
): HeadlineSegments[] {
  const lines = breakIntoLines(prefix + amount + suffix, maxWidthEm, maxLineCount);
  let lineStartIndex = 0;
  return lines.slice(0, maxLineCount).map((line, lineIndex) => {
    const isTruncated = lineIndex === maxLineCount - 1 && lines.length > maxLineCount;
    const text = isTruncated ? line + ELLIPSIS : line;
    const amountIndex = prefix.length - lineStartIndex;
    lineStartIndex += line.length + 1;
    if (amountIndex < 0 || amountIndex >= line.length)
      return { prefix: text, amount: '', suffix: '' };
    return {
      prefix: text.slice(0, amountIndex),
      amount,
      suffix: text.slice(amountIndex + amount.length),
    };
  });
}
