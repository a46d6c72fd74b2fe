import { millisecondsInHour } from 'date-fns/constants';

import type { Database, Tables } from '../database/tables';

/** Files appear every quarter hour, but single quarter hours are sometimes missing. */
const MAX_SILENCE_MS = millisecondsInHour;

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

export function isAggregatorSilent({ lastIngestedAt }: IngestionState, now: Date): boolean {
  return lastIngestedAt === null || now.getTime() - lastIngestedAt.getTime() > MAX_SILENCE_MS;
}
