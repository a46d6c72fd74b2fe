import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { STATUS_CODES } from 'node:http';

import { isDatabaseUnavailableError } from '../database/unavailable-error';

const UNAVAILABLE_RETRY_AFTER_SECONDS = 30;

/** Sends the body that all error responses share: `{statusCode, error, message}`. */
function sendError(reply: FastifyReply, statusCode: number, message: string): void {
  reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** Returns the message of a client error. Logs any other error and hides its details. */
export function handleRequestError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  if (error.statusCode !== undefined && error.statusCode < 500) {
    sendError(reply, error.statusCode, error.message);
    return;
  }
  const { method, routeOptions } = request;
  request.log.error({ err: error, method, route: routeOptions.url }, 'request failed');
  if (isDatabaseUnavailableError(error)) {
    reply.header('retry-after', UNAVAILABLE_RETRY_AFTER_SECONDS);
    sendError(reply, 503, 'database is unavailable');
  } else {
    sendError(reply, 500, 'unexpected error');
  }
}
