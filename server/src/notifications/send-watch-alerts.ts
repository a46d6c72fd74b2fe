import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { buildWatchAlerts, type WatchQueue } from './build-watch-alerts';
import { RECIPIENT_PAGE_SIZE, type JobContext } from './notification-job';
import { queueWatchMatches } from './queue-watch-matches';
import { loadStoryResolver } from './story-resolver';

const MIN_ALERT_INTERVAL_HOURS = 1;

/**
 * Empties one page of the due queues that follow `lastQueue`, starts their next hour, and returns
 * their previous content. Skips a device whose registration is being written, until the next run.
 */
async function drainDueQueues(
  transaction: Database,
  lastQueue: WatchQueue | undefined,
  now: Date,
): Promise<WatchQueue[]> {
  const isAfterLastQueue = lastQueue
    ? sql`(device_id, watch_id) > (${lastQueue.deviceId}, ${lastQueue.watchId})`
    : sql`true`;
  const { rows } = await sql<WatchQueue>`
    with due_queues as (
      select device_id, watch_id, story_ids from watch_alert_queues
      where next_alert_at <= ${now} and story_ids <> '{}' and ${isAfterLastQueue}
      order by device_id, watch_id
      limit ${RECIPIENT_PAGE_SIZE}
    ), drained_queues as (
      update watch_alert_queues as queue
      set story_ids = '{}', next_alert_at = ${addHours(now, MIN_ALERT_INTERVAL_HOURS)}
      from due_queues cross join lateral (
        select term, match_field from devices join watches on watches.device_id = devices.id
        where devices.id = due_queues.device_id and watches.id = due_queues.watch_id
        for key share of devices skip locked
      ) as watch
      where (queue.device_id, queue.watch_id) = (due_queues.device_id, due_queues.watch_id)
      returning due_queues.*, term, match_field
    )
    select * from drained_queues order by device_id, watch_id
  `.execute(transaction);
  return rows;
}

/**
 * Queues the matches of changed stories, sends one alert for each queue that the hourly limit
 * allows, and returns the number of messages. A queue is emptied in the transaction of its alert.
 */
export async function sendWatchAlerts(context: JobContext): Promise<number> {
  const { database, pushSender, now, signal } = context;
  await queueWatchMatches(context);

  let lastQueue: WatchQueue | undefined;
  let messageCount = 0;
  do {
    await database.transaction().execute(async (transaction) => {
      const queues = await drainDueQueues(transaction, lastQueue, now);
      lastQueue = queues.at(-1);
      if (!lastQueue) return;
      const resolveStories = await loadStoryResolver(transaction, queues, now);
      const messages = buildWatchAlerts(queues, resolveStories, now);
      await pushSender.sendMessages(transaction, messages);
      messageCount += messages.length;
    });
  } while (lastQueue && !signal.aborted);
  return messageCount;
}
