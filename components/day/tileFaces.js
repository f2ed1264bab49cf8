import {
  UNKNOWN,
  countOf,
  details,
  formatDuration,
  formatNumber,
  listOf,
  waterParts,
} from '../../model/basics/format.js';
import { ratingWord } from '../../model/basics/vocabulary.js';
import { CATEGORIES, LOG_TYPES, kindOfCategory } from '../../model/diary/logTypes.js';

export const EMPTY_DAY = 'Nothing logged yet—tap a tile.';

const ratingFace = (track, ratings) => ({
  value: ratings && ratingWord(track, ratings.latest),
  rating: ratings?.latest,
});

const activityNames = (activities) => {
  const types = [...new Set(activities.map((activity) => activity.type).filter(Boolean))];
  return types.length > 2 ? countOf(activities.length, 'activity', 'activities') : listOf(types);
};

/** What each tile says about a day, on Home and in Day view. */
export const tileFaces = ({ day, summary, mealDrafts }, { waterUnit, stepGoal }) => {
  const { meals, water, activity, sleep } = summary;
  const [waterAmount, waterLabel] = waterParts(water.ml, waterUnit);
  const unfinished = mealDrafts.filter((draft) => !draft.editsRecipeId).length;
  const faces = {
    meals: {
      value: meals.total.kcal != null && formatNumber(meals.total.kcal),
      unit: 'kcal',
      detail: details(
        meals.count > 0 && countOf(meals.count, 'meal'),
        meals.partialCount > 0 && `${meals.partialCount} partial`,
        unfinished > 0 && `${unfinished} unfinished`,
      ),
    },
    water: {
      value: water.ml != null && waterAmount,
      unit: waterLabel,
      tip: 'Hold: +1 glass',
    },
    activity: {
      value: activity.minutes != null && formatNumber(activity.minutes),
      unit: 'min',
      detail: activityNames(day.activities) || (activity.count > 0 && countOf(activity.count, 'entry', 'entries')),
    },
    sleep: {
      value: sleep.minutes != null && formatDuration(sleep.minutes),
      detail:
        sleep.quality != null
          ? `Quality ${formatNumber(sleep.quality, 1)}`
          : sleep.count > 0 && sleep.minutes == null && 'Partial',
    },
    mood: ratingFace('mood', summary.mood),
    energy: ratingFace('energy', summary.energy),
    steps: {
      value: summary.steps != null && formatNumber(summary.steps),
      detail: summary.steps != null && stepGoal != null && `of ${formatNumber(stepGoal)}`,
    },
  };
  const completed = Object.entries(faces).map(([category, face]) => {
    const said = [face.value && [face.value, face.unit].join(' ').trim(), face.detail].filter(Boolean);
    const label = [CATEGORIES[category], ...(said.length > 0 ? said : ['nothing logged'])].join(', ');
    const { route } = LOG_TYPES[kindOfCategory(category)];
    const shown = face.value ? {} : { value: UNKNOWN, unit: null, empty: true };
    return [category, { ...face, ...shown, category, route, title: CATEGORIES[category], label }];
  });
  return Object.fromEntries(completed);
};
