import type { z } from 'zod';

import { createPersistedCollection, type PersistedCollection } from './persisted-collection';

const RECORD_ID = 'value';

interface PersistedValue<Value> extends Pick<PersistedCollection<Value>, 'hydrate' | 'clear'> {
  useValue: () => Value;
  getValue: () => Value;
  /** @throws If the write fails, or if the stored value could not be read. */
  update: (getNextValue: (value: Value) => Value) => Promise<void>;
}

/** Creates a persisted collection of one record, which is `defaultValue` until it is written. */
export function createPersistedValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): PersistedValue<Value> {
  const { useRecords, getRecords, hydrate, update, clear } = createPersistedCollection(
    name,
    schema,
  );

  function selectValue(records: ReadonlyMap<string, Value>): Value {
    return records.get(RECORD_ID) ?? defaultValue;
  }

  return {
    hydrate,
    clear,
    useValue: () => useRecords(selectValue),
    getValue: () => selectValue(getRecords()),
    update: (getNextValue) =>
      update((records) => [[RECORD_ID, getNextValue(selectValue(records))]]),
  };
}
