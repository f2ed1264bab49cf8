import { TABLES } from './tables.js';

// Rows cross into and out of SQLite as one JSON text, because a call per row is 25 to 70 times slower there.

const asJson = ({ name, type }) => {
  if (type === 'boolean') return `json(iif("${name}", 'true', 'false'))`;
  return ['object', 'array', 'record'].includes(type) ? `json("${name}")` : `"${name}"`;
};

/** Selects a table's rows as one array, `json`. `clause` is SQL from WHERE on, and never people's text. */
export const selectAsJson = (table, clause = '') => {
  const pairs = TABLES[table].columns.map((column) => `'${column.name}', ${asJson(column)}`).join(', ');
  return `SELECT json_group_array(json_object(${pairs})) AS json FROM (SELECT * FROM ${table} ${clause})`;
};

const SURROGATE_ESCAPES = /\\\\|\\ud[89ab]\w\w\\ud[c-f]\w\w|(\\ud[89a-f]\w\w)/gi;

/** Half an emoji, as a text cut short leaves it, becomes U+FFFD. SQLite would store bytes that are not UTF-8. */
export const wellFormedJson = (json) => json.replace(SURROGATE_ESCAPES, (escape, lone) => (lone ? '\\ufffd' : escape));

const jsonParameter = (value) => wellFormedJson(JSON.stringify(value));

const columnNames = (table) => TABLES[table].columns.map(({ name }) => `"${name}"`);

/** Adds the rows in its one parameter, which `rowsParameter` makes. */
export const insertSql = (table) => {
  const names = columnNames(table);
  // OFFSET keeps SQLite from merging the two selects, which would decode a row again for each of its columns.
  return `INSERT INTO ${table} (${names.join(', ')})
    SELECT ${names.map((_, index) => `fields->>${index}`).join(', ')}
    FROM (SELECT jsonb(value) AS fields FROM json_each(?) LIMIT -1 OFFSET 0)`;
};

/** Also changes the rows that are there already. REPLACE would delete first, and take a meal's items with it. */
export const upsertSql = (table) => {
  const changes = columnNames(table).map((name) => `${name} = excluded.${name}`);
  return `${insertSql(table)} WHERE true ON CONFLICT (${TABLES[table].key}) DO UPDATE SET ${changes.join(', ')}`;
};

export const rowsParameter = (table, rows) =>
  jsonParameter(rows.map((row) => TABLES[table].columns.map(({ name }) => row[name])));

/** A clause and its parameters for the rows whose `column` is one of `values`. */
export const among = (column, values) => [
  `WHERE ${column} IN (SELECT value FROM json_each(?))`,
  [jsonParameter(values)],
];
