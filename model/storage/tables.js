import { FeedbackOutbox, FormDraft, Settings } from '../basics/schemas/app.js';
import { DayStatus, SavedActivity, Tag } from '../basics/schemas/entries.js';
import { FoodLink, MealItem, OwnFood, Recipe, RememberedAmount } from '../basics/schemas/meals.js';
import { LOG_TYPES } from '../diary/logTypes.js';

const typeOf = (field) => (field.def.innerType ? typeOf(field.def.innerType) : field.def.type);

const table = (schema, key = 'id') => ({
  schema,
  key,
  columns: Object.entries(schema.shape).map(([name, field]) => ({ name, type: typeOf(field) })),
});

/** Every table of the person's own, parents before children. This is also what a backup holds. */
export const TABLES = {
  ...Object.fromEntries(Object.values(LOG_TYPES).map((type) => [type.table, table(type.schema, type.key)])),
  MealItem: table(MealItem),
  Recipe: table(Recipe),
  OwnFood: table(OwnFood),
  FoodLink: table(FoodLink, 'words'),
  RememberedAmount: table(RememberedAmount),
  SavedActivity: table(SavedActivity),
  Tag: table(Tag),
  DayStatus: table(DayStatus, 'date'),
  Settings: table(Settings),
  FeedbackOutbox: table(FeedbackOutbox),
  FormDraft: table(FormDraft),
};
