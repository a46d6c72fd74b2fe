import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { connectDatabase } from '../../server/src/database/connect-database';
import { migrateDatabase } from '../../server/src/database/migrate-database';
import { startDatabaseProxy } from '../support/database-proxy';
import { setUpIngestionFixture } from '../support/ingestion-fixture';
import { spawnServer } from '../support/server-process';
import { createEmptyDatabase } from '../support/test-database';
import { createTestServer } from '../support/test-server';

const PASSWORD = 'secret-password';
const PREFLIGHT_REQUEST = {
  method: 'OPTIONS',
  headers: {
    origin: 'http://127.0.0.1:8081',
    'access-control-request-method': 'DELETE',
    'access-control-request-headers': 'authorization',
  },
};

const createFixture = setUpIngestionFixture();

function replaceUrlParts(url, parts) {
  return Object.assign(new URL(url), parts).href;
}

describe('startup errors', () => {
  test('an unreachable database gives one message with an example and no stack', async () => {
    const { aggregator, databaseUrl } = await createFixture();
    const proxy = await startDatabaseProxy(databaseUrl);
    onTestFinished(proxy.close);
    proxy.dropConnections();

    const { exitCode, stderr } = await spawnServer({
      DATABASE_URL: proxy.databaseUrl,
      AGGREGATOR_URL: aggregator.url,
    }).completion;

    expect(exitCode).toBe(1);
    expect(stderr.split('\n')).toEqual([
      expect.stringMatching(/^Cannot connect to PostgreSQL: \w/),
      'Start a PostgreSQL server and set DATABASE_URL to its address and login, for example:',
      '  DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/DATABASE',
    ]);
  });

  test.each([
    [
      'a refused login',
      (url) => replaceUrlParts(url, { username: 'unknown_role', password: PASSWORD }),
    ],
    ['a missing database', (url) => replaceUrlParts(url, { pathname: '/unknown_database' })],
    ['a malformed URL', () => `postgres://reader:${PASSWORD}@127.0.0.1:port/news`],
  ])('%s names DATABASE_URL and not the password', async (_description, changeUrl) => {
    const { databaseUrl } = await createFixture();

    const error = await connectDatabase(changeUrl(databaseUrl)).catch((reason) => reason);

    expect(error).toMatchObject({
      name: 'StartupError',
      message: expect.stringContaining('DATABASE_URL'),
    });
    expect(error.message).not.toContain(PASSWORD);
  });

  test('a port in use gives one message that names PORT', async () => {
    const { aggregator, databaseUrl } = await createFixture();

    const result = await spawnServer({
      DATABASE_URL: databaseUrl,
      AGGREGATOR_URL: aggregator.url,
      PORT: String(aggregator.port),
    }).completion;

    expect(result).toMatchObject({
      exitCode: 1,
      stderr: `Cannot listen on HOST=127.0.0.1 PORT=${aggregator.port}: EADDRINUSE`,
    });
  });
});

test('concurrent migrations of an empty database apply each migration once', async () => {
  const { database, dropDatabase } = await createEmptyDatabase();
  onTestFinished(dropDatabase);

  await Promise.all(Array(4).fill(database).map(migrateDatabase));

  expect((await sql`select from ingestion_state`.execute(database)).rows).toHaveLength(1);
});

describe('CORS', () => {
  test('the production server rejects a preflight request', async () => {
    const { server } = createTestServer({ database: (await createFixture()).database });

    const response = await server.inject({ url: '/device', ...PREFLIGHT_REQUEST });

    expect(response.statusCode).toBe(404);
    expect(response.headers).not.toHaveProperty('access-control-allow-origin');
  });

  test('the development entry allows cross-origin feed and device requests', async () => {
    const { startProcess } = await createFixture();
    const server = await startProcess({}, 'dev/server.ts');

    const feedResponse = await fetch(`${server.url}/feed`, { headers: PREFLIGHT_REQUEST.headers });
    const preflightResponse = await fetch(`${server.url}/device`, PREFLIGHT_REQUEST);

    expect(feedResponse.headers.get('access-control-allow-origin')).toBe('*');
    expect(Object.fromEntries(preflightResponse.headers)).toMatchObject({
      'access-control-allow-origin': '*',
      'access-control-allow-methods': 'GET, HEAD, PUT, DELETE',
      'access-control-allow-headers': 'authorization',
    });
  });
});
