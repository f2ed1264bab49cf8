import { COPY_RECIPES_INTO_MEALS } from './upgradeRecipeMeals.js';

const VERSION_1 = `
CREATE TABLE Food (
  id TEXT PRIMARY KEY, nameEn TEXT NOT NULL, aliases TEXT NOT NULL, "group" TEXT NOT NULL, cuisine TEXT,
  kcal100 REAL, protein100 REAL, carbs100 REAL, sugar100 REAL, fat100 REAL, satFat100 REAL, fibre100 REAL,
  sodiumMg100 REAL, fruitVegPct REAL, nutriGrade TEXT, popularity REAL NOT NULL
);
CREATE INDEX Food_cuisine ON Food (cuisine, popularity);
CREATE INDEX Food_popularity ON Food (popularity);
CREATE TABLE Catalogue (version TEXT NOT NULL);

CREATE TABLE Meal (
  id TEXT PRIMARY KEY, date TEXT NOT NULL, slot TEXT NOT NULL, time TEXT, sourceText TEXT, parsedText TEXT,
  phraseKeys TEXT NOT NULL, quickAdd TEXT, recipeId TEXT, recipeName TEXT, recipeShare REAL, status TEXT NOT NULL,
  editsMealId TEXT, editsRecipeId TEXT, recipeFields TEXT, signature TEXT, searchText TEXT,
  createdAt TEXT NOT NULL, updatedAt TEXT NOT NULL
);
-- Wide, so that searching past meals reads the index alone.
CREATE INDEX Meal_date ON Meal (status, date, createdAt, id, recipeId, searchText);
CREATE INDEX Meal_signature ON Meal (signature, date, createdAt, id);

CREATE TABLE MealItem (
  id TEXT PRIMARY KEY,
  mealId TEXT NOT NULL REFERENCES Meal (id) ON DELETE CASCADE,
  parentItemId TEXT REFERENCES MealItem (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
  position INTEGER NOT NULL, kind TEXT NOT NULL, label TEXT NOT NULL, labelTyped INTEGER NOT NULL,
  foodId TEXT, food TEXT,
  quantity REAL, unit TEXT, grams REAL, overrides TEXT NOT NULL,
  amountAssumed INTEGER NOT NULL, linkUnsure INTEGER NOT NULL, linkChosen INTEGER NOT NULL,
  phraseKey TEXT, touched INTEGER NOT NULL, fromRecipe INTEGER NOT NULL,
  kcal REAL, protein REAL, carbs REAL, fat REAL, saltG REAL,
  saltEstimated INTEGER NOT NULL, overridden INTEGER NOT NULL, grade TEXT
);
CREATE INDEX MealItem_meal ON MealItem (mealId);
CREATE INDEX MealItem_parent ON MealItem (parentItemId);

CREATE TABLE Recipe (
  id TEXT PRIMARY KEY, name TEXT NOT NULL, items TEXT NOT NULL, variantOfId TEXT, servings REAL, cookedGrams REAL,
  lastUsed TEXT, createdAt TEXT NOT NULL
);

CREATE TABLE OwnFood (
  id TEXT PRIMARY KEY, nameEn TEXT NOT NULL, "group" TEXT, category TEXT NOT NULL, sweetener INTEGER NOT NULL,
  fruitVegPct REAL, kcal100 REAL, kj100 REAL, protein100 REAL, carbs100 REAL, sugar100 REAL, fat100 REAL,
  satFat100 REAL, fibre100 REAL, sodiumMg100 REAL, estimatedSodiumMg100 REAL, density REAL, portions TEXT NOT NULL,
  updatedAt TEXT NOT NULL
);

CREATE TABLE FoodLink (words TEXT PRIMARY KEY, foodId TEXT NOT NULL, foodName TEXT NOT NULL, updatedAt TEXT NOT NULL);

CREATE TABLE ActivityEntry (
  id TEXT PRIMARY KEY, date TEXT NOT NULL, time TEXT, type TEXT, intensity TEXT, minutes INTEGER, kcalOut REAL,
  weightKg REAL, note TEXT, savedActivityId TEXT, createdAt TEXT NOT NULL
);
CREATE INDEX ActivityEntry_date ON ActivityEntry (date);

CREATE TABLE SavedActivity (id TEXT PRIMARY KEY, type TEXT, intensity TEXT, minutes INTEGER, useCount INTEGER NOT NULL);

CREATE TABLE WaterEntry (
  id TEXT PRIMARY KEY, date TEXT NOT NULL, time TEXT, ml INTEGER NOT NULL, createdAt TEXT NOT NULL
);
CREATE INDEX WaterEntry_date ON WaterEntry (date);

CREATE TABLE SleepEntry (
  id TEXT PRIMARY KEY, date TEXT NOT NULL, minutes INTEGER, quality INTEGER, bedtime TEXT, wakeTime TEXT,
  createdAt TEXT NOT NULL
);
CREATE INDEX SleepEntry_date ON SleepEntry (date);

CREATE TABLE MoodEntry (
  id TEXT PRIMARY KEY, date TEXT NOT NULL, time TEXT, mood INTEGER, energy INTEGER, partOfDay TEXT, note TEXT,
  createdAt TEXT NOT NULL
);
CREATE INDEX MoodEntry_date ON MoodEntry (date);

CREATE TABLE StepsEntry (date TEXT PRIMARY KEY, steps INTEGER NOT NULL);

CREATE TABLE DayStatus (date TEXT PRIMARY KEY, status TEXT NOT NULL);

CREATE TABLE Settings (
  id INTEGER PRIMARY KEY CHECK (id = 1), weightKg REAL, weightUnit TEXT NOT NULL, stepGoal INTEGER,
  waterUnit TEXT NOT NULL, glassMl INTEGER NOT NULL, saltUnit TEXT NOT NULL, weekStart INTEGER,
  parseOnDeviceOnly INTEGER NOT NULL, monthLens TEXT NOT NULL, lastExportAt TEXT
);

CREATE TABLE FeedbackOutbox (
  id TEXT PRIMARY KEY, text TEXT NOT NULL, mood INTEGER, screen TEXT NOT NULL, appVersion TEXT NOT NULL,
  createdAt TEXT NOT NULL, state TEXT NOT NULL
);

CREATE TABLE FormDraft (
  id TEXT PRIMARY KEY, form TEXT NOT NULL, date TEXT NOT NULL, entryId TEXT, fields TEXT NOT NULL,
  updatedAt TEXT NOT NULL
)`;

const textColumns = (table, ...names) => names.map((name) => `ALTER TABLE ${table} ADD COLUMN ${name} TEXT`);

const VERSION_2 = [
  'ALTER TABLE MealItem ADD COLUMN amountUnsure INTEGER NOT NULL DEFAULT 0',
  `UPDATE Recipe SET items = (
    SELECT json_group_array(json_set(value, '$.amountUnsure', json('false'), '$.amountUsual', json('false'),
      '$.line', NULL, '$.heading', NULL, '$.recipe', NULL, '$.role', NULL, '$.section', NULL))
    FROM json_each(Recipe.items))`,
  "ALTER TABLE Settings ADD COLUMN energyUnit TEXT NOT NULL DEFAULT 'kcal'",
  "ALTER TABLE Settings ADD COLUMN theme TEXT NOT NULL DEFAULT 'system'",
  'ALTER TABLE Meal ADD COLUMN startedFrom TEXT',
  'ALTER TABLE FormDraft ADD COLUMN startedFrom TEXT',
  ...textColumns('Settings', 'language'),
  ...textColumns('Recipe', 'method', 'notes'),
  ...textColumns('MealItem', 'line', 'heading', 'recipe', 'role', 'section'),
  'ALTER TABLE MealItem ADD COLUMN amountUsual INTEGER NOT NULL DEFAULT 0',
  ...textColumns('Meal', 'recipeAtUpgrade', 'sections', 'notFoods'),
  COPY_RECIPES_INTO_MEALS,
  `CREATE TABLE RememberedAmount (
    id TEXT PRIMARY KEY, foodId TEXT NOT NULL, foodName TEXT NOT NULL, role TEXT, typed TEXT, amount TEXT, latest TEXT,
    updatedAt TEXT NOT NULL)`,
  "ALTER TABLE MoodEntry ADD COLUMN tagIds TEXT NOT NULL DEFAULT '[]'",
  "CREATE INDEX MoodEntry_tags ON MoodEntry (tagIds) WHERE tagIds <> '[]'",
  'CREATE TABLE Tag (id TEXT PRIMARY KEY, name TEXT, removed INTEGER NOT NULL, mergedIntoId TEXT)',
  `CREATE TABLE MonthDigest (
    id INTEGER PRIMARY KEY AUTOINCREMENT, month TEXT NOT NULL, kind TEXT NOT NULL, json TEXT NOT NULL, UNIQUE (month, kind))`,
  'DROP INDEX Meal_date',
  'CREATE INDEX Meal_date ON Meal (status, date, createdAt, id, recipeId)',
];

/** Migration n is the steps from version n - 1 to n. A released one is never edited: add the next. */
export const MIGRATIONS = [[VERSION_1], VERSION_2];

/** The tables that a backup of `version` lacks. A field that came later needs no step, since its schema has a default. */
export const tablesAddedSince = (version, migrations = MIGRATIONS) =>
  migrations
    .slice(version)
    .flat()
    .flatMap((sql) => [...sql.matchAll(/CREATE TABLE (\w+)/g)].map(([, table]) => table));
