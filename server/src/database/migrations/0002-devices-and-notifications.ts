import { sql, type Migration } from 'kysely';

export const devicesAndNotificationsMigration: Migration = {
  async up(database) {
    await sql`
      create table devices (
        id uuid primary key,
        token_hash text not null unique,
        mode text not null,
        categories text[] not null,
        last_seen_at timestamptz not null
      );

      create table watches (
        device_id uuid not null references devices on delete cascade,
        id uuid not null,
        term text not null,
        match_field text not null,
        index_token text not null,
        registered_at timestamptz not null,
        primary key (device_id, id)
      );
      create index on watches (match_field, index_token, term);

      create table outbox_messages (
        device_id uuid not null references devices on delete cascade,
        id uuid not null default gen_random_uuid(),
        message_type text not null,
        watch_id uuid,
        title text not null,
        body text not null,
        story_ids text[] not null,
        created_at timestamptz not null,
        expires_at timestamptz not null,
        primary key (device_id, id)
      );

      create table digest_batches (
        scheduled_at timestamptz primary key,
        last_device_id uuid,
        is_complete boolean not null
      );

      create table acknowledged_digests (
        device_id uuid not null references devices on delete cascade,
        story_ids text[] not null,
        created_at timestamptz not null
      );
      create index on acknowledged_digests (device_id);

      create table scanned_stories (
        story_id text primary key references stories on delete cascade,
        change_sequence bigint not null unique,
        headlines text[] not null,
        source_names text[] not null
      );

      -- A batch updates every row, and free space in the page avoids new index entries.
      create table watch_alert_queues (
        device_id uuid not null,
        watch_id uuid not null,
        story_ids text[] not null,
        next_alert_at timestamptz not null,
        primary key (device_id, watch_id),
        foreign key (device_id, watch_id) references watches on delete cascade
      ) with (fillfactor = 50);
    `.execute(database);
  },
};
