import { t } from '@lingui/core/macro';
import { newId } from '../../model/device/ids.js';
import { stampForNewEntry } from '../../model/basics/dates.js';
import { hasPresetClock, timeOf } from '../../model/diary/forms/when.js';
import { perform } from '../common/diary.js';
import { currentFormat } from '../common/format.js';

/** Without a `time`, today's water gets the present one. */
export const addWater = (date, ml, time = stampForNewEntry(date, new Date())) => {
  const entry = { id: newId(), date, time, ml, createdAt: new Date().toISOString() };
  const amount = currentFormat().water(ml);
  return perform((session) => session.put('WaterEntry', [entry]), { done: t`${amount} of water added` });
};

/** Adds to the logger's date, and at its time if one was picked. */
export const addWaterAt = (when, ml) => addWater(when.date, ml, hasPresetClock(when) ? undefined : timeOf(when));
