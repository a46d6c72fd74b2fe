import fastCheck from 'fast-check';
import { expect, test } from 'vitest';

import { normalizeHeadline } from './normalize-headline';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const headlineArbitrary = fastCheck.string({
  unit: fastCheck.oneof(
    fastCheck.constantFrom('Acme', 'U.S.', 'é', '$', '3', '500', 'm', '.', ',', '’', '-', ' '),
    fastCheck.string({ unit: 'grapheme', maxLength: 1 }),
  ),
});

test.each([
  ['Acme CFO Charged: "It Was Fraud!"', 'acme cfo charged it was fraud'],
  ['U.S. fines O’Neil’s firm', 'us fines oneils firm'],
  ['José  Nuñez — indicted', 'jose nunez indicted'],
  ['Acme pays $250,000', 'acme pays 250000'],
  ['Acme pays $3.5M.', 'acme pays 3.5m'],
  ['?!', ''],
])('normalizes "%s" to "%s"', (headline, expected) => {
  expect(normalizeHeadline(headline)).toBe(expected);
});

test('keeps $3.5 million distinct from $35 million', () => {
  expect(normalizeHeadline('$3.5 million')).not.toBe(normalizeHeadline('$35 million'));
});

test('is idempotent', () => {
  fastCheck.assert(
    fastCheck.property(headlineArbitrary, (headline) => {
      const normalizedHeadline = normalizeHeadline(headline);
      expect(normalizeHeadline(normalizedHeadline)).toBe(normalizedHeadline);
    }),
    PROPERTY_OPTIONS,
  );
});

test('ignores surrounding quotation marks and repeated spaces', () => {
  fastCheck.assert(
    fastCheck.property(headlineArbitrary, (headline) => {
      const decoratedHeadline = ` “${headline.replaceAll(' ', '  ')}” `;
      expect(normalizeHeadline(decoratedHeadline)).toBe(normalizeHeadline(headline));
    }),
    PROPERTY_OPTIONS,
  );
});
