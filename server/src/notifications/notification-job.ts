import type { Database } from '../database/tables';
import type { PushSender } from './push-sender';

export interface JobContext {
  /** The connection that holds the advisory lock of the job, so no other instance runs it. */
  database: Database;
  pushSender: PushSender;
  now: Date;
  /** A job stops between transactions when this is aborted, and its next run resumes. */
  signal: AbortSignal;
}

/** The number of devices or watches that one transaction sends messages to. */
export const RECIPIENT_PAGE_SIZE = 2000;
