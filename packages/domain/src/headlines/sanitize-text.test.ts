import fastCheck from 'fast-check';
import { expect, test } from 'vitest';

import { sanitizeText } from './sanitize-text';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 1000 };
const textArbitrary = fastCheck.string({
  unit: fastCheck.oneof(
    fastCheck.constantFrom(
      '&',
      'amp;',
      '#0;',
      '#xd800;',
      'lt;',
      '<',
      'b>',
      ' ',
      '\n',
      '\0',
      '\ud83d',
    ),
    fastCheck.string({ unit: 'binary', maxLength: 1 }),
  ),
});

test.each([
  ['named and numeric entities', 'Nu&ntilde;ez admits &#36;2M', 'Nuñez admits $2M'],
  ['entities encoded twice', 'AT&amp;amp;T&amp;#039;s fine', "AT&T's fine"],
  ['formatting tags', '<a href="/story"><em>Acme</em> fined</a>', 'Acme fined'],
  ['irregular whitespace', ' Acme\t\nfined\u00a0again ', 'Acme fined again'],
  ['a NUL character', 'Ac\0me fined', 'Acme fined'],
  ['a lone surrogate', 'Acme fined \ud83d', 'Acme fined'],
  ['invisible characters', '\u202eAc\u00adme\u200b fined', 'Acme fined'],
])('sanitizes %s', (_description, text, expected) => {
  expect(sanitizeText(text)).toBe(expected);
});

test.each(['Incomes <$50K but not >$90K', 'Smith&notary fined', 'Q&A: R&D credit 💰'])(
  'leaves "%s" unchanged',
  (text) => {
    expect(sanitizeText(text)).toBe(text);
  },
);

test('returns no control character, lone surrogate or redundant space', () => {
  fastCheck.assert(
    fastCheck.property(textArbitrary, (text) => {
      expect(sanitizeText(text)).not.toMatch(/[\p{Cc}\p{Cs}]|^ | $| {2}/u);
    }),
    PROPERTY_OPTIONS,
  );
});

test('is idempotent', () => {
  fastCheck.assert(
    fastCheck.property(textArbitrary, (text) => {
      expect(sanitizeText(sanitizeText(text))).toBe(sanitizeText(text));
    }),
    PROPERTY_OPTIONS,
  );
});
