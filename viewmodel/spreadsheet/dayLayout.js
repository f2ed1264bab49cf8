import { t } from '@lingui/core/macro';
import { mapKeys } from '../../model/basics/objects.js';
import { TRACKS } from '../../model/basics/vocabulary.js';
import { timelineOf } from '../../model/diary/days.js';
import { summariseRatings } from '../../model/diary/daySummary.js';
import { measuresOf, withWaterIn } from '../../model/diary/insights.js';
import { isUnknownFood, leavesWithDoubt } from '../../model/meals/doubts.js';
import { emptyGradeMix } from '../../model/nutrition/mealGrade.js';
import { tagsText } from '../find/tagWords.js';
import { itemName } from '../foods/foodNames.js';
import { dayStatusName } from '../language/vocabulary.js';
import { estimatedColumn, habitColumns, namesOf, noteColumns, nutrientColumns } from './columns.js';

const gradeColumn = (grade) => ({
  key: grade,
  name: grade === 'unrated' ? t`Items not rated` : t`Items graded ${grade}`,
});

/** One row a day, with the figures of Day insights. */
export const dayLayout = (units, tags) => {
  const food = [...nutrientColumns(units), { key: 'fruitVeg', name: t`Portions of fruit and vegetables`, decimals: 1 }];
  const habits = habitColumns(units);
  const columns = [
    { key: 'date', name: t`Date` },
    { key: 'status', name: t`Day status` },
    { key: 'meals', name: t`Meals` },
    ...food,
    { key: 'incomplete', name: t`Incomplete totals` },
    estimatedColumn(),
    { key: 'unsure', name: t`Unsure items`, typed: true },
    { key: 'assumed', name: t`Items with an assumed amount` },
    ...Object.keys(emptyGradeMix()).map(gradeColumn),
    ...habits,
    ...noteColumns(),
  ];

  const rowsOf = (day) => {
    const { measures, gradeMix } = withWaterIn(units.waterUnit, measuresOf(day));
    const ratings = mapKeys(TRACKS, (track) => ({ value: summariseRatings(day.moods, track)?.mean }));
    const figures = { ...measures, ...ratings, kcal: measures.kcalIn, saltG: measures.salt };
    const figuresThat = (match) => namesOf([...food, ...habits].filter(({ key }) => match(figures[key])));
    const leaves = day.meals.flatMap((meal) => leavesWithDoubt(meal.items));
    const unsure = leaves.filter((leaf) => leaf.linkUnsure || leaf.amountUnsure || isUnknownFood(leaf));
    const tagIds = day.moods.flatMap((entry) => entry.tagIds);
    const notes = timelineOf(day).flatMap(({ entry }) => entry.note ?? []);
    const row = {
      date: day.date,
      status: day.status === 'open' ? null : dayStatusName(day.status),
      meals: day.meals.length || null,
      ...mapKeys(Object.keys(figures), (key) => figures[key].value),
      incomplete: figuresThat(({ value, missing }) => value != null && missing > 0),
      estimated: figuresThat(({ value, estimated }) => value != null && estimated),
      unsure: unsure.map(itemName).join(', '),
      ...(leaves.length > 0 && { ...gradeMix, assumed: leaves.filter((leaf) => leaf.amountAssumed).length }),
      tags: tagsText(tags, tagIds),
      note: notes.join('\n'),
    };
    return [row];
  };

  return { columns, rowsOf };
};
