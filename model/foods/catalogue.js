// The bundled catalogue is {version, medianSodiumMg, sorts, retired, emoji, rows}. A row is a flat array: [id, English,
// Dutch, Spanish and French names, portions, ingredients, the id of the source row where that is not the food's own,
// facts, portions by region, local names, ...PLAIN_FIELDS]. It ships as its JSON in plain ASCII, which a phone loads
// without work and stores in one byte a letter.
import { reweighed, withPortionsFirst } from './portions.js';
import { wordsKey } from './text.js';

const PLAIN_FIELDS = [
  'group',
  'cuisine',
  'kcal100',
  'kj100',
  'protein100',
  'carbs100',
  'sugar100',
  'fat100',
  'satFat100',
  'fibre100',
  'sodiumMg100',
  'fruitVegPct',
  'category',
  'sweetener',
  'nutriScore',
  'nutriGrade',
  'popularity',
  'density',
  // Last, where `cookedFrom` looks for it.
  'rawId',
];
const LOCAL_NAMES_COLUMN = 10;

const split = (text, separator) => (text ? text.split(separator) : []);

const packPairs = (list, key, value) => list.map((entry) => `${entry[key]}=${entry[value]}`).join(';');

const unpackPairs = (text, key, value) =>
  split(text, ';').map((pair) => {
    const [name, number] = pair.split('=');
    return { [key]: name, [value]: Number(number) };
  });

const packPortions = (portions) => packPairs(portions, 'unit', 'grams');
const unpackPortions = (text) => unpackPairs(text, 'unit', 'grams');

const packFacts = ({ sort, traits, twins, base, range }) =>
  [
    sort,
    traits.join(';'),
    Object.entries(twins).flat().join(';'),
    packPairs(base ? [base] : [], 'foodId', 'grams'),
    range.join(';'),
  ].join('|');

const unpackFacts = (text) => {
  const [sort, traits, dietsAndIds, base, range] = text.split('|');
  const twins = {};
  split(dietsAndIds, ';').forEach((part, place, parts) => place % 2 === 0 && (twins[part] = parts[place + 1]));
  return {
    sort,
    traits: split(traits, ';'),
    twins,
    base: unpackPairs(base, 'foodId', 'grams')[0] ?? null,
    range: range.split(';').map(Number),
  };
};

/** A name is left out where its words in the index spell it. */
const packLocalName = ({ name, portions, sides }) =>
  [name.toLowerCase() === wordsKey(name) ? '' : name, packPortions(portions), packPairs(sides, 'foodId', 'grams')]
    .join('|')
    .replace(/\|+$/, '');

export const sourceOfId = (id) => {
  const [table, code] = id.split(':');
  return { table, code };
};

const otherRowId = ({ id, source }) => {
  const rowId = `${source.table}:${source.code}`;
  return rowId === id ? null : rowId;
};

const rowOf = (food) => [
  food.id,
  [food.nameEn, ...food.aliases.en].join(';'),
  food.aliases.nl.join(';'),
  food.aliases.es.join(';'),
  food.aliases.fr.join(';'),
  packPortions(food.portions),
  food.ingredients && packPairs(food.ingredients, 'foodId', 'share'),
  otherRowId(food),
  packFacts(food),
  Object.entries(food.portionsByRegion)
    .map(([region, portions]) => region + packPortions(portions))
    .join('|'),
  food.localNames.map(packLocalName).join('\n'),
  ...PLAIN_FIELDS.map((field) => food[field]),
];

const escaped = (letter) => `\\u${letter.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** The text that the builder writes for a food. */
export const packFood = (food) => JSON.stringify(rowOf(food)).replace(/[^ -~]/g, escaped);

const idOf = (text) => text.slice(2, text.indexOf('"', 2));

const unpackFood = (row, medianSodiumMg, region) => {
  const [id, en, nl, es, fr, portions, ingredients, rowId, facts, byRegion, , ...plainValues] = row;
  const [nameEn, ...synonyms] = en.split(';');
  const food = { id, nameEn, aliases: { en: synonyms, nl: nl.split(';'), es: es.split(';'), fr: fr.split(';') } };
  PLAIN_FIELDS.forEach((field, column) => {
    food[field] = plainValues[column];
  });
  food.estimatedSodiumMg100 = food.sodiumMg100 === null ? (medianSodiumMg[food.group] ?? null) : null;
  food.source = sourceOfId(rowId ?? id);
  const regional = region && split(byRegion, '|').find((text) => text.startsWith(region));
  food.portions = regional
    ? reweighed(unpackPortions(portions), unpackPortions(regional.slice(region.length)))
    : unpackPortions(portions);
  food.hasRegionalPortions = Boolean(regional);
  food.ingredients = ingredients && unpackPairs(ingredients, 'foodId', 'share');
  return Object.assign(food, unpackFacts(facts));
};

/**
 * The catalogue with the portions of `region`, one of REGIONS or null. Opening does no work: a food is unpacked when
 * it is first asked for, and then kept.
 */
export const openCatalogue = ({ version, medianSodiumMg, sorts, retired, emoji, rows }, region = null) => {
  const unpacked = new Array(rows.length);
  let positions = null;

  const at = (position) => (unpacked[position] ??= unpackFood(JSON.parse(rows[position]), medianSodiumMg, region));

  const positionOf = (id) => {
    positions ??= new Map(rows.map((row, position) => [idOf(row), position]));
    return positions.get(id) ?? (Object.hasOwn(retired, id) ? positions.get(retired[id]) : undefined);
  };

  /** The id of a retired food gives the food that took its place. */
  const byId = (id) => (positionOf(id) === undefined ? null : at(positionOf(id)));

  /** A brand's or a region's name of a food, or '', with the food in that name's portions and with its `sides`. */
  const localName = (position, place) => {
    const [name, portions, sides] = JSON.parse(rows[position])[LOCAL_NAMES_COLUMN].split('\n')[place].split('|');
    if (!portions && !sides) return { name, food: at(position) };
    const own = unpackPortions(portions);
    const food = { ...withPortionsFirst(at(position), own), unitsOfName: own.map(({ unit }) => unit) };
    return { name, food: { ...food, sides: unpackPairs(sides, 'foodId', 'grams') } };
  };

  /** The cooked food whose raw or dry row this is, found without unpacking the others. */
  const cookedFrom = (rawId) => {
    const position = rows.findIndex((row) => row.endsWith(`"${rawId}"]`));
    return position < 0 ? null : at(position);
  };

  const all = () => rows.map((_, position) => at(position));
  return {
    version,
    region,
    sorts,
    retired,
    emoji,
    size: rows.length,
    at,
    positionOf,
    byId,
    localName,
    cookedFrom,
    all,
  };
};
