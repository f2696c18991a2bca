import { sql, type Kysely } from 'kysely';

export async function createTables(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table parents (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      created_at bigint not null
    );

    create table families (
      id uuid primary key,
      parent_id uuid not null unique references parents on delete cascade,
      child_nickname text not null,
      is_speech_enabled boolean not null default false,
      entitlement jsonb not null,
      revision integer not null default 1,
      created_at bigint not null
    );

    create table devices (
      id uuid primary key,
      role text not null check (role in ('parent', 'child')),
      parent_id uuid references parents on delete cascade,
      family_id uuid references families on delete cascade,
      name text not null,
      secret_hash text not null,
      push_token text,
      menu_sequence_number integer not null default -1,
      family_sequence_number integer not null default -1,
      paired_at bigint not null,
      last_seen_at bigint not null,
      revoked_at bigint,
      check ((role = 'parent') = (parent_id is not null)),
      check (role = 'parent' or family_id is not null)
    );
    create index on devices (parent_id);
    create index on devices (family_id);
    -- A token can be longer than a B-tree entry.
    create index on devices using hash (push_token);
    create unique index one_active_tablet on devices (family_id)
      where role = 'child' and revoked_at is null;

    create table sign_in_codes (
      device_id uuid not null,
      code_hash text not null,
      secret_hash text not null,
      email text not null,
      attempt_count integer not null default 0,
      expires_at bigint not null,
      primary key (device_id, code_hash)
    );

    create table pair_codes (
      family_id uuid not null references families on delete cascade,
      id uuid not null,
      code text not null unique,
      creator_device_id uuid not null,
      is_redeemable boolean not null default true,
      expires_at bigint not null,
      primary key (family_id, id)
    );

    create table menus (
      family_id uuid not null references families on delete cascade,
      id uuid not null,
      sender_device_id uuid not null,
      sequence_number integer not null,
      content json not null,
      photo_ids uuid[] not null,
      status text not null check (status in ('sent', 'opened', 'done', 'cancelled')),
      choice json,
      revision integer not null,
      received_at bigint not null,
      answered_at bigint,
      primary key (id, family_id)
    );
    create index on menus (family_id, revision);
    create unique index one_active_menu on menus (family_id) where status in ('sent', 'opened');

    create table photos (
      family_id uuid not null references families on delete cascade,
      id uuid not null,
      uploaded_at bigint not null,
      primary key (family_id, id)
    );

    create table pushes (
      id bigint primary key generated always as identity,
      device_id uuid not null references devices on delete cascade,
      type text not null,
      menu_id uuid not null,
      attempt_count integer not null default 0,
      next_attempt_at bigint not null
    );
    create index on pushes (next_attempt_at);

    create table rate_limits (
      key text primary key,
      count integer not null,
      expires_at bigint not null
    );
  `.execute(database);
}
