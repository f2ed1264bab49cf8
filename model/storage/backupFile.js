import { z } from 'zod';
import { formatNumber } from '../basics/format.js';
import { mapKeys } from '../basics/objects.js';
import { stamp } from '../basics/schemas/fields.js';
import { findTreeProblem } from '../meals/itemRowRules.js';
import { upgradeTables } from './migrations.js';
import { wellFormedJson } from './rowSql.js';
import { SCHEMA_VERSION } from './store.js';
import { TABLES } from './tables.js';

// Reads and checks a backup file without touching the diary (docs/backup-format.md).

const MB = 1e6;
export const MAX_BACKUP_BYTES = 250 * MB;
const FEW_ROWS = 500;

/** A file that will not be restored. `message` is the headline, and `reason` the line below it. */
export class RefusedBackup extends Error {
  constructor(message, reason, options) {
    super(message, options);
    this.reason = reason;
  }
}

const invalid = (reason, options) => new RefusedBackup("This file isn't a valid backup", reason, options);

const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const quoted = (name) => `“${name.length > 40 ? `${name.slice(0, 40)}…` : name}”`;

const invalidRow = (table, index, problem) => invalid(`${table} row ${formatNumber(index + 1)} ${problem}.`);

const parseJson = (text) => {
  if (!/\S/.test(text)) throw invalid('The file is empty.');
  try {
    return JSON.parse(wellFormedJson(text));
  } catch (cause) {
    const reason = /^\s*\{/.test(text) ? 'The file is cut short or damaged.' : 'It is another kind of file.';
    throw invalid(reason, { cause });
  }
};

const checkVersion = (version) => {
  if (!Number.isInteger(version) || version < 1) throw invalid('It has no valid schemaVersion.');
  if (version <= SCHEMA_VERSION) return;
  throw new RefusedBackup('This backup is from a newer version of the app', 'Update the app to restore it.');
};

/** Schemas leave out the fields that they do not know, which would lose them without a word. */
const droppedField = (given, kept) => {
  for (const field in given) {
    if (!Object.hasOwn(kept, field)) return field;
    const value = given[field];
    const inner = typeof value === 'object' && value !== null ? droppedField(value, kept[field]) : null;
    if (inner != null) return `${field}.${inner}`;
  }
  return null;
};

const fieldProblem = (row, { path }) => {
  if (path.length === 0) return 'is not a set of fields';
  const value = path.reduce((holder, step) => holder?.[step], row);
  return `has ${value == null ? 'no' : 'an invalid'} ${quoted(path.join('.'))}`;
};

const readRows = (table, rows) => {
  if (rows === undefined) throw invalid(`The ${table} table is missing.`);
  if (!Array.isArray(rows)) throw invalid(`The ${table} table is not a list of rows.`);
  const { key } = TABLES[table];
  // Compiling costs more than it saves on a few rows.
  const schema = rows.length > FEW_ROWS ? z.compile(TABLES[table].schema) : TABLES[table].schema;
  const keys = new Set();
  // In place, so that a large diary is not held twice.
  rows.forEach((given, index) => {
    const { data: row, error } = schema.safeParse(given);
    if (error) throw invalidRow(table, index, fieldProblem(given, error.issues[0]));
    const dropped = droppedField(given, row);
    if (dropped != null) throw invalidRow(table, index, `has the unknown field ${quoted(dropped)}`);
    if (keys.has(row[key])) throw invalidRow(table, index, `has the same ${key} as an earlier row`);
    keys.add(row[key]);
    rows[index] = row;
  });
  return rows;
};

const checkReferences = ({ Meal, MealItem, Recipe }) => {
  const mealIds = new Set(Meal.map((meal) => meal.id));
  const orphan = MealItem.findIndex((item) => !mealIds.has(item.mealId));
  if (orphan >= 0) throw invalidRow('MealItem', orphan, 'belongs to a meal that is not in the file');
  const inMeals = findTreeProblem(MealItem);
  if (inMeals) throw invalidRow('MealItem', inMeals.index, inMeals.problem);
  Recipe.forEach((recipe, index) => {
    const found = findTreeProblem(recipe.items);
    if (found) throw invalidRow('Recipe', index, `has an item that ${found.problem}`);
  });
};

/** The checked `{ schemaVersion, exportedAt, tables }` in a backup's text. Throws a RefusedBackup. */
export const readBackup = (text) => {
  const file = parseJson(text);
  if (!isRecord(file)) throw invalid('It is another kind of file.');
  const { schemaVersion, exportedAt } = file;
  checkVersion(schemaVersion);
  if (!stamp.safeParse(exportedAt).success) throw invalid('It has no valid exportedAt.');
  if (!isRecord(file.tables)) throw invalid('It has no tables.');
  const upgraded = upgradeTables(file.tables, schemaVersion);
  const tables = mapKeys(Object.keys(TABLES), (table) => readRows(table, upgraded[table]));
  const unknown = Object.keys(file.tables).find((table) => !Object.hasOwn(TABLES, table));
  if (unknown != null) throw invalid(`It has the unknown table ${quoted(unknown)}.`);
  checkReferences(tables);
  return { schemaVersion, exportedAt, tables };
};

const decode = (bytes) => {
  try {
    // A lenient decoder would restore damaged letters without a word. This one also drops a byte-order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (cause) {
    throw invalid('It is not UTF-8 text. If it was edited, save it again as UTF-8.', { cause });
  }
};

/** As `readBackup`, for a file of `size` bytes that `readBytes()` reads. Its name and type do not matter. */
export const readBackupFile = async ({ size, readBytes }) => {
  if (size > MAX_BACKUP_BYTES) {
    const sizes = `${formatNumber(Math.ceil(size / MB))} MB, and a backup is at most ${MAX_BACKUP_BYTES / MB} MB`;
    throw invalid(`The file is too large: it is ${sizes}.`);
  }
  return readBackup(decode(await readBytes()));
};
