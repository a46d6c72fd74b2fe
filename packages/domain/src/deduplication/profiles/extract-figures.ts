import { millisecondsInHour, monthsInYear } from 'date-fns/constants';

import type { Article } from '../../articles/article';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_SUFFIX = 'r?uary|ch|il|e|y|ust|t|t?ember|ober';
const CALENDAR_DATE = new RegExp(
  `\\b(${MONTHS.join('|')})(?:${MONTH_SUFFIX})? (\\d\\d?)(?![\\d.])`,
);
const DAILY_EDITION = /\b(?:todays?|daily)\b/;
const EASTERN_STANDARD_TIME_OFFSET_MS = -5 * millisecondsInHour;

const PERCENTAGE = /(?<![\d.])\d+(?:\.\d+)?(?= ?(?:%|percent))/gi;

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');
const PRISON_TERM = new RegExp(
  `\\b(?:sentenced to|gets|receives) (?:nearly |over |more than )?(\\d+|${NUMBER_WORDS.join('|')}) (year|month)`,
);

/** Returns the date in the headline, or the day that "today" means in a daily rate report. */
export function extractDates(
  { category, publishedAt }: Article,
  normalizedHeadline: string,
): string[] {
  const match = CALENDAR_DATE.exec(normalizedHeadline);
  if (match) return [`${match[1]} ${Number(match[2])}`];
  if (category !== 'rates' || !DAILY_EDITION.test(normalizedHeadline)) return [];

  const easternDate = new Date(publishedAt.getTime() + EASTERN_STANDARD_TIME_OFFSET_MS);
  return [`${MONTHS[easternDate.getUTCMonth()]} ${easternDate.getUTCDate()}`];
}

/** Rounds to one decimal place, because outlets report one rate as "6.38%" and as "6.4%". */
export function extractRates({ category, headline }: Article): string[] {
  if (category !== 'rates') return [];
  return (headline.match(PERCENTAGE) ?? []).map((rate) => Number(rate).toFixed(1));
}

/** Rounds both ways, because outlets report 46 months as "over three" and "nearly four" years. */
export function extractPrisonYears(normalizedHeadline: string): number[] {
  const [, countText, unit] = PRISON_TERM.exec(normalizedHeadline) ?? [];
  if (countText === undefined) return [];

  const count = NUMBER_WORDS.includes(countText)
    ? NUMBER_WORDS.indexOf(countText)
    : Number(countText);
  const years = unit === 'month' ? count / monthsInYear : count;
  return [Math.floor(years), Math.ceil(years)];
}
