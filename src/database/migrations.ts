import type { Database } from './database';

/** Element N upgrades schema version N to N + 1. A released migration never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE session (
      id INTEGER PRIMARY KEY CHECK (id = 1),
      user_id TEXT NOT NULL,
      email TEXT,
      sign_in_method TEXT NOT NULL,
      is_deletion_pending INTEGER NOT NULL DEFAULT 0
    )`,
    `CREATE TABLE benefits (
      user_id TEXT NOT NULL,
      id TEXT NOT NULL,
      title TEXT NOT NULL,
      place TEXT,
      code TEXT,
      note TEXT,
      expires_on TEXT NOT NULL,
      offsets TEXT NOT NULL,
      status TEXT NOT NULL CHECK (status IN ('active', 'used', 'expired')),
      source_type TEXT NOT NULL,
      source_text TEXT,
      image_path TEXT,
      image_aspect_ratio REAL,
      decoded_code128 TEXT,
      balance TEXT,
      used_at INTEGER,
      expired_at INTEGER,
      image_deleted_at INTEGER,
      created_at INTEGER NOT NULL,
      updated_at INTEGER NOT NULL,
      PRIMARY KEY (user_id, id)
    )`,
    'CREATE INDEX benefits_status_expires_on ON benefits (status, expires_on)',
    `CREATE TABLE reminders (
      id TEXT PRIMARY KEY,
      benefit_id TEXT NOT NULL,
      offset_days INTEGER NOT NULL,
      fire_at INTEGER NOT NULL,
      os_notification_id TEXT
    ) WITHOUT ROWID`,
    `CREATE TABLE pending_imports (
      id TEXT PRIMARY KEY,
      user_id TEXT,
      position INTEGER NOT NULL,
      received_on TEXT NOT NULL,
      image_path TEXT,
      image_aspect_ratio REAL,
      source_text TEXT,
      barcodes TEXT NOT NULL,
      recognition_status TEXT NOT NULL
    )`,
  ],
];

export async function migrateDatabase(database: Database): Promise<void> {
  // Overwrites deleted rows, so that a deleted coupon number is not left in the file.
  await database.execute('PRAGMA secure_delete = ON');

  const [row] = await database.execute('PRAGMA user_version');
  const storedVersion = Number(row.user_version);
  if (storedVersion > MIGRATIONS.length) {
    throw new RangeError(
      `user_version must be at most ${MIGRATIONS.length}; received ${storedVersion}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await database.runTransaction(async transaction => {
      for (const statement of MIGRATIONS[version]) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${version + 1}`);
    });
  }
}
