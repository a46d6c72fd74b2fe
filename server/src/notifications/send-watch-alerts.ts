import { formatMessageBody } from '@dollar-docket/domain/notifications/message-body';
import { sortByTime } from '@dollar-docket/domain/stories/ranking';
import type { Story } from '@dollar-docket/domain/stories/story';
import { createWatchMatcher } from '@dollar-docket/domain/watches/match-watch';
import type { WatchCriteria } from '@dollar-docket/domain/watches/watch';
import { addDays, addHours } from 'date-fns';
import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { RECIPIENT_PAGE_SIZE, type JobContext } from './notification-job';
import type { OutgoingMessage } from './push-sender';
import { queueWatchMatches } from './queue-watch-matches';
import { resolveStoryIds } from './resolve-story-ids';

const MIN_ALERT_INTERVAL_HOURS = 1;
const ALERT_RETENTION_DAYS = 7;

interface AlertedWatch extends WatchCriteria {
  deviceId: string;
  watchId: string;
}

/** Skips a device whose registration is being written. The next run sends its alerts. */
function lockDueQueuePage(
  transaction: Database,
  lastQueue: AlertedWatch | undefined,
  now: Date,
): Promise<(AlertedWatch & { storyIds: string[] })[]> {
  return transaction
    .selectFrom('watchAlertQueues as queue')
    .innerJoin('devices', 'devices.id', 'queue.deviceId')
    .innerJoin('watches', (join) =>
      join.onRef('watches.deviceId', '=', 'queue.deviceId').onRef('watches.id', '=', 'watchId'),
    )
    .select(['queue.deviceId', 'watchId', 'term', 'matchField', 'storyIds'])
    .where('nextAlertAt', '<=', now)
    .where(sql`cardinality(story_ids)`, '>', 0)
    .$if(lastQueue !== undefined, (query) =>
      query.where(
        sql`(queue.device_id, watch_id)`,
        '>',
        sql`(${lastQueue?.deviceId}, ${lastQueue?.watchId})`,
      ),
    )
    .orderBy('queue.deviceId')
    .orderBy('watchId')
    .limit(RECIPIENT_PAGE_SIZE)
    .forKeyShare(['devices', 'watches'])
    .skipLocked()
    .execute();
}

/** Returns null if corrections have removed the term from every story since it was queued. */
function buildWatchAlert(
  watch: AlertedWatch,
  stories: readonly Story[],
  now: Date,
): OutgoingMessage | null {
  const findMatchingSource = createWatchMatcher(watch);
  const matches = sortByTime(stories).flatMap((story) => {
    const source = findMatchingSource(story);
    return source ? { storyId: story.id, headline: source.headline ?? story.headline } : [];
  });
  if (matches.length === 0) return null;
  return {
    deviceId: watch.deviceId,
    messageType: 'watch',
    watchId: watch.watchId,
    title: `Watch: ${watch.term}`,
    body: formatMessageBody(matches.map((match) => match.headline)),
    storyIds: matches.map((match) => match.storyId),
    createdAt: now,
    expiresAt: addDays(now, ALERT_RETENTION_DAYS),
  };
}

async function resetQueues(
  transaction: Database,
  watches: readonly AlertedWatch[],
  now: Date,
): Promise<void> {
  const deviceIds = watches.map((watch) => watch.deviceId);
  const watchIds = watches.map((watch) => watch.watchId);
  await sql`
    update watch_alert_queues
    set story_ids = '{}', next_alert_at = ${addHours(now, MIN_ALERT_INTERVAL_HOURS)}
    where (device_id, watch_id) in (select * from unnest(${deviceIds}::uuid[], ${watchIds}::uuid[]))
  `.execute(transaction);
}

/**
 * Queues the matches of changed stories, sends one alert for each queue that the hourly limit
 * allows, and returns the number of messages. A queue is emptied in the transaction of its alert.
 */
export async function sendWatchAlerts(context: JobContext): Promise<number> {
  const { database, pushSender, now, signal } = context;
  await queueWatchMatches(context);

  let lastQueue: AlertedWatch | undefined;
  let messageCount = 0;
  while (!signal.aborted) {
    lastQueue = await database.transaction().execute(async (transaction) => {
      const dueQueues = await lockDueQueuePage(transaction, lastQueue, now);
      if (dueQueues.length === 0) return undefined;
      const queues = await resolveStoryIds(transaction, dueQueues, now);
      const messages = queues.flatMap((queue) => buildWatchAlert(queue, queue.stories, now) ?? []);
      await pushSender.sendMessages(transaction, messages);
      await resetQueues(transaction, dueQueues, now);
      messageCount += messages.length;
      return dueQueues.at(-1);
    });
    if (!lastQueue) break;
  }
  return messageCount;
}
