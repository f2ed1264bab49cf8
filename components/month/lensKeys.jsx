import { UNKNOWN } from '../../model/basics/format.js';
import { SLEEP_SHADE_HOURS } from '../../model/diary/lenses.js';
import { ratingWord } from '../../model/basics/vocabulary.js';
import { CATEGORIES } from '../../model/diary/logTypes.js';
import { GRADE_LABELS, gradeLabel } from '../../model/nutrition/mealGrade.js';
import GradeBadge from '../common/GradeBadge.jsx';
import Dots from './Dots.jsx';
import ShadeTile from './ShadeTile.jsx';

const SHADES = [1, 2, 3, 4, 5];
// Gives a tile without words the height of one with them.
const NO_BREAK_SPACE = '\u00A0';

const unknown = (title) => ({ title, mark: <ShadeTile text={UNKNOWN} /> });

const ratingKey = (track) => ({
  items: [
    ...SHADES.map((rating) => ({
      title: ratingWord(track, rating),
      mark: <ShadeTile category={track} shade={rating} />,
    })),
    ...(track === 'mood' ? [unknown('No rating')] : []),
  ],
  note: 'Two halves are a day’s lowest and highest.',
  none: `No ${track} logged in this month.`,
});

const sleepHours = (shade) => {
  const [from, to] = [SLEEP_SHADE_HOURS[shade - 2], SLEEP_SHADE_HOURS[shade - 1]];
  return from && to ? `${from}–${to} h` : from ? `${from} h +` : `< ${to} h`;
};

/** Each lens's key: `items` of a mark and its title, a `note`, and what to say when the month has `none` of it. */
export const LENS_KEYS = {
  logged: {
    items: Object.entries(CATEGORIES).map(([category, title]) => ({
      title,
      mark: <Dots logged={{ [category]: true }} />,
    })),
    note: 'Hold a date for its summary and status.',
    none: 'Nothing logged in this month.',
  },
  mood: ratingKey('mood'),
  energy: ratingKey('energy'),
  sleep: {
    items: [
      ...SHADES.map((shade) => ({
        title: sleepHours(shade),
        mark: <ShadeTile category="sleep" shade={shade} text={NO_BREAK_SPACE} />,
      })),
      unknown('No time'),
    ],
    note: 'Sleep and naps, on the day of waking.',
    none: 'No sleep logged in this month.',
  },
  grades: {
    items: [...Object.keys(GRADE_LABELS), null].map((grade) => ({
      // Even columns are too narrow for “Unhealthy” on a small phone.
      title: gradeLabel(grade).replace(' ', '\n'),
      asWideAsWords: true,
      mark: <GradeBadge grade={grade} />,
    })),
    note: 'Each bar is a day’s foods, from A to E.',
    none: 'No foods to grade in this month.',
  },
};
