import { sql } from 'kysely';
import { onTestFinished } from 'vitest';

import { waitUntil } from './wait-until';

/**
 * Locks the progress row of `fileTime`, so that an ingestion transaction waits after it has
 * written the articles of that file and before it commits them.
 */
export async function blockFileCommit(database, fileTime) {
  const transaction = await database.startTransaction().execute();
  await transaction
    .insertInto('aggregatorFiles')
    .values({ fileTime, status: 'absent', updatedAt: fileTime })
    .execute();

  async function isCommitBlocked() {
    const { rows } = await sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event = 'transactionid'
    `.execute(database);
    return rows.length > 0;
  }

  async function releaseLock() {
    if (!transaction.isRolledBack) await transaction.rollback().execute();
  }

  onTestFinished(releaseLock);
  return { waitUntilBlocked: () => waitUntil(isCommitBlocked), releaseLock };
}
