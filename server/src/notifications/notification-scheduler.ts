import { millisecondsInHour } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';

import type { Clock } from '../clock';
import { runWithAdvisoryLock } from '../database/advisory-lock';
import type { Database } from '../database/tables';
import { PeriodicTask } from '../periodic-task';
import type { JobContext } from './notification-job';
import { deleteExpiredNotificationRows } from './notification-retention';
import type { PushSender } from './push-sender';
import { sendDigests } from './send-digests';
import { sendWatchAlerts } from './send-watch-alerts';

/** The longest time from a batch or a held alert becoming due to the start of its job. */
const POLL_INTERVAL_MS = 15_000;

interface NotificationSchedulerDependencies {
  database: Database;
  pushSender: PushSender;
  clock: Clock;
  logger: Pick<FastifyBaseLogger, 'info' | 'error'>;
}

export interface NotificationScheduler {
  start(): void;
  /** Resolves when the transactions in progress have ended. */
  stop(): Promise<void>;
  /** Sends the watch alerts and digests that are due. Logs a failure and never rejects. */
  sendDueMessages(signal: AbortSignal): Promise<void>;
}

/** All progress is stored in PostgreSQL, so any instance can run or resume any job. */
export function createNotificationScheduler({
  database,
  pushSender,
  clock,
  logger,
}: NotificationSchedulerDependencies): NotificationScheduler {
  function logError(error: unknown): void {
    logger.error({ err: error }, 'notification job failed');
  }

  async function runJob(
    jobName: string,
    sendMessages: (context: JobContext) => Promise<number>,
    signal: AbortSignal,
  ): Promise<void> {
    const messageCount = await runWithAdvisoryLock(database, jobName, (connection) =>
      sendMessages({ database: connection, pushSender, now: clock.getCurrentTime(), signal }),
    );
    if (messageCount) logger.info({ jobName, messageCount }, 'messages sent');
  }

  async function sendDueMessages(signal: AbortSignal): Promise<void> {
    await runJob('watch-alerts', sendWatchAlerts, signal).catch(logError);
    await runJob('digests', sendDigests, signal).catch(logError);
  }

  const tasks = [
    new PeriodicTask({ intervalMs: POLL_INTERVAL_MS, runTask: sendDueMessages, onError: logError }),
    new PeriodicTask({
      intervalMs: millisecondsInHour,
      runTask: () => deleteExpiredNotificationRows(database, clock.getCurrentTime()),
      onError: logError,
    }),
  ];
  return {
    start() {
      for (const task of tasks) task.start();
    },
    async stop() {
      await Promise.all(tasks.map((task) => task.stop()));
    },
    sendDueMessages,
  };
}
