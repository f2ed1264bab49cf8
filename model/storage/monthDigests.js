import { monthOf } from '../diary/calendar.js';
import { LOG_TYPES } from '../diary/logTypes.js';
import { among, wellFormedJson } from './rowSql.js';

// A digest is what a screen needs of one month's entries, stored so that years can be read at once. It is
// `{ kind, make(session, month), open? }`: `make` gives what is stored as JSON, and `open(stored, month)` what is held
// in memory. A write only drops its month's digests, and the next read makes them again, so any row may be deleted.

// Few enough that a tap never waits long behind them.
const MADE_PER_JOB = 2;
const READ_PER_JOB = 24;

/** The tables that make up a day, with the condition on their saved rows. */
export const DAY_TABLES = {
  ...Object.fromEntries(Object.values(LOG_TYPES).map(({ table, saved }) => [table, saved])),
  DayStatus: "status != 'open'",
};

/** The months whose digests these written rows outdate. Items are only ever written with their meal. */
export const monthsTouched = (table, rows) =>
  table in DAY_TABLES ? rows.filter((row) => row.status !== 'draft').map((row) => monthOf(row.date)) : [];

export const dropDigests = async (session, months) => {
  const [clause, parameters] = among('month', months);
  if (months.length > 0) await session.run(`DELETE FROM MonthDigest ${clause}`, parameters);
};

export const dropAllDigests = (session) => session.run('DELETE FROM MonthDigest');

// Hops through a date index from month to month, and so reads none of the rows between.
const monthsIn = ([table, saved]) => {
  const firstAfter = (date) =>
    `(SELECT substr(date, 1, 7) FROM ${table} WHERE ${saved} AND date > ${date} ORDER BY date)`;
  return `SELECT month FROM (
    WITH RECURSIVE hop (month) AS (
      SELECT ${firstAfter("''")} UNION ALL SELECT ${firstAfter("month || '-99'")} FROM hop WHERE month IS NOT NULL)
    SELECT month FROM hop WHERE month IS NOT NULL)`;
};

const askedMonthsIn = ([table, saved]) =>
  `SELECT asked.value AS month FROM json_each(?2) AS asked WHERE EXISTS (
    SELECT 1 FROM ${table} WHERE ${saved} AND date > asked.value AND date < asked.value || '-99')
  UNION SELECT (SELECT substr(date, 1, 7) FROM ${table} WHERE ${saved} ORDER BY date DESC)`;

const listOf = (monthsOf) => `SELECT json_group_array(json_array(month, id)) AS json FROM (
  SELECT month, (SELECT id FROM MonthDigest WHERE month = logged.month AND kind = ?1) AS id
  FROM (${Object.entries(DAY_TABLES).map(monthsOf).join(' UNION ')}) AS logged
  WHERE month IS NOT NULL ORDER BY month DESC)`;

const [LIST_ALL, LIST_ASKED] = [monthsIn, askedMonthsIn].map(listOf);

/**
 * `[month, id]` for each month that holds anything, or only for the latest and those `asked`, latest first.
 * The id is null where its digest is not made.
 */
const listMonths = async (session, { kind }, asked) => {
  const [sql, parameters] = asked ? [LIST_ASKED, [kind, JSON.stringify(asked)]] : [LIST_ALL, [kind]];
  return JSON.parse((await session.query(sql, parameters))[0].json);
};

const openRow = ({ open = (stored) => stored }, { month, json }) => open(JSON.parse(json), month);

const makeRow = async (session, { make }, month) => ({
  month,
  json: wellFormedJson(JSON.stringify(await make(session, month))),
});

const STORE = `INSERT INTO MonthDigest (month, kind, json) SELECT value->>'month', ?, value->>'json' FROM json_each(?)`;

// An id is never used twice, so a digest that is held under the stored id is current.
const heldOf = ({ heldDigests }, { kind }) => (heldDigests[kind] ??= new Map());

const notHeld = (session, digest, listed) =>
  listed.filter(([month, id]) => heldOf(session, digest).get(month)?.id !== id);

const makeMissing = async (session, digest, listed) => {
  const made = [];
  for (const [month, id] of listed) if (id == null) made.push(await makeRow(session, digest, month));
  if (made.length > 0) await session.run(STORE, [digest.kind, JSON.stringify(made)]);
};

const hold = async (session, digest, listed) => {
  if (listed.length === 0) return;
  await makeMissing(session, digest, listed);
  const [clause, parameters] = among(
    'month',
    listed.map(([month]) => month),
  );
  const sql = `SELECT id, month, json FROM MonthDigest ${clause} AND kind = ?`;
  for (const row of await session.query(sql, [...parameters, digest.kind])) {
    heldOf(session, digest).set(row.month, { id: row.id, value: openRow(digest, row) });
  }
};

// The latest month changes with nearly every save, so it is made on each read and never stored.
const splitLatest = ([latest, ...earlier]) => ({ latest: latest?.[0], earlier });

const gather = async (session, digest, latest, earlier) =>
  new Map([
    ...(latest ? [[latest, openRow(digest, await makeRow(session, digest, latest))]] : []),
    ...earlier.map(([month]) => [month, heldOf(session, digest).get(month).value]),
  ]);

/** A Map of the digests of those of `months` that hold anything, latest first. Not for use inside a write. */
export const loadDigests = async (session, digest, months) => {
  const { latest, earlier } = splitLatest(await listMonths(session, digest, months));
  await hold(session, digest, notHeld(session, digest, earlier));
  return gather(session, digest, months.includes(latest) && latest, earlier);
};

const untilAnswered = async (read, step) => (await read(step)) || untilAnswered(read, step);

/** As `loadDigests` for the whole diary, in as many short jobs of `read(job)` as it takes. */
export const loadAllDigests = (read, digest) =>
  untilAnswered(read, async (session) => {
    const { latest, earlier } = splitLatest(await listMonths(session, digest));
    const missing = notHeld(session, digest, earlier);
    const stored = missing.filter(([, id]) => id != null);
    const batch = stored.length > 0 ? stored.slice(0, READ_PER_JOB) : missing.slice(0, MADE_PER_JOB);
    await hold(session, digest, batch);
    return batch.length === missing.length ? gather(session, digest, latest, earlier) : null;
  });

/** Stores the digests that are missing, in short jobs, and holds none in memory. */
export const makeMissingDigests = (read, digest) =>
  untilAnswered(read, async (session) => {
    const missing = splitLatest(await listMonths(session, digest)).earlier.filter(([, id]) => id == null);
    await makeMissing(session, digest, missing.slice(0, MADE_PER_JOB));
    return missing.length <= MADE_PER_JOB;
  });
