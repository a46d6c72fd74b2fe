import { subMinutes } from 'date-fns/subMinutes';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';

import { storeStories } from '../support/database-fixtures';
import { setUpIngestionFixture, START_TIME } from '../support/ingestion-fixture';
import { createSources, createStory } from '../support/story-factory';
import { createTestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const createFixture = setUpIngestionFixture();

/** Stores one story per element of `storyOverrides`, and creates a server that counts queries. */
async function createFeedServer(storyOverrides = [{}]) {
  const { clock, database } = await createFixture();
  const publishedAt = START_TIME.toISOString();
  const stories = storyOverrides.map((overrides) => createStory({ publishedAt, ...overrides }));
  await storeStories(database, stories, START_TIME);
  const queries = [];
  const observedDatabase = database.withPlugin({
    transformQuery: ({ node }) => {
      queries.push(node);
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  const { server } = createTestServer({ database: observedDatabase, clock });
  await server.ready();
  queries.length = 0;
  const listStoryIds = async (url) => (await server.inject(url)).json().stories.map(({ id }) => id);
  return { clock, server, queries, listStoryIds };
}

describe('GET /feed', () => {
  test('has no stories and a null lastIngestedAt before the first run', async () => {
    const { fetchJson } = await createFixture();

    expect(await fetchJson('/feed')).toEqual({
      stories: [],
      generatedAt: START_TIME.toISOString(),
      lastIngestedAt: null,
    });
  });

  test('orders stories by importance', async () => {
    const { listStoryIds } = await createFeedServer([
      { id: 'single-source' },
      { id: 'seven-sources', sources: createSources(7), publishedAt: '2027-01-07T02:00:00.000Z' },
      { id: 'large-amount', amountUsd: 5e6 },
    ]);

    expect(await listStoryIds('/feed')).toEqual(['seven-sources', 'large-amount', 'single-source']);
  });

  test('holds the newest 1,000 stories, however important an older one is', async () => {
    const publishedAt = subMinutes(START_TIME, 1).toISOString();
    const { listStoryIds } = await createFeedServer([
      { id: 'oldest', publishedAt, sources: createSources(30) },
      ...Array(1000).fill({}),
    ]);

    const storyIds = await listStoryIds('/feed');

    expect(storyIds).toHaveLength(1000);
    expect(storyIds).not.toContain('oldest');
  });

  test.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['*', 'br', brotliDecompressSync],
    ['GZIP', 'gzip', gunzipSync],
    ['br;q=0, gzip', 'gzip', gunzipSync],
    ['zstd', undefined, Buffer.from],
    ['', undefined, Buffer.from],
  ])('answers Accept-Encoding %j with %s', async (acceptEncoding, expectedEncoding, decodeBody) => {
    const { server } = await createFeedServer();

    const response = await server.inject({
      url: '/feed',
      headers: { 'accept-encoding': acceptEncoding },
    });

    expect(response.headers['content-encoding']).toBe(expectedEncoding);
    expect(decodeBody(response.rawPayload).toString()).toBe((await server.inject('/feed')).body);
  });

  test('allows shared caching per encoding', async () => {
    const { server } = await createFeedServer();

    expect((await server.inject('/feed')).headers).toMatchObject({
      'cache-control': 'public, max-age=0, s-maxage=60',
      'content-type': 'application/json; charset=utf-8',
      vary: 'Accept-Encoding',
    });
  });

  test.each([
    ['W/TAG', 304],
    ['TAG', 304],
    ['"other", W/TAG', 304],
    ['*', 304],
    ['W/"other"', 200],
  ])('answers If-None-Match %s with %i', async (pattern, expectedStatusCode) => {
    const { server } = await createFeedServer();
    const { etag } = (await server.inject('/feed')).headers;
    const headers = { 'if-none-match': pattern.replace('TAG', etag.replace('W/', '')) };

    const response = await server.inject({ url: '/feed', headers });

    expect(response).toMatchObject({ statusCode: expectedStatusCode, headers: { etag } });
  });

  test('answers HEAD with the headers of GET and no body', async () => {
    const { server } = await createFeedServer();
    const { etag, 'content-length': contentLength } = (await server.inject('/feed')).headers;

    const response = await fetch(`${await server.listen({ host: '127.0.0.1', port: 0 })}/feed`, {
      method: 'HEAD',
      headers: { 'accept-encoding': 'identity' },
    });

    expect(Object.fromEntries(response.headers)).toMatchObject({
      etag,
      'content-length': contentLength,
    });
    expect(await response.text()).toBe('');
  });

  test.each([{ 'accept-encoding': 'br' }, { 'if-none-match': '*' }])(
    'gives the same response to %o from the fast path and from the route',
    async (headers) => {
      const { server } = await createFeedServer();
      const url = await server.listen({ host: '127.0.0.1', port: 0 });
      async function fetchResponse(extraHeaders) {
        const response = await fetch(`${url}/feed`, { headers: { ...headers, ...extraHeaders } });
        const stableHeaders = [...response.headers].filter(([name]) => name !== 'date');
        return [response.status, stableHeaders, await response.text()];
      }

      expect(await fetchResponse({})).toEqual(await fetchResponse({ origin: url }));
    },
  );

  test('sends no query to PostgreSQL', async () => {
    const { server, queries } = await createFeedServer();

    await server.inject('/feed');

    expect(queries).toEqual([]);
  });

  test('lowers scores as time passes, without any new story', async () => {
    const { clock, server } = await createFeedServer();
    const { etag } = (await server.inject('/feed')).headers;
    await server.listen({ host: '127.0.0.1', port: 0 });

    clock.advanceTime({ hours: 10 });
    await waitUntil(async () => (await server.inject('/feed')).headers.etag !== etag);

    expect((await server.inject('/feed')).json()).toMatchObject({
      generatedAt: clock.getCurrentTime().toISOString(),
      stories: [{ importance: 20 + 20 }],
    });
  });
});

describe('GET /feed?date=', () => {
  test('returns the stories of the UTC day', async () => {
    const { listStoryIds } = await createFeedServer([
      { id: 'before', publishedAt: '2027-01-04T23:59:59.999Z' },
      { id: 'first', publishedAt: '2027-01-05T00:00:00.000Z' },
      { id: 'last', publishedAt: '2027-01-05T23:59:59.999Z' },
      { id: 'after', publishedAt: '2027-01-06T00:00:00.000Z' },
    ]);

    expect(await listStoryIds('/feed?date=2027-01-05')).toEqual(['last', 'first']);
  });

  test('returns more than 1,000 stories of one day', async () => {
    const { listStoryIds } = await createFeedServer(Array(1001).fill({}));

    expect(await listStoryIds('/feed?date=2027-01-07')).toHaveLength(1001);
  });

  test('sends one query for concurrent and repeated requests of a day', async () => {
    const { listStoryIds, queries } = await createFeedServer();

    await Promise.all(Array(5).fill('/feed?date=2027-01-07').map(listStoryIds));
    await listStoryIds('/feed?date=2027-01-07');

    expect(queries).toHaveLength(1);
  });

  test('answers all expired and future days with no stories from one query', async () => {
    const { listStoryIds, queries } = await createFeedServer();

    for (const date of ['0000-01-01', '2026-12-07', '2027-01-08', '9999-12-31']) {
      expect(await listStoryIds(`/feed?date=${date}`)).toEqual([]);
    }

    expect(queries).toHaveLength(1);
  });

  test.each([
    '',
    '2027-02-30',
    '2027-1-5',
    '2027-01-05T00:00Z',
    '%00',
    '2027-01-05&date=2027-01-06',
  ])('responds 400 to date=%s', async (date) => {
    const { fetchJson } = await createFixture();

    expect(await fetchJson(`/feed?date=${date}`)).toEqual({
      statusCode: 400,
      error: 'Bad Request',
      message: 'date: expected one calendar date as YYYY-MM-DD',
    });
  });
});
