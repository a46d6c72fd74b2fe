import type { Story } from '@dollar-docket/domain/stories/story';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';

import type { Database } from '../../server/src/database/tables';

/**
 * Stores new or changed stories as an ingestion at `ingestedAt` does, with one new
 * article each.
 */
export async function storeStories(
  database: Database,
  stories: readonly Story[],
  ingestedAt: Date,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('stories')
      .values(
        stories.map((story) => ({
          id: story.id,
          content: story,
          publishedAt: new Date(story.publishedAt),
        })),
      )
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet({ content: sql`excluded.content`, changeSequence: sql`default` }),
      )
      .execute();
    await transaction
      .insertInto('articles')
      .values(
        stories.map((story) => ({
          id: randomUUID(),
          storyId: story.id,
          url: story.url,
          outletDomain: new URL(story.url).hostname,
          outletName: story.sourceName,
          headline: story.headline,
          publishedAt: new Date(story.publishedAt),
          firstSeenAt: ingestedAt,
          ingestedAt,
          category: story.category,
          matchedKeywords: [],
        })),
      )
      .execute();
  });
}

/** Registers `deviceCount` devices with the mode "all" and no watches. */
export async function insertDevices(
  database: Database,
  deviceCount: number,
  lastSeenAt: Date,
): Promise<void> {
  await sql`
    insert into devices (id, token_hash, mode, categories, last_seen_at)
    select gen_random_uuid(), gen_random_uuid()::text, 'all', '{}', ${lastSeenAt}
    from generate_series(1, ${deviceCount}::integer)
  `.execute(database);
}
