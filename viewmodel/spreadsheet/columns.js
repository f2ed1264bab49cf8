import { t } from '@lingui/core/macro';
import { kjOf } from '../../model/basics/energy.js';
import { MACROS, MORE_NUTRIENTS } from '../../model/basics/nutrients.js';
import { inOunces } from '../../model/diary/waterAmount.js';
import { sodiumMg } from '../../model/nutrition/salt.js';
import { categoryName, nutrientName } from '../language/vocabulary.js';

// The columns that both layouts have. Each is one of `csvLines`, with a `name` and perhaps a `unit`.

const RATING = { unit: '1–5', decimals: 1 };

export const columnTitle = ({ name, unit }) => (unit ? `${name} (${unit})` : name);

export const namesOf = (columns) => columns.map((column) => column.name).join(', ');

const energyColumns = (key, name, unit) =>
  unit === 'hidden' ? [] : [{ key, name, unit, ...(unit === 'kJ' && { convert: kjOf }) }];

export const nutrientColumns = ({ energyUnit, saltUnit }) => [
  ...energyColumns('kcal', t`Calories in`, energyUnit),
  ...[...MACROS, ...MORE_NUTRIENTS].map((key) => ({ key, name: nutrientName(key), unit: 'g', decimals: 1 })),
  saltUnit === 'sodium'
    ? { key: 'saltG', name: t`Sodium`, unit: 'mg', convert: sodiumMg }
    : { key: 'saltG', name: t`Salt`, unit: 'g', decimals: 2 },
];

export const habitColumns = ({ energyUnit, waterUnit }) => [
  {
    key: 'water',
    name: categoryName('water'),
    ...(waterUnit === 'oz' ? { unit: 'fl oz', decimals: 1, convert: inOunces } : { unit: 'ml' }),
  },
  { key: 'activity', name: categoryName('activity'), unit: 'min' },
  ...energyColumns('kcalOut', t`Calories out`, energyUnit),
  { key: 'sleep', name: categoryName('sleep'), unit: 'min' },
  { key: 'sleepQuality', name: t`Sleep quality`, ...RATING },
  { key: 'mood', name: categoryName('mood'), ...RATING },
  { key: 'energy', name: categoryName('energy'), ...RATING },
  { key: 'steps', name: categoryName('steps') },
];

export const estimatedColumn = () => ({ key: 'estimated', name: t`Estimated figures` });

export const noteColumns = () => [
  { key: 'tags', name: t`Tags`, typed: true },
  { key: 'note', name: t`Notes`, typed: true },
];
