import { splitHeadline } from './split-headline';

test.each([
  ['$3.5 million', '$3.5\u00a0million'],
  ['$8-million', '$8\u2011million'],
])('%j gets characters that allow no line break', (amountText, expected) => {
  expect(splitHeadline({ headline: `A ${amountText} fine`, amountText })).toEqual({
    prefix: 'A ',
    amount: expected,
    suffix: ' fine',
  });
});

test('skips the same number in another currency', () => {
  expect(splitHeadline({ headline: 'C$5M fine and $5M refund', amountText: '$5M' }).prefix).toBe(
    'C$5M fine and ',
  );
});

test.each([null, '$9M'])(
  'returns the whole headline as the prefix for amountText=%j',
  (amountText) => {
    expect(splitHeadline({ headline: 'Acme settles', amountText })).toEqual({
      prefix: 'Acme settles',
      amount: '',
      suffix: '',
    });
  },
);

test('an amount that is not highlighted allows no line break either', () => {
  const headline = 'Acme raises $30 million at $1 billion valuation';
  expect(splitHeadline({ headline, amountText: '$1 billion' }).prefix).toBe(
    'Acme raises $30\u00a0million at ',
  );
});
