import rateLimit, { type CreateRateLimitOptions } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { RequestError } from '../http/request-error';

/** Each limit keeps its counters in an LRU cache of this size, which bounds its memory. */
const MAX_COUNTER_COUNT = 20_000;

/** Counts one request. @throws {RequestError} With status 429 if the limit is exceeded. */
type RateLimiter = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

interface DeviceRateLimiters {
  limitRegisteredToken: RateLimiter;
  limitUnknownToken: RateLimiter;
  limitNewRegistration: RateLimiter;
}

function createRateLimiter(server: FastifyInstance, options: CreateRateLimitOptions): RateLimiter {
  const countRequest = server.createRateLimit(options);
  return async (request, reply) => {
    const limit = await countRequest(request);
    if (limit.isAllowed || !limit.isExceeded) return;
    reply.header('retry-after', limit.ttlInSeconds);
    throw new RequestError(
      429,
      `rate limit exceeded: maxRequests=${limit.max}, windowMs=${limit.timeWindow}`,
    );
  };
}

/**
 * Many phones share one address, so a registered token has its own limit. An unknown token costs
 * nothing to create, so its requests count against the client address instead.
 */
export async function createDeviceRateLimiters(
  server: FastifyInstance,
): Promise<DeviceRateLimiters> {
  await server.register(rateLimit, { global: false, cache: MAX_COUNTER_COUNT });
  return {
    limitRegisteredToken: createRateLimiter(server, {
      max: 120,
      timeWindow: '1 minute',
      keyGenerator: (request) => request.getDecorator<string>('deviceId'),
    }),
    limitUnknownToken: createRateLimiter(server, { max: 120, timeWindow: '1 minute' }),
    limitNewRegistration: createRateLimiter(server, { max: 300, timeWindow: '1 hour' }),
  };
}
