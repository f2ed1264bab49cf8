import { clockOf } from '../../model/basics/dates.js';
import { UNKNOWN, countOf, details, formatDuration, formatNumber, listOf } from '../../model/basics/format.js';
import { ratingWord } from '../../model/basics/vocabulary.js';
import { latestRating } from '../../model/diary/daySummary.js';
import { CATEGORIES, LOG_TYPES, kindOfCategory } from '../../model/diary/logTypes.js';
import { isOpenNight } from '../../model/diary/sleepClashes.js';
import { waterIn } from '../../model/diary/waterAmount.js';
import { describeGradeMix } from '../../model/nutrition/gradeWords.js';

export const EMPTY_DAY = 'Nothing logged yet—tap a tile.';

const ratingFace = (track, entries, hour) => {
  const rating = latestRating(entries, track, hour);
  return { value: rating && ratingWord(track, rating), rating };
};

/** A bedtime that waits for its wake time is what the tile opens. */
const sleepFace = (sleep, entries, tonight) => {
  const value = sleep.minutes != null && formatDuration(sleep.minutes);
  const waiting = entries.find(isOpenNight);
  if (tonight) return { value, detail: `Bed at ${clockOf(tonight.bedtime)}`, params: { entryId: tonight.id } };
  if (waiting) return { value, detail: 'Add wake time', params: { entryId: waiting.id } };
  const partial = sleep.count > 0 && sleep.minutes == null;
  return { value, detail: sleep.quality != null ? `Quality ${formatNumber(sleep.quality, 1)}` : partial && 'Partial' };
};

/** While energy is hidden, the number of meals and their grades stand in for it. */
const mealsFace = ({ count, partialCount, total, gradeMix }, unfinished, format) => {
  const mix = Object.values(gradeMix).some(Boolean) ? gradeMix : null;
  const notes = [partialCount > 0 && `${partialCount} partial`, unfinished > 0 && `${unfinished} unfinished`];
  if (format.showsEnergy) {
    const value = total.kcal != null && format.energyNumber(total.kcal);
    return { value, unit: format.energyUnit, mix, detail: details(count > 0 && countOf(count, 'meal'), ...notes) };
  }
  const unit = count === 1 ? 'meal' : 'meals';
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
  return types.length > 2 ? countOf(activities.length, 'activity', 'activities') : listOf(types);
};

/** What each tile says about a day, on Home and in Day view. */
export const tileFaces = ({ day, summary, mealDrafts = [], nextNight, hour }, format, stepGoal) => {
  const { meals, activity, sleep } = summary;
  const water = waterIn(format.waterUnit, summary.water);
  const [waterAmount, waterLabel] = format.waterParts(water.ml);
  const unfinished = mealDrafts.filter((draft) => draft.date === day.date && !draft.editsRecipeId).length;
  const faces = {
    meals: mealsFace(meals, unfinished, format),
    water: {
      value: water.ml != null && waterAmount,
      unit: waterLabel,
    },
    activity: {
      value: activity.minutes != null && formatNumber(activity.minutes),
      unit: 'min',
      detail: activityNames(day.activities) || (activity.count > 0 && countOf(activity.count, 'entry', 'entries')),
    },
    sleep: sleepFace(sleep, day.sleep, hour && nextNight),
    mood: ratingFace('mood', day.moods, hour),
    energy: ratingFace('energy', day.moods, hour),
    steps: {
      value: summary.steps != null && formatNumber(summary.steps),
      detail: summary.steps != null && stepGoal != null && `of ${formatNumber(stepGoal)}`,
    },
  };
  const completed = Object.entries(faces).map(([category, face]) => {
    const said = [face.value && [face.value, face.unit].join(' ').trim(), face.detail, face.alsoSaid].filter(Boolean);
    const label = [CATEGORIES[category], ...(said.length > 0 ? said : ['nothing logged'])].join(', ');
    const { route } = LOG_TYPES[kindOfCategory(category)];
    const shown = face.value ? {} : { value: UNKNOWN, unit: null, empty: true };
    return [category, { ...face, ...shown, category, route, title: CATEGORIES[category], label }];
  });
  return Object.fromEntries(completed);
};
