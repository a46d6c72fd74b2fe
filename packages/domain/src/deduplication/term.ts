export type TermKind = 'boilerplate' | 'word' | 'city' | 'state' | 'country' | 'name';

/** A word or phrase of a headline, in the form that its inflections and synonyms share. */
export interface Term {
  text: string;
  kind: TermKind;
}
