import { CamelCasePlugin, Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { StartupError } from '../startup-error';
import type { Database } from './tables';

export const EXAMPLE_DATABASE_URL = 'postgres://USER:PASSWORD@localhost:5432/DATABASE';

const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 30_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

/**
 * An 'error' event without a listener terminates the process. The pool discards the failed
 * connection, and a query in progress rejects with the same error, so no handling remains.
 */
function ignoreConnectionError(): void {
  return;
}

function createPool(databaseUrl: string): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    // Only in pipeline mode does a query timeout close the connection, so the pool cannot reuse it.
    pipeline: true,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types,
  })
    .on('error', ignoreConnectionError)
    .on('connect', (client) => client.on('error', ignoreConnectionError));
}

/**
 * Opens a connection pool and verifies it with one query.
 * @throws {StartupError} If the server is unreachable or refuses the login or the database.
 */
export async function connectDatabase(databaseUrl: string): Promise<Database> {
  const database: Database = new Kysely({
    dialect: new PostgresDialect({ pool: createPool(databaseUrl) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await sql`select 1`.execute(database);
    return database;
  } catch (error) {
    await database.destroy();
    // The message of a network error has the host, which a malformed URL takes from the password.
    const { message, code } = error as NodeJS.ErrnoException;
    const reason = error instanceof pg.DatabaseError ? message : (code ?? message);
    throw new StartupError(
      `Cannot connect to PostgreSQL: ${reason}\n` +
        'Start a PostgreSQL server and set DATABASE_URL to its address and login, for example:\n' +
        `  DATABASE_URL=${EXAMPLE_DATABASE_URL}`,
    );
  }
}
