import { TABLES } from './tables.js';

// Rows cross into and out of SQLite as one JSON text, because a call per row is 25 to 70 times slower there.

const asJson = ({ name, type }) => {
  if (type === 'boolean') return `json(iif("${name}", 'true', 'false'))`;
  return ['object', 'array', 'record'].includes(type) ? `json("${name}")` : `"${name}"`;
};

/** An expression for the JSON array of a table's rows. `clause` is SQL from WHERE on, and never people's text. */
export const rowsAsJson = (table, clause = '') => {
  const pairs = TABLES[table].columns.map((column) => `'${column.name}', ${asJson(column)}`).join(', ');
  return `(SELECT json_group_array(json_object(${pairs})) FROM (SELECT * FROM ${table} ${clause}))`;
};

/** Adds or changes the rows in its one parameter, which `upsertParameter` makes. */
export const upsertSql = (table) => {
  const { columns, key } = TABLES[table];
  const names = columns.map(({ name }) => `"${name}"`);
  // REPLACE would delete first, and take a meal's items with it.
  return `INSERT INTO ${table} (${names.join(', ')})
    SELECT ${columns.map((_, index) => `value->>${index}`).join(', ')} FROM json_each(?) WHERE true
    ON CONFLICT (${key}) DO UPDATE SET ${names.map((name) => `${name} = excluded.${name}`).join(', ')}`;
};

export const upsertParameter = (table, rows) =>
  JSON.stringify(rows.map((row) => TABLES[table].columns.map(({ name }) => row[name])));

/** A clause and its parameters for the rows whose `column` is one of `values`. */
export const among = (column, values) => [
  `WHERE ${column} IN (SELECT value FROM json_each(?))`,
  [JSON.stringify(values)],
];
