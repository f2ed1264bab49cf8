import { problem } from '../basics/problems.js';
import { MIGRATIONS } from './migrations.js';
import { dropAllDigests, dropDigests } from './monthDigests.js';
import { createSession } from './session.js';
import { startInRegion } from './settings.js';

export const SCHEMA_VERSION = MIGRATIONS.length;

// A browser pays for each page that it reads or writes, so pages are large (which a new file alone takes up, and only
// before WAL), and a transaction keeps up to 24 MB of changed pages in memory to write each of them once.
const PRAGMAS = `PRAGMA page_size = 16384; PRAGMA cache_size = -8192; PRAGMA cache_spill = -24576; PRAGMA temp_store = MEMORY;
  PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON`;

const inTransaction = async (db, work) => {
  await db.execAsync('BEGIN IMMEDIATE');
  try {
    await work();
    await db.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already and refuses to again; the first error stays the one to tell.
    await db.execAsync('ROLLBACK').catch((rollbackError) => Object.assign(error, { rollbackError }));
    throw error;
  }
};

const migrate = async (db, region) => {
  const [{ user_version: stored }] = await db.getAllAsync('PRAGMA user_version', []);
  if (stored > SCHEMA_VERSION) throw new Error(problem('newerDiary'));
  await db.execAsync(PRAGMAS);
  if (stored === SCHEMA_VERSION) return;
  await inTransaction(db, async () => {
    for (const sql of [...MIGRATIONS.slice(stored).flat(), `PRAGMA user_version = ${SCHEMA_VERSION}`])
      await db.execAsync(sql);
    if (stored === 0) await startInRegion(createSession(db), region);
  });
};

/**
 * Takes an open database with expo-sqlite's `execAsync`, `runAsync` and `getAllAsync`, and the `region` for a new diary.
 * Its transactions do not isolate, so every job waits in one queue. A job must never queue another.
 */
export const openStore = async (db, region = null) => {
  await migrate(db, region);
  const heldDigests = {};
  let tail = Promise.resolve();
  const enqueue = (job) => {
    const outcome = tail.then(() => job(createSession(db, heldDigests)));
    // The caller gets the failure through `outcome`; the queue only waits for it.
    tail = Promise.allSettled([outcome]);
    return outcome;
  };
  return {
    /** Runs `job(session)` outside a transaction, and resolves to its result. */
    read: enqueue,
    /** Runs `job(session)` as one transaction, and resolves to the rows that it added and removed. */
    write: (job) =>
      enqueue(async (session) => {
        await inTransaction(db, async () => {
          await job(session);
          await dropDigests(session, [...session.changedMonths]);
        });
        return session.changes;
      }),
    /**
     * As `write`, for a job that empties whole tables and checks its own references. With foreign keys on,
     * SQLite would delete row by row and copy every page to its journal.
     */
    rewrite: (job) =>
      enqueue(async (session) => {
        await db.execAsync('PRAGMA foreign_keys = OFF');
        try {
          await inTransaction(db, async () => {
            await dropAllDigests(session);
            await job(session);
          });
        } finally {
          await db.execAsync('PRAGMA foreign_keys = ON');
        }
      }),
  };
};
