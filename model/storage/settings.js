import { regionUnits } from '../basics/regionUnits.js';
import { DEFAULT_SETTINGS } from '../basics/schemas/app.js';

export const loadSettings = async (session) => (await session.get('Settings', 1)) ?? DEFAULT_SETTINGS;

export const changeSettings = async (session, changed) =>
  session.put('Settings', [{ ...(await loadSettings(session)), ...changed }]);

/** Gives a diary that has just been made or emptied the units of its region. */
export const startInRegion = async (session, region) => {
  const units = regionUnits(region);
  if (units) await changeSettings(session, units);
};
