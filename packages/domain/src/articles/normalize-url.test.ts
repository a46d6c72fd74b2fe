import fastCheck from 'fast-check';
import { expect, test } from 'vitest';

import { normalizeUrl } from './normalize-url';

const ARTICLE_URL = 'https://news.example/Story';

test.each([
  [`${ARTICLE_URL}#comments`, ARTICLE_URL],
  [`${ARTICLE_URL}?utm_source=mail&fbclid=1&.tsrc=rss`, ARTICLE_URL],
  [`${ARTICLE_URL}?UTM_Medium=mail&amp;id=7&page=2`, `${ARTICLE_URL}?id=7&page=2`],
  [' HTTPS://News.Example/Story\n', ARTICLE_URL],
  ['https://news.example/#/story/7', 'https://news.example/#/story/7'],
  ['https://news.example', 'https://news.example/'],
  ['https://news.example/a b/ñ%20', 'https://news.example/a%20b/%C3%B1%20'],
  ['http://127.0.0.1:4000/story', 'http://127.0.0.1:4000/story'],
])('normalizes %j to %s', (url, expected) => {
  expect(normalizeUrl(url)).toBe(expected);
});

test.each([
  ['a javascript: URL', 'javascript:alert(1)//https://news.example'],
  ['a relative URL', '//news.example/story'],
  ['a URL without a host', 'https:///story'],
  ['a host with a space', 'https://news example/story'],
  ['a URL with credentials', 'https://bank.example@news.example/story'],
  ['a NUL character', `${ARTICLE_URL}\0`],
  ['a lone surrogate', `${ARTICLE_URL}\ud800`],
  ['more than 2,048 characters', ARTICLE_URL.padEnd(2049, 'a')],
  ['more than 2,048 characters after encoding', ARTICLE_URL.padEnd(300, '語')],
])('rejects %s', (_description, url) => {
  expect(normalizeUrl(url)).toBeNull();
});

test('is idempotent', () => {
  const urlArbitrary = fastCheck.webUrl({ withQueryParameters: true, withFragments: true });
  fastCheck.assert(
    fastCheck.property(urlArbitrary, (url) => {
      const normalizedUrl = normalizeUrl(url) ?? 'rejected';
      expect(normalizeUrl(normalizedUrl)).toBe(normalizedUrl);
    }),
    { seed: 1 },
  );
});
