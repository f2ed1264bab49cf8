import Database from 'libsql';
import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';

export const feedbackFile = (dataDir) => join(dataDir, 'feedback.db');

// A post is kept as JSON, which holds any text: SQLite's own strings end at a NUL.
const SETUP = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS Feedback (id TEXT PRIMARY KEY, receivedAt TEXT NOT NULL, post TEXT NOT NULL)`;

const openWritable = (dataDir) => {
  const file = feedbackFile(dataDir);
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    // SQLite would open a read-only file without a word, and fail at the first post.
    for (const path of [dataDir, file].filter(existsSync)) accessSync(path, constants.W_OK);
  } catch (cause) {
    const advice = 'Make it writable, or set DATA_DIR to a folder that is.';
    throw new Error(`The data folder ${dataDir} cannot be written to (${cause.code}). ${advice}`, { cause });
  }
  return new Database(file);
};

export const openFeedbackStore = (dataDir) => {
  const db = openWritable(dataDir);
  db.exec(SETUP);
  return {
    /** Returns once the post is on disk. The first post with an id stays. */
    add: (post) =>
      db
        .prepare('INSERT INTO Feedback VALUES (?, ?, ?) ON CONFLICT (id) DO NOTHING')
        .run([post.id, new Date().toISOString(), JSON.stringify(post)]),
    all: () =>
      db
        .prepare('SELECT receivedAt, post FROM Feedback ORDER BY rowid')
        .all()
        .map(({ receivedAt, post }) => ({ ...JSON.parse(post), receivedAt })),
    close: () => db.close(),
  };
};
