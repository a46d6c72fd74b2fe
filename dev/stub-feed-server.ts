import type { IncomingMessage, ServerResponse } from 'node:http';

import { startHttpServer, type HttpServer, type ListenOptions } from './http-server';

type FeedServerFault =
  { type: 'delay'; delayMs: number } | { type: 'server-error' } | { type: 'dropped-connection' };

export interface StubFeedServer extends HttpServer {
  /** Replaces the body of `GET /feed`. It is not validated, so it can be an invalid feed. */
  setFeed: (feed: unknown) => void;
  /** Applies `fault` to every later `GET /feed`, until it is set to null. */
  setFault: (fault: FeedServerFault | null) => void;
  /** Returns the number of `GET /feed` requests received. */
  getRequestCount: () => number;
}

/** Serves `initialFeed` as the JSON body of `GET /feed`, to any origin. */
export async function startStubFeedServer(
  initialFeed: unknown,
  listenOptions?: ListenOptions,
): Promise<StubFeedServer> {
  let currentFeed = initialFeed;
  let currentFault: FeedServerFault | null = null;
  let requestCount = 0;

  function sendFeed(response: ServerResponse): void {
    response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
    response.end(JSON.stringify(currentFeed));
  }

  function applyFault(fault: FeedServerFault, response: ServerResponse): void {
    switch (fault.type) {
      case 'delay': {
        const timer = setTimeout(() => sendFeed(response), fault.delayMs);
        response.on('close', () => clearTimeout(timer));
        return;
      }
      case 'server-error':
        response.writeHead(500).end();
        return;
      case 'dropped-connection':
        response.destroy();
    }
  }

  function handleRequest(request: IncomingMessage, response: ServerResponse): void {
    response.setHeader('Access-Control-Allow-Origin', '*');
    if (request.method === 'OPTIONS') {
      response.writeHead(204, { 'Access-Control-Allow-Headers': '*' }).end();
    } else if (request.url?.split('?')[0] === '/feed') {
      requestCount += 1;
      if (currentFault) applyFault(currentFault, response);
      else sendFeed(response);
    } else {
      response.writeHead(404).end();
    }
  }

  return {
    ...(await startHttpServer(handleRequest, listenOptions)),
    setFeed: (feed) => {
      currentFeed = feed;
    },
    setFault: (fault) => {
      currentFault = fault;
    },
    getRequestCount: () => requestCount,
  };
}
