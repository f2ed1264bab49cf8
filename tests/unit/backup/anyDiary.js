import fc from 'fast-check';
import { GRADED_CATEGORIES, UNGRADED_CATEGORIES } from '../../../model/basics/foodCategories.js';
import { mendFormDraft, mendMealDraft } from '../../../model/diary/forms/draftFields.js';
import { TABLES } from '../../../model/storage/tables.js';

// Rows are drawn from the schemas themselves, so a new table or column is covered without being named here.

const AWKWARD = [
  '🍕👩🏽‍🍳',
  `'"\`’`,
  "'); DROP TABLE Meal; --",
  '<script>alert("x")</script>&amp;',
  '\\u0041\\ud83d\\',
  '\r\n\t\u2028',
  'a\u0000b',
  '\ufeff\ufffd',
  '{"a":[1]}',
  'null',
  '007',
  '1e3',
  'Crème ß 寿司 مرحبا',
];

const anyText = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary', maxLength: 4 })), { maxLength: 4 })
  .map((parts) => parts.join(''));

const anyDate = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
  .map((moment) => moment.toISOString().slice(0, 10));

const anyStamp = fc
  .tuple(anyDate, fc.constantFrom('T00:00:00Z', 'T23:59:59.999Z', 'T07:30:00+05:45', 'T12:00:00-11:00'))
  .map((parts) => parts.join(''));

const anyCategory = fc.constantFrom(...GRADED_CATEGORIES, ...UNGRADED_CATEGORIES);

const anyNumber = ({ isInt, minValue, maxValue }) => {
  const [min, max] = [Math.max(minValue, -1e9), Math.min(maxValue, 1e9)];
  return isInt ? fc.integer({ min, max }) : fc.integer({ min, max }).map((whole) => whole / 1000);
};

const KINDS = {
  object: ({ shape }) =>
    fc.record(
      Object.fromEntries(
        Object.entries(shape).map(([name, field]) => [name, name === 'category' ? anyCategory : anyOf(field)]),
      ),
    ),
  record: ({ def }) => fc.dictionary(anyText, anyOf(def.valueType), { maxKeys: 3 }),
  array: ({ def }) => fc.array(anyOf(def.element), { maxLength: 3 }),
  union: ({ def }) => fc.oneof(...def.options.map(anyOf)),
  default: ({ def }) => anyOf(def.innerType),
  nullable: ({ def }) => fc.option(anyOf(def.innerType)),
  optional: ({ def }) => fc.option(anyOf(def.innerType), { nil: undefined }),
  enum: ({ options }) => fc.constantFrom(...options),
  literal: ({ value }) => fc.constant(value),
  null: () => fc.constant(null),
  boolean: () => fc.boolean(),
  number: anyNumber,
  string: ({ format }) => ({ date: anyDate, datetime: anyStamp })[format] ?? anyText,
};

const anyOf = (schema) => KINDS[schema.def.type](schema).filter((value) => schema.safeParse(value).success);

const anyRows = ({ schema, key }) => fc.uniqueArray(anyOf(schema), { selector: (row) => row[key], maxLength: 6 });

/** Gives the items ids of their own, and makes some of them parts of earlier ones. */
const asTrees = (items, ownerOf = () => ({})) => {
  const placed = [];
  for (const [index, item] of items.entries()) {
    const parent = item.parentItemId == null ? null : placed[item.position % index];
    const owner = parent ? { mealId: parent.mealId } : ownerOf(item);
    placed.push({ ...item, ...owner, id: `${index} ${item.id}`, parentItemId: parent?.id ?? null });
  }
  const parentKind = (item) => (item.kind === 'food' ? 'split' : item.kind);
  const hasParts = (item) => placed.some((part) => part.parentItemId === item.id);
  // Parts may come before their parents.
  return placed.map((item) => ({ ...item, kind: hasParts(item) ? parentKind(item) : 'food' })).toReversed();
};

/** The tables of any diary that the store accepts. */
export const anyTables = fc
  .record(Object.fromEntries(Object.entries(TABLES).map(([name, table]) => [name, anyRows(table)])))
  .map(({ Meal, MealItem, Recipe, FormDraft, ...others }) => ({
    // Restore mends drafts that no form could have written.
    Meal: Meal.map((meal) => (meal.status === 'draft' ? mendMealDraft(meal) : meal)),
    FormDraft: FormDraft.map((draft) => mendFormDraft({ ...draft, form: 'Mood' })),
    MealItem: Meal.length === 0 ? [] : asTrees(MealItem, (item) => ({ mealId: Meal[item.position % Meal.length].id })),
    Recipe: Recipe.map((recipe) => ({ ...recipe, items: asTrees(recipe.items) })),
    ...others,
  }))
  .map((tables) => JSON.parse(JSON.stringify(tables)));
