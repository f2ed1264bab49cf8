import { UNKNOWN, countOf, formatDuration, formatGrams, formatNumber } from '../../model/basics/format.js';
import { MACROS, MORE_NUTRIENTS, NUTRIENTS } from '../../model/basics/nutrients.js';
import { mapKeys } from '../../model/basics/objects.js';
import { SALT_REFERENCE_G } from '../../model/diary/insights.js';

const items = (count) => `${countOf(count, 'item')} without a value`;
const entries = (what) => (count) => `${countOf(count, 'entry', 'entries')} without ${what}`;
const nutrient = (key) => ({ name: NUTRIENTS[key].name, format: formatGrams, lacks: items });

/**
 * How each measure reads in the person's units: `format` in full, `short` above a daily bar, and `lacks` for what a
 * total leaves out.
 */
export const measureWords = (format) => {
  const salt = (saltG, saltEstimated) => format.salt({ saltG, saltEstimated });
  const energy = { format: (kcal) => format.energy(kcal), short: format.energyNumber };
  return {
    kcalIn: {
      name: 'Calories in',
      caption: 'In, from meals',
      ...energy,
      lacks: (count) => countOf(count, 'Partial meal'),
    },
    kcalOut: { name: 'Calories out', caption: 'Out, in activity', ...energy, lacks: entries(format.energyUnit) },
    ...mapKeys([...MACROS, ...MORE_NUTRIENTS], nutrient),
    salt: {
      name: format.saltUnit === 'sodium' ? 'Sodium' : 'Salt',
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
    water: { name: 'Water', format: format.water, short: (ml) => format.waterParts(ml)[0] },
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
