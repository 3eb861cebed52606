import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  // The snapshot comes last, so that SQLite reads the other columns without passing over it.
  await sql`create table public_pages (
    cemetery_id text primary key references cemeteries (id) on delete cascade,
    slug text not null unique, edition text, publication text, snapshot text)`.execute(db);
}
