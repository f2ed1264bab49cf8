import { kcalOut } from '../diary/activities.js';
import { among } from './rowSql.js';
import { changeSettings } from './settings.js';

const WITH_WEIGHT = 'WHERE round(weightKg, 3) = round(?, 3)';

const redo = (session, entries, weightKg) =>
  session.put(
    'ActivityEntry',
    entries.map((entry) => ({ ...entry, weightKg, kcalOut: kcalOut(entry, weightKg) })),
  );

/**
 * Stores the weight, and works out the activities that were logged without one, and those of `alsoIds`.
 * No other entry is rewritten. Resolves to the ids of those that were.
 */
export const setBodyWeight = async (session, weightKg, alsoIds = []) => {
  await changeSettings(session, { weightKg });
  if (weightKg == null) return [];
  const [amongIds, parameters] = among('id', alsoIds);
  const entries = await session.select(
    'ActivityEntry',
    `${amongIds} OR (weightKg IS NULL AND kcalOut IS NULL)`,
    parameters,
  );
  await redo(session, entries, weightKg);
  return entries.map((entry) => entry.id);
};

/** `{ weightKg, count, first, last }` for each weight that activities were worked out with, the latest first. */
export const loadWeightsUsed = (session) =>
  session.query(`SELECT round(weightKg, 3) AS weightKg, count(*) AS count, min(date) AS first, max(date) AS last
    FROM ActivityEntry WHERE weightKg IS NOT NULL GROUP BY 1 ORDER BY last DESC, first DESC`);

/** Redoes the activities that used the wrong weight, and the setting if that still holds it. */
export const correctBodyWeight = async (session, wrongKg, rightKg) => {
  await redo(session, await session.select('ActivityEntry', WITH_WEIGHT, [wrongKg]), rightKg);
  const [stillWrong] = await session.select('Settings', WITH_WEIGHT, [wrongKg]);
  if (stillWrong) await changeSettings(session, { weightKg: rightKg });
};
