import pg from 'pg';

const IP_ADDRESS = /\d{1,3}(\.\d{1,3}){3}|[\da-f]{0,4}(:[\da-f]{0,4}){3,7}|[\da-f]*::[\da-f]+/gi;

// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Fastify requires an index signature.
type SerializedError = {
  type: string;
  message: string;
  stack: string;
  cause?: SerializedError;
};

/** The message and the detail of a PostgreSQL error can quote row values and parameters. */
function describeDatabaseError({ code, routine, table, constraint }: pg.DatabaseError): string {
  return `PostgreSQL error ${JSON.stringify({ code, routine, table, constraint })}`;
}

/** Returns the loggable fields of `error`, without IP addresses or stored values. */
export function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };

  const message = error instanceof pg.DatabaseError ? describeDatabaseError(error) : error.message;
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    message: message.replace(IP_ADDRESS, '[address]'),
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}
