import type { Article } from '@dollar-docket/domain/articles/article';
import type { UnscoredStory } from '@dollar-docket/domain/stories/story';
import type { Generated, Kysely } from 'kysely';

import type { DeviceTables } from '../devices/device-tables';
import type { NotificationTables } from '../notifications/notification-tables';

interface StoriesTable {
  id: string;
  content: UnscoredStory;
  publishedAt: Date;
  /**
   * Unique, and assigned again on every change of the story or of one of its articles. Only the
   * holder of the ingestion lock writes, so values become visible in increasing order.
   */
  changeSequence: Generated<number>;
}

interface ArticlesTable extends Article {
  /** The hash of `url`, which keeps the primary key's index small. */
  id: string;
  storyId: string;
  /** The order in which articles were assigned to stories. */
  sequence: Generated<number>;
  /** The time at which the current headline was stored. A correction updates it. */
  ingestedAt: Date;
}

/** The outcome of the requests for one minute. A minute without a row is still pending. */
interface AggregatorFilesTable {
  fileTime: Date;
  status: 'ingested' | 'absent' | 'failed';
  recordCount: Generated<number>;
  invalidRecordCount: Generated<number>;
  articleCount: Generated<number>;
  failureCount: Generated<number>;
  /** Null unless `status` is 'failed'. */
  retryAt: Date | null;
  updatedAt: Date;
}

/** Has exactly one row, which all instances share. */
interface IngestionStateTable {
  /** The end of the last ingestion run. */
  lastRunAt: Date | null;
  /** The end of the last ingestion run that read a file. */
  lastIngestedAt: Date | null;
  consecutiveFailureCount: number;
  /** No instance sends a request to the aggregator before this time. */
  retryAt: Date | null;
}

/** Names are camelCase here and snake_case in PostgreSQL. */
export interface Tables extends DeviceTables, NotificationTables {
  stories: StoriesTable;
  articles: ArticlesTable;
  aggregatorFiles: AggregatorFilesTable;
  ingestionState: IngestionStateTable;
}

export type Database = Kysely<Tables>;
