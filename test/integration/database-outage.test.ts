import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { connectDatabase } from '../../server/src/database/connect-database';
import { isDatabaseUnavailableError } from '../../server/src/database/unavailable-error';
import { blockFileCommit } from '../support/block-file-commit';
import { startDatabaseProxy } from '../support/database-proxy';
import { listStoredArticles, publishGeneratedFiles } from '../support/generated-files';
import { setUpIngestionFixture } from '../support/ingestion-fixture';
import { createRegistration, createWatchRegistration } from '../support/notification-fixture';
import { fetchHealth, waitForIngestion } from '../support/server-process';
import { waitUntil } from '../support/wait-until';

const createFixture = setUpIngestionFixture();

async function createProxiedFixture() {
  const fixture = await createFixture();
  const proxy = await startDatabaseProxy(fixture.databaseUrl);
  onTestFinished(proxy.close);
  const startProcess = () => fixture.startProcess({ DATABASE_URL: proxy.databaseUrl });
  return { ...fixture, proxy, startProcess };
}

function waitForStatus(server, status) {
  return waitUntil(async () => (await fetchHealth(server.url)).status === status);
}

function putRegistration(server, registration = createRegistration()) {
  return fetch(`${server.url}/device`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(registration),
  });
}

test('/feed serves its snapshot and /device answers 503 until the database returns', async () => {
  const { aggregator, proxy, startProcess } = await createProxiedFixture();
  publishGeneratedFiles(aggregator);
  const server = await startProcess();
  await waitForIngestion(server.url);
  const { storyCount } = await fetchHealth(server.url);

  proxy.dropConnections();
  await waitForStatus(server, 'database_down');
  expect((await (await fetch(`${server.url}/feed`)).json()).stories).toHaveLength(storyCount);
  const response = await putRegistration(server);
  expect([response.status, response.headers.get('retry-after')]).toEqual([503, '30']);

  proxy.acceptConnections();
  await waitForStatus(server, 'ok');
  expect((await putRegistration(server)).status).toBe(204);
});

test('ingestion loses and repeats nothing when its connection drops in a transaction', async () => {
  const { aggregator, database, proxy, startProcess } = await createProxiedFixture();
  const { fileTimes, expectedArticles } = publishGeneratedFiles(aggregator);
  const commitBlock = await blockFileCommit(database, fileTimes[1]);
  const server = await startProcess();
  await commitBlock.waitUntilBlocked();

  proxy.dropConnections();
  await waitForStatus(server, 'database_down');
  await commitBlock.releaseLock();
  proxy.acceptConnections();
  await waitForIngestion(server.url);

  expect(await listStoredArticles(database)).toEqual(expectedArticles);
});

test('the log of an outage has no term, token, device id or IP address', async () => {
  const { proxy, startProcess } = await createProxiedFixture();
  const registration = createRegistration({ watches: [createWatchRegistration('Northwind')] });
  const server = await startProcess();
  await putRegistration(server, registration);
  await fetch(`${server.url}/${registration.deviceId}?token=${registration.pushToken}`);

  proxy.dropConnections();
  await putRegistration(server, registration);
  await proxy.close();
  await putRegistration(server, registration);
  const { stderr } = await server.stop();

  const log = server.logLines.join('\n') + stderr;
  expect(log).toContain('ECONNREFUSED');
  for (const secret of [/northwind/i, registration.pushToken, registration.deviceId, '127.0.0.1']) {
    expect(log).not.toMatch(secret);
  }
});

test('a connection that stops answering times out and is not reused', async () => {
  const { proxy } = await createProxiedFixture();
  const database = await connectDatabase(proxy.databaseUrl);
  onTestFinished(() => database.destroy());
  proxy.stallConnections();

  vi.useFakeTimers({ toFake: ['setTimeout'] });
  const failure = sql`select 1`.execute(database).catch((error) => error);
  await vi.advanceTimersByTimeAsync(30_000);
  vi.useRealTimers();

  expect(await failure).toSatisfy(isDatabaseUnavailableError);
  await expect
    .poll(() => sql`select 1 as value`.execute(database))
    .toMatchObject({ rows: [{ value: 1 }] });
});
