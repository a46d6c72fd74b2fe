import { z } from 'zod';

import { readText, writeText } from './chunked-storage';

const FORMAT_VERSION = 1;
const BACKUP_KEY_PREFIX = 'invalid/';

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

/**
 * Returns the validated value of `key`, or undefined if it is absent or invalid. Invalid text is
 * moved to a backup key, so that a later write to `key` cannot destroy it.
 * @throws If the storage fails.
 */
export async function readRecord<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  const text = await readText(key);
  if (text === null) return undefined;
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    await writeText(BACKUP_KEY_PREFIX + key, text);
    await writeText(key, null);
    return undefined;
  }
}

/** Stores `data` under `key`, or removes the key if `data` is null. */
export async function writeRecord(key: string, data: unknown): Promise<void> {
  await writeText(key, data === null ? null : JSON.stringify({ version: FORMAT_VERSION, data }));
}
