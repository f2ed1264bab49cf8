import { msg, t } from '@lingui/core/macro';
import { ACTIVITY_TYPES } from '../../model/diary/activities.js';
import { everydayWords } from '../../model/diary/activityWords.js';
import { wordsKey } from '../../model/foods/text.js';

// A listed type is stored by its id, which version 1 made its English name. Any other type is the person's own text.
const NAMES = {
  Walking: msg({ message: 'Walking', context: 'activity' }),
  Cycling: msg({ message: 'Cycling', context: 'activity' }),
  Running: msg({ message: 'Running', context: 'activity' }),
  Swimming: msg({ message: 'Swimming', context: 'activity' }),
  'Strength training': msg({ message: 'Strength training', context: 'activity' }),
  Yoga: msg({ message: 'Yoga', context: 'activity' }),
  Aerobics: msg({ message: 'Aerobics', context: 'activity' }),
  Badminton: msg({ message: 'Badminton', context: 'activity' }),
  Ballet: msg({ message: 'Ballet', context: 'activity' }),
  Baseball: msg({ message: 'Baseball', context: 'activity' }),
  Basketball: msg({ message: 'Basketball', context: 'activity' }),
  'Bodyweight exercises': msg({ message: 'Bodyweight exercises', context: 'activity' }),
  Boxing: msg({ message: 'Boxing', context: 'activity' }),
  Canoeing: msg({ message: 'Canoeing', context: 'activity' }),
  'Circuit training': msg({ message: 'Circuit training', context: 'activity' }),
  Cleaning: msg({ message: 'Cleaning', context: 'activity' }),
  Climbing: msg({ message: 'Climbing', context: 'activity' }),
  Cricket: msg({ message: 'Cricket', context: 'activity' }),
  'Cross trainer': msg({ message: 'Cross trainer', context: 'activity' }),
  'Cross-country skiing': msg({ message: 'Cross-country skiing', context: 'activity' }),
  Dancing: msg({ message: 'Dancing', context: 'activity' }),
  DIY: msg({ message: 'DIY', context: 'activity' }),
  'Exercise bike': msg({ message: 'Exercise bike', context: 'activity' }),
  Football: msg({ message: 'Football', context: 'activity' }),
  Gardening: msg({ message: 'Gardening', context: 'activity' }),
  Golf: msg({ message: 'Golf', context: 'activity' }),
  'Gym class': msg({ message: 'Gym class', context: 'activity' }),
  Handball: msg({ message: 'Handball', context: 'activity' }),
  Hiking: msg({ message: 'Hiking', context: 'activity' }),
  Hockey: msg({ message: 'Hockey', context: 'activity' }),
  'Horse riding': msg({ message: 'Horse riding', context: 'activity' }),
  'Ice skating': msg({ message: 'Ice skating', context: 'activity' }),
  'Inline skating': msg({ message: 'Inline skating', context: 'activity' }),
  Jogging: msg({ message: 'Jogging', context: 'activity' }),
  'Martial arts': msg({ message: 'Martial arts', context: 'activity' }),
  'Mountain biking': msg({ message: 'Mountain biking', context: 'activity' }),
  'Nordic walking': msg({ message: 'Nordic walking', context: 'activity' }),
  Pilates: msg({ message: 'Pilates', context: 'activity' }),
  'Playing with children': msg({ message: 'Playing with children', context: 'activity' }),
  'Rowing machine': msg({ message: 'Rowing machine', context: 'activity' }),
  Rugby: msg({ message: 'Rugby', context: 'activity' }),
  Skateboarding: msg({ message: 'Skateboarding', context: 'activity' }),
  Skiing: msg({ message: 'Skiing', context: 'activity' }),
  Skipping: msg({ message: 'Skipping', context: 'activity' }),
  Snowboarding: msg({ message: 'Snowboarding', context: 'activity' }),
  Squash: msg({ message: 'Squash', context: 'activity' }),
  'Stair climbing': msg({ message: 'Stair climbing', context: 'activity' }),
  Stretching: msg({ message: 'Stretching', context: 'activity' }),
  Surfing: msg({ message: 'Surfing', context: 'activity' }),
  'Table tennis': msg({ message: 'Table tennis', context: 'activity' }),
  'Tai chi': msg({ message: 'Tai chi', context: 'activity' }),
  Tennis: msg({ message: 'Tennis', context: 'activity' }),
  Volleyball: msg({ message: 'Volleyball', context: 'activity' }),
  'Walking the dog': msg({ message: 'Walking the dog', context: 'activity' }),
  'Water aerobics': msg({ message: 'Water aerobics', context: 'activity' }),
};

export const activityName = (type) => (Object.hasOwn(NAMES, type) ? t(NAMES[type]) : type);

/** The listed type with this name in the present language, or null. */
export const typeNamed = (typed) =>
  ACTIVITY_TYPES.find((type) => wordsKey(activityName(type)) === wordsKey(typed)) ?? null;

export const typesMatching = (typed) => {
  const key = wordsKey(typed);
  return ACTIVITY_TYPES.filter(
    (type) => wordsKey(activityName(type)).includes(key) || everydayWords(type).some((word) => word.startsWith(key)),
  );
};
