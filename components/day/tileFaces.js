import { plural, t } from '@lingui/core/macro';
import { clockOf } from '../../model/basics/dates.js';
import { UNKNOWN, details, formatClock, formatNumber } from '../../model/basics/format.js';
import { latestRating } from '../../model/diary/daySummary.js';
import { LOG_TYPES, kindOfCategory } from '../../model/diary/logTypes.js';
import { isOpenNight } from '../../model/diary/sleepClashes.js';
import { waterIn } from '../../model/diary/waterAmount.js';
import { describeGradeMix } from '../../viewmodel/foods/gradeWords.js';
import { entriesText, formatDuration, listOf } from '../../viewmodel/language/phrases.js';
import { categoryName, ratingWord } from '../../viewmodel/language/vocabulary.js';
import { activityName } from '../../viewmodel/loggers/activityNames.js';

export const emptyDayText = () => t`Nothing logged yet—tap a tile.`;

const ratingFace = (track, entries, hour) => {
  const rating = latestRating(entries, track, hour);
  return { value: rating && ratingWord(track, rating), rating };
};

/** A bedtime that waits for its wake time is what the tile opens. */
const sleepFace = (sleep, entries, tonight) => {
  const value = sleep.minutes != null && formatDuration(sleep.minutes);
  const waiting = entries.find(isOpenNight);
  const bedtime = tonight && formatClock(clockOf(tonight.bedtime));
  if (tonight) return { value, detail: t`Bed at ${bedtime}`, params: { entryId: tonight.id } };
  if (waiting) return { value, detail: t`Add wake time`, params: { entryId: waiting.id } };
  const partial = sleep.count > 0 && sleep.minutes == null;
  const quality = formatNumber(sleep.quality, 1);
  return { value, detail: sleep.quality != null ? t`Quality ${quality}` : partial && t`Partial` };
};

/** While energy is hidden, the number of meals and their grades stand in for it. */
const mealsFace = ({ count, partialCount, total, gradeMix }, unfinished, format) => {
  const mix = Object.values(gradeMix).some(Boolean) ? gradeMix : null;
  const notes = [
    partialCount > 0 && plural(partialCount, { one: '# partial', other: '# partial' }),
    unfinished > 0 && plural(unfinished, { one: '# unfinished', other: '# unfinished' }),
  ];
  if (format.showsEnergy) {
    const value = total.kcal != null && format.energyNumberOf(total);
    return {
      value,
      unit: format.energyUnit,
      mix,
      detail: details(count > 0 && plural(count, { one: '# meal', other: '# meals' }), ...notes),
    };
  }
  const unit = plural(count, { one: 'meal', other: 'meals' });
  return {
    value: count > 0 && formatNumber(count),
    unit,
    mix,
    detail: details(...notes),
    alsoSaid: mix && describeGradeMix(mix),
  };
};

const activityNames = (activities) => {
  const types = [...new Set(activities.map((activity) => activity.type).filter(Boolean))];
  const count = activities.length;
  if (types.length === 0) return count > 0 && entriesText(count);
  return types.length > 2
    ? plural(count, { one: '# activity', other: '# activities' })
    : listOf(types.map(activityName));
};

/** What each tile says about a day, on Home and in Day view. */
export const tileFaces = ({ day, summary, mealDrafts = [], nextNight, hour }, format, stepGoal) => {
  const { meals, activity, sleep } = summary;
  const water = waterIn(format.waterUnit, summary.water);
  const [waterAmount, waterLabel] = format.waterParts(water.ml);
  const unfinished = mealDrafts.filter((draft) => draft.date === day.date && !draft.editsRecipeId).length;
  const goal = formatNumber(stepGoal);
  const faces = {
    meals: mealsFace(meals, unfinished, format),
    water: {
      value: water.ml != null && waterAmount,
      unit: waterLabel,
    },
    activity: {
      value: activity.minutes != null && formatNumber(activity.minutes),
      unit: 'min',
      detail: activityNames(day.activities),
    },
    sleep: sleepFace(sleep, day.sleep, hour && nextNight),
    mood: ratingFace('mood', day.moods, hour),
    energy: ratingFace('energy', day.moods, hour),
    steps: {
      value: summary.steps != null && formatNumber(summary.steps),
      detail:
        summary.steps != null &&
        stepGoal != null &&
        t({ message: `of ${goal}`, comment: 'Under a number of steps: of 8,000' }),
    },
  };
  const completed = Object.entries(faces).map(([category, face]) => {
    const said = [face.value && [face.value, face.unit].join(' ').trim(), face.detail, face.alsoSaid].filter(Boolean);
    const label = [categoryName(category), ...(said.length > 0 ? said : [t`nothing logged`])].join(', ');
    const { route } = LOG_TYPES[kindOfCategory(category)];
    const shown = face.value ? {} : { value: UNKNOWN, unit: null, empty: true };
    return [category, { ...face, ...shown, category, route, title: categoryName(category), label }];
  });
  return Object.fromEntries(completed);
};
