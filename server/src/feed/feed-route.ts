import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import { parseRequestValue } from '../http/request-error';
import type { ContentEncoding, FeedSnapshot } from './feed-snapshot';
import type { FeedStore } from './feed-store';

const PREFERRED_ENCODINGS: ContentEncoding[] = ['br', 'gzip', 'identity'];
/** A shared cache may answer for one minute. A device revalidates on every sync. */
const CACHE_CONTROL = 'public, max-age=0, s-maxage=60';

const querySchema = z.object({
  date: z.iso.date('expected one calendar date as YYYY-MM-DD').optional(),
});

/** Compares weakly, as If-None-Match requires: the "W/" prefix is ignored on both sides. */
function includesEtag(ifNoneMatch: string, etag: string): boolean {
  return ifNoneMatch === '*' || ifNoneMatch.includes(etag.slice('W/'.length));
}

function sendSnapshot(reply: FastifyReply, { etag, bodies }: FeedSnapshot): FastifyReply {
  const { headers } = reply.request;
  reply.headers({ etag, vary: 'Accept-Encoding', 'cache-control': CACHE_CONTROL });
  if (includesEtag(headers['if-none-match'] ?? '', etag)) return reply.code(304).send();

  const encoding = negotiate(headers['accept-encoding'] ?? '', PREFERRED_ENCODINGS) ?? 'identity';
  if (encoding !== 'identity') reply.header('content-encoding', encoding);
  return reply.type('application/json; charset=utf-8').send(bodies[encoding]);
}

export function registerFeedRoute(server: FastifyInstance, feedStore: FeedStore): void {
  server.get('/feed', async (request, reply) => {
    const { date } = parseRequestValue(querySchema, request.query);
    const { snapshot, dailyFeeds } = feedStore.getState();
    return sendSnapshot(reply, date ? await dailyFeeds.getSnapshot(new Date(date)) : snapshot);
  });
}
