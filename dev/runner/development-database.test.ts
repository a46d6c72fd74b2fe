import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { connectDatabase } from '../../server/src/database/connect-database';
import { createEmptyDatabase } from '../../test/support/test-database';
import { ensureDatabase, recreateDatabase, replaceDatabaseName } from './development-database';

let testDatabase;
let configuredName;
let developmentName;

beforeEach(async () => {
  testDatabase = await createEmptyDatabase();
  configuredName = new URL(testDatabase.databaseUrl).pathname.slice(1);
  developmentName = `${configuredName}_2`;
});
afterEach(async () => {
  await sql`drop database if exists ${sql.id(developmentName)} with (force)`.execute(
    testDatabase.database,
  );
  await testDatabase.dropDatabase();
});

async function executeStatement(databaseUrl, statement) {
  const database = await connectDatabase(databaseUrl);
  return sql
    .raw(statement)
    .execute(database)
    .finally(() => database.destroy());
}

function createMarkerTable(databaseUrl) {
  return executeStatement(databaseUrl, 'create table marker ()');
}

async function hasMarkerTable(databaseUrl) {
  const { rows } = await executeStatement(databaseUrl, "select to_regclass('marker') as name");
  return rows[0].name !== null;
}

test('recreateDatabase discards the data of the previous run', async () => {
  await createMarkerTable(await recreateDatabase(testDatabase.databaseUrl, developmentName));

  const databaseUrl = await recreateDatabase(testDatabase.databaseUrl, developmentName);

  expect(await hasMarkerTable(databaseUrl)).toBe(false);
});

test('recreateDatabase keeps the database in databaseUrl when it has preferredName', async () => {
  await createMarkerTable(testDatabase.databaseUrl);

  const databaseUrl = await recreateDatabase(testDatabase.databaseUrl, configuredName);

  expect(await hasMarkerTable(testDatabase.databaseUrl)).toBe(true);
  expect(await hasMarkerTable(databaseUrl)).toBe(false);
});

test('ensureDatabase keeps the data of the previous run', async () => {
  await createMarkerTable(await ensureDatabase(testDatabase.databaseUrl, developmentName));

  const databaseUrl = await ensureDatabase(testDatabase.databaseUrl, developmentName);

  expect(await hasMarkerTable(databaseUrl)).toBe(true);
});

test.each([
  [
    'postgres://user:secret@localhost:5432/main?sslmode=require',
    'postgres://user:secret@localhost:5432/sample?sslmode=require',
  ],
  ['postgresql://localhost', 'postgresql://localhost/sample'],
  ['postgres://user@/main?host=/run/postgresql', 'postgres://user@/sample?host=/run/postgresql'],
])('replaces only the database name of %s', (databaseUrl, expectedUrl) => {
  expect(replaceDatabaseName(databaseUrl, 'sample')).toBe(expectedUrl);
});
