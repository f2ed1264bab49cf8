import { withKcalOut } from '../diary/activities.js';
import { changeSettings } from './settings.js';

/** Stores the weight, and works out the activities that were logged without one. No other entry is rewritten. */
export const setBodyWeight = async (session, weightKg) => {
  await changeSettings(session, { weightKg });
  if (weightKg == null) return;
  const waiting = await session.select('ActivityEntry', 'WHERE weightKg IS NULL AND kcalOut IS NULL');
  await session.put(
    'ActivityEntry',
    waiting.map((entry) => withKcalOut(entry, weightKg)),
  );
};
