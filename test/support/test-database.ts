import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import { DEFAULT_DATABASE_URL } from '../../dev/default-database-url';
import { replaceDatabaseName } from '../../dev/runner/development-database';
import { connectDatabase } from '../../server/src/database/connect-database';
import { migrateDatabase } from '../../server/src/database/migrate-database';
import type { Database } from '../../server/src/database/tables';

const ADMINISTRATION_URL = process.env.DATABASE_URL?.trim() || DEFAULT_DATABASE_URL;

export interface TestDatabase {
  database: Database;
  databaseUrl: string;
  /** Closes `database`, disconnects every other client, and deletes the database. */
  dropDatabase: () => Promise<void>;
}

export async function executeAdministrationStatement(statement: string): Promise<void> {
  const database = await connectDatabase(ADMINISTRATION_URL);
  try {
    await sql.raw(statement).execute(database);
  } finally {
    await database.destroy();
  }
}

/** Creates a uniquely named database without tables, on the server that DATABASE_URL names. */
export async function createEmptyDatabase(): Promise<TestDatabase> {
  const databaseName = `dollar_docket_test_${randomUUID().replaceAll('-', '')}`;
  await executeAdministrationStatement(`create database ${databaseName}`);
  const databaseUrl = replaceDatabaseName(ADMINISTRATION_URL, databaseName);
  const database = await connectDatabase(databaseUrl);
  return {
    database,
    databaseUrl,
    dropDatabase: async () => {
      await database.destroy();
      await executeAdministrationStatement(`drop database ${databaseName} with (force)`);
    },
  };
}

/** Creates a uniquely named database and applies all migrations. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const testDatabase = await createEmptyDatabase();
  await migrateDatabase(testDatabase.database);
  return testDatabase;
}
