import type { Article } from '@dollar-docket/domain/articles/article';
import { prepareArticle } from '@dollar-docket/domain/articles/prepare-article';

import type { NewsAggregator } from '../aggregator/news-aggregator';

/** Bounds memory, because the articles of a file are held until its transaction commits. */
const MAX_FILE_ARTICLE_COUNT = 25_000;

export interface FileContent {
  /** The records that belong in the feed, in file order. */
  articles: Article[];
  recordCount: number;
  invalidRecordCount: number;
}

/**
 * Reads a whole file and keeps its articles. Returns undefined if it is absent or empty.
 * @throws If the download fails, no record is valid, or the file has too many articles.
 */
export async function readFileContent(
  aggregator: NewsAggregator,
  fileTime: Date,
  now: Date,
  signal: AbortSignal,
): Promise<FileContent | undefined> {
  const articles: Article[] = [];
  let recordCount = 0;
  let invalidRecordCount = 0;

  function processRecord(record: unknown): void {
    recordCount += 1;
    const result = prepareArticle(record, now);
    if (result.status === 'accepted') articles.push(result.article);
    else if (result.reason === 'invalid') invalidRecordCount += 1;
    if (articles.length > MAX_FILE_ARTICLE_COUNT) {
      throw new Error(`file exceeds maxArticleCount=${MAX_FILE_ARTICLE_COUNT}`);
    }
  }

  await aggregator.readFile(fileTime, processRecord, signal);
  if (recordCount === 0) return undefined;
  if (invalidRecordCount === recordCount) {
    throw new Error(`file has no valid record: recordCount=${recordCount}`);
  }
  return { articles, recordCount, invalidRecordCount };
}
