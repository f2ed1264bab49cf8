import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { regionWeekStart } from '../../model/device/weekStart';
import { DEFAULT_SETTINGS } from '../../model/basics/schemas/app.js';
import { changeSettings, loadSettings } from '../../model/storage/settings.js';
import { onDiaryChange, perform, readDiary } from '../common/diary.js';
import { showFailure } from '../common/notice.js';

/** The Settings row. */
export const useSettings = create(() => DEFAULT_SETTINGS);

/** The settings that figures are shown by. Other changes, such as Month's lens, redraw nothing. */
export const useFigureSettings = () =>
  useSettings(
    useShallow(({ waterUnit, saltUnit, stepGoal, weightKg }) => ({ waterUnit, saltUnit, stepGoal, weightKg })),
  );

export const useWeekStart = () => useSettings((settings) => settings.weekStart) ?? regionWeekStart();

export const saveSettings = (changed) => perform((session) => changeSettings(session, changed));

const reload = () =>
  readDiary(loadSettings).then(useSettings.setState, (error) =>
    showFailure('The settings could not be read.', error, reload),
  );

onDiaryChange((tables) => tables.has('Settings') && reload());
