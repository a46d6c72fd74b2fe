import type { ServerResponse } from 'node:http';

export type AggregatorFault =
  /** `retryAfter` is the value of the Retry-After header: seconds or an HTTP date. */
  | { type: 'rate-limit'; retryAfter: number | string }
  | { type: 'status'; statusCode: number }
  | { type: 'html' }
  | { type: 'truncated-gzip' }
  | { type: 'bytes'; body: Uint8Array }
  /** Sends the headers and half of the file, then leaves the connection open. */
  | { type: 'stalled-body' }
  | { type: 'no-response' };

/** Answers a request for `file` incorrectly, as `fault` specifies. */
export function sendFault(response: ServerResponse, fault: AggregatorFault, file: Buffer): void {
  const truncatedFile = file.subarray(0, Math.floor(file.length / 2));
  switch (fault.type) {
    case 'rate-limit':
      response.writeHead(429, { 'Retry-After': fault.retryAfter }).end();
      return;
    case 'status':
      response.writeHead(fault.statusCode).end();
      return;
    case 'html':
      response.writeHead(200, { 'Content-Type': 'text/html' });
      response.end('<!doctype html><title>Maintenance</title><p>Back soon.</p>');
      return;
    case 'truncated-gzip':
      response.end(truncatedFile);
      return;
    case 'bytes':
      response.end(fault.body);
      return;
    case 'stalled-body':
      response.write(truncatedFile);
      return;
    case 'no-response':
      return;
  }
}
