import fastCheck from 'fast-check';

import { wrapHeadline } from './wrap-headline';

const AMOUNT = '$412\u00a0million';
const HEADLINE = { prefix: 'Lab owner sentenced in ', amount: AMOUNT, suffix: ' Medicare scheme' };

function joinSegments({ prefix, amount, suffix }) {
  return prefix + amount + suffix;
}

test('keeps a headline that fits on one line', () => {
  expect(wrapHeadline(HEADLINE, 40, 2)).toEqual([HEADLINE]);
});

test('moves the whole amount to the next line', () => {
  expect(wrapHeadline(HEADLINE, 16, 2)).toEqual([
    { prefix: 'Lab owner sentenced in', amount: '', suffix: '' },
    { prefix: '', amount: AMOUNT, suffix: ' Medicare scheme' },
  ]);
});

test('ends with an ellipsis when maxLineCount lines are too few', () => {
  expect(wrapHeadline(HEADLINE, 16, 1).map(joinSegments)).toEqual(['Lab owner sentenced in…']);
});

test('keeps all the text and highlights the amount once at any width', () => {
  fastCheck.assert(
    fastCheck.property(
      fastCheck.record({
        prefix: fastCheck.lorem(),
        amount: fastCheck.constantFrom(AMOUNT, ''),
        suffix: fastCheck.string(),
      }),
      fastCheck.integer({ min: 0, max: 40 }),
      (headline, maxWidthEm) => {
        const lines = wrapHeadline(headline, maxWidthEm, Infinity);

        expect(lines.map(joinSegments).join(' ')).toBe(joinSegments(headline));
        expect(lines.map((line) => line.amount).join('')).toBe(headline.amount);
      },
    ),
    { seed: 1 },
  );
});
