import { buildStory } from '@dollar-docket/domain/deduplication/build-story';
import type { StoryAssignment, StoryIndex } from '@dollar-docket/domain/deduplication/story-index';
import type { UnscoredStory } from '@dollar-docket/domain/stories/story';
import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { hashText } from './hash-text';

async function upsertStories(database: Database, stories: UnscoredStory[]): Promise<void> {
  await database
    .insertInto('stories')
    .values(
      stories.map((story) => ({
        id: story.id,
        content: story,
        publishedAt: new Date(story.publishedAt),
      })),
    )
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((builder) => ({
        content: builder.ref('excluded.content'),
        publishedAt: builder.ref('excluded.publishedAt'),
        changeSequence: sql`default`,
      })),
    )
    .execute();
}

async function upsertArticles(
  database: Database,
  assignments: readonly StoryAssignment[],
  ingestedAt: Date,
): Promise<void> {
  // A statement can write a row only once, so a correction replaces the article that it corrects.
  const rowsByUrl = new Map(
    assignments.map(({ article, storyId }) => [
      article.url,
      { ...article, id: hashText(article.url), storyId, ingestedAt },
    ]),
  );
  await database
    .insertInto('articles')
    .values([...rowsByUrl.values()])
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((builder) => ({
        outletDomain: builder.ref('excluded.outletDomain'),
        outletName: builder.ref('excluded.outletName'),
        headline: builder.ref('excluded.headline'),
        category: builder.ref('excluded.category'),
        matchedKeywords: builder.ref('excluded.matchedKeywords'),
        amountText: builder.ref('excluded.amountText'),
        amountUsd: builder.ref('excluded.amountUsd'),
        ingestedAt: builder.ref('excluded.ingestedAt'),
      })),
    )
    .execute();
}

/** Stores the added and corrected articles, and the content that their stories have in `index`. */
export async function saveAssignments(
  database: Database,
  index: StoryIndex,
  assignments: readonly StoryAssignment[],
  now: Date,
): Promise<void> {
  const changes = assignments.filter((assignment) => assignment.status !== 'unchanged');
  if (changes.length === 0) return;

  const storyIds = [...new Set(changes.map((change) => change.storyId))];
  const stories = storyIds.map((storyId) => buildStory(storyId, index.listStoryArticles(storyId)));
  await upsertStories(database, stories);
  await upsertArticles(database, changes, now);
}
