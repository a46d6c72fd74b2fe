import { afterEach, beforeEach, expect, test } from 'vitest';

import { createFeed, createStory } from '../test/support/story-factory';
import { startStubFeedServer } from './stub-feed-server';

const FEED = createFeed([createStory()]);

let server;

beforeEach(async () => {
  server = await startStubFeedServer(FEED);
});
afterEach(() => server.close());

function fetchFeed(options = {}) {
  return fetch(`${server.url}/feed`, options);
}

test('serves the fixed feed to any origin', async () => {
  const response = await fetchFeed();

  expect(response.headers.get('access-control-allow-origin')).toBe('*');
  expect(await response.json()).toEqual(FEED);
});

test('counts feed requests but not preflight requests', async () => {
  await fetchFeed({ method: 'OPTIONS' });
  await fetchFeed();

  expect(server.getRequestCount()).toBe(1);
});

test('withholds the response for delayMs', async () => {
  server.setFault({ type: 'delay', delayMs: 600_000 });

  await expect(fetchFeed({ signal: AbortSignal.timeout(100) })).rejects.toThrow('timeout');
});

test('serves the feed after delayMs', async () => {
  server.setFault({ type: 'delay', delayMs: 10 });

  expect(await (await fetchFeed()).json()).toEqual(FEED);
});

test('answers 500 until the fault is removed', async () => {
  server.setFault({ type: 'server-error' });
  expect((await fetchFeed()).status).toBe(500);

  server.setFault(null);
  expect((await fetchFeed()).status).toBe(200);
});

test('drops the connection', async () => {
  server.setFault({ type: 'dropped-connection' });

  await expect(fetchFeed()).rejects.toThrow('fetch failed');
});
