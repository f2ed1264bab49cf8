import { useCallback } from 'react';
import { tapHaptic } from '../model/device/haptics.js';
import { shiftDate } from '../model/diary/dates.js';
import { summariseDay } from '../model/diary/daySummary.js';
import { timelineOf } from '../model/diary/days.js';
import { loadDay, setDayStatus } from '../model/storage/days.js';
import { loadMealDrafts } from '../model/storage/meals.js';
import { perform } from './diary.js';
import { showFailure } from './notice.js';
import { useSettings } from './settings.js';
import { useToday } from './today.js';
import { useStored } from './useStored.js';
import { addWater } from './water.js';

/** `{ day, summary, timeline, mealDrafts, formDrafts }`; the drafts are those of every date. */
export const useDayView = (date) =>
  useStored(
    useCallback(
      async (session) => {
        const day = await loadDay(session, date);
        return {
          day,
          summary: summariseDay(day),
          timeline: timelineOf(day),
          mealDrafts: await loadMealDrafts(session),
          formDrafts: await session.select('FormDraft', 'ORDER BY updatedAt DESC'),
        };
      },
      [date],
    ),
  );

/** A handler that steps `date` by calendar days, and never past today. */
export const useDayStep = (date, show) => {
  const today = useToday();
  return (days) => {
    const next = shiftDate(date, days);
    if (days < 0 || next <= today) show(next);
  };
};

export const markDay = (date, status) => perform((session) => setDayStatus(session, date, status));

export const addGlass = async (date) => {
  if (!(await addWater(date, useSettings.getState().glassMl))) return;
  await tapHaptic().catch((error) => showFailure('The water was added, but the phone could not vibrate.', error));
};

export const discardFormDraft = (id) =>
  perform((session) => session.remove('FormDraft', [id]), { done: 'Unfinished entry discarded' });
