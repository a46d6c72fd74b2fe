import { describe, expect, test } from 'vitest';

import { findWatchError } from './validate-watch';

function createCriteria(term, matchField = 'headline') {
  return { term, matchField };
}

describe('findWatchError', () => {
  test.each([
    ['A', 'Enter at least 2 characters'],
    [' A\u200b ', 'Enter at least 2 characters'],
    ['GE', undefined],
    [` ${'x'.repeat(60)} `, undefined],
    ['x'.repeat(61), 'Use at most 60 characters'],
  ])('term %j gives %j', (term, expected) => {
    expect(findWatchError(createCriteria(term), [])).toBe(expected);
  });

  test.each(['acme', ' ACME ', 'Acmé'])('rejects %j as a duplicate of "Acme"', (term) => {
    expect(findWatchError(createCriteria(term), [createCriteria('Acme')])).toBe('Already watching');
  });

  test('accepts the same term for another matchField', () => {
    expect(
      findWatchError(createCriteria('Acme', 'source'), [createCriteria('Acme')]),
    ).toBeUndefined();
  });

  test.each([
    [49, undefined],
    [50, 'You can have up to 50 watches. Delete one to add another.'],
  ])('with %i other watches gives %j', (watchCount, expected) => {
    const otherWatches = Array.from({ length: watchCount }, (_, index) =>
      createCriteria(`term ${index}`),
    );
    expect(findWatchError(createCriteria('Acme'), otherWatches)).toBe(expected);
  });
});
