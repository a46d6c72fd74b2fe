import type { Article } from '../../articles/article';
import { CATEGORIES } from '../../categories/category';
import { ATTRIBUTES, CASE_ATTRIBUTES, LEGAL_STAGE, type Attribute } from '../vocabulary/attributes';
import { extractDates, extractPrisonYears, extractRates } from './extract-figures';
import type { Term } from './term';

/** A value that a headline states for an attribute, such as "plea" for "legal stage". */
export interface Fact {
  attribute: string;
  /** For a location, its term id. */
  value: string | number;
}

const JOINT_ACTION =
  /\b(?:joins?|multi ?state|national|nationwide|(?<!united )states)\b|\b(?:ag|attorney general) .*settlement/;

function createFacts(attribute: string, values: Fact['value'][]): Fact[] {
  return values.map((value) => ({ attribute, value }));
}

function matchAttributes(
  attributes: Attribute[],
  { category }: Article,
  normalizedHeadline: string,
): Fact[] {
  const facts: Fact[] = [];
  for (const { name, categories, values } of attributes) {
    if (categories && !categories.includes(category)) continue;
    const match = values.find(([, pattern]) => pattern.test(normalizedHeadline));
    if (match) facts.push({ attribute: name, value: match[0] });
  }
  return facts;
}

export function listFactValues(facts: readonly Fact[], attribute: string): Fact['value'][] {
  return facts.filter((fact) => fact.attribute === attribute).map((fact) => fact.value);
}

export function hasLegalStage(facts: readonly Fact[]): boolean {
  return facts.some((fact) => fact.attribute === LEGAL_STAGE.name);
}

/**
 * Returns the stages, locations, dates and other attributes that the headline of `article` states.
 */
export function extractFacts(article: Article, normalizedHeadline: string, terms: Term[]): Fact[] {
  const facts = matchAttributes(ATTRIBUTES, article, normalizedHeadline);
  const isCase = hasLegalStage(facts);
  // Each participant announces a joint action under the name of its own state.
  const isJointAction = !isCase && JOINT_ACTION.test(normalizedHeadline);
  const locationKinds = isJointAction ? ['country'] : ['country', 'state', 'city'];
  const { group } = CATEGORIES[article.category];

  return facts.concat(
    isCase ? matchAttributes(CASE_ATTRIBUTES, article, normalizedHeadline) : [],
    isCase ? createFacts('prison years', extractPrisonYears(normalizedHeadline)) : [],
    terms
      .filter((term) => locationKinds.includes(term.kind))
      .map((term) => ({ attribute: term.kind, value: term.id })),
    // A crime and a deal are never one event. A settlement or a scam alert can belong to either.
    group === 'your_wallet' ? [] : createFacts('category group', [group]),
    createFacts('date', extractDates(article, normalizedHeadline)),
    createFacts('rate', extractRates(article)),
  );
}
