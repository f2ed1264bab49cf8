import { LOG_TYPES } from '../diary/logTypes.js';

// What a diary holds, counted the same way in a backup's tables and in the database, so that the two compare.

const KINDS = [
  ...Object.values(LOG_TYPES).map(({ counted, table, saved }) => ({ label: counted, table, saved, dated: true })),
  { label: 'Marked days', table: 'DayStatus', dated: true },
  { label: 'Recipes', table: 'Recipe' },
  { label: 'Own foods', table: 'OwnFood' },
  { label: 'Regular activities', table: 'SavedActivity' },
];

/** `{ counts: [{ label, count }], entries, first, last }`, where the last three are about dated entries. */
const overviewOf = (tallies) => {
  const dated = tallies.filter((_, index) => KINDS[index].dated);
  const dates = dated.flatMap(({ count, first, last }) => (count > 0 ? [first, last] : [])).sort();
  return {
    counts: tallies.map(({ count }, index) => ({ label: KINDS[index].label, count })),
    entries: dated.reduce((sum, { count }) => sum + count, 0),
    first: dates[0] ?? null,
    last: dates.at(-1) ?? null,
  };
};

export const overviewOfBackup = ({ tables }) =>
  overviewOf(
    KINDS.map(({ table }) => {
      const rows = tables[table].filter((row) => row.status !== 'draft');
      const dates = rows.map((row) => row.date).sort();
      return { count: rows.length, first: dates[0], last: dates.at(-1) };
    }),
  );

const tallySql = ({ table, saved = 'true', dated }, position) =>
  `SELECT ${position} AS position, count(*) AS count,
    ${dated ? 'min(date) AS first, max(date) AS last' : 'NULL, NULL'}
    FROM ${table} WHERE ${saved}`;

export const loadOverview = async (session) =>
  overviewOf(await session.query(`${KINDS.map(tallySql).join(' UNION ALL ')} ORDER BY position`));
