import { LANGUAGES } from '../../model/foods/names.js';
import { sourceOfId } from '../../model/foods/catalogue.js';
import { gradeFood } from '../../model/nutrition/foodGrade.js';
import { readEntries } from './entries.js';
import { readFacts, readSorts } from './facts.js';
import { kcalAgree, mixture, readIngredientLists } from './ingredients.js';
import { readLocalNames } from './localNames.js';
import { readEmoji, readRetired } from './lookups.js';
import { nameKey, nameOwners } from './names.js';
import { readPantry } from './pantry.js';
import { impossibilities } from './plausibility.js';
import { popularityById } from './popularity.js';
import { portionsAndDensity } from './portions.js';
import { readRegions, portionsByRegion } from './regions.js';
import { EMPTY_ROW } from './tables/index.js';

// Tubers, crisps and nuts never count, though USDA files some of them under vegetables.
const FRUIT_VEG_BY_GROUP = { fruit: 100, vegetables: 100, pulses: 100, starches: 0, snacks: 0, nuts: 0 };

const isRecipe = ({ rowId }) => /^recipe:[a-z0-9-]+$/.test(rowId);

const fruitVegPctOf = (entry, row) =>
  entry.fruitVegPct ?? (isRecipe(entry) ? null : FRUIT_VEG_BY_GROUP[entry.group]) ?? row.fruitVegPct ?? 0;

const toFood = (entry, row, popularity) => {
  const [nameEn, ...synonyms] = entry.names.en;
  const food = {
    id: entry.id,
    nameEn,
    aliases: { ...entry.names, en: synonyms },
    description: row.description,
    group: entry.group,
    cuisine: entry.cuisine,
    ...row.nutrients,
    fruitVegPct: fruitVegPctOf(entry, row),
    category: entry.category,
    sweetener: entry.sweetener,
    popularity,
    source: sourceOfId(entry.rowId),
    ...portionsAndDensity(entry, row),
    rawId: entry.rawId,
    ingredients: null,
  };
  const { score, grade } = gradeFood(food);
  return { ...food, nutriScore: score, nutriGrade: grade };
};

const tableRowProblems = ({ rowId, category }, row) =>
  row
    ? impossibilities(row, category).map((reason) => `impossible row ${rowId} (${row.description}): ${reason}`)
    : [`unknown code ${rowId}`];

/** Maps each id to its food, or to null where it cannot be made. A dish is made after its ingredients. */
const makeFoods = (entries, tableRows, lists, report) => {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  const popularity = popularityById(entries, tableRows);
  const foods = new Map();

  const mixtureOf = ({ place, ingredients }) => {
    const parts = ingredients.map(({ foodId, share }) => ({ foodId, share, food: foodOf(foodId) }));
    const broken = parts.filter(({ food }) => food === null);
    broken.forEach(({ foodId }) => report(place, `ingredient ${foodId} has an error, or contains this dish`));
    return broken.length === 0 ? mixture(parts) : null;
  };

  const recipeFood = (entry, list) => {
    if (!list) report(entry.place, `${entry.id} has no valid ingredient list`);
    const mixed = list && mixtureOf(list);
    if (!mixed) return null;
    return { ...toFood(entry, { ...EMPTY_ROW, ...mixed }, popularity.get(entry.id)), ingredients: list.ingredients };
  };

  const tableFood = (entry, list) => {
    const row = tableRows.get(entry.rowId);
    const problems = tableRowProblems(entry, row);
    problems.forEach((problem) => report(entry.place, problem));
    if (problems.length > 0) return null;

    const food = toFood(entry, row, popularity.get(entry.id));
    const listKcal = list && mixtureOf(list)?.nutrients.kcal100;
    if (listKcal === undefined) return food;
    if (kcalAgree(food.kcal100, listKcal)) return { ...food, ingredients: list.ingredients };
    report(list.place, `the ingredients of ${food.nameEn} give ${listKcal} kcal per 100 g, its row ${food.kcal100}`);
    return food;
  };

  const foodOf = (id) => {
    if (!foods.has(id)) {
      // Null while it is being made, so that a dish that contains itself is an error and not an endless loop.
      foods.set(id, null);
      const entry = entriesById.get(id);
      foods.set(id, (isRecipe(entry) ? recipeFood : tableFood)(entry, lists.get(id)));
    }
    return foods.get(id);
  };

  return new Map(entries.map(({ id }) => [id, foodOf(id)]));
};

/**
 * Joins the curation files to the table rows. Gives the foods that could be made, in order of id and each with its
 * table's `description`, the `sorts`, `retired` ids, `emoji` and `pantry`, and every error as "file:line: message".
 */
export const compileCatalogue = (tableRows, curationFolder) => {
  const errors = [];
  const report = (place, message) => errors.push(`${place}: ${message}`);

  const entries = readEntries(curationFolder, report);
  const owners = Object.fromEntries(LANGUAGES.map((lang) => [lang, nameOwners(entries, lang, report)]));
  const lists = readIngredientLists(curationFolder, entries, owners.en, report);
  const foods = makeFoods(entries, tableRows, lists, report);

  entries
    .filter(({ id, rawId }) => rawId !== null && (rawId === id || !foods.get(rawId)))
    .forEach(({ place, rawId }) => report(place, `raw=${rawId} is not another catalogue food`));

  const curation = { folder: curationFolder, report, idOf: (name) => owners.en.get(nameKey(name))?.id };
  const sorts = readSorts(curation);
  const facts = readFacts(curation, entries, sorts);
  const regions = readRegions(curation, sorts);
  const localNames = readLocalNames(curation, regions, owners);
  const completed = ({ id, rowId }) => {
    const food = { ...foods.get(id), ...facts.get(id), localNames: localNames.get(id) ?? [] };
    return { ...food, ...portionsByRegion(food, tableRows.get(rowId) ?? EMPTY_ROW, regions) };
  };

  return {
    foods: entries.filter(({ id }) => foods.get(id) && facts.has(id)).map(completed),
    sorts,
    retired: readRetired(curation, entries),
    emoji: readEmoji(curation),
    pantry: readPantry(curation, sorts),
    errors: errors.sort(new Intl.Collator('en', { numeric: true }).compare),
  };
};
