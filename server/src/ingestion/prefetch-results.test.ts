import fastCheck from 'fast-check';
import { expect, test, vi } from 'vitest';

import { prefetchResults } from './prefetch-results';

test('yields every result in input order, with exactly `concurrency` loads ahead', async () => {
  await fastCheck.assert(
    fastCheck.asyncProperty(
      fastCheck.array(fastCheck.nat()),
      fastCheck.integer({ min: 1, max: 5 }),
      async (items, concurrency) => {
        const loadResult = vi.fn(async (item) => item * 2);
        const results = [];

        for (const { result } of prefetchResults(items, concurrency, loadResult)) {
          expect(loadResult).toHaveBeenCalledTimes(
            Math.min(items.length, results.length + concurrency),
          );
          results.push(await result);
        }

        expect(results).toEqual(items.map((item) => item * 2));
      },
    ),
    { seed: 1 },
  );
});

test('starts no load between a rejection and its consumption', async () => {
  const loadResult = vi.fn((item) =>
    item === 3 ? Promise.reject(new Error()) : Promise.resolve(),
  );
  const startedCounts = [];

  for (const { result } of prefetchResults([1, 2, 3, 4, 5], 3, loadResult)) {
    await Promise.allSettled([result]);
    startedCounts.push(loadResult.mock.calls.length);
  }

  expect(startedCounts).toEqual([3, 3, 3, 5, 5]);
});

test('aborts the started loads when the consumer stops', () => {
  const loadResult = vi.fn(() => Promise.resolve());
  const results = prefetchResults([1, 2, 3], 2, loadResult);

  results.next();
  results.return();

  expect(loadResult.mock.calls.map(([, signal]) => signal.aborted)).toEqual([true, true]);
});
