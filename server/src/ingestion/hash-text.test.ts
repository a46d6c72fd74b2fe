import { expect, test } from 'vitest';

import { hashText } from './hash-text';

test('returns the first 64 bits of SHA-256, on which stored ids depend', () => {
  expect(hashText('abc')).toBe('ba7816bf8f01cfea');
});
