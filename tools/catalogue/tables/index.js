import { join } from 'node:path';
import { readCiqual } from './ciqual.js';
import { readCofid } from './cofid.js';
import { readFndds } from './fndds.js';
import { readSr28 } from './sr28.js';
import { readSwiss } from './swiss.js';

const TABLES = [
  { table: 'fndds', folder: 'usda-fndds', read: readFndds },
  { table: 'ciqual', folder: 'ciqual', read: readCiqual },
  { table: 'cofid', folder: 'cofid', read: readCofid },
  { table: 'sr28', folder: 'usda-sr28', read: readSr28 },
  { table: 'swiss', folder: 'swiss', read: readSwiss },
];

/** What only some tables give. */
export const EMPTY_ROW = {
  description: '',
  alcohol: null,
  polyols: null,
  measures: [],
  density: null,
  fruitVegPct: null,
  reports: null,
};

/** Every row of every table by food id, as {description, nutrients, ...EMPTY_ROW's fields}. */
export const readTables = (sourcesFolder) =>
  new Map(
    TABLES.flatMap(({ table, folder, read }) =>
      read(join(sourcesFolder, folder)).map((row) => [`${table}:${row.code}`, { ...EMPTY_ROW, ...row }]),
    ),
  );
