import { setImmediate } from 'node:timers/promises';

/**
 * Creating the rows of one batch blocks the event loop, and requests are served
 * between batches.
 */
const BATCH_SIZE = 100;

interface BatchOperations<Item, Row> {
  createRows: (batch: Item[]) => Row[];
  /** Is never called with an empty array. */
  writeRows: (rows: Row[]) => Promise<void>;
}

/** Writes the rows of `items` in order, creating each batch while the previous one is written. */
export async function writeInBatches<Item, Row>(
  items: readonly Item[],
  signal: AbortSignal,
  { createRows, writeRows }: BatchOperations<Item, Row>,
): Promise<void> {
  let rows: Row[] = [];
  for (let offset = 0; offset < items.length || rows.length > 0; offset += BATCH_SIZE) {
    signal.throwIfAborted();
    const batch = items.slice(offset, offset + BATCH_SIZE);
    const pendingWrite = rows.length > 0 ? writeRows(rows) : Promise.resolve();
    [rows] = await Promise.all([setImmediate(batch).then(createRows), pendingWrite]);
  }
}
