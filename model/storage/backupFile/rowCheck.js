import { z } from 'zod';
import { TABLES } from '../tables.js';
import { quoted } from './refusals.js';

// Compiling a schema costs more than it saves on a few rows.
const FEW_ROWS = 500;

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

/** A function from each of a table's rows in turn to `{ row }`, with its defaults, or `{ problem }`. */
export const rowCheck = (table) => {
  const { key } = TABLES[table];
  const keys = new Set();
  let { schema } = TABLES[table];
  return (given) => {
    const { data: row, error } = schema.safeParse(given);
    if (error) return { problem: fieldProblem(given, error.issues[0]) };
    const dropped = droppedField(given, row);
    if (dropped != null) return { problem: `has the unknown field ${quoted(dropped)}` };
    if (keys.has(row[key])) return { problem: `has the same ${key} as an earlier row` };
    keys.add(row[key]);
    if (keys.size === FEW_ROWS) schema = z.compile(schema);
    return { row };
  };
};
