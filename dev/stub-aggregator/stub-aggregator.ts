import { subMinutes } from 'date-fns/subMinutes';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { startHttpServer, type HttpServer, type ListenOptions } from '../http-server';
import { sendFault, type AggregatorFault } from './aggregator-fault';
import { encodeFile, getFilePath, partitionRecords, type StubRecord } from './article-list-file';
import { ARTICLE_PATH_PREFIX, renderArticlePage } from './article-page';

export interface StubAggregator extends HttpServer {
  /** Publishes or replaces the file for `minute`. A string in `lines` is written verbatim. */
  addFile: (minute: Date, lines: readonly (StubRecord | string)[]) => void;
  /** Publishes `records` in date order, as the files of up to 50 minutes that precede `now`. */
  addRecords: (records: readonly StubRecord[], now: Date) => void;
  /** Applies `fault` to the file for `minute`, or else to every file request. Null removes it. */
  setFault: (fault: AggregatorFault | null, minute?: Date) => void;
  /** The path of every file request, in order of arrival. */
  requestedPaths: string[];
}

const ANY_PATH = '*';

/** Starts a server with the wire format of the GDELT Article List. It has no files initially. */
export async function startStubAggregator(listenOptions?: ListenOptions): Promise<StubAggregator> {
  const filesByPath = new Map<string, Buffer>();
  const faultsByPath = new Map<string, AggregatorFault | null>();
  const articlesByPath = new Map<string, StubRecord>();
  const requestedPaths: string[] = [];

  function addFile(minute: Date, lines: readonly (StubRecord | string)[]): void {
    filesByPath.set(getFilePath(minute), encodeFile(lines));
    for (const line of lines) {
      if (typeof line === 'string' || typeof line.url !== 'string') continue;
      const pathIndex = line.url.indexOf(ARTICLE_PATH_PREFIX);
      if (pathIndex !== -1) articlesByPath.set(line.url.slice(pathIndex), line);
    }
  }

  function addRecords(records: readonly StubRecord[], now: Date): void {
    const files = partitionRecords(records);
    files.forEach((lines, index) => addFile(subMinutes(now, files.length - index), lines));
  }

  function setFault(fault: AggregatorFault | null, minute?: Date): void {
    faultsByPath.set(minute ? getFilePath(minute) : ANY_PATH, fault);
  }

  function sendFile(path: string, response: ServerResponse): void {
    requestedPaths.push(path);
    const file = filesByPath.get(path);
    const fault = faultsByPath.get(path) ?? faultsByPath.get(ANY_PATH);
    if (fault) sendFault(response, fault, file ?? encodeFile([]));
    else if (file) response.writeHead(200, { 'Content-Type': 'application/gzip' }).end(file);
    else response.writeHead(404).end();
  }

  function handleRequest({ url: path = '/' }: IncomingMessage, response: ServerResponse): void {
    const article = articlesByPath.get(path);
    if (article) {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' });
      response.end(renderArticlePage(article));
    } else {
      sendFile(path, response);
    }
  }

  const server = await startHttpServer(handleRequest, listenOptions);
  return { ...server, addFile, addRecords, setFault, requestedPaths };
}
