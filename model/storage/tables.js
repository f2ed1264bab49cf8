import { FeedbackOutbox, FormDraft, Settings } from '../basics/schemas/app.js';
import {
  ActivityEntry,
  DayStatus,
  MoodEntry,
  SavedActivity,
  SleepEntry,
  StepsEntry,
  WaterEntry,
} from '../basics/schemas/entries.js';
import { FoodLink, Meal, MealItem, OwnFood, Recipe } from '../basics/schemas/meals.js';

const typeOf = (field) => (field.def.innerType ? typeOf(field.def.innerType) : field.def.type);

const table = (schema, key = 'id') => ({
  schema,
  key,
  columns: Object.entries(schema.shape).map(([name, field]) => ({ name, type: typeOf(field) })),
});

/** Every table of the person's own, parents before children. This is also what a backup holds. */
export const TABLES = {
  Meal: table(Meal),
  MealItem: table(MealItem),
  Recipe: table(Recipe),
  OwnFood: table(OwnFood),
  FoodLink: table(FoodLink, 'words'),
  ActivityEntry: table(ActivityEntry),
  SavedActivity: table(SavedActivity),
  WaterEntry: table(WaterEntry),
  SleepEntry: table(SleepEntry),
  MoodEntry: table(MoodEntry),
  StepsEntry: table(StepsEntry, 'date'),
  DayStatus: table(DayStatus, 'date'),
  Settings: table(Settings),
  FeedbackOutbox: table(FeedbackOutbox),
  FormDraft: table(FormDraft),
};
