import type { PushMessage } from '@dollar-docket/domain/devices/device-api';

import type { Database } from '../database/tables';

export interface OutgoingMessage extends Pick<
  PushMessage,
  'messageType' | 'title' | 'body' | 'watchId'
> {
  deviceId: string;
  storyIds: string[];
  createdAt: Date;
  expiresAt: Date;
}

export interface PushSender {
  /**
   * `transaction` also records that `messages` were sent. A sender that writes through it sends
   * each message exactly once. A rejection rolls it back, and a later run sends them again.
   */
  sendMessages(transaction: Database, messages: readonly OutgoingMessage[]): Promise<void>;
}
