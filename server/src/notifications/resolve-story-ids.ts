import { scoreStory } from '@dollar-docket/domain/stories/importance';
import type { Story } from '@dollar-docket/domain/stories/story';
import { sql } from 'kysely';

import type { Database } from '../database/tables';

/**
 * Replaces the `storyIds` of each row with the stories, scored at `now`, in one query. Omits
 * stories that have expired.
 */
export async function resolveStoryIds<Row extends { storyIds: string[] }>(
  database: Database,
  rows: readonly Row[],
  now: Date,
): Promise<(Omit<Row, 'storyIds'> & { stories: Story[] })[]> {
  if (rows.length === 0) return [];
  const distinctIds = [...new Set(rows.flatMap((row) => row.storyIds))];
  const storyRows = await database
    .selectFrom('stories')
    .select('content')
    .where('id', '=', sql<string>`any(${distinctIds})`)
    .execute();
  const storiesById = new Map(
    storyRows.map(({ content }) => [content.id, scoreStory(content, now)]),
  );
  return rows.map(({ storyIds, ...row }) => ({
    ...row,
    stories: storyIds.flatMap((storyId) => storiesById.get(storyId) ?? []),
  }));
}
