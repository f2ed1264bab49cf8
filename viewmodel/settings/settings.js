import { DEFAULT_SETTINGS } from '../../model/basics/schemas/app.js';
import { regionWeekStart } from '../../model/device/weekStart';
import { changeSettings, loadSettings } from '../../model/storage/settings.js';
import { perform, readDiary } from '../common/diary.js';
import { standingQuery } from '../common/queries.js';

const SETTINGS = standingQuery('settings', () => readDiary(loadSettings), {
  tables: ['Settings'],
  untilRead: DEFAULT_SETTINGS,
});

/** The Settings row, or what `select` picks from it. */
export const useSettings = SETTINGS.useResult;

export const currentSettings = SETTINGS.current;

export const useStepGoal = () => useSettings((settings) => settings.stepGoal);

export const useWeekStart = () => useSettings((settings) => settings.weekStart) ?? regionWeekStart();

export const saveSettings = (changed) => perform((session) => changeSettings(session, changed));

/** Shows the change at once, and then remembers it. */
export const showAndSaveSettings = (changed) => {
  SETTINGS.showAtOnce((settings) => ({ ...settings, ...changed }));
  return saveSettings(changed);
};
