import { isEqual } from 'date-fns/isEqual';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';

import { getFilePath } from '../../dev/stub-aggregator/article-list-file';
import { GdeltAggregator } from '../../server/src/aggregator/gdelt-aggregator';
import { listStoredArticles, publishGeneratedFiles } from '../support/generated-files';
import {
  createRecord,
  INTERVAL_MINUTES,
  MEDICARE_HEADLINE,
  setUpIngestionFixture,
  START_TIME,
  TAX_HEADLINE,
} from '../support/ingestion-fixture';
import { waitUntil } from '../support/wait-until';

const createFixture = setUpIngestionFixture();

/**
 * Runs ingestion at each interval, and returns the minutes of the runs that requested `fileTime`,
 * or else any file. Observes the client, because an aborted request can reach the stub late.
 */
async function listRequestMinutes({ clock, ingestFiles }, durationMinutes, fileTime?) {
  const readFile = vi.spyOn(GdeltAggregator.prototype, 'readFile');
  onTestFinished(() => readFile.mockRestore());
  const requestMinutes = [];
  for (let minute = 0; minute <= durationMinutes; minute += INTERVAL_MINUTES) {
    readFile.mockClear();
    await ingestFiles();
    if (readFile.mock.calls.some(([time]) => !fileTime || isEqual(time, fileTime))) {
      requestMinutes.push(minute);
    }
    clock.advanceTime({ minutes: INTERVAL_MINUTES });
  }
  return requestMinutes;
}

test.each([
  ['429', { type: 'status', statusCode: 429 }],
  ['500', { type: 'status', statusCode: 500 }],
  ['HTML with status 200', { type: 'html' }],
  ['gzipped HTML', { type: 'bytes', body: gzipSync('<!doctype html>\n<p>Back soon.</p>') }],
  ['a truncated gzip', { type: 'truncated-gzip' }],
  ['an empty body', { type: 'bytes', body: Buffer.alloc(0) }],
])('stores nothing from %s, and every article on the retry', async (_description, fault) => {
  const { aggregator, clock, database, ingestFiles } = await createFixture();
  const { fileTimes, expectedArticles } = publishGeneratedFiles(aggregator, START_TIME);
  for (const fileTime of fileTimes) aggregator.setFault(fault, fileTime);
  await ingestFiles();
  expect(await listStoredArticles(database)).toEqual([]);

  for (const fileTime of fileTimes) aggregator.setFault(null, fileTime);
  clock.advanceTime({ minutes: INTERVAL_MINUTES });
  await ingestFiles();

  const listUrls = (articles) => articles.map((article) => article.url).toSorted();
  expect(listUrls(await listStoredArticles(database))).toEqual(listUrls(expectedArticles));
});

test('reports an aggregator that never answers, and ingests its file on the retry', async () => {
  const { aggregator, clock, fetchJson, ingestFiles, publishFile } = await createFixture();
  publishFile(1, [createRecord(TAX_HEADLINE)]);
  aggregator.setFault({ type: 'no-response' });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => vi.useRealTimers());
  const run = ingestFiles();
  await waitUntil(() => aggregator.requestedPaths.length > 0);
  vi.advanceTimersByTime(30_000);
  await run;
  expect((await fetchJson('/health')).status).toBe('aggregator_down');

  aggregator.setFault(null);
  clock.advanceTime({ minutes: INTERVAL_MINUTES });
  await ingestFiles();

  expect(await fetchJson('/health')).toMatchObject({ status: 'ok', storyCount: 1 });
});

test('doubles the delay after each failed run, up to eight intervals', async () => {
  const fixture = await createFixture();
  fixture.aggregator.setFault({ type: 'status', statusCode: 500 });

  expect(await listRequestMinutes(fixture, 120)).toEqual([0, 5, 15, 35, 75, 115]);
});

test('sends no request until Retry-After has elapsed', async () => {
  const fixture = await createFixture();
  fixture.aggregator.setFault({ type: 'rate-limit', retryAfter: 45 * 60 });

  expect(await listRequestMinutes(fixture, 60)).toEqual([0, 45]);
});

test('honors Retry-After after a restart', async () => {
  const { aggregator, clock, createInstance, ingestFiles } = await createFixture();
  aggregator.setFault({ type: 'rate-limit', retryAfter: 45 * 60 });
  await ingestFiles();

  aggregator.setFault(null);
  clock.advanceTime({ minutes: 44 });
  await createInstance()();

  expect(aggregator.requestedPaths).not.toContain(getFilePath(START_TIME));
});

test('retries a permanently bad file with its own backoff', async () => {
  const fixture = await createFixture();
  fixture.aggregator.setFault({ type: 'html' }, START_TIME);

  expect(await listRequestMinutes(fixture, 40, START_TIME)).toEqual([0, 5, 15, 35]);
});

test('ingests the file after a bad one in the same run', async () => {
  const { aggregator, fetchJson, ingestFiles, publishFile } = await createFixture();
  aggregator.setFault({ type: 'html' }, publishFile(2, []));
  publishFile(1, [createRecord(TAX_HEADLINE)]);

  await ingestFiles();

  expect(await fetchJson('/health')).toMatchObject({ status: 'ok', storyCount: 1 });
});

test('ingests the file after five permanently bad ones in the second run', async () => {
  const { aggregator, clock, ingestFiles, listHeadlines, publishFile } = await createFixture();
  for (const ageMinutes of [6, 5, 4, 3, 2]) {
    aggregator.setFault({ type: 'html' }, publishFile(ageMinutes, []));
  }
  publishFile(1, [createRecord(TAX_HEADLINE)]);

  await ingestFiles();
  clock.advanceTime({ minutes: INTERVAL_MINUTES });
  await ingestFiles();

  expect(await listHeadlines()).toEqual([TAX_HEADLINE]);
});

test.each([
  ['503', { type: 'status', statusCode: 503 }, 'aggregator_down'],
  ['403', { type: 'status', statusCode: 403 }, 'aggregator_silent'],
  ['404', { type: 'status', statusCode: 404 }, 'aggregator_silent'],
  ['empty files', { type: 'bytes', body: gzipSync('') }, 'aggregator_silent'],
])('reports three hours of %s and then catches up', async (_description, fault, status) => {
  const { aggregator, clock, fetchJson, ingestFiles, listHeadlines, publishFile } =
    await createFixture({ backfillHours: 4 });
  publishFile(1, [createRecord(TAX_HEADLINE)]);
  await ingestFiles();

  aggregator.setFault(fault);
  for (let hour = 0; hour < 3; hour += 1) {
    clock.advanceTime({ hours: 1 });
    await ingestFiles();
  }
  const lastIngestedAt = START_TIME.toISOString();
  expect(await fetchJson('/health')).toEqual({ status, lastIngestedAt, storyCount: 1 });
  expect(await fetchJson('/feed')).toMatchObject({
    lastIngestedAt,
    stories: [{ headline: TAX_HEADLINE }],
  });

  aggregator.setFault(null);
  publishFile(170, [createRecord(MEDICARE_HEADLINE)]);
  publishFile(1, [createRecord('Cold snap closes schools')]);
  clock.advanceTime({ minutes: 40 });
  await ingestFiles();
  await ingestFiles();

  expect(await listHeadlines()).toEqual([TAX_HEADLINE, MEDICARE_HEADLINE]);
  expect((await fetchJson('/health')).status).toBe('ok');
});
