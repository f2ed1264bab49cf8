import { t } from '@lingui/core/macro';
import { clockOf } from '../../model/basics/dates.js';
import { timelineOf } from '../../model/diary/days.js';
import { waterInMeals } from '../../model/diary/daySummary.js';
import { isUnknownFood, leavesWithDoubt } from '../../model/meals/doubts.js';
import { summariseItems } from '../../model/meals/figures.js';
import { isParent } from '../../model/meals/tree.js';
import { itemFigures } from '../../model/nutrition/itemFigures.js';
import { tagsText } from '../find/tagWords.js';
import { foodName, itemName } from '../foods/foodNames.js';
import { unitLabel } from '../foods/unitWords.js';
import { dayStatusName, intensityName, logTypeName, partOfDayName, slotName } from '../language/vocabulary.js';
import { activityName } from '../loggers/activityNames.js';
import { fullMealName } from '../recipes/mealWords.js';
import { estimatedColumn, habitColumns, namesOf, noteColumns, nutrientColumns } from './columns.js';

const doubtsText = (item) =>
  [
    isUnknownFood(item) && t`unknown food`,
    item.linkUnsure && item.food && t`unsure food`,
    item.amountUnsure && t`unsure amount`,
    item.amountAssumed && t`assumed amount`,
  ]
    .filter(Boolean)
    .join(', ');

const foodCells = (item, nutrients) => {
  const figures = itemFigures(item);
  const estimated = { kcal: figures.kcal != null && figures.kcalEstimated, saltG: figures.saltEstimated };
  return {
    ...figures,
    name: itemName(item),
    food: foodName(item),
    quantity: item.quantity,
    unit: item.quantity == null ? null : unitLabel(item.unit, item.quantity, item.food),
    grams: item.grams,
    water: waterInMeals([item]),
    estimated: namesOf(nutrients.filter(({ key }) => estimated[key])),
    doubts: doubtsText(item),
  };
};

/** A dish has no row beside those of its parts, so that a column can be summed. */
const rowsOfMeal = ({ items, slot, sourceText }, { nutrients }) => {
  const meal = { when: slotName(slot), mealGrade: summariseItems(items).grade };
  if (items.length === 0) return [{ ...meal, name: sourceText, doubts: t`unknown food` }];
  return items.flatMap((item) => {
    const dish = isParent(item) ? fullMealName({ items: [item] }) : null;
    return leavesWithDoubt([item]).map((leaf) => ({ ...meal, dish, ...foodCells(leaf, nutrients) }));
  });
};

const ROWS_OF_KIND = {
  meal: rowsOfMeal,
  water: ({ ml }) => [{ water: ml }],
  activity: ({ type, intensity, minutes, kcalOut }) => [
    { name: activityName(type), intensity: intensityName(intensity), activity: minutes, kcalOut },
  ],
  sleep: ({ minutes, quality, bedtime, wakeTime }) => [
    { sleep: minutes, sleepQuality: quality, bedtime: clockOf(bedtime), wakeTime: clockOf(wakeTime) },
  ],
  mood: ({ mood, energy, partOfDay, tagIds }, { tags }) => [
    { when: partOfDayName(partOfDay), mood, energy, tags: tagsText(tags, tagIds) },
  ],
  steps: ({ steps }) => [{ steps }],
};

/** One row for each food of a meal, for every other entry, and for a day's status. */
export const entryLayout = (units, tags) => {
  const nutrients = nutrientColumns(units);
  const columns = [
    { key: 'date', name: t`Date` },
    { key: 'time', name: t({ message: 'Time', context: 'time of day' }) },
    { key: 'kind', name: t`Kind of entry` },
    { key: 'when', name: t`Meal or part of day` },
    { key: 'dish', name: t`Dish or recipe`, typed: true },
    { key: 'name', name: t`Name`, typed: true },
    { key: 'food', name: t`Linked food`, typed: true },
    { key: 'quantity', name: t`Amount`, decimals: 2 },
    { key: 'unit', name: t`Unit`, typed: true },
    { key: 'grams', name: t({ message: 'Weight', context: 'of a food' }), unit: 'g', decimals: 1 },
    ...nutrients,
    estimatedColumn(),
    { key: 'doubts', name: t`Doubts` },
    { key: 'grade', name: t`Grade` },
    { key: 'mealGrade', name: t`Meal grade` },
    ...habitColumns(units),
    { key: 'intensity', name: t`Intensity` },
    { key: 'bedtime', name: t`Bedtime` },
    { key: 'wakeTime', name: t`Wake time` },
    ...noteColumns(),
  ];

  const rowsOfEntry = ({ kind, entry }) => {
    const shared = { date: entry.date, time: clockOf(entry.time), kind: logTypeName(kind), note: entry.note };
    return ROWS_OF_KIND[kind](entry, { nutrients, tags }).map((cells) => ({ ...shared, ...cells }));
  };
  const statusRows = ({ date, status }) =>
    status === 'open' ? [] : [{ date, kind: t`Day status`, name: dayStatusName(status) }];

  return { columns, rowsOf: (day) => [...timelineOf(day).flatMap(rowsOfEntry), ...statusRows(day)] };
};
