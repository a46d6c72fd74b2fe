import { sql } from 'kysely';

import { connectDatabase } from '../../server/src/database/connect-database';
import type { Database } from '../../server/src/database/tables';
import { StartupError } from '../../server/src/startup-error';

/** Uses a pattern because `URL` rejects the empty host of a Unix socket address. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return databaseUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function createMissingDatabase(connection: Database, databaseName: string): Promise<void> {
  const { rows } = await sql`select from pg_database where datname = ${databaseName}`.execute(
    connection,
  );
  if (rows.length === 0) await sql`create database ${sql.id(databaseName)}`.execute(connection);
}

/** Runs `createDatabase` on the server at `databaseUrl`, and returns the URL of its result. */
async function provisionDatabase(
  databaseUrl: string,
  createDatabase: (connection: Database) => Promise<string>,
): Promise<string> {
  const connection = await connectDatabase(databaseUrl);
  try {
    return replaceDatabaseName(databaseUrl, await createDatabase(connection));
  } catch (error) {
    throw new StartupError(
      `Cannot create the development database: ${(error as Error).message}\n` +
        'Set DATABASE_URL to a login that has the CREATEDB privilege.',
    );
  } finally {
    await connection.destroy();
  }
}

/** Returns the URL of `databaseName` on the server at `databaseUrl`, creating it if necessary. */
export function ensureDatabase(databaseUrl: string, databaseName: string): Promise<string> {
  return provisionDatabase(databaseUrl, async (connection) => {
    await createMissingDatabase(connection, databaseName);
    return databaseName;
  });
}

/**
 * Drops and creates `preferredName` on the server at `databaseUrl`, and returns its URL.
 * The database that `databaseUrl` names is never dropped: if the names are equal, "_2" is appended.
 */
export function recreateDatabase(databaseUrl: string, preferredName: string): Promise<string> {
  return provisionDatabase(databaseUrl, async (connection) => {
    const { rows } = await sql<{ name: string }>`select current_database() as name`.execute(
      connection,
    );
    const databaseName = rows[0]?.name === preferredName ? `${preferredName}_2` : preferredName;
    await sql`drop database if exists ${sql.id(databaseName)} with (force)`.execute(connection);
    await createMissingDatabase(connection, databaseName);
    return databaseName;
  });
}
