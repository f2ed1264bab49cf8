import { open } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { stampOf } from '../model/basics/dates.js';
import { bundledFoods } from '../model/foods/bundled.js';
import { summariseItems } from '../model/meals/figures.js';
import { leavesWithDoubt } from '../model/meals/doubts.js';
import { mealsOf } from '../model/meals/sections.js';
import { itemFigures } from '../model/nutrition/itemFigures.js';
import { nutriScore } from '../model/nutrition/nutriScore.js';
import { exportBackup, restoreBackup } from '../model/storage/backup.js';
import { openStore } from '../model/storage/store.js';
import { print, runCommand } from './lib/command.js';
import { draftOfText } from './lib/draftOfText.js';
import { recipeOfText } from './lib/recipeOfText.js';
import { openSqlite } from './lib/sqlite.js';

// Asks the app's own rules: one JSON line in, one JSON line out.

const USAGE =
  'Usage: node tools/query.js foods | search | parse | recipe | score | backup FILE | spreadsheet FILE days|entries';

const printLine = (value) => print(`${JSON.stringify(value)}\n`);

/** A line that cannot be answered gets `{ error }`, so that answers stay in step with their questions. */
const answerLines = (answer) => async () => {
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    if (line.trim() === '') continue;
    try {
      await printLine(answer(JSON.parse(line.trim())));
    } catch (error) {
      await printLine({ error: error.message });
      process.exitCode = 1;
    }
  }
};

const foods = async () => {
  for (const { ingredients, ...food } of bundledFoods().catalogue.all()) {
    await printLine(ingredients ? { ...food, ingredients } : food);
  }
};

const search = ({ query, lang, region }) => ({
  foods: bundledFoods(region)
    .search(query, { lang: lang ?? 'en' })
    .map(({ food: { id, nameEn } }) => ({ id, nameEn })),
});

const itemAnswer = (item, slot) => {
  const { label, foodId, food, quantity, unit, grams, linkUnsure, amountUnsure, amountAssumed } = item;
  const { kcal, protein, carbs, fibre, fat, saltG, saltEstimated, grade } = itemFigures(item);
  const figures = { kcal, protein, carbs, fibre, fat, saltG, saltEstimated, grade };
  const marks = { linkUnsure, amountUnsure, amountAssumed };
  return { label, foodId, nameEn: food?.nameEn ?? null, quantity, unit, grams, ...figures, ...marks, slot };
};

const parse = ({ text, lang, region }) => {
  const draft = draftOfText(text, lang ?? 'en', region);
  const answers = mealsOf(draft).flatMap(({ items, slot }) =>
    leavesWithDoubt(items).map((item) => itemAnswer(item, slot)),
  );
  return { items: answers, grade: summariseItems(draft.items).grade };
};

const recipe = ({ text, lang, region }) => {
  const { name, servings, items, method } = recipeOfText(text, lang ?? 'en', region);
  const answers = leavesWithDoubt(items).map((item) => ({
    ...itemAnswer(item, null),
    line: item.line,
    heading: item.heading,
  }));
  return { name, servings, items: answers, method };
};

const score = ({ category, per100 }) => {
  const { points, ...rating } = nutriScore(category, per100);
  // Left out, these would count as 0 and flatter the food.
  const needed = category === 'water' ? [] : [category === 'fat' ? 'fat' : 'energyKj', 'sugar', 'satFat', 'saltG'];
  const missing = needed.filter((key) => per100[key] === undefined);
  if (missing.length > 0) throw new Error(`per100 lacks ${missing.join(', ')}.`);
  return rating;
};

const storeOfBackup = async (path) => {
  if (!path) throw new Error(USAGE);
  const handle = await open(path);
  const read = async (position, length) => {
    const { buffer, bytesRead } = await handle.read({ buffer: Buffer.allocUnsafe(length), position });
    return buffer.subarray(0, bytesRead);
  };
  const finish = (_, { drafts: { repaired, leftOut } }) => {
    if (repaired + leftOut > 0) console.error(`Damaged unfinished entries: ${repaired} repaired, ${leftOut} left out.`);
  };
  const store = await openStore(openSqlite());
  await restoreBackup(store, { size: (await handle.stat()).size, read }, { finish }).finally(() => handle.close());
  return store;
};

const backup = async (path) => exportBackup(await storeOfBackup(path), stampOf(new Date()), print);

const spreadsheet = async (path, layout) => {
  if (!['days', 'entries'].includes(layout)) throw new Error(USAGE);
  const store = await storeOfBackup(path);
  // The app's words are slow to load.
  const { measuredSpreadsheet } = await import('./lib/measuredSpreadsheet.js');
  console.error(JSON.stringify(await store.read((session) => measuredSpreadsheet(session, layout, print))));
};

const VERBS = {
  foods,
  search: answerLines(search),
  parse: answerLines(parse),
  recipe: answerLines(recipe),
  score: answerLines(score),
  backup,
  spreadsheet,
};

await runCommand(() => {
  const [verb, ...operands] = process.argv.slice(2);
  if (!Object.hasOwn(VERBS, verb)) throw new Error(USAGE);
  return VERBS[verb](...operands);
});
