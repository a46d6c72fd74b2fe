export interface Amount {
  /** An exact substring of the headline. */
  amountText: string;
  amountUsd: number;
}

const UNITS_BY_EXPONENT = {
  3: ['thousand', 'k'],
  6: ['million', 'millions', 'mil', 'mln', 'mn', 'mm', 'm'],
  9: ['billion', 'billions', 'bil', 'bln', 'bn', 'b'],
  12: ['trillion', 'trillions', 'tril', 'trln', 'trn', 'tn', 't'],
};
const EXPONENT_BY_UNIT = new Map(
  Object.entries(UNITS_BY_EXPONENT).flatMap(([exponent, units]) =>
    units.map((unit) => [unit, exponent] as const),
  ),
);

/** Allows a space on both sides of a separator, as in "3 . 5" and "250 , 000". */
const NUMBER = String.raw`(?:\d+(?:(?:,| , )\d{3}(?!\d))*(?:(?:\.| \. |,)\d+)?|\.\d+)(?![.,]?\d)`;
/** A detached letter is not a unit when it starts a word such as "T-shirt", "K-12" or "M&A". */
const UNIT_SEPARATOR = String.raw`(?:(?:\s|\s?[-\u2010-\u2013]\s?)(?![a-z][-&.'\u2019]\w))?`;
const UNIT = String.raw`${UNIT_SEPARATOR}(${[...EXPONENT_BY_UNIT.keys()].join('|')})`;
const QUANTITY = String.raw`(${NUMBER})(?:${UNIT})?(?![a-z\d\u00c0-\u024f])`;

const DOLLAR_AMOUNT = new RegExp(String.raw`(?:\b(?:USD?|U\.S\.))?\$\s?${QUANTITY}`, 'gi');
const RANGE_END = new RegExp(String.raw`^([-\u2013]| [-\u2013] | to )${QUANTITY}`, 'i');

const OTHER_DOLLAR_CODES = 'AUD|CAD|CDN|HKD|MXN|NZD|SGD|TWD';
const OTHER_CURRENCY_PREFIX = new RegExp(
  String.raw`\b(?:[A-Z]{1,3}|Aus|Can|Cdn|Mex|(?:${OTHER_DOLLAR_CODES}) )$`,
);
const OTHER_CURRENCY_SUFFIX = new RegExp(
  String.raw`^ \(?(?:${OTHER_DOLLAR_CODES}|(?:Australian|Canadian) [Dd]ollars)\b`,
);

/** Parses through exponent notation, because `1.1 * 1e6` is not an integer in floating point. */
function parseQuantity(numberText: string, unit = ''): number {
  const decimalText = numberText.replace(/ |, ?(?=\d{3})/g, '').replace(',', '.');
  return Number(`${decimalText}e${EXPONENT_BY_UNIT.get(unit.toLowerCase()) ?? 0}`);
}

/** Reads a range such as "$5-10 million" as one amount with the value of its upper bound. */
function parseAmount(match: RegExpMatchArray, followingText: string): Amount {
  const [amountText, numberText = '', unit] = match;
  const amount = { amountText, amountUsd: parseQuantity(numberText, unit) };
  const rangeMatch = RANGE_END.exec(followingText);
  if (!rangeMatch) return amount;

  const [rangeText, separator, upperText = '', upperUnit] = rangeMatch;
  // In "$500 to 2 million residents" and "$500 to 900 workers", the second number is a count.
  const boundRatio = parseQuantity(upperText) / parseQuantity(numberText);
  const isRange =
    boundRatio > 1 && boundRatio <= 10 && (upperUnit !== undefined || separator?.length === 1);
  return isRange
    ? { amountText: amountText + rangeText, amountUsd: parseQuantity(upperText, upperUnit ?? unit) }
    : amount;
}

/** Returns every US dollar amount in `headline`, in order. */
export function listAmounts(headline: string): Amount[] {
  if (!headline.includes('$')) return [];
  return [...headline.matchAll(DOLLAR_AMOUNT)].flatMap((match) => {
    const amount = parseAmount(match, headline.slice(match.index + match[0].length));
    const isOtherCurrency =
      OTHER_CURRENCY_PREFIX.test(headline.slice(0, match.index)) ||
      OTHER_CURRENCY_SUFFIX.test(headline.slice(match.index + amount.amountText.length));
    return isOtherCurrency || amount.amountUsd > Number.MAX_SAFE_INTEGER ? [] : amount;
  });
}

/** Returns the largest US dollar amount in `headline`; the first one wins a tie. */
export function extractAmount(headline: string): Amount | null {
  return (
    listAmounts(headline).sort((first, second) => second.amountUsd - first.amountUsd)[0] ?? null
  );
}
