import { once } from 'node:events';
import { request } from 'node:http';
import { expect, test } from 'vitest';

import { getFilePath } from '../../dev/stub-aggregator/article-list-file';
import { blockFileCommit } from '../support/block-file-commit';
import { listStoredArticles, publishGeneratedFiles } from '../support/generated-files';
import { setUpIngestionFixture } from '../support/ingestion-fixture';
import { findLogEntry, waitForIngestion } from '../support/server-process';
import { waitUntil } from '../support/wait-until';

const createFixture = setUpIngestionFixture();

async function fetchStoryIds(serverUrl) {
  const { stories } = await (await fetch(`${serverUrl}/feed`)).json();
  return stories.map((story) => story.id).toSorted();
}

test('a second instance completes the ingestion of one that gets SIGKILL in a transaction', async () => {
  const { aggregator, database, startProcess } = await createFixture();
  const { fileTimes, expectedArticles } = publishGeneratedFiles(aggregator);
  const commitBlock = await blockFileCommit(database, fileTimes[2]);
  const killedServer = await startProcess();
  await commitBlock.waitUntilBlocked();

  await killedServer.stop('SIGKILL');
  await commitBlock.releaseLock();
  await waitForIngestion((await startProcess()).url);

  expect(await listStoredArticles(database)).toEqual(expectedArticles);
});

test('two instances download each file once and serve the same stories', async () => {
  const { aggregator, database, startProcess } = await createFixture();
  aggregator.setFault({ type: 'status', statusCode: 429 });
  const { fileTimes, expectedArticles } = publishGeneratedFiles(aggregator);
  const servers = await Promise.all([startProcess(), startProcess()]);

  aggregator.setFault(null);
  await Promise.all(servers.map((server) => waitForIngestion(server.url)));

  const filePaths = fileTimes.map(getFilePath);
  const downloadedPaths = aggregator.requestedPaths.filter((path) => filePaths.includes(path));
  expect(downloadedPaths.toSorted()).toEqual(filePaths);
  expect(await listStoredArticles(database)).toEqual(expectedArticles);
  const expectedIds = [...new Set(expectedArticles.map((article) => article.storyId))].toSorted();
  for (const server of servers) expect(await fetchStoryIds(server.url)).toEqual(expectedIds);
});

test('SIGTERM during a download exits with code 0, and a restart ingests the remainder', async () => {
  const { aggregator, database, startProcess } = await createFixture();
  const { fileTimes, expectedArticles } = publishGeneratedFiles(aggregator);
  aggregator.setFault({ type: 'stalled-body' }, fileTimes[1]);
  const stoppedServer = await startProcess();
  await waitUntil(() => findLogEntry(stoppedServer.logLines, 'ingestion progress'));

  expect(await stoppedServer.stop('SIGTERM')).toMatchObject({ exitCode: 0, stderr: '' });
  expect(stoppedServer.logLines.filter((line) => line.includes('"err"'))).toEqual([]);

  aggregator.setFault(null, fileTimes[1]);
  await waitForIngestion((await startProcess()).url);
  expect(await listStoredArticles(database)).toEqual(expectedArticles);
});

test('SIGTERM completes a request in progress and disconnects a stalled one', async () => {
  const { startProcess } = await createFixture();
  const server = await startProcess();
  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const startRequest = () => request(`${server.url}/device`, { method: 'PUT', headers });
  const [activeRequest, stalledRequest] = [startRequest(), startRequest()];
  await Promise.all([once(activeRequest, 'continue'), once(stalledRequest, 'continue')]);
  const disconnection = once(stalledRequest, 'error');

  const completion = server.stop('SIGTERM');
  await waitUntil(() => findLogEntry(server.logLines, 'server stopping'));
  const [response] = await once(activeRequest.end('{}'), 'response');

  expect(response.resume().statusCode).toBe(400);
  expect(await disconnection).toMatchObject([{ code: 'ECONNRESET' }]);
  expect((await completion).exitCode).toBe(0);
});
