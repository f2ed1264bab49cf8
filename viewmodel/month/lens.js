import { lensesFor } from '../../model/diary/month/lenses.js';
import { useFormat } from '../common/format.js';
import { showAndSaveSettings, useSettings } from '../settings/settings.js';

export const useLenses = () => lensesFor(useFormat());

/** The lens of Month and Year. Logged stands in for Calories while energy is hidden. */
export const useLens = () => {
  const chosen = useSettings((settings) => settings.monthLens);
  return useLenses().includes(chosen) ? chosen : 'logged';
};

export const chooseLens = (monthLens) => showAndSaveSettings({ monthLens });
