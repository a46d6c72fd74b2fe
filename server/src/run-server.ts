import type { FastifyInstance } from 'fastify';

import { GdeltAggregator } from './aggregator/gdelt-aggregator';
import { systemClock } from './clock';
import { parseConfiguration, type Configuration } from './configuration';
import { createServer } from './create-server';
import { connectDatabase } from './database/connect-database';
import { migrateDatabase } from './database/migrate-database';
import type { Database } from './database/tables';
import { outboxPushSender } from './notifications/outbox-push-sender';
import { exitOnStartupError, StartupError } from './startup-error';

/** Requests that are still open this long after a termination signal are disconnected. */
const DRAIN_TIMEOUT_MS = 3_000;
/** Below the 10 seconds after which Docker sends SIGKILL. */
const SHUTDOWN_TIMEOUT_MS = 9_000;

async function bindAddress(server: FastifyInstance, { host, port }: Configuration): Promise<void> {
  try {
    await server.listen({
      host,
      port,
      listenTextResolver: (address) => `server listening on port ${address.split(':').at(-1)}`,
    });
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw error;
    throw new StartupError(`Cannot listen on HOST=${host} PORT=${port}: ${code}`);
  }
}

/** Resolves on the first SIGTERM or SIGINT, and ignores repeats, which npm forwards. */
function waitForTerminationSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

async function stopServer(server: FastifyInstance, database: Database): Promise<void> {
  setTimeout(() => server.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
  setTimeout(() => {
    server.log.error(`shutdown exceeds timeoutMs=${SHUTDOWN_TIMEOUT_MS}`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS).unref();
  await server.close();
  await database.destroy();
}

/**
 * Runs the server that the environment variables configure, until a termination signal.
 * `registerPlugins` can extend the server before it listens.
 */
export async function runServer(
  registerPlugins?: (server: FastifyInstance) => void,
): Promise<void> {
  try {
    const configuration = parseConfiguration(process.env);
    const database = await connectDatabase(configuration.databaseUrl);
    await migrateDatabase(database);
    const server = createServer({
      database,
      aggregator: new GdeltAggregator(configuration.aggregatorUrl),
      pushSender: outboxPushSender,
      clock: systemClock,
      logStream: process.stdout,
      configuration,
    });
    registerPlugins?.(server);

    const terminationSignal = waitForTerminationSignal();
    await bindAddress(server, configuration);
    server.log.info({ signal: await terminationSignal }, 'server stopping');
    await stopServer(server, database);
  } catch (error) {
    exitOnStartupError(error);
  }
}
