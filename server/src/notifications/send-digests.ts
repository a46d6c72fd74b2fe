import {
  buildDigest,
  rankDigestCandidates,
  type DigestRecipient,
} from '@dollar-docket/domain/notifications/digest';
import { scoreStory } from '@dollar-docket/domain/stories/importance';
import { TOP_STORY_WINDOW_HOURS } from '@dollar-docket/domain/stories/ranking';
import type { Story } from '@dollar-docket/domain/stories/story';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { findDueDigestBatch, type DigestBatch } from './digest-schedule';
import { RECIPIENT_PAGE_SIZE, type JobContext } from './notification-job';
import type { OutgoingMessage } from './push-sender';

interface Recipient extends DigestRecipient {
  deviceId: string;
}

async function listRankedStories(database: Database, now: Date): Promise<Story[]> {
  const rows = await database
    .selectFrom('stories')
    .select('content')
    .where('publishedAt', '>=', subHours(now, TOP_STORY_WINDOW_HOURS))
    .execute();
  const stories = rows.map(({ content }) => scoreStory(content, now));
  return rankDigestCandidates(stories, now);
}

/** The row locks keep a device from changing or deleting its registration until the commit. */
function lockRecipientPage(
  transaction: Database,
  lastDeviceId: string | null,
): Promise<Recipient[]> {
  return transaction
    .selectFrom('devices')
    .select(['id as deviceId', 'mode', 'categories'])
    .select(
      sql<string[]>`array(
        select unnest(story_ids) from acknowledged_digests where device_id = devices.id
      )`.as('acknowledgedStoryIds'),
    )
    .where('mode', '<>', 'off')
    .$if(lastDeviceId !== null, (query) => query.where('id', '>', lastDeviceId))
    .orderBy('id')
    .limit(RECIPIENT_PAGE_SIZE)
    .forKeyShare()
    .execute();
}

function buildDigestMessages(
  { title, expiresAt }: DigestBatch,
  rankedStories: readonly Story[],
  recipients: readonly Recipient[],
  now: Date,
): OutgoingMessage[] {
  return recipients.flatMap((recipient) => {
    const digest = buildDigest(rankedStories, recipient);
    if (!digest) return [];
    return {
      deviceId: recipient.deviceId,
      messageType: 'digest',
      watchId: null,
      title,
      body: digest.body,
      storyIds: digest.stories.map((story) => story.id),
      createdAt: now,
      expiresAt,
    };
  });
}

/**
 * Sends the remainder of the batch that is due, and returns the number of messages. Each page of
 * messages commits with the progress of the batch, so an interrupted batch resumes exactly.
 */
export async function sendDigests({
  database,
  pushSender,
  now,
  signal,
}: JobContext): Promise<number> {
  const batch = findDueDigestBatch(now);
  if (!batch) return 0;
  const { scheduledAt } = batch;
  const storedProgress = await database
    .selectFrom('digestBatches')
    .select(['lastDeviceId', 'isComplete'])
    .where('scheduledAt', '=', scheduledAt)
    .executeTakeFirst();
  if (storedProgress?.isComplete) return 0;

  const rankedStories = await listRankedStories(database, now);
  // The batch stays due, because ingestion may catch up within the hour.
  if (rankedStories.length === 0) return 0;

  let progress = storedProgress ?? { lastDeviceId: null, isComplete: false };
  let messageCount = 0;
  while (!progress.isComplete && !signal.aborted) {
    await database.transaction().execute(async (transaction) => {
      const recipients = await lockRecipientPage(transaction, progress.lastDeviceId);
      const messages = buildDigestMessages(batch, rankedStories, recipients, now);
      await pushSender.sendMessages(transaction, messages);
      messageCount += messages.length;
      progress = {
        lastDeviceId: recipients.at(-1)?.deviceId ?? null,
        isComplete: recipients.length === 0,
      };
      await transaction
        .insertInto('digestBatches')
        .values({ scheduledAt, ...progress })
        .onConflict((conflict) => conflict.column('scheduledAt').doUpdateSet(progress))
        .execute();
    });
  }
  return messageCount;
}
