import {
  UNKNOWN,
  countOf,
  formatDuration,
  formatGrams,
  formatKcal,
  formatNumber,
  formatWater,
  waterParts,
} from '../../model/basics/format.js';
import { MACROS, NUTRIENTS } from '../../model/basics/nutrients.js';
import { mapKeys } from '../../model/basics/objects.js';
import { SALT_REFERENCE_G } from '../../model/diary/insights.js';
import { formatSalt } from '../../model/nutrition/saltWords.js';

const items = (count) => `${countOf(count, 'item')} without a value`;
const entries = (what) => (count) => `${countOf(count, 'entry', 'entries')} without ${what}`;
const macro = (key) => ({ name: NUTRIENTS[key].name, format: formatGrams, lacks: items });

/**
 * How each measure reads in the person's units: `format` in full, `short` above a daily bar, and `lacks` for what a
 * total leaves out.
 */
export const measureWords = ({ waterUnit, saltUnit }) => {
  const salt = (saltG, saltEstimated) => formatSalt({ saltG, saltEstimated }, saltUnit);
  return {
    kcalIn: {
      name: 'Calories in',
      caption: 'In, from meals',
      format: formatKcal,
      lacks: (count) => countOf(count, 'Partial meal'),
    },
    kcalOut: { name: 'Calories out', caption: 'Out, in activity', format: formatKcal, lacks: entries('kcal') },
    ...mapKeys(MACROS, macro),
    salt: {
      name: saltUnit === 'sodium' ? 'Sodium' : 'Salt',
      format: salt,
      short: (saltG, estimated) => salt(saltG, estimated).replace(/ |m?g/g, ''),
      lacks: items,
      reference: salt(SALT_REFERENCE_G, false),
    },
    fruitVeg: {
      name: 'Fruit and vegetables',
      format: (portions) =>
        `${formatNumber(portions, 1)} ${formatNumber(portions, 1) === '1' ? 'portion' : 'portions'}`,
      short: (portions) => formatNumber(portions, 1),
      lacks: items,
    },
    activity: { name: 'Activity', format: (minutes) => `${formatNumber(minutes)} min`, lacks: entries('minutes') },
    water: { name: 'Water', format: (ml) => formatWater(ml, waterUnit), short: (ml) => waterParts(ml, waterUnit)[0] },
    sleep: {
      name: 'Sleep',
      format: formatDuration,
      short: (minutes) => `${formatNumber(minutes / 60, 1)} h`,
      lacks: entries('a duration'),
    },
    sleepQuality: {
      name: 'Sleep quality',
      format: (quality) => `${formatNumber(quality, 1)} of 5`,
      short: (quality) => formatNumber(quality, 1),
    },
    steps: { name: 'Steps', format: (steps) => countOf(Math.round(steps), 'step') },
  };
};

/** A measure in full, or a dash when it is unknown. */
export const valueText = ({ format }, { value, estimated }) => (value == null ? UNKNOWN : format(value, estimated));

/** What a total leaves out, or null when it is whole. */
export const lacksText = ({ lacks }, { missing }) => (missing > 0 ? lacks(missing) : null);

/** What a screen reader hears, which would skip a dash and stumble on a dot or "≈". */
export const spoken = (name, value, detail) =>
  `${name}: ${[value, detail].filter(Boolean).join(', ')}`
    .replaceAll(UNKNOWN, 'not recorded')
    .replace(/ · |\n/g, ', ')
    .replaceAll('≈', 'about');
