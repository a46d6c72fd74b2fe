import { expect, test } from 'vitest';

import { isEnglishHeadline } from './is-english-headline';

test.each([
  'Scam spreads from El Paso to Los Angeles and Las Vegas',
  'Former para athlete admits fraud',
])('accepts "%s"', (headline) => {
  expect(isEnglishHeadline(headline)).toBe(true);
});

test.each(['Cae el scam que imita bancos', 'Polizei warnt nach Scam mit Gutscheinen'])(
  'rejects "%s"',
  (headline) => {
    expect(isEnglishHeadline(headline)).toBe(false);
  },
);
