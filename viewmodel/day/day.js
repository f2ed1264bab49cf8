import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { tapHaptic } from '../../model/device/haptics.js';
import { shiftDate } from '../../model/basics/dates.js';
import { summariseDay } from '../../model/diary/daySummary.js';
import { timelineOf } from '../../model/diary/days.js';
import { draftKey } from '../../model/meals/draft.js';
import { loadDayAndDrafts, setDayStatus } from '../../model/storage/days.js';
import { keyOfDraft } from '../../model/storage/formDrafts.js';
import { perform } from '../common/diary.js';
import { showFailure } from '../common/notice.js';
import { diaryQuery, readAhead } from '../common/queries.js';
import { useHourOn, useToday } from '../common/today.js';
import { useReadAhead, useStored } from '../common/useStored.js';
import { discardDraft } from '../drafts/lifecycle.js';
import { formPlace, mealPlace } from '../drafts/places.js';
import { addWater } from '../loggers/water.js';
import { currentSettings } from '../settings/settings.js';

/** `{ day, summary, timeline, nextNight, mealDrafts, formDrafts }`; the drafts are those of every date. */
export const dayQuery = (date) =>
  diaryQuery(['day', date], async (session) => {
    const { day, ...more } = await loadDayAndDrafts(session, date);
    return { day, summary: summariseDay(day), timeline: timelineOf(day), ...more };
  });

/**
 * The day before stays, under its own `date`, until the `wanted` one is read. `hour` is the clock's while the day is
 * today, and otherwise null.
 */
export const useDayView = (wanted) => {
  useReadAhead([-1, 1].map((days) => dayQuery(shiftDate(wanted, days))));
  const stored = useStored(dayQuery(wanted));
  const hour = useHourOn(stored?.day.date);
  return useMemo(() => stored && { ...stored, date: stored.day.date, hour }, [stored, hour]);
};

/** Awaited between a save and leaving its logger, so that the day appears with the entry already in it. */
export const readDayAhead = (date) => readAhead(dayQuery(date));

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
  if (!(await addWater(date, currentSettings().glassMl))) return;
  await tapHaptic().catch((error) => showFailure(t`The water was added, but the phone could not vibrate.`, error));
};

export const discardFormDraft = (row) => discardDraft(formPlace(row.form, keyOfDraft(row)));

export const discardMealDraft = (row) => discardDraft(mealPlace(draftKey(row)));
