import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { sodiumMg } from '../../../model/nutrition/salt.js';
import { roundTo } from '../numbers.js';

const UNKNOWN = /^(|-|N|n\.d\.)$/;
const TRACE = /^(tr\.?|traces)$/i;

export const readCsv = (folder, file) => parse(readFileSync(join(folder, file)), { columns: true, bom: true });

export const indexBy = (rows, column) => new Map(rows.map((row) => [row[column], row]));

export const groupBy = (rows, column) => {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row[column])) groups.set(row[column], []);
    groups.get(row[column]).push(row);
  }
  return groups;
};

/** A table cell as a number: unknown is null, a trace is 0, and "under a limit" is half of that limit. */
export const amount = (cell) => {
  if (cell === undefined) throw new Error('A source table lacks a column that the builder reads.');
  const text = cell.trim();
  if (UNKNOWN.test(text)) return null;
  if (TRACE.test(text)) return 0;
  const value = Number(text.replace('<', '').replace(',', '.'));
  if (Number.isNaN(value)) throw new Error(`A source table holds "${text}" where a number belongs.`);
  return text.startsWith('<') ? value / 2 : value;
};

/** Reads `columns`, a {field: header} object, from one row. */
export const amounts = (row, columns) =>
  Object.fromEntries(Object.entries(columns).map(([field, header]) => [field, amount(row[header])]));

/** USDA counts fibre as carbohydrate; the catalogue, like European labels, does not. */
export const withoutFibreInCarbs = (nutrients) => {
  const { carbs100, fibre100 } = nutrients;
  if (carbs100 === null || fibre100 === null) return nutrients;
  return { ...nutrients, carbs100: roundTo(Math.max(0, carbs100 - fibre100), 2) };
};

/** Some rows state salt and leave sodium empty. */
export const withSodiumFromSalt = (nutrients, saltG) => ({
  ...nutrients,
  sodiumMg100: nutrients.sodiumMg100 ?? roundTo(sodiumMg(saltG), 2),
});
