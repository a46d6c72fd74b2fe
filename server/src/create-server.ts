import type { FastifyInstance } from 'fastify';

import type { NewsAggregator } from './aggregator/news-aggregator';
import type { Clock } from './clock';
import type { Configuration } from './configuration';
import type { Database } from './database/tables';
import { createFeedFastPath, registerFeedRoute } from './feed/feed-route';
import { FeedStore } from './feed/feed-store';
import { registerHealthRoute } from './feed/health-route';
import { registerDeviceRoutes } from './devices/device-routes';
import { createHttpServer, type LogStream } from './http/create-http-server';
import { runIngestion } from './ingestion/run-ingestion';
import { StoryWriter } from './ingestion/story-writer';
import { createNotificationScheduler } from './notifications/notification-scheduler';
import type { PushSender } from './notifications/push-sender';
import { PeriodicTask } from './periodic-task';

/** How soon an instance notices the writes of another instance, or a database outage. */
const FEED_REFRESH_INTERVAL_MS = 5_000;

export interface ServerDependencies {
  /** Must be migrated. The caller destroys it after closing the server. */
  database: Database;
  aggregator: NewsAggregator;
  pushSender: PushSender;
  clock: Clock;
  logStream: LogStream;
  configuration: Pick<Configuration, 'ingestIntervalMs' | 'ingestBackfillHours' | 'trustedProxies'>;
}

/** Runs ingestion, feed refreshes and notification jobs from `listen` until `close`. */
function registerScheduledTasks(
  server: FastifyInstance,
  feedStore: FeedStore,
  { database, aggregator, pushSender, clock, configuration }: ServerDependencies,
): void {
  const logger = server.log;
  const { ingestIntervalMs: intervalMs, ingestBackfillHours: backfillHours } = configuration;
  const storyWriter = new StoryWriter(clock);
  const ingestionContext = { aggregator, storyWriter, clock, logger, intervalMs, backfillHours };

  const notificationScheduler = createNotificationScheduler({
    database,
    pushSender,
    clock,
    logger,
  });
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

  const tasks = [ingestionTask, feedRefreshTask, notificationScheduler];
  server.addHook('onListen', () => tasks.forEach((task) => task.start()));
  server.addHook('onClose', () => Promise.all(tasks.map((task) => task.stop())));
}

export function createServer(dependencies: ServerDependencies): FastifyInstance {
  const { database, clock, logStream, configuration } = dependencies;
  const feedStore = new FeedStore(database, clock, configuration.ingestIntervalMs);
  const server = createHttpServer({
    logStream,
    trustedProxies: configuration.trustedProxies,
    interceptRequest: createFeedFastPath(feedStore),
  });
  server.addHook('onReady', () => feedStore.refreshState());

  registerFeedRoute(server, feedStore);
  registerHealthRoute(server, feedStore, clock);
  server.register(registerDeviceRoutes, dependencies);
  registerScheduledTasks(server, feedStore, dependencies);
  return server;
}
