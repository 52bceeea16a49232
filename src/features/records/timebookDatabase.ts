import type { Database, DatabaseProvider } from 'src/services/database';

/** Append only: entry N takes a database from `user_version` N to N + 1. */
const MIGRATIONS = [
  `CREATE TABLE records (
     id TEXT PRIMARY KEY,
     record_type TEXT NOT NULL,
     -- JSON, or NULL in a tombstone.
     content TEXT,
     -- Equal in duplicates: the date and type of a shift, or the payday of a stub.
     natural_key TEXT,
     -- Device time of an edit that sync has not yet converted to updated_at.
     edited_at INTEGER,
     -- Server time of the version, which decides conflicts. 0 before the first sync.
     updated_at INTEGER NOT NULL DEFAULT 0,
     is_dirty INTEGER NOT NULL,
     is_deletion_pending INTEGER NOT NULL DEFAULT 0
   );
   CREATE INDEX records_natural_key ON records (natural_key);
   CREATE INDEX records_edited ON records (id) WHERE edited_at IS NOT NULL;
   CREATE INDEX records_dirty ON records (id) WHERE is_dirty;
   CREATE INDEX records_pending ON records (id) WHERE is_deletion_pending;

   CREATE VIEW visible_records AS
     SELECT * FROM records WHERE content IS NOT NULL AND NOT is_deletion_pending;

   CREATE TABLE unreadable_records (id TEXT PRIMARY KEY, encrypted_record TEXT NOT NULL);

   CREATE TABLE sync_state (
     -- The cloud copy as last seen, whether or not this device can decrypt it.
     cloud_key_id TEXT,
     cloud_shift_count INTEGER NOT NULL DEFAULT 0,
     -- The cloud copy that cursor and the dirty flags refer to.
     key_id TEXT,
     epoch TEXT,
     cursor INTEGER NOT NULL DEFAULT 0,
     last_synced_at INTEGER
   );
   INSERT INTO sync_state DEFAULT VALUES;`,
  // In the tombstone of an exact copy: the updated_at of the version that was that copy.
  'ALTER TABLE records ADD COLUMN copy_updated_at INTEGER;',
];

function getDatabaseName(userId: string): string {
  return `timebook-${userId}.db`;
}

export function openTimebookDatabase(
  databases: DatabaseProvider,
  userId: string,
): Promise<Database> {
  return databases.open(getDatabaseName(userId), MIGRATIONS);
}

export function deleteTimebookDatabase(databases: DatabaseProvider, userId: string): Promise<void> {
  return databases.delete(getDatabaseName(userId));
}
