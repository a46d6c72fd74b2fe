import type { StoryAssignment } from '@dollar-docket/domain/deduplication/story-index';
import type { UnscoredStory } from '@dollar-docket/domain/stories/story';
import { sql } from 'kysely';

import type { Database } from '../database/tables';
import { hashText } from './hash-text';

// Each statement takes its rows as one JSON parameter, which is faster than one per value.

export async function upsertStories(
  database: Database,
  stories: readonly UnscoredStory[],
): Promise<void> {
  await sql`
    insert into stories (id, content, published_at)
    select content ->> 'id', content, (content ->> 'publishedAt')::timestamptz
    from jsonb_array_elements(${JSON.stringify(stories)}) as content
    on conflict (id) do update
    set content = excluded.content, published_at = excluded.published_at, change_sequence = default
  `.execute(database);
}

export async function upsertArticles(
  database: Database,
  assignments: readonly StoryAssignment[],
  ingestedAt: Date,
): Promise<void> {
  // A statement can write a row only once, so a correction replaces the article that it corrects.
  const rowsByUrl = new Map(
    assignments.map(({ article, storyId }) => [
      article.url,
      { id: hashText(article.url), storyId, ...article },
    ]),
  );
  await sql`
    insert into articles (
      id, story_id, url, outlet_domain, outlet_name, headline, published_at, first_seen_at,
      category, matched_keywords, amount_text, amount_usd, ingested_at
    )
    select *, ${ingestedAt}
    from json_to_recordset(${JSON.stringify([...rowsByUrl.values()])}) as article (
      id text, "storyId" text, url text, "outletDomain" text, "outletName" text, headline text,
      "publishedAt" timestamptz, "firstSeenAt" timestamptz,
      category text, "matchedKeywords" text[], "amountText" text, "amountUsd" double precision
    )
    on conflict (id) do update set
      outlet_domain = excluded.outlet_domain,
      outlet_name = excluded.outlet_name,
      headline = excluded.headline,
      category = excluded.category,
      matched_keywords = excluded.matched_keywords,
      amount_text = excluded.amount_text,
      amount_usd = excluded.amount_usd,
      ingested_at = excluded.ingested_at
  `.execute(database);
}
