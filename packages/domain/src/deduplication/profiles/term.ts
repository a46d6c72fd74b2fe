import { hashToken } from '../hash-token';

export type TermKind =
  'boilerplate' | 'word' | 'city' | 'state' | 'country' | 'possibleName' | 'name';

/** A word or phrase of a headline. Its inflections and synonyms have the same `id`. */
export interface Term {
  id: number;
  kind: TermKind;
}

export const WEIGHT_BY_TERM_KIND: Readonly<Record<TermKind, number>> = {
  boilerplate: 0.6,
  word: 1,
  city: 1.2,
  state: 1.2,
  country: 1.2,
  possibleName: 1.5,
  name: 1.5,
};
export const AMOUNT_WEIGHT = 2;

export function createTerm(stemmedText: string, kind: TermKind): Term {
  return { id: hashToken(stemmedText), kind };
}

/** Amounts that are equal to two significant digits have the same id. */
export function getAmountId(amountUsd: number): number {
  return hashToken(`$${amountUsd.toPrecision(2)}`);
}

export function isProperNoun(kind: TermKind): boolean {
  return kind !== 'boilerplate' && kind !== 'word';
}
