import { ACTIVITY_TYPES, withKcalOut } from '../../model/diary/activities.js';
import { noonOf, shiftDate, stampAt } from '../../model/basics/dates.js';
import { INTENSITY_CODES } from '../../model/basics/vocabulary.js';
import { chanceFrom } from './chance.js';
import { NOTES, TAG_IDS } from './menu.js';

const MOOD_HOURS = { morning: [7, 11], afternoon: [12, 17], evening: [18, 21], night: [22, 23] };
const MS_PER_MINUTE = 60000;

const entryAt = (date, clock, chance) => {
  const time = stampAt(date, clock);
  return { id: chance.newId(), date, time, createdAt: new Date(time).toISOString() };
};

const water = (date, chance) =>
  Array.from({ length: chance.between(1, 7) }, (_, glass) => ({
    ...entryAt(date, chance.clock(8 + 2 * glass, 9 + 2 * glass), chance),
    ml: chance.favour([250, 250, 500, 330]),
  }));

const activity = (date, chance, { regulars, weightKg }) => {
  const {
    id: savedActivityId,
    type,
    intensity,
    minutes,
  } = chance.happens(0.6)
    ? chance.pick(regulars)
    : {
        type: chance.happens(0.1) ? 'Moving house' : chance.favour(ACTIVITY_TYPES),
        intensity: chance.pick([...INTENSITY_CODES, null]),
        minutes: chance.happens(0.15) ? null : chance.between(3, 18) * 5,
      };
  const note = chance.happens(0.1) ? chance.pick(NOTES) : null;
  const entry = { ...entryAt(date, chance.clock(7, 20), chance), savedActivityId, type, intensity, minutes, note };
  return withKcalOut(entry, weightKg);
};

const sleep = (date, chance) => {
  const weekend = [0, 6].includes(noonOf(date).getDay());
  const { time: wakeTime, ...entry } = entryAt(date, weekend ? chance.clock(7, 8) : chance.clock(6, 6), chance);
  const quality = chance.pick([1, 2, 3, 3, 3, 4, 4, 4, 5, null]);
  if (quality && chance.happens(0.06)) return { ...entry, quality };
  if (chance.happens(0.3)) return { ...entry, quality, minutes: chance.between(22, 36) * 15 };
  const bedtime = stampAt(shiftDate(date, -1), chance.clock(22, 23));
  return { ...entry, quality, bedtime, wakeTime, minutes: (new Date(wakeTime) - new Date(bedtime)) / MS_PER_MINUTE };
};

const tagIdsOf = (chance) => [...new Set([0.4, 0.12].filter(chance.happens).map(() => chance.favour(TAG_IDS)))];

const moods = (date, chance) => {
  const usual = chance.pick([2, 3, 3, 4, 4]);
  const rating = (probability) => (chance.happens(probability) ? usual + chance.between(-1, 1) : null);
  return Object.entries(MOOD_HOURS)
    .filter(([partOfDay]) => chance.happens(partOfDay === 'night' ? 0.08 : 0.5))
    .map(([partOfDay, hours]) => {
      const [mood, energy] = [rating(0.85), rating(0.7)];
      const note = (mood ?? energy) == null || chance.happens(0.15) ? chance.pick(NOTES) : null;
      const entry = entryAt(date, chance.clock(...hours), chance);
      return { ...entry, partOfDay, mood, energy, tagIds: tagIdsOf(chanceFrom(entry.id)), note };
    });
};

/** A day's rows of every table but the meals'. */
export const entriesOfDay = (date, chance, habits) => {
  const maybe = (probability, make) => (chance.happens(probability) ? [make()] : []);
  return {
    WaterEntry: chance.happens(0.92) ? water(date, chance) : [],
    ActivityEntry: [0.55, 0.1].flatMap((probability) => maybe(probability, () => activity(date, chance, habits))),
    SleepEntry: maybe(0.88, () => sleep(date, chance)),
    MoodEntry: moods(date, chance),
    StepsEntry: maybe(0.8, () => ({ date, steps: chance.between(1500, 9000) + chance.between(0, 7000) })),
    DayStatus: maybe(0.45, () => ({ date, status: chance.happens(0.25) ? 'rest' : 'done' })),
  };
};
