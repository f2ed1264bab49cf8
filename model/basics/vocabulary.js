export const SLOT_CODES = ['breakfast', 'lunch', 'dinner', 'snack'];

export const INTENSITY_CODES = ['light', 'moderate', 'vigorous'];

export const PART_OF_DAY_CODES = ['morning', 'afternoon', 'evening', 'night'];

export const DAY_STATUS_CODES = ['open', 'done', 'rest'];

export const GRADES = ['A', 'B', 'C', 'D', 'E'];
export const RATINGS = [1, 2, 3, 4, 5];

/** The two things that a mood entry rates, each by itself. */
export const TRACKS = ['mood', 'energy'];

export const PART_OF_DAY_STARTS = { morning: '05:00', afternoon: '12:00', evening: '18:00', night: '22:00' };

export const LIMITS = {
  waterMl: 3000,
  steps: 100000,
  activityMinutes: 1440,
  sleepMinutes: 20 * 60,
  note: 2000,
  name: 120,
};
