import { t } from '@lingui/core/macro';
import { newId } from '../../model/device/ids.js';
import { activityForm } from '../../model/diary/forms/activity.js';
import { moodForm, moodSubject } from '../../model/diary/forms/mood.js';
import { sleepForm } from '../../model/diary/forms/sleep.js';
import { stepsForm } from '../../model/diary/forms/steps.js';
import { waterForm } from '../../model/diary/forms/water.js';
import { LOG_TYPES } from '../../model/diary/logTypes.js';
import { loadRegulars, saveActivity } from '../../model/storage/activities.js';
import { loadLastMinutes } from '../../model/storage/durations.js';
import { changeSettings } from '../../model/storage/settings.js';
import { saveSteps } from '../../model/storage/steps.js';
import { saveMoodEntry } from '../../model/storage/tags.js';
import { dayQuery } from '../day/day.js';
import { perform } from '../common/diary.js';
import { diaryQuery } from '../common/queries.js';
import { useStored } from '../common/useStored.js';
import { roomForSleep } from './roomForSleep.js';

// A logger is a log type with its form, the `subject` that it saves, and `store(session, row, values, opened)`.
// `savedOf(entry)` is the part of an entry that its form can overwrite. `makeRoom(row, opened)` resolves to the ids of
// the entries that the row replaces, or to null when it is not to be saved. `addsAtOnce` is for buttons that save
// without the form, and `clears` tells when saving removes the entry.

const logger = (kind, form, own) => ({
  ...LOG_TYPES[kind],
  kind,
  form,
  subject: () => kind,
  store: (session, row) => session.put(LOG_TYPES[kind].table, [row]),
  savedOf: (entry) => entry,
  makeRoom: () => [],
  ...own,
});

export const WATER = logger('water', waterForm, { addsAtOnce: true });

export const ACTIVITY = logger('activity', activityForm, {
  savedOf: ({ kcalOut, weightKg, ...entry }) => entry,
  store: (session, row, { regular }) => saveActivity(session, row, { newRegularId: regular ? newId() : null }),
});

export const SLEEP = logger('sleep', sleepForm, { makeRoom: roomForSleep });

export const STEPS = logger('steps', stepsForm, {
  clears: (row, { entry }) => entry != null && row.steps == null,
  subject: ({ steps, goalTyped }) => (goalTyped && steps.trim() === '' ? 'goal' : 'steps'),
  store: async (session, row, { goal, goalTyped }) => {
    await saveSteps(session, row);
    if (goalTyped) await changeSettings(session, { stepGoal: goal });
  },
});

export const MOOD = logger('mood', moodForm, {
  store: saveMoodEntry,
  subject: moodSubject,
});

/** What is already saved on the date that a logger logs to. */
export const useLoggedDay = (date) => {
  const day = useStored(dayQuery(date))?.day;
  return day?.date === date ? day : undefined;
};

export const lastMinutesQuery = ({ table }) =>
  diaryQuery(['lastMinutes', table], (session) => loadLastMinutes(session, table), { savedOnly: true });

export const useLastMinutes = (logger) => useStored(lastMinutesQuery(logger));

export const REGULARS = diaryQuery(['regulars'], loadRegulars, { savedOnly: true });

export const useRegulars = () => useStored(REGULARS) ?? [];

export const removeRegular = (id) =>
  perform((session) => session.remove('SavedActivity', [id]), { done: t`Regular activity removed` });
