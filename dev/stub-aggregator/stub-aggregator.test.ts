import { subMinutes } from 'date-fns/subMinutes';
import { gunzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { getFilePath } from './article-list-file';
import { startStubAggregator } from './stub-aggregator';

const NOW = new Date('2027-03-04T05:06:30Z');
const RECORD = { date: '2027-03-01T00:00:00.000Z', title: 'Acme settles fraud case' };

let aggregator;

beforeEach(async () => {
  aggregator = await startStubAggregator();
});
afterEach(() => aggregator.close());

function fetchFile(minute, options = {}) {
  return fetch(aggregator.url + getFilePath(minute), options);
}

async function decodeLines(response) {
  const text = gunzipSync(await response.arrayBuffer()).toString();
  return text.trimEnd().split('\n');
}

test('serves a file as gzipped JSON Lines under its UTC minute', async () => {
  aggregator.addFile(NOW, [RECORD, '{malformed']);

  const response = await fetch(`${aggregator.url}/gdeltv3/gal/20270304050600.gal.json.gz`);

  expect(await decodeLines(response)).toEqual([JSON.stringify(RECORD), '{malformed']);
});

test('answers 404 for a minute without a file, and records the request', async () => {
  expect((await fetchFile(NOW)).status).toBe(404);
  expect(aggregator.requestedPaths).toEqual([getFilePath(NOW)]);
});

test('packs records into the preceding hour, in date order and with their own dates', async () => {
  const records = Array.from({ length: 4500 }, (_, index) => ({
    date: subMinutes(NOW, index).toISOString(),
  }));
  aggregator.addRecords(records, NOW);

  const lines = [];
  for (let ageMinutes = 59; ageMinutes > 0; ageMinutes -= 1) {
    const response = await fetchFile(subMinutes(NOW, ageMinutes));
    if (response.ok) lines.push(...(await decodeLines(response)));
  }

  expect(lines.map((line) => JSON.parse(line))).toEqual(records.toReversed());
});

test('answers every request with 429 and Retry-After', async () => {
  aggregator.setFault({ type: 'rate-limit', retryAfter: 120 });

  const response = await fetchFile(NOW);

  expect([response.status, response.headers.get('retry-after')]).toEqual([429, '120']);
});

test('limits a fault to the given minute', async () => {
  aggregator.setFault({ type: 'status', statusCode: 500 }, NOW);

  expect((await fetchFile(NOW)).status).toBe(500);
  expect((await fetchFile(subMinutes(NOW, 1))).status).toBe(404);
});

test.each([
  [{ type: 'html' }, 'incorrect header check'],
  [{ type: 'bytes', body: Buffer.from('not gzip') }, 'incorrect header check'],
  [{ type: 'truncated-gzip' }, 'unexpected end of file'],
])('answers 200 with an invalid gzip stream for the fault %o', async (fault, expectedMessage) => {
  aggregator.addFile(NOW, [RECORD]);
  aggregator.setFault(fault);

  const response = await fetchFile(NOW);

  expect(response.status).toBe(200);
  await expect(decodeLines(response)).rejects.toThrow(expectedMessage);
});

test.each(['no-response', 'stalled-body'])('never completes a response for %s', async (type) => {
  aggregator.setFault({ type });

  const download = fetchFile(NOW, { signal: AbortSignal.timeout(100) }).then(decodeLines);

  await expect(download).rejects.toThrow('aborted');
});

test('serves the page of a sample link with its text escaped', async () => {
  const url = `${aggregator.url}/sample-articles/harbor-ledger/acme`;
  aggregator.addFile(NOW, [{ url, title: '<script>AT&T</script>', outletName: '<b>Ledger' }]);

  const page = await (await fetch(url)).text();

  expect(page).toContain('<h1>&lt;script&gt;AT&amp;T&lt;/script&gt;</h1>');
  expect(page).toContain('<header>&lt;b&gt;Ledger</header>');
});
