import { Migrator, type Migration } from 'kysely';

import { StartupError } from '../startup-error';
import { storiesMigration } from './migrations/0001-stories';
import { devicesAndNotificationsMigration } from './migrations/0002-devices-and-notifications';
import type { Database } from './tables';

const MIGRATIONS: Record<string, Migration> = {
  '0001-stories': storiesMigration,
  '0002-devices-and-notifications': devicesAndNotificationsMigration,
};

/** Applies the pending migrations in one transaction. The migrator serializes concurrent calls. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: (): Promise<typeof MIGRATIONS> => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) {
    const { message } = error as Error;
    throw new StartupError(`Cannot migrate the database that DATABASE_URL names: ${message}`);
  }
}
