import { currentSettings, useSettings } from '../settings/settings.js';
import { formatIn } from './unitFormat.js';

const unitsOf = ({ energyUnit, waterUnit, saltUnit }) => ({ energyUnit, waterUnit, saltUnit });

/** Figures as text, in the person's units. */
export const useFormat = () => formatIn(useSettings(unitsOf));

/** The same, for an action. */
export const currentFormat = () => formatIn(currentSettings());
