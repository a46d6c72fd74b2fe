import type { PushMessage } from '@dollar-docket/domain/devices/device-api';
import { formatMessageBody } from '@dollar-docket/domain/notifications/message-body';
import { randomUUID } from 'node:crypto';

import { createStory } from './story-factory';

/** Returns a message with one story: a watch alert if `watchId` is given, otherwise a digest. */
export function createMessage(overrides: Partial<PushMessage> = {}): PushMessage {
  const { stories = [createStory()], watchId = null } = overrides;
  return {
    id: randomUUID(),
    messageType: watchId === null ? 'digest' : 'watch',
    title: watchId === null ? 'Morning digest' : 'Watch: Acme',
    body: formatMessageBody(stories.map((story) => story.headline)),
    watchId,
    stories,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
