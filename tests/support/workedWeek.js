import { datesFrom } from '../../model/basics/dates.js';
import { FoodSnapshot } from '../../model/basics/schemas/meals.js';
import { newDraft } from '../../model/meals/draft.js';
import { blankItem } from '../../model/meals/items.js';
import { putMeal } from '../../model/storage/meals.js';
import { changeSettings } from '../../model/storage/settings.js';

// A week of made-up foods with round values, so that every figure in Insights can be worked out on paper.
//
//       kcal in     protein  carbs  fat  salt  portions  kcal out  minutes  water  sleep  quality  steps  mood    energy
// Mon   400*        11       64.2   8    ≈3    3.5       380       50       950    480    3.75     9,000  4, 2    1
// Wed   800         5        65     25   1     0         120       40       1,050  -      3        0      5       3
// Thu   -*          (one item without values, a note alone, and a draft that counts nowhere)
// Sat   600         15       90     15   0     0         -         -        -      390    -        6,000  1, 2, 3 5
// Tuesday and Sunday are empty, and Friday is only marked as a rest day. * has a Partial meal.

const CREATED = '2020-01-01T00:00:00Z';
const COLUMNS = ['kcal100', 'protein100', 'carbs100', 'fat100', 'sugar100', 'satFat100', 'fibre100', 'sodiumMg100'];

const food = (name, group, values, rest) =>
  FoodSnapshot.parse({
    ...Object.fromEntries(COLUMNS.map((column, at) => [column, values[at]])),
    ...{ name, nameEn: name, group, table: 'test', category: 'general', fruitVegPct: 0, portions: [] },
    ...rest,
  });

const OATS = food('Oats', 'starches', [400, 10, 60, 10, 1, 1, 10, 0]);
const APPLE = food('Apple', 'fruit', [50, 0, 12, 0, 10, 0, 2, 0], { fruitVegPct: 100 });
const SOUP = food('Soup', 'dishes', [40, 2, 5, 1, 1, 0, 1, null], { fruitVegPct: 40, estimatedSodiumMg100: 400 });
const BISCUITS = food('Biscuits', 'sweets', [500, 5, 65, 25, 40, 12, 1, 400]);
const WATER = food('Water', 'drinks', [0, 0, 0, 0, 0, 0, 0, 0], { category: 'water', density: 1 });

let ids = 0;
const nextId = () => `worked-${String(++ids).padStart(6, '0')}`;

const weighed = (snapshot, grams) => ({
  ...blankItem(nextId(), snapshot.name),
  quantity: grams,
  unit: 'g',
  grams,
  foodId: snapshot.name,
  food: snapshot,
});

/** A row of any entry table. */
export const entryOn = (date, fields) => ({ id: nextId(), date, createdAt: CREATED, ...fields });

export const mealOn = (date, slot, items, status = 'saved') => ({
  ...newDraft({ id: nextId(), date, now: new Date(CREATED) }),
  ...{ slot, items, status },
});

/** Fills the week from `monday`, and makes weeks start on Monday. */
export const seedWorkedWeek = async (session, monday) => {
  const [mon, , wed, thu, fri, sat] = datesFrom(monday, 7);
  const quickAdd = { ...blankItem(nextId(), 'Canteen'), overrides: { kcal: { value: 300, grams: null } } };
  const meals = [
    mealOn(mon, 'breakfast', [weighed(OATS, 50), weighed(APPLE, 160)]),
    mealOn(mon, 'lunch', [weighed(SOUP, 300), weighed(WATER, 200), blankItem(nextId(), 'Mystery pie')]),
    mealOn(wed, 'snack', [weighed(BISCUITS, 100), quickAdd]),
    mealOn(thu, 'dinner', [blankItem(nextId(), 'Leftovers')]),
    mealOn(thu, 'lunch', [weighed(BISCUITS, 500)], 'draft'),
    mealOn(sat, 'breakfast', [weighed(OATS, 150)]),
  ];
  for (const meal of meals) await putMeal(session, meal);
  await session.put('WaterEntry', [entryOn(mon, { ml: 250 }), entryOn(mon, { ml: 500 }), entryOn(wed, { ml: 1050 })]);
  await session.put('ActivityEntry', [
    entryOn(mon, { type: 'Running', intensity: 'vigorous', minutes: 30, kcalOut: 300 }),
    entryOn(mon, { type: 'Gardening', minutes: 20, kcalOut: 80 }),
    entryOn(mon, { type: 'Yoga' }),
    entryOn(wed, { type: 'Walking', intensity: 'light', minutes: 40, kcalOut: 120, note: 'To the cafe and back' }),
  ]);
  await session.put('SleepEntry', [
    entryOn(mon, { minutes: 420, quality: 4 }),
    entryOn(mon, { minutes: 60, quality: 2 }),
    entryOn(wed, { quality: 3 }),
    entryOn(sat, { minutes: 390 }),
  ]);
  await session.put('MoodEntry', [
    entryOn(mon, { mood: 4, partOfDay: 'morning', note: 'Breakfast at the CAFÉ' }),
    entryOn(mon, { energy: 1, partOfDay: 'afternoon', note: 'Long meeting' }),
    entryOn(mon, { mood: 2, partOfDay: 'night' }),
    entryOn(wed, { mood: 5, energy: 3, partOfDay: 'morning' }),
    entryOn(thu, { note: 'Forgot to rate' }),
    entryOn(sat, { mood: 1, partOfDay: 'morning' }),
    entryOn(sat, { mood: 2, partOfDay: 'morning' }),
    entryOn(sat, { mood: 3, energy: 5 }),
  ]);
  await session.put('StepsEntry', [
    { date: mon, steps: 9000 },
    { date: wed, steps: 0 },
    { date: sat, steps: 6000 },
  ]);
  await session.put('DayStatus', [{ date: fri, status: 'rest' }]);
  await changeSettings(session, { weekStart: 1 });
};

/** What Week insights say of it, as a screen reader hears them. */
export const WORKED_WEEK_SPOKEN = [
  'Calories in: 600 kcal, daily average over 3 of 7 days',
  'Calories in by day: Monday 400 kcal (1 Partial meal); Wednesday 800 kcal; Thursday not recorded (1 Partial meal); Saturday 600 kcal',
  'Calories out: 250 kcal, daily average over 2 of 7 days',
  'Calories out by day: Monday 380 kcal (1 entry without kcal); Wednesday 120 kcal',
  'Grade mix: 3 Super Healthy, 1 Very Unhealthy, 4 Not rated',
  'Mood: 3.3, daily average over 3 of 7 days, range 1 to 5, 6 entries',
  'Mood, Morning: 3.5, range 1 to 5, 4 entries, 3 days',
  'Mood, Afternoon: not recorded',
  'Mood, Night: 2.0, 1 entry, 1 day',
  'Mood, No part of day: 3.0, 1 entry, 1 day',
  'Energy: 3.0, daily average over 3 of 7 days, range 1 to 5, 3 entries',
  'Energy, Morning: 3.0, 1 entry, 1 day',
  'Energy, Afternoon: 1.0, 1 entry, 1 day',
  'Energy, No part of day: 5.0, 1 entry, 1 day',
  'Protein: 10 g, 9%, 3 of 7 days, 3 items without a value',
  'Carbs: 73 g, 61%, 3 of 7 days, 3 items without a value',
  'Fat: 16 g, 30%, 3 of 7 days, 3 items without a value',
  'Salt: about 1.33 g, daily average over 3 of 7 days',
  'Salt by day: Monday about 3 g (1 item without a value); Wednesday 1 g (1 item without a value); Thursday not recorded (1 item without a value); Saturday 0 g',
  'Cereals, pasta, rice and potatoes: 2 items',
  'Fruit: 1 item',
  'Sweets, cakes and desserts: 1 item',
  'Dishes and soups: 1 item',
  'No food group: 3 items',
  'Fruit and vegetables: 1.2 portions, daily average over 3 of 7 days',
  'Activity: 45 min, daily average over 2 of 7 days',
  'Activity by day: Monday 50 min (1 entry without minutes); Wednesday 40 min',
  'Light: 40 min',
  'Moderate: 20 min',
  'Vigorous: 30 min',
  'Water: 1,000 ml, daily average over 2 of 7 days',
  'Water by day: Monday 950 ml; Wednesday 1,050 ml',
  'Sleep: 7 h 15 m, daily average over 2 of 7 days',
  'Sleep by day: Monday 8 h 0 m; Wednesday not recorded (1 entry without a duration); Saturday 6 h 30 m',
  'Sleep quality: 3.4 of 5, daily average over 2 of 7 days',
  'Sleep quality by day: Monday 3.8 of 5; Wednesday 3 of 5',
  'Steps: 5,000 steps, daily average over 3 of 7 days',
  'Steps by day: Monday 9,000 steps; Wednesday 0 steps; Saturday 6,000 steps',
];

/** What Day insights say of its Monday. */
export const WORKED_MONDAY_SPOKEN = [
  'Calories in: 400 kcal, 1 Partial meal',
  'Calories out: 380 kcal, 1 entry without kcal',
  'Grade mix: 2 Super Healthy, 2 Not rated',
  'Mood: 3.0, range 2 to 4, 2 entries',
  'Energy: 1.0, 1 entry',
  'Protein: 11 g, 12%, 1 item without a value',
  'Carbs: 64 g, 69%, 1 item without a value',
  'Fat: 8 g, 19%, 1 item without a value',
  'Salt: about 3 g, 1 item without a value',
  'Daily reference: about 3 g against 6 g',
  'Fruit: 1 item',
  'No food group: 1 item',
  'Fruit and vegetables: 3.5 portions, 1 item without a value',
  'Activity: 50 min, 1 entry without minutes',
  'Light: not recorded',
  'Moderate: 20 min',
  'Vigorous: 30 min',
  'Water: 950 ml',
  'Logged as water: 750 ml',
  'Plain water in meals: 200 ml',
  'Sleep: 8 h 0 m',
  'Quality: 3.8 of 5',
  'Steps: 9,000 steps',
  'Your goal: 9,000 steps against 8,000',
];
