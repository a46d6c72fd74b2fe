import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';

import { startHttpServer } from '../../../dev/http-server';
import { encodeFile } from '../../../dev/stub-aggregator/article-list-file';
import { startStubAggregator } from '../../../dev/stub-aggregator/stub-aggregator';
import { waitUntil } from '../../../test/support/wait-until';
import { GdeltAggregator } from './gdelt-aggregator';
import { ThrottledError } from './news-aggregator';

const FILE_TIME = new Date('2027-03-04T05:06:00Z');
const RECORDS = Array.from({ length: 500 }, (_, index) => ({ title: `Headline ${index}` }));

let stub;
let receivedRecords;

beforeEach(async () => {
  stub = await startStubAggregator();
  stub.addFile(FILE_TIME, RECORDS);
  receivedRecords = [];
});
afterEach(() => {
  vi.useRealTimers();
  return stub.close();
});

function readFile({ baseUrl = stub.url, signal = new AbortController().signal } = {}) {
  const collectRecord = (record) => receivedRecords.push(record);
  return new GdeltAggregator(baseUrl).readFile(FILE_TIME, collectRecord, signal);
}

test('passes on the records of a file in order', async () => {
  await readFile();

  expect(receivedRecords).toEqual(RECORDS);
});

test('appends the UTC file path to the path of the base URL', async () => {
  await readFile({ baseUrl: `${stub.url}/mirror/` });

  expect(stub.requestedPaths).toEqual(['/mirror/gdeltv3/gal/20270304050600.gal.json.gz']);
});

test('repeats a request whose connection closes before the response', async () => {
  const handleRequest = vi.fn((_request, response) => response.end(encodeFile(RECORDS)));
  handleRequest.mockImplementationOnce((request) => request.socket.destroy());
  const server = await startHttpServer(handleRequest);
  onTestFinished(server.close);

  await readFile({ baseUrl: server.url });

  expect(receivedRecords).toEqual(RECORDS);
});

test('rejects if the connection closes during the body', async () => {
  const server = await startHttpServer((request, response) => {
    response.write(encodeFile(RECORDS).subarray(0, 500), () => request.socket.end());
  });
  onTestFinished(server.close);

  await expect(readFile({ baseUrl: server.url })).rejects.toThrow('terminated');
});

test.each([403, 404])('treats status %i as a file without records', async (statusCode) => {
  stub.setFault({ type: 'status', statusCode });

  await readFile();

  expect(receivedRecords).toEqual([]);
});

test.each([
  [{ type: 'rate-limit', retryAfter: 120 }, 120_000],
  [{ type: 'status', statusCode: 429 }, 0],
])('throws ThrottledError for %o', async (fault, retryAfterMs) => {
  stub.setFault(fault);

  await expect(readFile()).rejects.toStrictEqual(new ThrottledError(retryAfterMs));
});

test.each([
  ['unexpected status=500', { type: 'status', statusCode: 500 }],
  ['unexpected status=204', { type: 'status', statusCode: 204 }],
  ['incorrect header check', { type: 'html' }],
  ['unexpected end of file', { type: 'truncated-gzip' }],
  ['unexpected end of file', { type: 'bytes', body: Buffer.alloc(0) }],
  ['file exceeds maxLineCount=200000', { type: 'bytes', body: gzipSync('\n'.repeat(200_001)) }],
])('rejects with "%s"', async (expectedMessage, fault) => {
  stub.setFault(fault);

  await expect(readFile()).rejects.toThrow(expectedMessage);
});

test.each([
  ['no-response', () => stub.requestedPaths.length > 0],
  ['stalled-body', () => receivedRecords.length > 0],
])('times out after 30 seconds of the fault %s', async (type, isStalled) => {
  stub.setFault({ type });
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const download = readFile();
  await waitUntil(isStalled);

  vi.advanceTimersByTime(30_000);

  await expect(download).rejects.toThrow('download exceeds timeoutMs=30000');
});

test('rejects with the reason of an aborted signal', async () => {
  stub.setFault({ type: 'stalled-body' });
  const abortController = new AbortController();
  const download = readFile({ signal: abortController.signal });
  await waitUntil(() => receivedRecords.length > 0);

  abortController.abort(new Error('shutdown'));

  await expect(download).rejects.toThrow('shutdown');
});
