import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';

import { extractAmount, listAmounts } from './extract-amount';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

describe('extractAmount', () => {
  test.each([
    ['$5', 5],
    ['$.50', 0.5],
    ['$250,000', 250_000],
    ['$624,599.86', 624_599.86],
    ['$90K', 90_000],
    ['$12 thousand', 12_000],
    ['$3.5 million', 3_500_000],
    ['$1.1 Million', 1_100_000],
    ['$13 MILLION', 13_000_000],
    ['$5million', 5_000_000],
    ['$8-million', 8_000_000],
    ['$8\u2011million', 8_000_000],
    ['$40M', 40_000_000],
    ['$40m', 40_000_000],
    ['$40 m', 40_000_000],
    ['$40mn', 40_000_000],
    ['$40MM', 40_000_000],
    ['$40 mln', 40_000_000],
    ['$1,5 million', 1_500_000],
    ['$1.2 billion', 1_200_000_000],
    ['$1.2B', 1_200_000_000],
    ['$1.2bn', 1_200_000_000],
    ['$1,200 million', 1_200_000_000],
    ['$2 trillion', 2e12],
    ['$2T', 2e12],
    ['$2tn', 2e12],
    ['US$7 million', 7_000_000],
    ['U.S.$7 million', 7_000_000],
    ['$ 70,000', 70_000],
    ['$3 . 5 million', 3_500_000],
    ['$250 , 000', 250_000],
    ['$8 - million', 8_000_000],
    ['$5-10 million', 10_000_000],
    ['$15–20bn', 20e9],
    ['$5 to 10 million', 10_000_000],
    ['$500-1,000', 1000],
  ])('reads %s as %d', (amountText, amountUsd) => {
    expect(extractAmount(`Acme owes ${amountText} in fines`)).toEqual({ amountText, amountUsd });
  });

  test.each([
    ['Acme Sets $5 Minimum', '$5'],
    ['The $20 Bill Gets a Redesign', '$20'],
    ['A $10 T-shirt is recalled', '$10'],
    ['State offers $500 K-12 credit', '$500'],
    ['Refund of $5, 300 buyers say', '$5'],
    ['The fee is $3. 5 things to know', '$3'],
    ['State sends $500 to 2 million residents', '$500'],
    ['Acme pays $500 to 900 workers', '$500'],
    ['A $150k-a-year clerk is charged', '$150k'],
    ['Acme weighs $2 billion-plus sale', '$2 billion'],
    ["Acme's fine ($4M) is due", '$4M'],
    ['Acme agrees to pay$4M', '$4M'],
  ])('ends the amount of "%s" at %s', (headline, expectedText) => {
    expect(extractAmount(headline)?.amountText).toBe(expectedText);
  });

  test.each([
    'C$40 million',
    'A$40m',
    'AU$40m',
    'S$40m',
    'HK$40m',
    'NZ$40m',
    'R$40m',
    'Mex$40m',
    'CAD $40 million',
    '$40 million CAD',
    '$40 million Australian dollars',
    '£40 million',
    '$ACME',
    '$1INCH',
    '$1.000.000',
    `$${'9'.repeat(400)}`,
  ])('finds no US dollar amount in case %#', (text) => {
    expect(extractAmount(`Acme loses ${text} in a week`)).toBeNull();
  });

  test('returns the largest amount', () => {
    const headline = 'Acme pays $900,000 of its $1.2M fine after a C$5 billion sale';
    expect(extractAmount(headline)).toEqual({ amountText: '$1.2M', amountUsd: 1_200_000 });
  });

  test('returns the first of two equal amounts', () => {
    expect(extractAmount('A $2M fine for a $2 million fraud')?.amountText).toBe('$2M');
  });

  test('reads any integer with thousands separators', () => {
    fastCheck.assert(
      fastCheck.property(fastCheck.maxSafeNat(), (amountUsd) => {
        const amountText = `$${amountUsd.toLocaleString('en-US')}`;
        expect(extractAmount(`Fined ${amountText}, Acme appeals`)).toEqual({
          amountText,
          amountUsd,
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('reads a decimal with a unit without a rounding error', () => {
    fastCheck.assert(
      fastCheck.property(fastCheck.nat(99_999), (hundredths) => {
        const amount = extractAmount(`$${(hundredths / 100).toFixed(2)} million`);
        expect(amount?.amountUsd).toBe(hundredths * 10_000);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('listAmounts', () => {
  test('returns every US dollar amount in headline order', () => {
    const amounts = listAmounts('Acme raises $400M (C$550M) at a $6.4B valuation');
    expect(amounts.map((amount) => amount.amountText)).toEqual(['$400M', '$6.4B']);
  });

  test('returns only exact substrings with finite values', () => {
    const fragment = fastCheck.constantFrom(
      ...['$', 'US$', '1', '25', '000', '.', ',', ' ', '-', ' to ', 'm', 'bn', ' million', 'x'],
    );
    fastCheck.assert(
      fastCheck.property(
        fastCheck.string({ unit: fragment, maxLength: 20, size: 'max' }),
        (text) => {
          const headline = `$1 and $${text}`;
          for (const { amountText, amountUsd } of listAmounts(headline)) {
            expect(headline).toContain(amountText);
            expect(Number.isFinite(amountUsd)).toBe(true);
          }
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
