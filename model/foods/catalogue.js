// The bundled catalogue is {version, medianSodiumMg, rows}. A row is a flat array, so that loading it makes
// one object per food: [id, English, Dutch, Spanish and French names, portions, ingredients, the id of the source
// row where that is not the food's own, ...PLAIN_FIELDS].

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

const packPairs = (list, key, value) => list.map((entry) => `${entry[key]}=${entry[value]}`).join(';');

const unpackPairs = (text, key, value) =>
  text.split(';').map((pair) => {
    const [name, number] = pair.split('=');
    return { [key]: name, [value]: Number(number) };
  });

export const sourceOfId = (id) => {
  const [table, code] = id.split(':');
  return { table, code };
};

const otherRowId = ({ id, source }) => {
  const rowId = `${source.table}:${source.code}`;
  return rowId === id ? null : rowId;
};

/** The row that the builder writes for a food. */
export const packFood = (food) => [
  food.id,
  [food.nameEn, ...food.aliases.en].join(';'),
  food.aliases.nl.join(';'),
  food.aliases.es.join(';'),
  food.aliases.fr.join(';'),
  packPairs(food.portions, 'unit', 'grams'),
  food.ingredients && packPairs(food.ingredients, 'foodId', 'share'),
  otherRowId(food),
  ...PLAIN_FIELDS.map((field) => food[field]),
];

const unpackFood = (row, medianSodiumMg) => {
  const [id, en, nl, es, fr, portions, ingredients, rowId, ...plainValues] = row;
  const [nameEn, ...synonyms] = en.split(';');
  const food = { id, nameEn, aliases: { en: synonyms, nl: nl.split(';'), es: es.split(';'), fr: fr.split(';') } };
  PLAIN_FIELDS.forEach((field, column) => {
    food[field] = plainValues[column];
  });
  food.estimatedSodiumMg100 = food.sodiumMg100 === null ? (medianSodiumMg[food.group] ?? null) : null;
  food.source = sourceOfId(rowId ?? id);
  food.portions = unpackPairs(portions, 'unit', 'grams');
  food.ingredients = ingredients && unpackPairs(ingredients, 'foodId', 'share');
  return food;
};

/** Opening does no work: a food is unpacked when it is first asked for, and then kept. */
export const openCatalogue = ({ version, medianSodiumMg, rows }) => {
  const unpacked = new Array(rows.length);
  let positions = null;

  const at = (position) => (unpacked[position] ??= unpackFood(rows[position], medianSodiumMg));

  const byId = (id) => {
    positions ??= new Map(rows.map((row, position) => [row[0], position]));
    return positions.has(id) ? at(positions.get(id)) : null;
  };

  /** The cooked food whose raw or dry row this is, found without unpacking the others. */
  const cookedFrom = (rawId) => {
    const position = rows.findIndex((row) => row.at(-1) === rawId);
    return position < 0 ? null : at(position);
  };

  return { version, size: rows.length, at, byId, cookedFrom, all: () => rows.map((_, position) => at(position)) };
};
