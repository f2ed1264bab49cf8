import { problem } from '../../basics/problems.js';
import { stamp } from '../../basics/schemas/fields.js';
import { tablesAddedSince } from '../migrations.js';
import { startOverview } from '../overview.js';
import { SCHEMA_VERSION } from '../store.js';
import { TABLES } from '../tables.js';
import { startDiaryCheck } from './diaryCheck.js';
import { openText } from './fileText.js';
import { openJson } from './jsonReader.js';
import { RefusedBackup, cutShort, damaged, invalid, otherKind, quoted, tooNew } from './refusals.js';

// Reads and checks a backup file a chunk at a time (docs/backup-format.md).

/** Hands each table's rows to `openTable(name)`, which gives a function for batches. Resolves to the heading. */
const walkFile = async (json, openTable, onFault) => {
  const heading = {};
  const readTable = async (name) => {
    const onRows = openTable(name);
    if ((await json.peek()) === '[') return json.eachBatch(onRows);
    onFault(damaged(`The table ${quoted(name)} is not a list of rows.`));
    return json.value();
  };
  const first = await json.peek();
  if (first == null) throw invalid(problem('fileEmpty'));
  if (first !== '{') throw otherKind('It is not a JSON object.');
  await json.eachField(async (name) => {
    if (name === 'tables' && (await json.peek()) === '{') {
      heading.hasTables = true;
      return json.eachField(readTable);
    }
    const value = await json.value();
    if (name === 'schemaVersion' || name === 'exportedAt') heading[name] = value;
    return undefined;
  });
  await json.end();
  return heading;
};

const checkHeading = ({ schemaVersion, exportedAt, hasTables }) => {
  if (!Number.isInteger(schemaVersion) || schemaVersion < 1) {
    throw (hasTables ? damaged : otherKind)('It has no valid schemaVersion.');
  }
  if (schemaVersion > SCHEMA_VERSION) throw tooNew();
  if (!stamp.safeParse(exportedAt).success) throw damaged('It has no valid exportedAt.');
  if (!hasTables) throw damaged('It has no tables.');
};

/**
 * Resolves to `{ exportedAt, overview, drafts: { repaired, leftOut }, brokenMealIds }`, or throws a RefusedBackup.
 * `onRows(table, rows)` gets checked rows before the file as a whole is known to be sound.
 */
export const readBackup = async (file, { onRows = () => {}, onProgress = () => {} } = {}) => {
  const diary = startDiaryCheck();
  const overview = startOverview();
  const seen = new Set();
  // The first fault waits for the end of the file, where a newer version may yet explain it.
  let fault = null;
  const onFault = (refusal) => (fault ??= refusal);

  const openTable = (table) => {
    if (!Object.hasOwn(TABLES, table)) onFault(damaged(`It has the unknown table ${quoted(table)}.`));
    if (seen.has(table)) onFault(damaged(`It has the table ${quoted(table)} twice.`));
    seen.add(table);
    const check = fault ? null : diary.forTable(table);
    return async (given) => {
      if (fault) return;
      try {
        const rows = check(given);
        overview.add(table, rows);
        if (rows.length > 0) await onRows(table, rows);
      } catch (error) {
        if (!(error instanceof RefusedBackup)) throw error;
        onFault(error);
      }
    };
  };

  const heading = await walkFile(openJson(await openText(file, onProgress)), openTable, onFault).catch((error) => {
    throw error.name === 'SyntaxError' ? cutShort(error.message) : error;
  });
  checkHeading(heading);
  if (fault) throw fault;
  const added = tablesAddedSince(heading.schemaVersion);
  const missing = Object.keys(TABLES).find((table) => !seen.has(table) && !added.includes(table));
  if (missing) throw damaged(`The ${missing} table is missing.`);
  return { exportedAt: heading.exportedAt, overview: overview.result(), ...diary.finish() };
};
