import type { Database, Tables } from '../database/tables';

export type IngestionState = Tables['ingestionState'];

export function readIngestionState(database: Database): Promise<IngestionState> {
  return database.selectFrom('ingestionState').selectAll().executeTakeFirstOrThrow();
}

export async function updateIngestionState(
  database: Database,
  changes: Partial<IngestionState>,
): Promise<void> {
  await database.updateTable('ingestionState').set(changes).execute();
}
