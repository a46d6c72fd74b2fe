import fastCheck from 'fast-check';
import { expect, test, vi } from 'vitest';

import { writeInBatches } from './write-in-batches';

function createItems(itemCount) {
  return Array.from({ length: itemCount }, (_, index) => index);
}

test('writes every created row once, in order, and no empty batch', async () => {
  await fastCheck.assert(
    fastCheck.asyncProperty(
      fastCheck.nat(500),
      fastCheck.integer({ min: 1, max: 300 }),
      async (itemCount, divisor) => {
        const items = createItems(itemCount);
        const createRows = (batch) => batch.filter((item) => item % divisor === 0);
        const writeRows = vi.fn(() => Promise.resolve());

        await writeInBatches(items, new AbortController().signal, { createRows, writeRows });

        expect(writeRows.mock.calls.flat(2)).toEqual(createRows(items));
        expect(writeRows).not.toHaveBeenCalledWith([]);
      },
    ),
    { seed: 1 },
  );
});

test('writes no further batch after the signal aborts', async () => {
  const abortController = new AbortController();
  const writeRows = vi.fn(async () => abortController.abort());
  const operations = { createRows: (batch) => batch, writeRows };

  const result = writeInBatches(createItems(500), abortController.signal, operations);

  await expect(result).rejects.toThrow('aborted');
  expect(writeRows).toHaveBeenCalledOnce();
});
