import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { getFilePath } from '../../dev/stub-aggregator/article-list-file';
import { runWithAdvisoryLock } from '../../server/src/database/advisory-lock';
import { readLatestChangeSequence } from '../../server/src/database/story-queries';
import { listStoredArticles, publishGeneratedFiles } from '../support/generated-files';
import {
  createRecord,
  INTERVAL_MINUTES,
  MEDICARE_HEADLINE,
  PONZI_HEADLINE,
  setUpIngestionFixture,
  START_TIME,
  TAX_HEADLINE,
} from '../support/ingestion-fixture';

const createFixture = setUpIngestionFixture();

/** Returns the paths of the minutes from `maxAgeMinutes` before `now` up to `now`. */
function listFilePaths(now, maxAgeMinutes) {
  return Array.from({ length: maxAgeMinutes + 1 }, (_, index) =>
    getFilePath(subMinutes(now, maxAgeMinutes - index)),
  );
}

describe('requests', () => {
  test('the first run requests each minute of the backfill window once', async () => {
    const { aggregator, ingestFiles } = await createFixture({ backfillHours: 2 });

    await ingestFiles();

    expect(aggregator.requestedPaths.toSorted()).toEqual(listFilePaths(START_TIME, 120));
  });

  test('an absent minute is requested again until it was 30 minutes old', async () => {
    const { aggregator, clock, createInstance, ingestFiles } = await createFixture();
    await ingestFiles();
    aggregator.requestedPaths.length = 0;

    clock.advanceTime({ minutes: 5 });
    await createInstance()();

    const expectedPaths = listFilePaths(addMinutes(START_TIME, 5), 29 + 5);
    expect(aggregator.requestedPaths.toSorted()).toEqual(expectedPaths);
  });

  test('an ingested file is not requested again after a restart', async () => {
    const { aggregator, createInstance, ingestFiles, publishFile } = await createFixture();
    const filePath = getFilePath(publishFile(1, [createRecord(TAX_HEADLINE)]));

    await ingestFiles();
    await createInstance()();

    expect(aggregator.requestedPaths.filter((path) => path === filePath)).toHaveLength(1);
  });

  test('a file that appears after a later one is ingested', async () => {
    const { ingestFiles, listHeadlines, publishFile } = await createFixture();
    publishFile(1, [createRecord(TAX_HEADLINE)]);
    await ingestFiles();

    publishFile(29, [createRecord(MEDICARE_HEADLINE)]);
    await ingestFiles();

    expect(await listHeadlines()).toEqual([TAX_HEADLINE, MEDICARE_HEADLINE]);
  });

  test('an instance sends no request while another holds the lock', async () => {
    const { aggregator, database, ingestFiles } = await createFixture();

    await runWithAdvisoryLock(database, 'ingestion', ingestFiles);

    expect(aggregator.requestedPaths).toEqual([]);
  });
});

describe('story index', () => {
  test('a restart after each file gives the result of one uninterrupted run', async () => {
    const { aggregator, createInstance, database } = await createFixture();
    const { fileTimes, expectedArticles } = publishGeneratedFiles(aggregator, START_TIME);
    for (const fileTime of fileTimes)
      aggregator.setFault({ type: 'status', statusCode: 404 }, fileTime);

    for (const fileTime of fileTimes) {
      aggregator.setFault(null, fileTime);
      await createInstance()();
    }

    expect(await listStoredArticles(database)).toEqual(expectedArticles);
  });

  test('an instance merges into a story that another instance stored meanwhile', async () => {
    const { createInstance, fetchJson, ingestFiles, publishFile } = await createFixture();
    publishFile(3, [createRecord(TAX_HEADLINE)]);
    await ingestFiles();
    publishFile(2, [createRecord(MEDICARE_HEADLINE)]);
    await createInstance()();

    publishFile(1, [createRecord(MEDICARE_HEADLINE, { domain: 'courier.example' })]);
    await ingestFiles();

    const { stories } = await fetchJson('/feed');
    expect(stories.map((story) => story.sources.length)).toEqual([2, 1]);
  });

  test('the articles of a failed transaction are stored by the retry', async () => {
    const { clock, database, ingestFiles, listHeadlines, publishFile } = await createFixture();
    const alterTable = (action) =>
      sql.raw(`alter table aggregator_files ${action}`).execute(database);
    const dropConstraint = () => alterTable('drop constraint if exists single_article');
    await alterTable('add constraint single_article check (article_count < 2)');
    onTestFinished(dropConstraint);
    publishFile(2, [createRecord(TAX_HEADLINE), createRecord(MEDICARE_HEADLINE)]);
    publishFile(1, [createRecord(PONZI_HEADLINE)]);
    await ingestFiles();

    await dropConstraint();
    clock.advanceTime({ minutes: INTERVAL_MINUTES });
    await ingestFiles();

    expect(await listHeadlines()).toEqual([PONZI_HEADLINE, TAX_HEADLINE, MEDICARE_HEADLINE]);
  });

  test.each([
    [
      'increases when a story gains a source',
      createRecord(TAX_HEADLINE, { domain: 'courier.example' }),
      true,
    ],
    ['is unchanged when a record repeats', {}, false],
  ])('the change sequence %s', async (_description, overrides, isIncreaseExpected) => {
    const { database, ingestFiles, publishFile } = await createFixture();
    const record = createRecord(TAX_HEADLINE);
    publishFile(2, [record]);
    await ingestFiles();
    const initialSequence = await readLatestChangeSequence(database);

    publishFile(1, [{ ...record, ...overrides }]);
    await ingestFiles();

    expect((await readLatestChangeSequence(database)) > initialSequence).toBe(isIncreaseExpected);
  });
});

describe('retention', () => {
  test.each([
    ['keeps', '2027-02-06T11:00:00.000Z', [TAX_HEADLINE]],
    ['deletes', '2027-02-06T11:00:00.001Z', []],
  ])('%s the articles of 2027-01-07T11:00 at %s', async (_action, time, expectedHeadlines) => {
    const { clock, ingestFiles, listHeadlines, publishFile } = await createFixture();
    publishFile(1, [createRecord(TAX_HEADLINE)]);
    await ingestFiles();

    clock.setTime(time);
    await ingestFiles();

    expect(await listHeadlines()).toEqual(expectedHeadlines);
  });

  test('deletes progress rows after 30 days', async () => {
    const { clock, database, ingestFiles, publishFile } = await createFixture();
    publishFile(1, [createRecord(TAX_HEADLINE)]);
    await ingestFiles();

    clock.advanceTime({ days: 31 });
    await ingestFiles();

    const query = database.selectFrom('aggregatorFiles').selectAll();
    expect(await query.where('fileTime', '<=', START_TIME).execute()).toEqual([]);
  });

  test('a running instance stores a URL again after its story expired', async () => {
    const { clock, fetchJson, ingestFiles, publishFile } = await createFixture();
    const record = createRecord(TAX_HEADLINE, { date: undefined });
    publishFile(1, [record]);
    await ingestFiles();

    clock.advanceTime({ days: 31 });
    publishFile(1, [record]);
    await ingestFiles();

    const firstSeenAt = clock.getCurrentTime().toISOString();
    expect((await fetchJson('/feed')).stories).toMatchObject([{ firstSeenAt }]);
  });
});
