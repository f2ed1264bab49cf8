import { LOG_TYPES } from '../diary/logTypes.js';

// What a diary holds, counted the same way in a backup's tables and in the database, so that the two compare.

const KINDS = [
  ...Object.values(LOG_TYPES).map(({ table, saved }) => ({ table, saved, dated: true })),
  { table: 'DayStatus', dated: true },
  { table: 'Recipe' },
  { table: 'OwnFood' },
  { table: 'SavedActivity' },
];

/** `{ counts: [{ table, count }], entries, first, last }`, where the last three are about dated entries. */
const overviewOf = (tallies) => {
  const dated = tallies.filter((_, index) => KINDS[index].dated);
  const dates = dated.flatMap(({ count, first, last }) => (count > 0 ? [first, last] : [])).sort();
  return {
    counts: tallies.map(({ count }, index) => ({ table: KINDS[index].table, count })),
    entries: dated.reduce((sum, { count }) => sum + count, 0),
    first: dates[0] ?? null,
    last: dates.at(-1) ?? null,
  };
};

/** Counts a backup's rows as they pass. */
export const startOverview = () => {
  const tallies = KINDS.map(() => ({ count: 0, first: null, last: null }));
  const add = (table, rows) => {
    const tally = tallies[KINDS.findIndex((kind) => kind.table === table)];
    if (!tally) return;
    for (const { status, date } of rows) {
      if (status === 'draft') continue;
      tally.count += 1;
      if (tally.first == null || date < tally.first) tally.first = date;
      if (tally.last == null || date > tally.last) tally.last = date;
    }
  };
  return { add, result: () => overviewOf(tallies) };
};

const tallySql = ({ table, saved = 'true', dated }, position) =>
  `SELECT ${position} AS position, count(*) AS count,
    ${dated ? 'min(date) AS first, max(date) AS last' : 'NULL, NULL'}
    FROM ${table} WHERE ${saved}`;

export const loadOverview = async (session) =>
  overviewOf(await session.query(`${KINDS.map(tallySql).join(' UNION ALL ')} ORDER BY position`));
