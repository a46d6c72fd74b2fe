import { expect, test } from 'vitest';

import { GdeltAggregator } from '../../server/src/aggregator/gdelt-aggregator';
import { blockFileCommit } from '../support/block-file-commit';
import {
  createRecord,
  MEDICARE_HEADLINE,
  setUpIngestionFixture,
  START_TIME,
  TAX_HEADLINE,
} from '../support/ingestion-fixture';
import { fetchHealth, waitForIngestion } from '../support/server-process';
import { createTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const createFixture = setUpIngestionFixture();

function startServer({ aggregator, clock, database }) {
  const dependencies = { aggregator: new GdeltAggregator(aggregator.url), clock, database };
  return createTestServer(dependencies).server.listen({ host: '127.0.0.1', port: 0 });
}

test('reports "starting" before the first run', async () => {
  const { fetchJson } = await createFixture();

  expect(await fetchJson('/health')).toEqual({
    status: 'starting',
    lastIngestedAt: null,
    storyCount: 0,
  });
});

test('reports an aggregator that refuses connections', async () => {
  const { aggregator, fetchJson, ingestFiles } = await createFixture();
  await aggregator.close();

  await ingestFiles();

  expect(await fetchJson('/health')).toMatchObject({
    status: 'aggregator_down',
    lastIngestedAt: null,
  });
});

test.each([
  [60, 'ok'],
  [61, 'aggregator_silent'],
])(
  'keeps lastIngestedAt after %i minutes without a file, with status %s',
  async (minutes, status) => {
    const { clock, fetchJson, ingestFiles, publishFile } = await createFixture();
    publishFile(1, [createRecord(TAX_HEADLINE)]);
    await ingestFiles();

    clock.advanceTime({ minutes });
    await ingestFiles();

    const lastIngestedAt = START_TIME.toISOString();
    expect(await fetchJson('/health')).toEqual({ status, lastIngestedAt, storyCount: 1 });
  },
);

test('sets lastIngestedAt only at the end of the run, when the feed has all of its stories', async () => {
  const fixture = await createFixture();
  fixture.publishFile(2, [createRecord(TAX_HEADLINE)]);
  const lastFileTime = fixture.publishFile(1, [createRecord(MEDICARE_HEADLINE)]);
  const commitBlock = await blockFileCommit(fixture.database, lastFileTime);
  const url = await startServer(fixture);
  await waitUntil(async () => (await fetchHealth(url)).storyCount === 1);
  expect((await fetchHealth(url)).lastIngestedAt).toBeNull();

  fixture.clock.advanceTime({ seconds: 20 });
  await commitBlock.releaseLock();
  await waitForIngestion(url);

  expect(await (await fetch(`${url}/feed`)).json()).toMatchObject({
    lastIngestedAt: '2027-01-07T12:00:20.000Z',
    stories: [{ headline: MEDICARE_HEADLINE }, { headline: TAX_HEADLINE }],
  });
});

test('keeps serving while the aggregator never answers', async () => {
  const fixture = await createFixture();
  fixture.publishFile(1, [createRecord(TAX_HEADLINE)]);
  await fixture.ingestFiles();
  fixture.aggregator.setFault({ type: 'no-response' });
  fixture.aggregator.requestedPaths.length = 0;

  const url = await startServer(fixture);
  await waitUntil(() => fixture.aggregator.requestedPaths.length > 0);

  expect((await (await fetch(`${url}/feed`)).json()).stories).toHaveLength(1);
});
