import Database from 'libsql';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

export const feedbackFile = (dataDir) => join(dataDir, 'feedback.db');

// A post is kept as JSON, which holds any text: SQLite's own strings end at a NUL.
const SETUP = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  CREATE TABLE IF NOT EXISTS Feedback (id TEXT PRIMARY KEY, receivedAt TEXT NOT NULL, post TEXT NOT NULL)`;

export const openFeedbackStore = (dataDir) => {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const db = new Database(feedbackFile(dataDir));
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
