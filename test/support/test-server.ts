import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';

import { systemClock } from '../../server/src/clock';
import { createServer, type ServerDependencies } from '../../server/src/create-server';
import { outboxPushSender } from '../../server/src/notifications/outbox-push-sender';

type TestServerOptions = Pick<ServerDependencies, 'database'> &
  Partial<Omit<ServerDependencies, 'configuration'>> & {
    configuration?: Partial<ServerDependencies['configuration']>;
  };

interface TestServer {
  /** Accepts `inject` at once. Scheduled work starts only with `listen`. */
  server: FastifyInstance;
  logLines: string[];
}

/** Creates an in-process server that closes when the current test finishes. */
export function createTestServer({ configuration, ...overrides }: TestServerOptions): TestServer {
  const logLines: string[] = [];
  const server = createServer({
    aggregator: { readFile: () => Promise.resolve(undefined) },
    pushSender: outboxPushSender,
    clock: systemClock,
    logStream: { write: (line) => logLines.push(line) },
    configuration: {
      ingestIntervalMs: 25,
      ingestBackfillHours: 1,
      trustedProxies: [],
      ...configuration,
    },
    ...overrides,
  });
  onTestFinished(() => server.close());
  return { server, logLines };
}
