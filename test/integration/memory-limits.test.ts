import { subMinutes } from 'date-fns/subMinutes';
import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';

import {
  createRecord,
  MEDICARE_HEADLINE,
  setUpIngestionFixture,
  TAX_HEADLINE,
} from '../support/ingestion-fixture';
import { waitForIngestion } from '../support/server-process';

const CAPPED_ENVIRONMENT = {
  NODE_OPTIONS: '--max-old-space-size=128',
  INGEST_INTERVAL_SECONDS: '300',
};
const MEBIBYTE = 1024 * 1024;

const createFixture = setUpIngestionFixture();

/** Returns a multi-member gzip stream that decompresses to about 1 GiB of repeated `text`. */
function createGzipBomb(text) {
  return Buffer.concat(Array(1024).fill(gzipSync(text.repeat(MEBIBYTE / text.length))));
}

test('refuses files of 1 GiB and skips deeply nested lines with a 128 MiB heap', async () => {
  const { aggregator, listHeadlines, startProcess } = await createFixture();
  const now = new Date();
  const repeatedTexts = [
    '[',
    '\n',
    `${JSON.stringify(createRecord(MEDICARE_HEADLINE, { date: now }))}\n`,
  ];
  repeatedTexts.forEach((text, index) => {
    const fault = { type: 'bytes', body: createGzipBomb(text) };
    aggregator.setFault(fault, subMinutes(now, 20 - 2 * index));
  });
  const nestedLines = Array(100).fill('['.repeat(30_000) + ']'.repeat(30_000));
  aggregator.addFile(subMinutes(now, 1), [
    ...nestedLines,
    createRecord(TAX_HEADLINE, { date: now }),
  ]);

  const server = await startProcess(CAPPED_ENVIRONMENT);
  await waitForIngestion(server.url);

  expect(await listHeadlines()).toEqual([TAX_HEADLINE]);
  expect(server.logLines.flatMap((line) => JSON.parse(line).err?.message ?? [])).toEqual([
    'file exceeds maxBytes=67108864',
    'file exceeds maxLineCount=200000',
    'file exceeds maxArticleCount=25000',
  ]);
});

test('refuses oversized, deeply nested and malformed requests with a 128 MiB heap', async () => {
  const { startProcess } = await createFixture();
  const { url } = await startProcess(CAPPED_ENVIRONMENT);
  async function sendRequest(body, extraHeaders = {}, path = '/device') {
    const headers = { 'content-type': 'application/json', ...extraHeaders };
    const pendingRequest = request(url + path, { method: 'PUT', headers, agent: false });
    const [response] = await once(pendingRequest.end(body), 'response');
    return response.resume().statusCode;
  }

  expect(await sendRequest('{', { 'content-length': 1024 * MEBIBYTE })).toBe(413);
  expect(await sendRequest(' '.repeat(33 * 1024), { 'transfer-encoding': 'chunked' })).toBe(413);
  expect(await sendRequest('['.repeat(16_000) + ']'.repeat(16_000))).toBe(400);
  expect(await sendRequest('{"deviceId":')).toBe(400);
  expect(await sendRequest('{}', {}, '/device/%zz')).toBe(400);
  expect(await sendRequest('{}', { cookie: 'x'.repeat(17 * 1024) })).toBe(431);
  expect((await fetch(`${url}/feed`)).status).toBe(200);
});
