import type { z } from 'zod';
import { create } from 'zustand';

import { listKeys } from './chunked-storage';
import { readRecord, writeRecord } from './record-storage';
import { createTaskQueue } from './task-queue';

type Records<Value> = ReadonlyMap<string, Value>;
/** A null value removes the record. */
export type RecordChange<Value> = readonly [id: string, value: Value | null];

export interface PersistedCollection<Value> {
  useRecords: <Selection>(selector: (records: Records<Value>) => Selection) => Selection;
  getRecords: () => Records<Value>;
  /** Reads the records that have not been read yet. Resolves to false if any read fails. */
  hydrate: () => Promise<boolean>;
  /**
   * Stores the changes, then applies them to the state.
   * @throws If a write fails, or would replace a stored record that could not be read.
   */
  update: (getChanges: (records: Records<Value>) => Iterable<RecordChange<Value>>) => Promise<void>;
  /** Removes every record, including those that could not be read. */
  clear: () => Promise<void>;
}

interface CollectionState<Value> {
  records: Records<Value>;
  /** Stored ids that have not been read successfully. Null until the keys have been listed. */
  pendingIds: readonly string[] | null;
}

/** Creates a zustand store whose records are each stored under the key `name/id`. */
export function createPersistedCollection<Value>(
  name: string,
  schema: z.ZodType<Value>,
): PersistedCollection<Value> {
  const keyPrefix = `${name}/`;
  const useStore = create<CollectionState<Value>>(() => ({ records: new Map(), pendingIds: null }));
  const enqueueTask = createTaskQueue();

  async function listStoredIds(): Promise<string[]> {
    return (await listKeys(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  /** Returns the ids whose read failed. */
  async function readPendingRecords(): Promise<readonly string[]> {
    const state = useStore.getState();
    if (state.pendingIds?.length === 0) return [];

    const ids = state.pendingIds ?? (await listStoredIds());
    const records = new Map(state.records);
    const results = await Promise.allSettled(
      ids.map(async (id) => {
        const value = await readRecord(keyPrefix + id, schema);
        if (value !== undefined) records.set(id, value);
      }),
    );
    const pendingIds = ids.filter((_, index) => results[index]?.status === 'rejected');
    useStore.setState({ records, pendingIds });
    return pendingIds;
  }

  async function writeChanges(changes: readonly RecordChange<Value>[]): Promise<void> {
    if (changes.length === 0) return;
    const records = new Map(useStore.getState().records);
    try {
      for (const [id, value] of changes) {
        await writeRecord(keyPrefix + id, value);
        if (value === null) records.delete(id);
        else records.set(id, value);
      }
    } finally {
      useStore.setState({ records });
    }
  }

  return {
    useRecords: (selector) => useStore((state) => selector(state.records)),
    getRecords: () => useStore.getState().records,
    hydrate: () =>
      enqueueTask(readPendingRecords).then(
        (pendingIds) => pendingIds.length === 0,
        () => false,
      ),
    update: (getChanges) =>
      enqueueTask(async () => {
        const pendingIds = await readPendingRecords();
        const changes = [...getChanges(useStore.getState().records)];
        if (changes.some(([id]) => pendingIds.includes(id))) {
          throw new Error(`update would replace an unreadable record: collection=${name}`);
        }
        await writeChanges(changes);
      }),
    clear: () =>
      enqueueTask(async () => {
        await writeChanges((await listStoredIds()).map((id) => [id, null]));
        useStore.setState({ pendingIds: [] });
      }),
  };
}
