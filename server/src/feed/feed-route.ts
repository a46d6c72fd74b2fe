import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance } from 'fastify';
import type { IncomingHttpHeaders, OutgoingHttpHeaders } from 'node:http';
import { z } from 'zod';

import type { Middleware } from '../http/create-http-server';
import { parseRequestValue } from '../http/request-error';
import type { ContentEncoding, FeedSnapshot } from './feed-snapshot';
import type { FeedStore } from './feed-store';

const FEED_PATH = '/feed';
const PREFERRED_ENCODINGS: ContentEncoding[] = ['br', 'gzip', 'identity'];
/** A shared cache may answer for one minute. A device revalidates on every sync. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=60';

const querySchema = z.object({
  date: z.iso.date('expected one calendar date as YYYY-MM-DD').optional(),
});

interface FeedResponse {
  statusCode: number;
  headers: OutgoingHttpHeaders;
  body?: Buffer;
}

/** Compares weakly, as If-None-Match requires: the "W/" prefix is ignored on both sides. */
function includesEtag(ifNoneMatch: string, etag: string): boolean {
  return ifNoneMatch === '*' || ifNoneMatch.includes(etag.slice('W/'.length));
}

function selectResponse(
  { etag, bodies }: FeedSnapshot,
  {
    'if-none-match': ifNoneMatch = '',
    'accept-encoding': acceptEncoding = '',
  }: IncomingHttpHeaders,
): FeedResponse {
  const headers: OutgoingHttpHeaders = {
    etag,
    vary: 'Accept-Encoding',
    'cache-control': CACHE_CONTROL,
  };
  if (includesEtag(ifNoneMatch, etag)) return { statusCode: 304, headers };

  const encoding = negotiate(acceptEncoding, PREFERRED_ENCODINGS) ?? 'identity';
  const body = bodies[encoding];
  if (encoding !== 'identity') headers['content-encoding'] = encoding;
  headers['content-type'] = 'application/json; charset=utf-8';
  headers['content-length'] = body.length;
  return { statusCode: 200, headers, body };
}

export function registerFeedRoute(server: FastifyInstance, feedStore: FeedStore): void {
  server.get(FEED_PATH, async (request, reply) => {
    const { date } = parseRequestValue(querySchema, request.query);
    const state = feedStore.getState();
    const snapshot = date ? await state.dailyFeeds.getSnapshot(new Date(date)) : state.snapshot;
    const { statusCode, headers, body } = selectResponse(snapshot, request.headers);
    return reply.code(statusCode).headers(headers).send(body);
  });
}

/**
 * Answers the app's `GET /feed` as the route does, without Fastify's cost per request, which is
 * a fifth of the total. A browser's request has an Origin header and passes through the plugins.
 */
export function createFeedFastPath(feedStore: FeedStore): Middleware {
  return (request, response, callNextHandler) => {
    if (request.method === 'GET' && request.url === FEED_PATH && !request.headers.origin) {
      const { snapshot } = feedStore.getState();
      const { statusCode, headers, body } = selectResponse(snapshot, request.headers);
      response.writeHead(statusCode, headers).end(body);
    } else {
      callNextHandler();
    }
  };
}
