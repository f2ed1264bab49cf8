import { createHash } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { packFood } from '../../model/foods/catalogue.js';
import { FOOD_GROUP_CODES } from '../../model/foods/groups.js';
import { median } from './numbers.js';
import { buildSearchIndex } from './searchIndex.js';

const medianSodiumByGroup = (foods) =>
  Object.fromEntries(
    FOOD_GROUP_CODES.flatMap((group) => {
      const known = foods.filter((food) => food.group === group && food.sodiumMg100 !== null);
      return known.length > 0 ? [[group, Math.round(median(known.map((food) => food.sodiumMg100)))]] : [];
    }),
  );

/** One food a line, so that a correction shows as a small diff. */
const catalogueJson = ({ foods, ...tables }) => {
  const rows = foods.map((food) => JSON.stringify(packFood(food))).join(',\n');
  const head = Object.entries({ medianSodiumMg: medianSodiumByGroup(foods), ...tables })
    .map(([name, table]) => `"${name}":${JSON.stringify(table)},\n`)
    .join('');
  const content = `${head}"rows":[\n${rows}\n]`;
  const version = createHash('sha256').update(content).digest('hex').slice(0, 12);
  return `{"version":"${version}",\n${content}}\n`;
};

/** Writes the three assets. All are made first and then moved into place, since they only work together. */
export const writeAssets = ({ pantry, ...catalogue }, folder) => {
  const files = [
    [join(folder, 'foods.json'), catalogueJson(catalogue)],
    [join(folder, 'index.json'), `${JSON.stringify(buildSearchIndex(catalogue.foods))}\n`],
    [join(folder, 'pantry.json'), `${JSON.stringify(pantry)}\n`],
  ];
  mkdirSync(folder, { recursive: true });
  files.forEach(([path, text]) => writeFileSync(`${path}.new`, text));
  files.forEach(([path]) => renameSync(`${path}.new`, path));
};
