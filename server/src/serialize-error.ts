import pg from 'pg';

/** IPv6 with "::" or at least six colons, which excludes a time of day, or else IPv4. */
const IP_ADDRESS = /(?:[\da-f:]*::|(?:[\da-f]{1,4}:){6})[\da-f:.]*|\d{1,3}(?:\.\d{1,3}){3}/gi;

interface SerializedError extends Record<string, unknown> {
  type: string;
  message: string;
  stack: string;
  cause?: SerializedError;
}

function describeError(error: NodeJS.ErrnoException): string {
  if (!(error instanceof pg.DatabaseError)) return error.message || String(error.code);

  // The message and the detail of a PostgreSQL error can quote row values and parameters.
  const { code, routine, table, constraint } = error;
  return `PostgreSQL error ${JSON.stringify({ code, routine, table, constraint })}`;
}

/** Returns the loggable fields of `error`, without IP addresses or stored values. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };

  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: describeError(error).replace(IP_ADDRESS, '[address]'),
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
