import type { CategoryKey } from '../../categories/category';

/** A property that has one value per event, so headlines with different values conflict. */
export interface Attribute {
  name: string;
  /** Defaults to every category. */
  categories?: CategoryKey[];
  /** Each value with its pattern for the normalized headline. The first match wins. */
  values: [string, RegExp][];
}

/**
 * Latest stage first, because a headline often mentions earlier stages: "convicted man sentenced".
 */
export const LEGAL_STAGE: Attribute = {
  name: 'legal stage',
  values: [
    ['acquittal', /\b(?:acquit|found not guilty)/],
    ['sentence', /\bsentence[ds]\b|\b(?:gets?|receives?|jailed for) (?:\S+ ){1,3}(?:year|month)/],
    ['plea', /\b(?:pleads?|pleaded|pled) guilty|\bguilty plea|\badmit(?:s|ted)?\b/],
    ['verdict', /\bconvict|(?<!not) guilty\b/],
    ['charge', /\b(?:charged|indict|arrest|arraign)|\b(?:faces?|doj|sec|feds|us) (?:\S+ )?charge/],
  ],
};

const DEAL_STAGE: Attribute = {
  name: 'deal stage',
  categories: ['mna', 'tech_ai'],
  values: [
    ['termination', /\b(?:abandon|terminat|scraps?\b|calls? off|collapse)/],
    ['review', /\b(?:judge|court|antitrust|regulators?|doj|ftc|fcc)\b/],
    ['rejection', /\b(?:reject|rebuff|spurn|turns? down)/],
    [
      'talks',
      /\b(?:talks|negotiat|explor[ei]|weigh|mull|consider|nears|nearing|close to|closes in)/,
    ],
    ['closing', /\b(?:complete[sd]?|closes|finali[sz]e[sd]?|wraps up)\b/],
    ['agreement', /\bagree|(?<!(?:bid|deal|offers?|plans?|seeks?|set) )\bto (?:buy|acquire)\b/],
  ],
};

const SANCTION_DIRECTION: Attribute = {
  name: 'sanction direction',
  categories: ['laundering_sanctions'],
  values: [
    ['lifted', /\b(?:lifts|lifted|eases|removes|waives) (?:\S+ ){0,3}sanction/],
    ['imposed', /\b(?:imposes|imposed|slaps|tightens|expands) (?:\S+ ){0,3}sanction/],
  ],
};

const PRICE_INDEX: Attribute = {
  name: 'price index',
  categories: ['rates'],
  values: [
    ['producer', /\b(?:ppi|wholesale|producer)\b/],
    ['consumer', /\b(?:cpi|inflation|consumer prices)\b/],
  ],
};

const RATE_DIRECTION: Attribute = {
  name: 'rate direction',
  categories: ['rates'],
  values: [
    ['rise', /\brates? (?:rises?|rose|jumps?|surges?|climbs?|soars?|\S+ (?:up|higher))\b/],
    ['fall', /\brates? (?:falls?|fell|drops?|dips?|declines?|slips?|eases?|\S+ (?:down|lower))\b/],
  ],
};

const RATE_PRODUCT: Attribute = {
  name: 'rate product',
  categories: ['rates'],
  values: [
    ['home equity', /\b(?:helocs?|home equity)\b/],
    ['mortgage', /\b(?:mortgage|refinanc)/],
    ['certificate of deposit', /\bcds?\b/],
    ['savings', /\b(?:savings|money market)\b/],
    ['credit card', /\bcredit cards?\b/],
    ['personal loan', /\bpersonal loans?\b/],
    ['auto loan', /\b(?:auto|car) loans?\b/],
    ['student loan', /\bstudent loans?\b/],
  ],
};

export const ATTRIBUTES = [
  LEGAL_STAGE,
  DEAL_STAGE,
  SANCTION_DIRECTION,
  PRICE_INDEX,
  RATE_DIRECTION,
  RATE_PRODUCT,
];

const CASE_VERB = 'sentenced|gets|pleads|admits|convicted|found|charged|indicted|arrested|accused';

/** Each of `nouns` is a value when it is the subject of a verb such as "sentenced". */
function createDefendantAttribute(name: string, nouns: string[]): Attribute {
  return {
    name,
    values: nouns.map((noun) => [noun, new RegExp(`\\b(?:${noun}) (?:${CASE_VERB})`)]),
  };
}

/** Attributes of a headline that has a legal stage. */
export const CASE_ATTRIBUTES = [
  createDefendantAttribute('defendant gender', ['man', 'woman']),
  createDefendantAttribute('defendant title', ['ceo', 'cfo', 'coo']),
  createDefendantAttribute('defendant occupation', [
    'doctor|physician|surgeon',
    'nurse',
    'dentist',
    'pharmacist',
    'lawyer|attorney',
    'accountant|bookkeeper|cpa|preparer',
    'pastor',
    'mayor',
    'sheriff',
  ]),
];
