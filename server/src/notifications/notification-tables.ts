import type { Generated } from 'kysely';

import type { OutgoingMessage } from './push-sender';

interface OutboxMessagesTable extends OutgoingMessage {
  id: Generated<string>;
}

interface DigestBatchesTable {
  scheduledAt: Date;
  /** A batch processes devices in id order, and resumes after this one. */
  lastDeviceId: string | null;
  isComplete: boolean;
}

interface AcknowledgedDigestsTable {
  deviceId: string;
  storyIds: string[];
  createdAt: Date;
}

/** Every text of a story that has been compared with the watches, including replaced ones. */
interface ScannedStoriesTable {
  storyId: string;
  changeSequence: number;
  headlines: string[];
  sourceNames: string[];
}

interface WatchAlertQueuesTable {
  deviceId: string;
  watchId: string;
  /** The matches that await an alert, newest first. */
  storyIds: string[];
  /** The earliest time at which the hourly limit allows an alert. */
  nextAlertAt: Date;
}

export interface NotificationTables {
  outboxMessages: OutboxMessagesTable;
  digestBatches: DigestBatchesTable;
  acknowledgedDigests: AcknowledgedDigestsTable;
  scannedStories: ScannedStoriesTable;
  watchAlertQueues: WatchAlertQueuesTable;
}
