import { sql, type Migration } from 'kysely';

export const storiesMigration: Migration = {
  async up(database) {
    await sql`
      create table stories (
        id text primary key,
        content jsonb not null,
        published_at timestamptz not null,
        change_sequence bigint generated always as identity unique
      );
      create index on stories (published_at);

      create table articles (
        id text primary key,
        story_id text not null references stories on delete cascade deferrable initially deferred,
        sequence bigint generated always as identity unique,
        url text not null,
        outlet_domain text not null,
        outlet_name text not null,
        headline text not null,
        published_at timestamptz not null,
        first_seen_at timestamptz not null,
        ingested_at timestamptz not null,
        category text not null,
        matched_keywords text[] not null,
        amount_text text,
        amount_usd double precision
      );
      create index on articles (story_id);

      create table aggregator_files (
        file_time timestamptz primary key,
        status text not null check (status in ('ingested', 'absent', 'failed')),
        record_count integer not null default 0,
        invalid_record_count integer not null default 0,
        article_count integer not null default 0,
        failure_count integer not null default 0,
        retry_at timestamptz check ((retry_at is not null) = (status = 'failed')),
        updated_at timestamptz not null
      );

      create table ingestion_state (
        last_run_at timestamptz,
        last_ingested_at timestamptz,
        consecutive_failure_count integer not null default 0,
        retry_at timestamptz
      );
      insert into ingestion_state default values;
    `.execute(database);
  },
};
