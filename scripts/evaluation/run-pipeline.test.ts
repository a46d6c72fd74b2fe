import { expect, test } from 'vitest';

import { hashText } from '../../server/src/ingestion/hash-text';
import { runPipeline } from './run-pipeline';

const TITLE = 'Acme settles Medicare fraud claims';

function createRecord(domain: string, date: string | undefined, title = TITLE) {
  return { date, url: `https://${domain}/article`, domain, outletName: domain, title, lang: 'en' };
}

test('ingests in date order and returns results in input order', () => {
  const records = [
    createRecord('later.example', '2026-03-03T15:00:00Z', 'Acme resolves Medicare fraud case'),
    createRecord('earlier.example', '2026-03-03T14:00:00Z'),
  ];
  const story = { id: hashText('acme settles medicare fraud claims') };

  expect(runPipeline(records)).toMatchObject(records.map((record) => ({ record, story })));
});

test('gives a record without a valid date the time of the record before it', () => {
  const results = runPipeline([
    createRecord('dated.example', '2026-03-03T14:00:00Z'),
    createRecord('undated.example', undefined),
  ]);

  expect(results[1].time).toBe(Date.parse('2026-03-03T14:00:00Z'));
});

test('keeps an expired story apart from a later one that reuses its id', () => {
  const dates = ['2026-03-03T14:00:00.000Z', '2026-06-03T14:00:00.000Z'];

  const results = runPipeline(dates.map((date) => createRecord('ledger.example', date)));

  expect(results.map(({ story }) => story?.publishedAt)).toEqual(dates);
});
