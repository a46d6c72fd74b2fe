import { fastify, LogController, type FastifyInstance } from 'fastify';

import type { NewsAggregator } from './aggregator/news-aggregator';
import type { Clock } from './clock';
import type { Configuration } from './configuration';
import type { Database } from './database/tables';
import { registerFeedRoute } from './feed/feed-route';
import { FeedStore } from './feed/feed-store';
import { registerHealthRoute } from './feed/health-route';
import { registerDeviceRoutes } from './devices/device-routes';
import { handleRequestError, sendError } from './http/handle-request-error';
import { runIngestion } from './ingestion/run-ingestion';
import { StoryWriter } from './ingestion/story-writer';
import { createNotificationScheduler } from './notifications/notification-scheduler';
import type { PushSender } from './notifications/push-sender';
import { PeriodicTask } from './periodic-task';
import { serializeError } from './serialize-error';

const MAX_REQUEST_BODY_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 15_000;
/** How soon an instance notices the writes of another instance, or a database outage. */
const FEED_REFRESH_INTERVAL_MS = 5_000;

export interface ServerDependencies {
  /** Must be migrated. The caller destroys it after closing the server. */
  database: Database;
  aggregator: NewsAggregator;
  pushSender: PushSender;
  clock: Clock;
  /** Receives one JSON document per log entry. */
  logStream: { write(line: string): void };
  configuration: Pick<Configuration, 'ingestIntervalMs' | 'ingestBackfillHours' | 'trustedProxies'>;
}

/** Creates the HTTP server. Its scheduled work runs from `listen` until `close`. */
export function createServer(dependencies: ServerDependencies): FastifyInstance {
  const { database, aggregator, clock, logStream, configuration } = dependencies;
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

  const { ingestIntervalMs: intervalMs, ingestBackfillHours: backfillHours } = configuration;
  const feedStore = new FeedStore(database, clock, intervalMs);
  registerFeedRoute(server, feedStore);
  registerHealthRoute(server, feedStore, clock);
  server.addHook('onReady', () => feedStore.refreshState());

  const storyWriter = new StoryWriter(clock);
  const ingestionContext = { aggregator, storyWriter, clock, logger, intervalMs, backfillHours };
  server.register(registerDeviceRoutes, dependencies);

  const notificationScheduler = createNotificationScheduler({ ...dependencies, logger });
  server.addHook('onListen', () => notificationScheduler.start());
  server.addHook('onClose', () => notificationScheduler.stop());

  const ingestionTask = new PeriodicTask({
    intervalMs,
    runTask: async (signal) => {
      await runIngestion(database, ingestionContext, signal);
      await feedStore.refreshState();
      await notificationScheduler.sendDueMessages(signal);
    },
    onError: (error) => logger.error({ err: error }, 'ingestion run failed'),
  });
  const feedRefreshTask = new PeriodicTask({
    intervalMs: Math.min(intervalMs, FEED_REFRESH_INTERVAL_MS),
    runTask: () => feedStore.refreshState(),
    onError: (error) => logger.error({ err: error }, 'feed refresh failed'),
  });
  for (const task of [ingestionTask, feedRefreshTask]) {
    server.addHook('onListen', () => task.start());
    server.addHook('onClose', () => task.stop());
  }
  return server;
}
