import { newId } from '../model/device/ids.js';
import { stampForNewEntry } from '../model/diary/dates.js';
import { formatWater } from '../model/diary/format.js';
import { perform } from './diary.js';
import { useSettings } from './settings.js';

export const addWater = (date, ml) => {
  const now = new Date();
  const entry = { id: newId(), date, time: stampForNewEntry(date, now), ml, createdAt: now.toISOString() };
  return perform((session) => session.put('WaterEntry', [entry]), {
    done: `${formatWater(ml, useSettings.getState().waterUnit)} of water added`,
  });
};
