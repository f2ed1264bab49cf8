import { kjOf } from '../../model/basics/energy.js';
import { formatNumber, formatWater, waterParts } from '../../model/basics/format.js';
import { sodiumMg } from '../../model/nutrition/salt.js';

const marked = (text, estimated) => (text && estimated ? `≈ ${text}` : text);

const formatSalt = (saltG, saltUnit) =>
  (saltUnit === 'sodium' ? [formatNumber(sodiumMg(saltG)), 'mg'] : [formatNumber(saltG, saltG < 10 ? 2 : 1), 'g']).join(
    ' ',
  );

export const formatIn = ({ energyUnit: choice, waterUnit, saltUnit }) => {
  const showsEnergy = choice !== 'hidden';
  const energyUnit = showsEnergy ? choice : 'kcal';
  const energyNumber = (kcal) => (showsEnergy ? formatNumber(choice === 'kJ' ? kjOf(kcal) : kcal) : null);
  const energy = (kcal, after) =>
    showsEnergy ? [energyNumber(kcal), energyUnit, after].filter(Boolean).join(' ') : null;
  return {
    showsEnergy,
    /** The unit of fields, which take kcal while energy is hidden. */
    energyUnit,
    waterUnit,
    saltUnit,
    /** "1,288 kcal", with any words that come `after` it. Null while energy is hidden. */
    energy,
    energyNumber,
    /** The same for an item's or a total's figures, marked when the energy is an estimate. */
    energyOf: ({ kcal, kcalEstimated }) => marked(energy(kcal), kcalEstimated),
    energyNumberOf: ({ kcal, kcalEstimated }) => marked(energyNumber(kcal), kcalEstimated),
    water: (ml) => formatWater(ml, waterUnit),
    waterParts: (ml) => waterParts(ml, waterUnit),
    salt: ({ saltG, saltEstimated }) => marked(formatSalt(saltG, saltUnit), saltEstimated),
  };
};
