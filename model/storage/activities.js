import { sameActivity, sameType, withKcalOut } from '../diary/activities.js';
import { loadSettings } from './settings.js';

/** The most used come first. */
export const loadRegulars = (session) => session.select('SavedActivity', 'ORDER BY useCount DESC, type, minutes');

/** The regular with the entry's details, a new one if `newRegularId` asks for it, or the one that it started from. */
const regularFor = (entry, regulars, newRegularId) =>
  regulars.find((regular) => sameActivity(regular, entry)) ??
  (newRegularId
    ? { id: newRegularId, type: entry.type, intensity: entry.intensity, minutes: entry.minutes, useCount: 0 }
    : regulars.find((regular) => regular.id === entry.savedActivityId && sameType(regular, entry)));

/** Stores the entry with its calories out, and counts it once for its regular. */
export const saveActivity = async (session, entry, { newRegularId = null } = {}) => {
  const previous = await session.get('ActivityEntry', entry.id);
  const regular = regularFor(entry, await loadRegulars(session), newRegularId);
  if (regular && regular.id !== previous?.savedActivityId) {
    await session.put('SavedActivity', [{ ...regular, useCount: regular.useCount + 1 }]);
  }
  const { weightKg } = await loadSettings(session);
  const worked = withKcalOut(entry, weightKg, previous);
  await session.put('ActivityEntry', [{ ...worked, savedActivityId: regular?.id ?? null }]);
};
