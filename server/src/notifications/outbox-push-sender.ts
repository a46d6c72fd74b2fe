import { sql } from 'kysely';

import type { PushSender } from './push-sender';

/** Stores messages until their devices collect them with `GET /device/messages`. */
export const outboxPushSender: PushSender = {
  async sendMessages(transaction, messages) {
    // One JSON parameter avoids the limit of 65,535 parameters and the cost of compiling them.
    await sql`
      insert into outbox_messages
        (device_id, message_type, watch_id, title, body, story_ids, created_at, expires_at)
      select * from json_to_recordset(${JSON.stringify(messages)}) as message (
        "deviceId" uuid, "messageType" text, "watchId" uuid, title text, body text,
        "storyIds" text[], "createdAt" timestamptz, "expiresAt" timestamptz
      )
    `.execute(transaction);
  },
};
