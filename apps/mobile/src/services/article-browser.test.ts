import { waitForAbort } from '../../../../test/app/support/fake-fetch';
import { nativeArticleBrowser } from './article-browser';

const ARTICLE_URL = 'https://news.example/a';

describe('probeUrl', () => {
  test('accepts any HTTP status', async () => {
    globalThis.fetch = jest.fn().mockResolvedValue({ status: 403 });
    expect(await nativeArticleBrowser.probeUrl(ARTICLE_URL)).toBe(true);
  });

  test('accepts a host that does not answer within 500 ms', async () => {
    jest.useFakeTimers();
    globalThis.fetch = jest.fn(waitForAbort);
    const result = nativeArticleBrowser.probeUrl(ARTICLE_URL);
    await jest.advanceTimersByTimeAsync(500);
    expect(await result).toBe(true);
  });

  test('reports an unreachable host', async () => {
    globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('Network request failed'));
    expect(await nativeArticleBrowser.probeUrl(ARTICLE_URL)).toBe(false);
  });

  test('accepts an HTTP link, which the platform would not let it request', async () => {
    globalThis.fetch = jest.fn().mockRejectedValue(new TypeError('cleartext not permitted'));
    expect(await nativeArticleBrowser.probeUrl('http://news.example/a')).toBe(true);
  });
});
