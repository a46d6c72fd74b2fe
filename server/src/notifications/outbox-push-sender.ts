import { groupBy } from '@dollar-docket/domain/collections/group-by';
import { sql } from 'kysely';

import type { OutgoingMessage, PushSender } from './push-sender';

function getContentKey(message: OutgoingMessage): string {
  const { messageType, title, body, storyIds, createdAt, expiresAt } = message;
  const times = [createdAt.getTime(), expiresAt.getTime()];
  return [messageType, title, body, ...times, ...storyIds].join('\0');
}

/** Stores messages until their devices collect them with `GET /device/messages`. */
export const outboxPushSender: PushSender = {
  async sendMessages(transaction, messages) {
    // Most messages of a batch differ only in their recipient, so each content is serialized once.
    const contents = [...groupBy(messages, getContentKey).values()].map((group) => ({
      ...group[0],
      deviceIds: group.map((message) => message.deviceId),
      watchIds: group.map((message) => message.watchId),
    }));
    await sql`
      insert into outbox_messages
        (message_type, title, body, story_ids, created_at, expires_at, device_id, watch_id)
      select "messageType", title, body, "storyIds", "createdAt", "expiresAt", recipient.*
      from json_to_recordset(${JSON.stringify(contents)}) as content (
        "messageType" text, title text, body text, "storyIds" text[],
        "createdAt" timestamptz, "expiresAt" timestamptz, "deviceIds" uuid[], "watchIds" uuid[]
      )
      cross join unnest("deviceIds", "watchIds") as recipient
    `.execute(transaction);
  },
};
