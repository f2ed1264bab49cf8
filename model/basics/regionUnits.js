const AMERICAN = { weightUnit: 'lb', waterUnit: 'oz', glassMl: 237 };
const KILOJOULES = { energyUnit: 'kJ' };

const UNITS = { US: AMERICAN, AU: KILOJOULES, NZ: KILOJOULES };

/** The settings that a new diary starts with in a country, or null where the defaults serve. */
export const regionUnits = (region) => UNITS[region] ?? null;
