import { sql } from 'kysely';

import type { Database } from './tables';

/** PostgreSQL then ends the session of an unreachable host after one minute, not two hours. */
const KEEP_ALIVE_SETTINGS = sql`
  set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3
`;

/**
 * Runs `task` unless another session holds the advisory lock `lockName`, and returns its result
 * or undefined. `task` receives the connection that holds the lock. PostgreSQL releases the lock
 * when that connection ends, so a write through it cannot outlast the lock.
 */
export function runWithAdvisoryLock<Result>(
  database: Database,
  lockName: string,
  task: (connection: Database) => Promise<Result>,
): Promise<Result | undefined> {
  const lockKey = sql`hashtextextended(${lockName}, 0)`;
  return database.connection().execute(async (connection) => {
    await KEEP_ALIVE_SETTINGS.execute(connection);
    const { isAcquired } = await connection
      .selectNoFrom(sql<boolean>`pg_try_advisory_lock(${lockKey})`.as('isAcquired'))
      .executeTakeFirstOrThrow();
    if (!isAcquired) return undefined;
    try {
      return await task(connection);
    } finally {
      await sql`select pg_advisory_unlock(${lockKey})`.execute(connection);
    }
  });
}
