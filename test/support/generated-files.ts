import { prepareArticle } from '@dollar-docket/domain/articles/prepare-article';
import { StoryIndex } from '@dollar-docket/domain/deduplication/story-index';
import { startOfMinute } from 'date-fns/startOfMinute';
import { subMinutes } from 'date-fns/subMinutes';

import { generateRecords } from '../../scripts/benchmarks/server/generate-records';
import { hashText } from '../../server/src/ingestion/hash-text';

const FILE_COUNT = 4;

/**
 * Publishes four files of 250 records each, whose stories have articles in several files.
 * `expectedArticles` is the result of one uninterrupted pass without a database.
 */
export function publishGeneratedFiles(aggregator, now = new Date()) {
  const counts = { onTopicCount: 1000, offTopicCount: 0 };
  const records = generateRecords({ seed: 7, ...counts, periodHours: 24, now });
  const index = new StoryIndex(hashText);
  const fileTimes = [];
  const expectedArticles = [];
  for (let fileIndex = 0; fileIndex < FILE_COUNT; fileIndex += 1) {
    const fileRecords = records.filter((_, recordIndex) => recordIndex % FILE_COUNT === fileIndex);
    const fileTime = startOfMinute(subMinutes(now, FILE_COUNT - fileIndex));
    aggregator.addFile(fileTime, fileRecords);
    fileTimes.push(fileTime);
    for (const record of fileRecords) {
      const { article } = prepareArticle(record, now);
      const { storyId } = index.assignArticleToStory(article);
      expectedArticles.push({ url: article.url, storyId });
    }
  }
  return { fileTimes, expectedArticles };
}

/** Returns the stored articles in the form and order of `expectedArticles`. */
export function listStoredArticles(database) {
  return database.selectFrom('articles').select(['url', 'storyId']).orderBy('sequence').execute();
}
