import { fastify, LogController, type FastifyInstance } from 'fastify';
import {
  createServer,
  type IncomingMessage,
  type ServerOptions,
  type ServerResponse,
} from 'node:http';

import { serializeError } from '../serialize-error';
import { handleRequestError } from './handle-request-error';
import { RequestError } from './request-error';

const MAX_REQUEST_BODY_BYTES = 32 * 1024;
const TIMEOUTS_MS: ServerOptions = {
  requestTimeout: 15_000,
  connectionsCheckingInterval: 5_000,
  // Exceeds the 60 seconds for which common load balancers reuse an idle connection.
  keepAliveTimeout: 72_000,
};
/** Closes the connection of a client that stops reading its response. */
const INACTIVITY_TIMEOUT_MS = 60_000;

/** Receives one JSON document per log entry. */
export interface LogStream {
  write(line: string): void;
}

export type Middleware = (
  request: IncomingMessage,
  response: ServerResponse,
  callNextHandler: () => void,
) => void;

interface HttpServerOptions {
  logStream: LogStream;
  trustedProxies: string[];
  /** Receives each request before Fastify does. */
  interceptRequest: Middleware;
}

/** Creates a server without routes, with the limits, logging and error format that all share. */
export function createHttpServer({
  logStream,
  trustedProxies,
  interceptRequest,
}: HttpServerOptions): FastifyInstance {
  const server = fastify({
    serverFactory: (routeRequest) =>
      createServer(TIMEOUTS_MS, (request, response) => {
        interceptRequest(request, response, () => routeRequest(request, response));
      }).setTimeout(INACTIVITY_TIMEOUT_MS),
    logger: { stream: logStream, serializers: { err: serializeError } },
    // Request logs contain client addresses.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: trustedProxies,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    frameworkErrors: handleRequestError,
  });
  server.setErrorHandler(handleRequestError);
  server.setNotFoundHandler(() => {
    throw new RequestError(404, 'route not found');
  });
  return server;
}
