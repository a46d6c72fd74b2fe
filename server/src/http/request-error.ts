import { z } from 'zod';

/** A rejection of a request. The client receives `statusCode` and `message`. */
export class RequestError extends Error {
  override name = 'RequestError';
  readonly statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

/** @throws {RequestError} With status 400 and the path of the first invalid field of `value`. */
export function parseRequestValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const fieldPath = z.core.toDotPath(issue?.path ?? []) || 'body';
  throw new RequestError(400, `${fieldPath}: ${issue?.message}`);
}
