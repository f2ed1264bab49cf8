import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { writeAssets } from './assets.js';
import { compileCatalogue } from './compile.js';
import { readTables } from './tables/index.js';

const USAGE = 'Usage: npm run catalogue -- --sources DIR [--check] [--curation DIR] [--out DIR]';

const besideThisFile = (path) => fileURLToPath(new URL(path, import.meta.url));

const OPTIONS = {
  sources: { type: 'string' },
  check: { type: 'boolean', default: false },
  curation: { type: 'string', default: besideThisFile('curation') },
  out: { type: 'string', default: besideThisFile('../../assets/catalogue') },
};

const summary = (foods) => {
  const count = (isCounted) => foods.filter(isCounted).length;
  const tables = [...new Set(foods.map(({ source }) => source.table))];
  const perTable = tables.map((table) => `${table} ${count(({ source }) => source.table === table)}`).join(', ');
  const rated = count(({ nutriGrade }) => nutriGrade);
  const dishes = count((food) => food.ingredients);
  const localNames = foods.flatMap((food) => food.localNames).length;
  return `${foods.length} foods (${perTable}), ${rated} rated, ${dishes} with ingredients, ${localNames} local names`;
};

const build = ({ sources, check, curation, out }) => {
  if (!sources || !existsSync(sources)) {
    console.error(`${USAGE}\nDIR is the folder of source tables that docs/food-data.md describes.`);
    return 1;
  }
  const { errors, ...catalogue } = compileCatalogue(readTables(sources), curation);
  if (errors.length > 0) {
    console.error(`${errors.join('\n')}\nErrors: ${errors.length}. Nothing was written.`);
    return 1;
  }
  if (!check) writeAssets(catalogue, out);
  console.log(`${check ? 'Checked' : 'Wrote'} ${summary(catalogue.foods)}.`);
  return 0;
};

process.exitCode = build(parseArgs({ options: OPTIONS }).values);
