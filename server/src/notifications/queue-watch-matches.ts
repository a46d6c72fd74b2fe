import { listStoryHeadlines, type UnscoredStory } from '@dollar-docket/domain/stories/story';
import type { WatchCriteria } from '@dollar-docket/domain/watches/watch';
import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { buildChangeIndex, findWatchMatches, type TextChange } from './find-watch-matches';
import type { JobContext } from './notification-job';

const STORY_PAGE_SIZE = 200;
/** The app keeps this many matches per watch. */
const MAX_QUEUED_STORY_COUNT = 100;

type MatchField = WatchCriteria['matchField'];

interface ChangedStory {
  content: UnscoredStory;
  changeSequence: number;
  changedAt: Date;
  scannedHeadlines: string[] | null;
  scannedSourceNames: string[] | null;
}

function listChangedStories(database: Database): Promise<ChangedStory[]> {
  return database
    .selectFrom('stories')
    .leftJoin('scannedStories', 'scannedStories.storyId', 'stories.id')
    .select([
      'content',
      'stories.changeSequence',
      'headlines as scannedHeadlines',
      'sourceNames as scannedSourceNames',
      sql<Date>`(select max(ingested_at) from articles where story_id = stories.id)`.as(
        'changedAt',
      ),
    ])
    .where(
      'stories.changeSequence',
      '>',
      sql<number>`(select coalesce(max(change_sequence), 0) from scanned_stories)`,
    )
    .orderBy('stories.changeSequence')
    .limit(STORY_PAGE_SIZE)
    .execute();
}

function getTextChange(story: ChangedStory, matchField: MatchField): TextChange {
  const { content, changedAt } = story;
  const [scannedTexts, currentTexts] =
    matchField === 'headline'
      ? [story.scannedHeadlines, listStoryHeadlines(content)]
      : [story.scannedSourceNames, content.sources.map((source) => source.name)];
  return { storyId: content.id, changedAt, scannedTexts: scannedTexts ?? [], currentTexts };
}

/** Matches each distinct term once, and lets PostgreSQL copy the result to all of its watches. */
async function queueFieldMatches(
  transaction: Database,
  stories: readonly ChangedStory[],
  matchField: MatchField,
  now: Date,
): Promise<void> {
  const changeIndex = buildChangeIndex(stories.map((story) => getTextChange(story, matchField)));
  const candidates = await transaction
    .selectFrom('watches')
    .select('term')
    .distinct()
    .where('matchField', '=', matchField)
    .where('indexToken', '=', sql<string>`any(${[...changeIndex.keys()]})`)
    .execute();
  const termMatches = candidates
    .map(({ term }) => findWatchMatches(changeIndex, { term, matchField }))
    .filter(({ storyIds }) => storyIds.length > 0);
  if (termMatches.length === 0) return;

  await sql`
    insert into watch_alert_queues as queue (device_id, watch_id, next_alert_at, story_ids)
    select device_id, id, ${now}, (
      case when registered_at <= all("changeTimes") then "storyIds" else array(
        select story_id from unnest("storyIds", "changeTimes") as story (story_id, changed_at)
        where registered_at <= changed_at
      ) end
    )[1:${MAX_QUEUED_STORY_COUNT}]
    from json_to_recordset(${JSON.stringify(termMatches)})
      as matches (term text, "indexToken" text, "storyIds" text[], "changeTimes" timestamptz[])
    join watches on (match_field, index_token, watches.term) = (${matchField}, "indexToken", matches.term)
    where registered_at <= any("changeTimes")
    order by device_id, id
    for key share of watches
    on conflict (device_id, watch_id) do update
      set story_ids = (excluded.story_ids || queue.story_ids)[1:${MAX_QUEUED_STORY_COUNT}]
  `.execute(transaction);
}

function listAllTexts(story: ChangedStory, matchField: MatchField): string[] {
  const { scannedTexts, currentTexts } = getTextChange(story, matchField);
  return [...new Set([...scannedTexts, ...currentTexts])];
}

async function markStoriesScanned(
  transaction: Database,
  stories: readonly ChangedStory[],
): Promise<void> {
  await transaction
    .insertInto('scannedStories')
    .values(
      stories.map((story) => ({
        storyId: story.content.id,
        changeSequence: story.changeSequence,
        headlines: listAllTexts(story, 'headline'),
        sourceNames: listAllTexts(story, 'source'),
      })),
    )
    .onConflict((conflict) =>
      conflict.column('storyId').doUpdateSet({
        changeSequence: sql`excluded.change_sequence`,
        headlines: sql`excluded.headlines`,
        sourceNames: sql`excluded.source_names`,
      }),
    )
    .execute();
}

/**
 * Adds each story that changed since the last scan to the queues of the watches that it matches
 * for the first time. The matches commit with the record of the scan.
 */
export async function queueWatchMatches({ database, now, signal }: JobContext): Promise<void> {
  while (!signal.aborted) {
    const stories = await listChangedStories(database);
    if (stories.length === 0) return;
    await database.transaction().execute(async (transaction) => {
      await queueFieldMatches(transaction, stories, 'headline', now);
      await queueFieldMatches(transaction, stories, 'source', now);
      await markStoriesScanned(transaction, stories);
    });
  }
}
