import { z } from 'zod';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

/** @throws If `text` is not JSON, has another format version, or does not satisfy `schema`. */
export function parseRecord<Value>(text: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}
