import fastCheck from 'fast-check';
import { expect, test } from 'vitest';

import { sanitizeHeadline } from './sanitize-headline';

const OUTLET = { outletName: 'Example Times', hostname: 'www.extimes.example' };
const HEADLINE = 'Acme fined for bribery';

test.each([
  `${HEADLINE} - Example Times`,
  `${HEADLINE} | EXAMPLE TIMES`,
  `${HEADLINE} &ndash; The Example Times`,
  `${HEADLINE} - extimes.example`,
  `${HEADLINE} | ExTimes`,
  `${HEADLINE} | Example Times | Business`,
  `${HEADLINE} | Local News | extimes.example`,
  `Example Times | ${HEADLINE}`,
  `Exclusive | ${HEADLINE}`,
  `BREAKING: Watch: ${HEADLINE} - Example Times`,
  `UPDATE 2-${HEADLINE}`,
  `Exclusive-${HEADLINE}`,
])('extracts the headline from "%s"', (title) => {
  expect(sanitizeHeadline(title, OUTLET)).toBe(HEADLINE);
});

test.each([
  `${HEADLINE} - again`,
  'Example Times editor charged with bribery',
  'Watch dealer charged with tax fraud',
  'Exclusive-use jet seized in bribery case',
  'Rates rise .5% as 3, 400 and 5.0 stay apart',
])('leaves "%s" unchanged', (title) => {
  expect(sanitizeHeadline(title, OUTLET)).toBe(title);
});

test('removes an outlet name that contains a separator', () => {
  const outlet = { outletName: 'Example - Business News', hostname: 'ebn.example' };
  const title = `${HEADLINE} - again - Example - Business News`;
  expect(sanitizeHeadline(title, outlet)).toBe(`${HEADLINE} - again`);
});

test('removes a trailing label when the outlet name is unknown', () => {
  const outlet = { outletName: 'ebn.example', hostname: 'ebn.example' };
  expect(sanitizeHeadline(`${HEADLINE} | Example Business News`, outlet)).toBe(HEADLINE);
});

test('keeps a short headline between a prefix and the outlet name', () => {
  expect(sanitizeHeadline('Exclusive | Acme fined | Example Times', OUTLET)).toBe('Acme fined');
});

test.each([' - Example Times', 'Example Times'])('returns nothing for the title "%s"', (title) => {
  expect(sanitizeHeadline(title, OUTLET)).toBe('');
});

test('removes the spaces that the aggregator puts around punctuation', () => {
  const title = 'U . S . fines Acme , Globex $3 . 5 million and $250 , 000 on May 5 , 2026';
  const expected = 'U.S. fines Acme, Globex $3.5 million and $250,000 on May 5, 2026';
  expect(sanitizeHeadline(title, OUTLET)).toBe(expected);
});

test('treats any outlet name as literal text', () => {
  const nameArbitrary = fastCheck.stringMatching(/^[A-Z][a-z.*+?()[\]$^\\|]{1,12}$/);
  fastCheck.assert(
    fastCheck.property(nameArbitrary, fastCheck.constantFrom('-', '|', '—'), (name, separator) => {
      const outlet = { ...OUTLET, outletName: name };
      expect(sanitizeHeadline(`${HEADLINE} ${separator} ${name}`, outlet)).toBe(HEADLINE);
    }),
    { seed: 1 },
  );
});
