import type { UnscoredStory } from '@dollar-docket/domain/stories/story';

import type { Database } from './tables';

/** Returns up to `limit` stories published from `start` until before `end`, newest first. */
export async function listNewestStories(
  database: Database,
  { start, end, limit }: { start: Date; end?: Date; limit: number },
): Promise<UnscoredStory[]> {
  let query = database.selectFrom('stories').select('content').where('publishedAt', '>=', start);
  if (end) query = query.where('publishedAt', '<', end);
  const rows = await query.orderBy('publishedAt', 'desc').orderBy('id').limit(limit).execute();
  return rows.map((row) => row.content);
}

export async function countStories(database: Database): Promise<number> {
  const { storyCount } = await database
    .selectFrom('stories')
    .select(database.fn.countAll<number>().as('storyCount'))
    .executeTakeFirstOrThrow();
  return storyCount;
}

/** Returns a value that changes whenever any instance adds or changes a story. */
export async function readLatestChangeSequence(database: Database): Promise<number> {
  const row = await database
    .selectFrom('stories')
    .select('changeSequence')
    .orderBy('changeSequence', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row?.changeSequence ?? 0;
}
