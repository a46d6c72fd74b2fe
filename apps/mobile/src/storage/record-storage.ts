import type { z } from 'zod';

import { readText, writeText } from './chunked-storage';
import { parseRecord, serializeRecord } from './record-format';

const BACKUP_KEY_PREFIX = 'invalid/';

/**
 * Returns the validated value of `key`, or undefined if it is absent or invalid. Invalid text is
 * copied to a backup key, so that a later write to `key` cannot destroy it.
 * @throws If the storage fails.
 */
export async function readRecord<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await readText(key);
  if (text === null) return undefined;
  try {
    return parseRecord(text, schema);
  } catch {
    await writeText(BACKUP_KEY_PREFIX + key, text);
    return undefined;
  }
}

/** Stores `data` under `key`, or removes the key if `data` is null. */
export async function writeRecord(key: string, data: unknown): Promise<void> {
  await writeText(key, data === null ? null : serializeRecord(data));
}
