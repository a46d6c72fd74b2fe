import { fastify, LogController, type FastifyInstance } from 'fastify';

import type { NewsAggregator } from './aggregator/news-aggregator';
import type { Clock } from './clock';
import type { Configuration } from './configuration';
import type { Database } from './database/tables';
import { handleRequestError, sendError } from './http/handle-request-error';
import { PeriodicTask } from './periodic-task';
import { serializeError } from './serialize-error';

const MAX_REQUEST_BODY_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;

export interface ServerDependencies {
  /** Must be migrated. The caller destroys it after closing the server. */
  database: Database;
  aggregator: NewsAggregator;
  clock: Clock;
  /** Receives one JSON document per log entry. */
  logStream: { write(line: string): void };
  configuration: Pick<Configuration, 'ingestIntervalMs' | 'ingestBackfillHours' | 'trustedProxies'>;
}

/** Creates the HTTP server. Its scheduled work runs from `listen` until `close`. */
export function createServer(dependencies: ServerDependencies): FastifyInstance {
  const { logStream, configuration } = dependencies;
  const server = fastify({
    logger: { stream: logStream, serializers: { err: serializeError } },
    // Request logs contain client addresses.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: configuration.trustedProxies,
    bodyLimit: MAX_REQUEST_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });
  const logger = server.log;

  server.setErrorHandler(handleRequestError);
  server.setNotFoundHandler((_request, reply) => sendError(reply, 404, 'route not found'));

  const ingestionTask = new PeriodicTask({
    intervalMs: configuration.ingestIntervalMs,
    runTask: async () => {},
    onError: (error) => logger.error({ err: error }, 'ingestion run failed'),
  });
  server.addHook('onListen', () => ingestionTask.start());
  server.addHook('onClose', () => ingestionTask.stop());
  return server;
}
