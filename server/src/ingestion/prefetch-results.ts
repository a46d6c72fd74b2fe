interface PrefetchedResult<Item, Result> {
  item: Item;
  result: Promise<Result>;
}

/**
 * Yields each item with the promise of its result, in input order, and keeps up to `concurrency`
 * results loading or waiting. After a rejection, nothing more starts until the consumer continues
 * past that item. Leaving the loop aborts the remaining loads.
 */
export function* prefetchResults<Item, Result>(
  items: readonly Item[],
  concurrency: number,
  loadResult: (item: Item, signal: AbortSignal) => Promise<Result>,
): Generator<PrefetchedResult<Item, Result>> {
  const abortController = new AbortController();
  const queue: PrefetchedResult<Item, Result>[] = [];
  const rejectedResults = new WeakSet<Promise<Result>>();
  const isQueueBlocked = (): boolean =>
    queue.length >= concurrency || queue.some(({ result }) => rejectedResults.has(result));
  try {
    for (const item of items) {
      while (isQueueBlocked()) yield* queue.splice(0, 1);
      const result = loadResult(item, abortController.signal);
      result.catch(() => rejectedResults.add(result));
      queue.push({ item, result });
    }
    yield* queue;
  } finally {
    abortController.abort();
  }
}
