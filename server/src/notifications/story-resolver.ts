import { scoreStory } from '@dollar-docket/domain/stories/importance';
import type { Story } from '@dollar-docket/domain/stories/story';
import { sql } from 'kysely';

import type { Database } from '../database/tables';

/** Returns the stories of `storyIds` in the same order, without those that have expired. */
export type StoryResolver = (storyIds: readonly string[]) => Story[];

/** Reads the stories of all `rows` in one query, and scores them at `now`. */
export async function loadStoryResolver(
  database: Database,
  rows: readonly { storyIds: readonly string[] }[],
  now: Date,
): Promise<StoryResolver> {
  if (rows.length === 0) return () => [];
  const distinctIds = [...new Set(rows.flatMap((row) => row.storyIds))];
  const storyRows = await database
    .selectFrom('stories')
    .select('content')
    .where('id', '=', sql<string>`any(${distinctIds})`)
    .execute();
  const storiesById = new Map(
    storyRows.map(({ content }) => [content.id, scoreStory(content, now)]),
  );
  return (storyIds) => storyIds.flatMap((storyId) => storiesById.get(storyId) ?? []);
}
