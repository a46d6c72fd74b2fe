import { addAbortSignal, pipeline, Readable } from 'node:stream';
import { createGunzip } from 'node:zlib';

import { ThrottledError, type NewsAggregator } from './news-aggregator';
import { parseRetryAfter } from './parse-retry-after';
import { readJsonLines, type JsonLinesLimits } from './read-json-lines';

/** Covers the connection, the headers and the whole body. */
const DOWNLOAD_TIMEOUT_MS = 30_000;
/** Apply after decompression. A typical file has 2,300 lines. */
const FILE_LIMITS: JsonLinesLimits = {
  maxBytes: 64 * 1024 * 1024,
  maxLineCount: 200_000,
  maxLineLength: 64 * 1024,
};
/** GDELT has no file listing, and its storage can answer 403 for an object that does not exist. */
const ABSENT_STATUS_CODES = [403, 404];
const REQUEST_HEADERS = { 'accept-encoding': 'identity', 'user-agent': 'DollarDocket/1.0' };

/** Repeats a failed request once, because a server can close an idle connection as it is reused. */
function requestFile(url: string, signal: AbortSignal): Promise<Response> {
  const sendRequest = (): Promise<Response> => fetch(url, { headers: REQUEST_HEADERS, signal });
  return sendRequest().catch(sendRequest);
}

/** @throws Unless the status of the unsuccessful `response` means that the file is absent. */
function assertFileAbsent({ status, headers }: Response): void {
  const retryAfterMs = parseRetryAfter(headers.get('retry-after'), new Date());
  if (status === 429 || retryAfterMs > 0) throw new ThrottledError(retryAfterMs);
  if (!ABSENT_STATUS_CODES.includes(status)) throw new Error(`unexpected status=${status}`);
}

/** Reads the GDELT Article List, which is published as gzipped JSON Lines. */
export class GdeltAggregator implements NewsAggregator {
  readonly #baseUrl: string;

  constructor(baseUrl: string) {
    this.#baseUrl = baseUrl.replace(/\/+$/, '');
  }

  async readFile(
    fileTime: Date,
    onRecord: (record: unknown) => void,
    callerSignal: AbortSignal,
  ): Promise<void> {
    // In Node 20, an AbortSignal.timeout that only AbortSignal.any references can be collected.
    const timeoutController = new AbortController();
    const timer = setTimeout(() => {
      timeoutController.abort(new Error(`download exceeds timeoutMs=${DOWNLOAD_TIMEOUT_MS}`));
    }, DOWNLOAD_TIMEOUT_MS);
    const signal = AbortSignal.any([callerSignal, timeoutController.signal]);
    try {
      const response = await requestFile(this.#getFileUrl(fileTime), signal);
      if (response.status === 200 && response.body) {
        const gunzip = addAbortSignal(signal, createGunzip());
        // The callback is empty because iterating over `chunks` throws the error of either stream.
        const chunks = pipeline(Readable.fromWeb(response.body), gunzip, () => undefined);
        await readJsonLines(chunks, FILE_LIMITS, onRecord);
      } else {
        await response.body?.cancel();
        assertFileAbsent(response);
      }
    } catch (error) {
      signal.throwIfAborted();
      throw error;
    } finally {
      clearTimeout(timer);
    }
  }

  #getFileUrl(fileTime: Date): string {
    const minute = fileTime.toISOString().slice(0, 'YYYY-MM-DDTHH:MM'.length).replace(/\D/g, '');
    return `${this.#baseUrl}/gdeltv3/gal/${minute}00.gal.json.gz`;
  }
}
