import { plural, t } from '@lingui/core/macro';
import { UNKNOWN, formatGrams, formatNumber } from '../../model/basics/format.js';
import { MACROS, MORE_NUTRIENTS } from '../../model/basics/nutrients.js';
import { mapKeys } from '../../model/basics/objects.js';
import { SALT_REFERENCE_G } from '../../model/diary/insights.js';
import { formatDuration, formatMinutes, hoursText, stepsText } from '../../viewmodel/language/phrases.js';
import { nutrientName } from '../../viewmodel/language/vocabulary.js';

const items = (count) => plural(count, { one: '# item without a value', other: '# items without a value' });

const portionsText = (exact) => {
  const portions = Number(exact.toFixed(1));
  const shown = formatNumber(portions, 1);
  return plural(portions, { one: `${shown} portion`, other: `${shown} portions` });
};

const outOfFive = (rating) => t`${rating} of 5`;

const nutrient = (key) => ({ name: nutrientName(key), format: formatGrams, lacks: items });

/**
 * How each measure reads in the person's units: `format` in full, `short` above a daily bar, and `lacks` for what a
 * total leaves out.
 */
export const measureWords = (format) => {
  const { energyUnit } = format;
  const salt = (saltG, saltEstimated) => format.salt({ saltG, saltEstimated });
  const energy = {
    format: (kcal, kcalEstimated) => format.energyOf({ kcal, kcalEstimated }),
    short: (kcal, kcalEstimated) => format.energyNumberOf({ kcal, kcalEstimated })?.replace('≈ ', '≈'),
  };
  return {
    kcalIn: {
      name: t`Calories in`,
      caption: t`In, from meals`,
      ...energy,
      lacks: (count) => plural(count, { one: '# Partial meal', other: '# Partial meals' }),
    },
    kcalOut: {
      name: t`Calories out`,
      caption: t`Out, in activity`,
      ...energy,
      lacks: (count) =>
        plural(count, { one: `# entry without ${energyUnit}`, other: `# entries without ${energyUnit}` }),
    },
    ...mapKeys([...MACROS, ...MORE_NUTRIENTS], nutrient),
    salt: {
      name: format.saltUnit === 'sodium' ? t`Sodium` : t`Salt`,
      format: salt,
      short: (saltG, estimated) => salt(saltG, estimated).replace(/ |m?g/g, ''),
      lacks: items,
      reference: salt(SALT_REFERENCE_G, false),
    },
    fruitVeg: {
      name: t`Fruit and vegetables`,
      format: portionsText,
      short: (portions) => formatNumber(portions, 1),
      lacks: items,
    },
    activity: {
      name: t`Activity`,
      format: formatMinutes,
      lacks: (count) => plural(count, { one: '# entry without minutes', other: '# entries without minutes' }),
    },
    water: { name: t`Water`, format: format.water, short: (ml) => format.waterParts(ml)[0] },
    sleep: {
      name: t`Sleep`,
      format: formatDuration,
      short: (minutes) => hoursText(formatNumber(minutes / 60, 1)),
      lacks: (count) => plural(count, { one: '# entry without a duration', other: '# entries without a duration' }),
    },
    sleepQuality: {
      name: t`Sleep quality`,
      format: (quality) => outOfFive(formatNumber(quality, 1)),
      short: (quality) => formatNumber(quality, 1),
    },
    steps: { name: t`Steps`, format: (steps) => stepsText(Math.round(steps)) },
  };
};

/** A measure in full, or a dash when it is unknown. */
export const valueText = ({ format }, { value, estimated }) => (value == null ? UNKNOWN : format(value, estimated));

export const averageText = (recordedDays) => t`daily average over ${recordedDays} of 7 days`;

/** What a total leaves out, or null when it is whole. */
export const lacksText = ({ lacks }, { missing }) => (missing > 0 ? lacks(missing) : null);

/** What a screen reader hears, which would skip a dash and stumble on a dot or "≈". */
export const spoken = (name, value, detail) =>
  `${name}: ${[value, detail].filter(Boolean).join(', ')}`
    .replaceAll(UNKNOWN, t`not recorded`)
    .replace(/ · |\n/g, ', ')
    .replaceAll('≈', t({ message: 'about', context: 'spoken for ≈' }));
