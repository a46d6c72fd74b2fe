import type { PushMessage } from '@dollar-docket/domain/devices/device-api';
import { MAX_FEED_STORY_COUNT } from '@dollar-docket/domain/stories/feed';
import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { loadStoryResolver } from './story-resolver';

/** A device can acknowledge this many messages within its rate limit. */
const MAX_RESPONSE_MESSAGE_COUNT = 100;

/**
 * Returns the unacknowledged, unexpired messages of a device, oldest first: at most 100, with no
 * more stories in total than one feed. The remainder follows when these are acknowledged.
 */
export async function listPendingMessages(
  database: Database,
  deviceId: string,
  now: Date,
): Promise<PushMessage[]> {
  const pendingMessages = database
    .selectFrom('outboxMessages')
    .selectAll()
    .select(
      sql<number>`sum(cardinality(story_ids)) over (order by created_at, id)`.as(
        'cumulativeStoryCount',
      ),
    )
    .where('deviceId', '=', deviceId)
    .where('expiresAt', '>', now);
  const rows = await database
    .selectFrom(pendingMessages.as('pendingMessages'))
    .select(['id', 'messageType', 'title', 'body', 'watchId', 'storyIds', 'createdAt'])
    .where('cumulativeStoryCount', '<=', MAX_FEED_STORY_COUNT)
    .orderBy('cumulativeStoryCount')
    .limit(MAX_RESPONSE_MESSAGE_COUNT)
    .execute();
  const resolveStories = await loadStoryResolver(database, rows, now);
  return rows.map(({ storyIds, createdAt, ...message }) => ({
    ...message,
    stories: resolveStories(storyIds),
    createdAt: createdAt.toISOString(),
  }));
}

/** Deletes the message, if it exists, and excludes the stories of a digest from later digests. */
export async function acknowledgeMessage(
  database: Database,
  deviceId: string,
  messageId: string,
): Promise<void> {
  await sql`
    with message as (
      delete from outbox_messages where device_id = ${deviceId} and id = ${messageId} returning *
    )
    insert into acknowledged_digests (device_id, story_ids, created_at)
    select device_id, story_ids, created_at from message where message_type = 'digest'
  `.execute(database);
}
