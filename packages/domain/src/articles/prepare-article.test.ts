import fastCheck from 'fast-check';
import { describe, expect, test } from 'vitest';

import { prepareArticle } from './prepare-article';

const NOW = new Date('2026-03-31T12:00:00Z');
const RECORD = {
  date: '2026-03-31T09:01:00.000Z',
  url: 'https://www.example.com/story',
  domain: 'www.example.com',
  outletName: 'Example Times',
  title: 'Acme CFO charged with tax fraud',
  lang: 'en',
};

function prepareRecord(overrides: object) {
  return prepareArticle({ ...RECORD, ...overrides }, NOW);
}

test('converts a record into an article', () => {
  const title = 'Nu&ntilde;ez admits &#36;2M tax fraud - Example Times';
  expect(prepareRecord({ title, url: `${RECORD.url}?utm_source=mail#top` })).toEqual({
    status: 'accepted',
    article: {
      url: RECORD.url,
      outletDomain: 'example.com',
      outletName: 'Example Times',
      headline: 'Nuñez admits $2M tax fraud',
      publishedAt: new Date(RECORD.date),
      firstSeenAt: NOW,
      category: 'tax_customs',
      matchedKeywords: ['tax fraud'],
      amountText: '$2M',
      amountUsd: 2_000_000,
    },
  });
});

describe('headline', () => {
  test('keeps the text between encoded angle brackets', () => {
    const title = 'IRS tax credit covers incomes &lt;$50K but not &gt;$90K';
    expect(prepareRecord({ title })).toMatchObject({
      article: {
        headline: 'IRS tax credit covers incomes <$50K but not >$90K',
        amountText: '$90K',
      },
    });
  });

  test('has a null amount when it states none', () => {
    expect(prepareRecord({})).toMatchObject({ article: { amountText: null, amountUsd: null } });
  });

  test('reads an amount with a spaced decimal point', () => {
    expect(prepareRecord({ title: 'Acme admits $3 . 5 million tax fraud' })).toMatchObject({
      article: { amountText: '$3.5 million', amountUsd: 3_500_000 },
    });
  });

  test('omits characters that PostgreSQL cannot store', () => {
    const overrides = { title: `${RECORD.title}\0\ud800`, outletName: 'Example\0 Times' };
    expect(prepareRecord(overrides)).toMatchObject({
      article: { headline: RECORD.title, outletName: 'Example Times' },
    });
  });
});

describe('outlet', () => {
  test.each([
    ['example.com', 'example.com'],
    ['WWW.Example.com', 'example.com'],
    ['a.radio.example', 'radio.example'],
    ['b.radio.example', 'radio.example'],
    ['news.example.co.uk', 'example.co.uk'],
    ['ledger.blogspot.com', 'ledger.blogspot.com'],
    ['', 'example.com'],
    [undefined, 'example.com'],
  ])('identifies domain=%s as %s', (domain, outletDomain) => {
    const overrides = { domain, title: 'Ohio man admits tax fraud' };
    expect(prepareRecord(overrides)).toMatchObject({ article: { outletDomain } });
  });

  test.each(['www.example.com', ' ', null])('uses the domain for outletName=%j', (outletName) => {
    expect(prepareRecord({ outletName })).toMatchObject({ article: { outletName: 'example.com' } });
  });
});

describe('date', () => {
  test.each([
    '2026-04-10T12:00:00Z',
    undefined,
    null,
    '',
    'yesterday',
    '1',
    1,
    '2026-02-30T00:00:00Z',
  ])('uses firstSeenAt for date=%j', (date) => {
    expect(prepareRecord({ date })).toMatchObject({ article: { publishedAt: NOW } });
  });

  test.each([
    ['2026-03-01T12:00:00Z', '2026-03-01T12:00:00Z'],
    ['2026-03-30T08:00:00-04:00', '2026-03-30T12:00:00Z'],
    ['2026-03-30T08:00:00', '2026-03-30T08:00:00Z'],
    ['2026-03-30', '2026-03-30T00:00:00Z'],
  ])('reads %s as %s', (date, expected) => {
    expect(prepareRecord({ date })).toMatchObject({ article: { publishedAt: new Date(expected) } });
  });
});

describe('dropped records', () => {
  test.each([
    ['a javascript: link', 'invalid', { url: 'javascript:alert(1)' }],
    ['a NUL character in the link', 'invalid', { url: `${RECORD.url}\0` }],
    ['a missing title', 'invalid', { title: undefined }],
    ['a title over 600 characters', 'invalid', { title: RECORD.title.padEnd(601, ' x') }],
    ['an outlet name over 253 characters', 'invalid', { outletName: 'x'.repeat(254) }],
    ['no registrable domain', 'invalid', { domain: '', url: 'http://127.0.0.1/story' }],
    ['another language', 'not_english', { lang: 'es' }],
    ['a Spanish title marked as English', 'not_english', { title: 'Cae el scam que imita bancos' }],
    ['a date just over 30 days old', 'expired', { date: '2026-03-01T11:59:59Z' }],
    ['a date two years old', 'expired', { date: '2024-03-31T12:00:00Z' }],
    ['an empty title', 'off_topic', { title: '' }],
    ['a law firm solicitation', 'promotional', { title: 'Shareholder Alert: Acme Merger' }],
    ['a foreign outlet', 'foreign', { domain: 'example.co.uk' }],
    ['a foreign link and no domain', 'foreign', { domain: null, url: 'https://example.co.uk/a' }],
  ])('drops a record with %s as %s', (_description, reason, overrides) => {
    expect(prepareRecord(overrides)).toEqual({ status: 'dropped', reason });
  });

  test.each([' - Tax Fraud Weekly', 'Tax Fraud Weekly', 'First snow falls | Tax Fraud Weekly'])(
    'takes no category from the outlet name in "%s"',
    (title) => {
      const result = prepareRecord({ title, outletName: 'Tax Fraud Weekly' });
      expect(result).toEqual({ status: 'dropped', reason: 'off_topic' });
    },
  );

  test.each([[null], ['text'], [7], [[]], [{}]])('drops the JSON value %j as invalid', (record) => {
    expect(prepareArticle(record, NOW)).toEqual({ status: 'dropped', reason: 'invalid' });
  });

  test('throws for no JSON value in any field', () => {
    const fieldArbitrary = fastCheck.constantFrom(...Object.keys(RECORD));
    const valueArbitrary = fastCheck.jsonValue({ stringUnit: 'binary' });
    fastCheck.assert(
      fastCheck.property(fieldArbitrary, valueArbitrary, (field, value) => {
        expect(() => prepareRecord({ [field]: value })).not.toThrow();
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each(['EN', 'en-US', ' en '])('accepts lang=%j as English', (lang) => {
  expect(prepareRecord({ lang }).status).toBe('accepted');
});
