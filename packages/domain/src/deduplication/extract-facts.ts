import { millisecondsInHour } from 'date-fns/constants';

import type { Article } from '../articles/article';
import { CATEGORIES } from '../categories/category';
import type { Term } from './term';
import { ATTRIBUTES, LEGAL_STAGE } from './vocabulary/attributes';

/** A value that a headline states for an attribute, such as "plea" for "legal stage". */
export interface Fact {
  attribute: string;
  /** For a location, its term id. */
  value: string | number;
}

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH_SUFFIX = 'r?uary|ch|il|e|y|ust|t|t?ember|ober';
const CALENDAR_DATE = new RegExp(`\\b(${MONTHS.join('|')})(?:${MONTH_SUFFIX})? (\\d\\d?)(?!\\d)`);
const DAILY_EDITION = /\b(?:todays?|daily)\b/;
const PERCENTAGE = /(?<![\d.])\d+(?:\.\d+)?(?= ?(?:%|percent))/g;
const JOINT_ACTION = /\b(?:joins?|multi ?state|national|nationwide)\b/;
const EASTERN_STANDARD_TIME_OFFSET_MS = -5 * millisecondsInHour;

function createFacts(attribute: string, values: string[]): Fact[] {
  return values.map((value) => ({ attribute, value }));
}

function matchAttributes({ category }: Article, normalizedHeadline: string): Fact[] {
  const facts: Fact[] = [];
  for (const { name, categories, values } of ATTRIBUTES) {
    if (categories && !categories.includes(category)) continue;
    const match = values.find(([, pattern]) => pattern.test(normalizedHeadline));
    if (match) facts.push({ attribute: name, value: match[0] });
  }
  return facts;
}

/** A crime and a deal are never one event. A settlement or a scam alert can belong to either. */
function extractCategoryGroups({ category }: Article): string[] {
  const { group } = CATEGORIES[category];
  return group === 'your_wallet' ? [] : [group];
}

/** Returns the date in the headline, or the day that "today" means in a daily rate report. */
function extractDates({ category, publishedAt }: Article, normalizedHeadline: string): string[] {
  const match = CALENDAR_DATE.exec(normalizedHeadline);
  if (match) return [`${match[1]} ${Number(match[2])}`];
  if (category !== 'rates' || !DAILY_EDITION.test(normalizedHeadline)) return [];

  const easternDate = new Date(publishedAt.getTime() + EASTERN_STANDARD_TIME_OFFSET_MS);
  return [`${MONTHS[easternDate.getUTCMonth()]} ${easternDate.getUTCDate()}`];
}

/** Rounds to one decimal place, because outlets report one rate as "6.38%" and as "6.4%". */
function extractRates({ category, headline }: Article): string[] {
  if (category !== 'rates') return [];
  return (headline.match(PERCENTAGE) ?? []).map((rate) => Number(rate).toFixed(1));
}

export function listFactValues(facts: readonly Fact[], attribute: string): Fact['value'][] {
  return facts.filter((fact) => fact.attribute === attribute).map((fact) => fact.value);
}

export function hasLegalStage(facts: readonly Fact[]): boolean {
  return facts.some((fact) => fact.attribute === LEGAL_STAGE.name);
}

/** Returns the stages, locations, dates and rates that the headline of `article` states. */
export function extractFacts(article: Article, normalizedHeadline: string, terms: Term[]): Fact[] {
  const attributeFacts = matchAttributes(article, normalizedHeadline);
  // Each participant announces a joint action under the name of its own state.
  const isJointAction = JOINT_ACTION.test(normalizedHeadline) && !hasLegalStage(attributeFacts);
  const locationKinds = isJointAction ? ['country'] : ['country', 'state', 'city'];

  return attributeFacts.concat(
    terms
      .filter((term) => locationKinds.includes(term.kind))
      .map((term) => ({ attribute: term.kind, value: term.id })),
    createFacts('category group', extractCategoryGroups(article)),
    createFacts('date', extractDates(article, normalizedHeadline)),
    createFacts('rate', extractRates(article)),
  );
}
