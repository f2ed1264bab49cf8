// What a person would count in a backup's tables with a spreadsheet. It shares no code with the app.

const sum = (values) => values.reduce((total, value) => total + value, 0);
const known = (values) => values.filter((value) => value != null);
const total = (values) => (known(values).length > 0 ? sum(known(values)) : null);
const mean = (values) => (known(values).length > 0 ? total(values) / known(values).length : null);
const column = (rows, name) => rows.map((row) => row[name]);
const on = (rows, date) => rows.filter((row) => row.date === date);

const GRADES = ['A', 'B', 'C', 'D', 'E', 'unrated'];
const ENTRY_TABLES = ['WaterEntry', 'ActivityEntry', 'SleepEntry', 'StepsEntry'];

const isWater = (item) => item.food?.category === 'water';

const valuesOn = (tables, date) => {
  const mealIds = on(tables.Meal, date).flatMap((meal) => (meal.status === 'saved' ? [meal.id] : []));
  const items = tables.MealItem.filter((item) => mealIds.includes(item.mealId));
  const leaves = items.filter((item) => !items.some((part) => part.parentItemId === item.id));
  const grades = leaves.filter((item) => !isWater(item)).map((item) => item.grade ?? 'unrated');
  const moods = on(tables.MoodEntry, date);
  const anything = [mealIds, moods, ...ENTRY_TABLES.map((table) => on(tables[table], date))].flat();
  return {
    logged: anything.length > 0 ? true : null,
    mood: mean(column(moods, 'mood')),
    energy: mean(column(moods, 'energy')),
    sleep: total(column(on(tables.SleepEntry, date), 'minutes')),
    grades: grades.length > 0 ? grades : null,
    water: total([
      ...column(on(tables.WaterEntry, date), 'ml'),
      ...leaves.filter(isWater).map((item) => Math.round(item.grams / item.food.density)),
    ]),
    activity: total(column(on(tables.ActivityEntry, date), 'minutes')),
    steps: total(column(on(tables.StepsEntry, date), 'steps')),
    calories: total(column(leaves, 'kcal')),
  };
};

const together = (lens, values) => {
  if (values.length === 0) return null;
  if (lens === 'logged') return values.length;
  if (lens !== 'grades') return mean(values);
  return Object.fromEntries(GRADES.map((grade) => [grade, values.flat().filter((each) => each === grade).length]));
};

const figureOf = (lens, values) => ({ value: together(lens, known(values)), dayCount: known(values).length });

export const plainCount = (tables) => {
  const days = {};
  const moodsOn = (date) => on(tables.MoodEntry, date);
  const partMean = (track, part, date) =>
    mean(moodsOn(date).map((entry) => (entry.partOfDay === part ? entry[track] : null)));
  return {
    figure: (lens, dates) =>
      figureOf(
        lens,
        dates.map((date) => (days[date] ??= valuesOn(tables, date))[lens]),
      ),
    part: (track, part, dates) =>
      figureOf(
        track,
        dates.map((date) => partMean(track, part, date)),
      ),
    tagDays: (id, dates) => dates.filter((date) => column(moodsOn(date), 'tagIds').flat().includes(id)).length,
  };
};
