import type { Database } from '../../server/src/database/tables';
import type { OutgoingMessage, PushSender } from '../../server/src/notifications/push-sender';

/** Records messages in memory instead of storing them in the outbox. */
export class RecordingPushSender implements PushSender {
  readonly messages: OutgoingMessage[] = [];

  async sendMessages(_transaction: Database, messages: readonly OutgoingMessage[]): Promise<void> {
    this.messages.push(...messages);
  }
}
