import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { publishSample } from './news-publisher';

let aggregator;

beforeEach(() => {
  vi.useFakeTimers();
  aggregator = { addRecords: vi.fn(), addFile: vi.fn() };
  publishSample(aggregator, 'http://127.0.0.1:4000');
});
afterEach(() => vi.useRealTimers());

test('keeps publishing files with records after the last new story', () => {
  vi.advanceTimersByTime(millisecondsInDay);

  expect(aggregator.addFile).toHaveBeenLastCalledWith(
    new Date(),
    expect.arrayContaining([expect.anything()]),
  );
});

test('publishes a new story about Acme three minutes after startup', () => {
  vi.advanceTimersByTime(3 * millisecondsInMinute);

  expect(aggregator.addFile).toHaveBeenLastCalledWith(new Date(), [
    expect.objectContaining({ title: expect.stringContaining('Acme') }),
  ]);
});
