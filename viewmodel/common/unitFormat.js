import { kjOf } from '../../model/basics/energy.js';
import { formatNumber, formatWater, waterParts } from '../../model/basics/format.js';
import { formatSalt } from '../../model/nutrition/saltWords.js';

export const formatIn = ({ energyUnit: choice, waterUnit, saltUnit }) => {
  const showsEnergy = choice !== 'hidden';
  const energyUnit = showsEnergy ? choice : 'kcal';
  const energyNumber = (kcal) => formatNumber(choice === 'kJ' ? kjOf(kcal) : kcal);
  return {
    showsEnergy,
    /** The unit of fields, which take kcal while energy is hidden. */
    energyUnit,
    waterUnit,
    saltUnit,
    /** "1,288 kcal", with any words that come `after` it. Null while energy is hidden. */
    energy: (kcal, after) => (showsEnergy ? [energyNumber(kcal), energyUnit, after].filter(Boolean).join(' ') : null),
    energyNumber: (kcal) => (showsEnergy ? energyNumber(kcal) : null),
    water: (ml) => formatWater(ml, waterUnit),
    waterParts: (ml) => waterParts(ml, waterUnit),
    salt: (figures) => formatSalt(figures, saltUnit),
  };
};
