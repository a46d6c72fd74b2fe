/** Patterns for the normalized headline, by the kind of follow-up that they usually report. */
export const DEVELOPMENTS: [string, RegExp][] = [
  ['lawsuit', /\b(?:sues?|sued|suing|lawsuits?|challenges?)\b/],
  [
    'ruling',
    /\b(?:judge|court) (?:\S+ )?(?:block|rule|halt|order|reject|approve|allow|uphold|dismiss|strike|denie|pause)/,
  ],
  ['appeal', /\bappeals?\b/],
  ['investigation', /\b(?:probe|investigat|subpoena)/],
  ['denial', /\b(?:deny|denie[sd]|refutes?|disputes?|insists?)\b/],
  ['approval', /\b(?:approves?|approval|clears?|allows?)\b/],
  ['delay', /\b(?:delay|postpon|pause|suspend|halt)/],
  [
    'reversal',
    /\b(?:lift|eas(?:e|es|ed|ing) (?:\S+ ){0,2}sanction|waive|exempt|reprieve|revers|backtrack)/,
  ],
  ['request', /\b(?:urges?|urging|calls? (?:on|for)|demands?|asks?|letter|press(?:es)?)\b/],
  ['legislation', /\b(?:bill\b|legislation|lawmakers|senate|senators|congress\b|parliament)/],
  ['retaliation', /\b(?:retaliat|countermeasure|counters?\b|shield)/],
  ['departure', /\b(?:resign|quits?\b|steps? down|fired|ousted|layoff|job cuts)/],
  ['earnings', /\b(?:earnings|profits?|revenue)\b/],
  ['poll', /\b(?:polls?|survey)\b/],
  ['study', /\b(?:study|researchers|economists)\b/],
  [
    'reaction',
    /\b(?:backlash|blasts?|cheer|condemn|critici[sz]|decr[yi]|denounc|frustrat|prais|slams?\b)/,
  ],
];
