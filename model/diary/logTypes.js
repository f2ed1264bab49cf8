import { clockOf } from '../basics/dates.js';
import { ActivityEntry, MoodEntry, SleepEntry, StepsEntry, WaterEntry } from '../basics/schemas/entries.js';
import { Meal } from '../basics/schemas/meals.js';
import { PART_OF_DAY_STARTS, TRACKS } from '../basics/vocabulary.js';
import { leavesOf } from '../meals/tree.js';
import { itemFigures } from '../nutrition/itemFigures.js';

const USUAL_CLOCKS = { breakfast: '08:00', lunch: '12:30', snack: '15:30', dinner: '18:30' };
const END_OF_DAY = '24:00';

const lacksMinutes = (entry) => entry.minutes == null;

const logType = (own) => ({
  key: 'id',
  saved: 'true',
  place: (entry) => clockOf(entry.time) ?? END_OF_DAY,
  isPartial: () => false,
  ...own,
});

/**
 * Everything that can be logged. Storage, backups, days, Journal, Month and the screens all follow this table.
 *
 * - `table`, `schema` and `key` store it, and `saved` is the SQL condition on rows that count.
 * - `list` holds a day's entries, which stand at their `place`: a clock.
 * - `categories` are its tiles and Month's dots, and `route` is its logger's.
 * - An entry that `isPartial` lacks its main value, and stays out of that value's averages.
 */
export const LOG_TYPES = {
  meal: logType({
    table: 'Meal',
    schema: Meal,
    saved: "status = 'saved'",
    list: 'meals',
    route: 'MealLogger',
    categories: ['meals'],
    place: (meal) => clockOf(meal.time) ?? USUAL_CLOCKS[meal.slot],
    isPartial: ({ items }) => items.length === 0 || leavesOf(items).some((leaf) => itemFigures(leaf).kcal == null),
    repeatable: true,
  }),
  water: logType({
    table: 'WaterEntry',
    schema: WaterEntry,
    list: 'water',
    route: 'Water',
    categories: ['water'],
    repeatable: true,
  }),
  activity: logType({
    table: 'ActivityEntry',
    schema: ActivityEntry,
    list: 'activities',
    route: 'Activity',
    categories: ['activity'],
    isPartial: lacksMinutes,
    repeatable: true,
  }),
  sleep: logType({
    table: 'SleepEntry',
    schema: SleepEntry,
    list: 'sleep',
    route: 'Sleep',
    categories: ['sleep'],
    place: (entry) => clockOf(entry.wakeTime) ?? '00:00',
    isPartial: lacksMinutes,
  }),
  mood: logType({
    table: 'MoodEntry',
    schema: MoodEntry,
    list: 'moods',
    route: 'Mood',
    categories: TRACKS,
    place: (entry) => clockOf(entry.time) ?? PART_OF_DAY_STARTS[entry.partOfDay] ?? END_OF_DAY,
    isPartial: (entry) => entry.mood == null && entry.energy == null,
  }),
  steps: logType({
    table: 'StepsEntry',
    schema: StepsEntry,
    key: 'date',
    list: 'steps',
    route: 'Steps',
    categories: ['steps'],
  }),
};

const LOG_KINDS = Object.keys(LOG_TYPES);

export const CATEGORY_CODES = Object.values(LOG_TYPES).flatMap((type) => type.categories);

export const kindOfCategory = (category) => LOG_KINDS.find((kind) => LOG_TYPES[kind].categories.includes(category));

export const isPartial = (kind, entry) => LOG_TYPES[kind].isPartial(entry);

/** A note or tags without a rating. Unlike a part of day alone, which is on neither track, it is listed with mood. */
export const isNoteAlone = (entry) => isPartial('mood', entry) && (entry.note != null || entry.tagIds?.length > 0);
