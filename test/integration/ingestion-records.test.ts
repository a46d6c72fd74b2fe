import { addDays } from 'date-fns/addDays';
import { subYears } from 'date-fns/subYears';
import { expect, test } from 'vitest';

import {
  createRecord,
  MEDICARE_HEADLINE,
  PONZI_HEADLINE,
  setUpIngestionFixture,
  START_TIME,
  TAX_HEADLINE,
} from '../support/ingestion-fixture';
import { findLogEntry } from '../support/server-process';

const createFixture = setUpIngestionFixture();

/** Ingests each file in a new instance, a minute apart, and returns the stories of the feed. */
async function ingestSeparately(...files) {
  const { clock, createInstance, fetchJson, publishFile } = await createFixture();
  for (const records of files) {
    publishFile(0, records);
    await createInstance()();
    clock.advanceTime({ minutes: 1 });
  }
  return (await fetchJson('/feed')).stories;
}

test('serves a record as a complete story', async () => {
  const record = createRecord('Nu&ntilde;ez admits &#36;2M tax fraud - Harbor Ledger', {
    outletName: 'Harbor Ledger',
  });

  expect(await ingestSeparately([record])).toEqual([
    {
      id: expect.stringMatching(/^[\da-f]{16}$/),
      headline: 'Nuñez admits $2M tax fraud',
      url: record.url,
      sourceName: 'Harbor Ledger',
      sources: [{ name: 'Harbor Ledger', url: record.url }],
      publishedAt: record.date,
      category: 'tax_customs',
      matchedKeywords: expect.arrayContaining([expect.stringContaining('tax')]),
      amountText: '$2M',
      amountUsd: 2_000_000,
      importance: 20 + 15 + 29,
      firstSeenAt: START_TIME.toISOString(),
    },
  ]);
});

test('counts one source when an outlet repeats its headline under a new URL', async () => {
  const stories = await ingestSeparately(
    [createRecord(TAX_HEADLINE)],
    [createRecord(TAX_HEADLINE)],
  );

  expect(stories.map((story) => story.sources.length)).toEqual([1]);
});

test('counts one source for two host names of one domain', async () => {
  const stories = await ingestSeparately(
    [createRecord(TAX_HEADLINE, { domain: 'example.com', outletName: 'Example Times' })],
    [createRecord(TAX_HEADLINE, { domain: 'www.example.com', outletName: 'The Example Times' })],
  );

  expect(stories.map((story) => story.sources.length)).toEqual([1]);
});

test('merges a differently worded headline into a stored story', async () => {
  const stories = await ingestSeparately(
    [createRecord(MEDICARE_HEADLINE)],
    [
      createRecord('Acme settles Medicare fraud allegations for $40M', {
        domain: 'courier.example',
      }),
    ],
  );

  expect(stories.map((story) => story.sources.length)).toEqual([2]);
});

test('keeps similar headlines of different cases apart', async () => {
  const stories = await ingestSeparately(
    [createRecord(TAX_HEADLINE)],
    [createRecord('Tulsa preparer sentenced in $9 million tax fraud')],
  );

  expect(stories).toHaveLength(2);
});

test('moves publishedAt back when an earlier article arrives later', async () => {
  const date = '2027-01-07T03:00:00.000Z';

  const stories = await ingestSeparately(
    [createRecord(TAX_HEADLINE)],
    [createRecord(TAX_HEADLINE, { date, domain: 'courier.example' })],
  );

  expect(stories).toMatchObject([{ publishedAt: date }]);
});

test('keeps the story id when a later file corrects the headline', async () => {
  const { createInstance, fetchJson, ingestFiles, publishFile } = await createFixture();
  const record = createRecord('Acme CFO chraged with tax fraud');
  publishFile(2, [record]);
  await ingestFiles();
  const [{ id }] = (await fetchJson('/feed')).stories;

  publishFile(1, [{ ...record, title: 'Acme CFO charged with tax fraud' }]);
  await createInstance()();

  expect((await fetchJson('/feed')).stories).toMatchObject([
    { id, headline: 'Acme CFO charged with tax fraud' },
  ]);
});

test('stores only the correction when one file contains both versions', async () => {
  const { ingestFiles, listHeadlines, publishFile } = await createFixture();
  const record = createRecord('Acme CFO chraged with tax fraud');
  publishFile(1, [record, { ...record, title: 'Acme CFO charged with tax fraud' }]);

  await ingestFiles();

  expect(await listHeadlines()).toEqual(['Acme CFO charged with tax fraud']);
});

test('creates a story with another id for the same headline three weeks later', async () => {
  const stories = await ingestSeparately(
    [createRecord(TAX_HEADLINE, { date: addDays(START_TIME, -21).toISOString() })],
    [createRecord(TAX_HEADLINE)],
  );

  expect(new Set(stories.map((story) => story.id)).size).toBe(2);
});

test.each([addDays(START_TIME, 10).toISOString(), undefined, 'yesterday'])(
  'keeps publishedAt equal to firstSeenAt across polls for date=%s',
  async (date) => {
    const record = createRecord(TAX_HEADLINE, { date });
    const firstSeenAt = START_TIME.toISOString();

    const stories = await ingestSeparately([record], [record]);

    expect(stories).toMatchObject([{ publishedAt: firstSeenAt, firstSeenAt }]);
  },
);

test('stores no article that is two years old, off-topic or not in English', async () => {
  const { ingestFiles, listHeadlines, publishFile } = await createFixture();
  publishFile(1, [
    createRecord(TAX_HEADLINE, { date: subYears(START_TIME, 2).toISOString() }),
    createRecord('Cold snap closes schools'),
    createRecord(MEDICARE_HEADLINE, { lang: 'de' }),
    createRecord(PONZI_HEADLINE),
  ]);

  await ingestFiles();

  expect(await listHeadlines()).toEqual([PONZI_HEADLINE]);
});

test.each([
  ['malformed JSON', '{"title": "Acme'],
  ['a raw NUL character', '\0'],
  ['a value that is not an object', 'null'],
  ['a javascript: link', createRecord(PONZI_HEADLINE, { url: 'javascript:alert(1)' })],
  ['30,000 levels of nesting', '['.repeat(30_000) + ']'.repeat(30_000)],
  ['more than 65,536 characters', createRecord(PONZI_HEADLINE, { desc: 'x'.repeat(70_000) })],
])('skips and counts a line with %s', async (_description, line) => {
  const { ingestFiles, listHeadlines, logLines, publishFile } = await createFixture();
  publishFile(1, [createRecord(TAX_HEADLINE), line, createRecord(MEDICARE_HEADLINE)]);

  await ingestFiles();

  expect(await listHeadlines()).toEqual([TAX_HEADLINE, MEDICARE_HEADLINE]);
  expect(findLogEntry(logLines, 'ingestion run finished')).toMatchObject({
    recordCount: 3,
    invalidRecordCount: 1,
  });
});

test.each([
  ['Ac\0me CFO charged with tax fraud', 'Acme CFO charged with tax fraud'],
  ['Acme\ud83d CFO charged with tax fraud', 'Acme CFO charged with tax fraud'],
  ['"Acme\\"); drop table stories; tax fraud 💰', '"Acme\\"); drop table stories; tax fraud 💰'],
])('stores the title %j as text', async (title, expectedHeadline) => {
  const stories = await ingestSeparately([createRecord(title)]);

  expect(stories).toMatchObject([{ headline: expectedHeadline }]);
});
