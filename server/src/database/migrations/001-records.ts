import { randomUUID } from 'node:crypto';
import { sql, type Kysely } from 'kysely';

const IN_CEMETERY = 'cemetery_id text not null references cemeteries (id) on delete cascade';
const OF_USER = 'user_id text not null references users (id)';

/** `revision` is the cemetery's counter when the record was last written. */
function recordTable(name: string, columns: string): string[] {
  return [
    `create table ${name} (
      ${IN_CEMETERY}, id text not null, revision integer not null,
      ${columns},
      primary key (cemetery_id, id))`,
    `create index ${name}_by_revision on ${name} (cemetery_id, revision)`,
  ];
}

const STATEMENTS = [
  'create table server (id text primary key, epoch text not null)',
  `create table users (
    id text primary key, name text not null, email text unique, password_hash text not null,
    created_at text not null)`,
  `create table session_tokens (
    token_hash text primary key, refresh_hash text not null unique, session_id text not null,
    ${OF_USER}, issued_at text not null, used integer not null)`,
  'create index session_tokens_by_user on session_tokens (user_id)',
  `create table password_resets (token_hash text primary key, ${OF_USER}, expires_at text not null)`,
  'create table cemeteries (id text primary key, counter integer not null, created_at text not null)',
  `create table members (
    ${IN_CEMETERY}, ${OF_USER}, role text not null, confirmed integer not null, last_synced_at text,
    primary key (cemetery_id, user_id))`,
  'create index members_by_user on members (user_id)',
  // These rows outlive their cemetery, so that its former members' phones are told to wipe it.
  `create table former_members (
    cemetery_id text not null, ${OF_USER}, primary key (cemetery_id, user_id))`,
  `create table invitations (
    id text primary key, ${IN_CEMETERY}, token_hash text not null unique, email text not null,
    role text not null, invited_by text not null, expires_at text not null)`,
  'create index invitations_by_cemetery on invitations (cemetery_id)',
  ...recordTable(
    'cemetery_details',
    `name text not null, town text not null, tier text not null, lifetime_solo integer not null,
      currency text not null, deed_wording text not null`,
  ),
  ...recordTable(
    'sections',
    `name text not null, "rows" integer not null, cols integer not null, sort_order integer not null,
      row_style text not null, first_row integer not null, first_plot integer not null,
      corner text not null, deleted_at text`,
  ),
  ...recordTable(
    'cells',
    `section_id text not null, grid_row integer not null, grid_column integer not null,
      kind text not null, group_id text, capacity text not null, reserved integer not null,
      owner_id text, reference text not null, notes text not null`,
  ),
  ...recordTable(
    'owners',
    `name text not null, contact text not null, deed_number text not null, purchase_date text,
      price_cents bigint, released_cell_ids text not null, deleted_at text`,
  ),
  ...recordTable(
    'burials',
    `section_id text, grid_row integer, grid_column integer, cell_id text,
      location_note text not null, full_name text not null, surname text not null,
      other_names text not null, birth text, death text, burial_date text, remains text,
      veteran integer not null, funeral_home text not null, officiant text not null,
      inscription text not null, notes text not null, photo_id text, photo_public integer not null,
      deleted_at text`,
  ),
  ...recordTable(
    'transfers',
    `cell_ids text not null, from_owner_id text, to_owner_id text, kind text not null, "date" text,
      note text not null, recorded_at text not null, deleted_at text`,
  ),
  ...recordTable(
    'photos',
    'width integer not null, height integer not null, storage_key text, deleted_at text',
  ),
  ...recordTable(
    'notices',
    'kind text not null, message text not null, cell_id text, burial_id text, deleted_at text',
  ),
  `create table ops (
    ${IN_CEMETERY}, id text not null, save_id text not null, revision integer not null,
    "position" integer not null, ${OF_USER}, user_name text not null, kind text not null,
    title text not null, "at" text not null, received_at text not null, size integer not null,
    refusal_code text, refusal_message text, primary key (cemetery_id, id))`,
  'create index ops_by_revision on ops (cemetery_id, revision)',
  `create table rejected_ops (
    ${IN_CEMETERY}, op_id text not null, save_id text not null, seen_to integer not null,
    body text not null, primary key (cemetery_id, op_id))`,
  'create index rejected_ops_by_save on rejected_ops (cemetery_id, save_id)',
  `create table changes (
    ${IN_CEMETERY}, revision integer not null, "position" integer not null, op_id text not null,
    user_id text not null, "at" text not null, entity text not null, entity_id text not null,
    field text, old_value text not null, new_value text not null,
    primary key (cemetery_id, revision, "position"))`,
  'create index changes_by_record on changes (cemetery_id, entity_id, revision, "position")',
  `create table held_photos (
    ${IN_CEMETERY}, storage_key text not null, primary key (cemetery_id, storage_key))`,
  'create index held_photos_by_key on held_photos (storage_key)',
];

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of STATEMENTS) await sql.raw(statement).execute(db);
  await sql`insert into server values (${randomUUID()}, ${randomUUID()})`.execute(db);
}
