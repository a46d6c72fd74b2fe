import { waitForAbort } from '../../../../test/app/support/fake-fetch';
import { createFeed } from '../../../../test/support/story-factory';
import { createFeedClient } from './feed-client';
import { parseApiUrl } from './parse-api-url';

const feedClient = createFeedClient(parseApiUrl('https://api.example/'));

test('requests a day by its date', async () => {
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: true, json: async () => createFeed([]) });
  await feedClient.fetchFeed('2027-01-05');
  expect(fetch).toHaveBeenCalledWith('https://api.example/feed?date=2027-01-05', expect.anything());
});

test('rejects an error status', async () => {
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: false, status: 500 });
  await expect(feedClient.fetchFeed()).rejects.toThrow('status=500');
});

test('aborts the request after 10 seconds', async () => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(waitForAbort);
  const onError = jest.fn();
  feedClient.fetchFeed().catch(onError);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onError).toHaveBeenCalledTimes(1);
});
