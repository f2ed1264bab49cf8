import { TRACKS } from '../basics/vocabulary.js';
import { yearOf } from '../diary/calendar.js';
import { wordsKey } from '../foods/text.js';
import { FOOD_KINDS } from './foodKinds.js';
import { holdsKind, matchKind, matchTyped } from './matching.js';
import { subjectOf, subjectsOfDay } from './subjects.js';
import { EVERY_DAY, countDays, datesIn } from './wordIndex.js';

/**
 * A day is found when it meets every part of the search that is set. `kindId` is a chosen kind of food, `topicIds`
 * narrow what was matched, and `mood` and `energy` list the ratings that a day may have.
 */
export const NO_SEARCH = { typed: '', asWords: false, kindId: null, topicIds: [], tagId: null, mood: [], energy: [] };

/** Matches are offered by topic: each food, activity and tag, and as one each, the notes and what lies in dishes. */
const topicOf = ({ subject: { kind, foodId, label }, ingredient }) => {
  if (ingredient) return 'inDishes';
  return kind === 'note' ? 'inNotes' : `${kind} ${foodId || wordsKey(label)}`;
};

const topicsOf = ({ months }, matches) => {
  const topics = new Map();
  const byKey = new Map();
  for (const [key, match] of matches) {
    const id = topicOf(match);
    if (!topics.has(id)) topics.set(id, { id, subject: match.subject, days: 0 });
    byKey.set(key, topics.get(id));
  }
  for (const { keys, days } of months.values()) {
    keys.forEach((key, place) => byKey.has(key) && (byKey.get(key).days += countDays(days[place])));
  }
  return [...topics.values()].sort((one, other) => other.days - one.days).map(({ days, ...topic }) => topic);
};

const daysWith = ({ keys, days }, isMeant) => keys.reduce((all, key, at) => (isMeant(key) ? all | days[at] : all), 0);

const matchSearch = (index, { typed, asWords, kindId }, context) => {
  if (kindId) return { kindId, matches: matchKind(index, kindId, context) };
  return typed.trim() ? matchTyped(index, typed, asWords, context) : { kindId: null, matches: null };
};

/**
 * `{ kindId, topics, matches, months }`, or null while nothing is asked. `months` maps each month with found days to
 * them, latest first. `topics` are most logged first, and `matches` is null when only a tag or ratings are asked for.
 */
export const findDays = (index, search, context) => {
  const { kindId, matches: all } = matchSearch(index, search, context);
  const { topicIds, tagId } = search;
  // A chosen topic may have been deleted since, and then has no chip to clear it by.
  const chosen = all && topicIds.length > 0 ? [...all].filter(([, one]) => topicIds.includes(topicOf(one))) : [];
  const matches = chosen.length > 0 ? new Map(chosen) : all;
  const isTag = ({ kind, label }) => kind === 'tag' && label === tagId;
  const conditions = [
    matches && ((month) => daysWith(month, (key) => matches.has(key))),
    tagId && ((month) => daysWith(month, (key) => isTag(index.subjects.get(key)))),
    ...TRACKS.filter((track) => search[track].length > 0).map(
      (track) => (month) => search[track].reduce((days, rating) => days | month.ratings[track][rating], 0),
    ),
  ].filter(Boolean);
  if (conditions.length === 0) return null;
  const months = [...index.months]
    .map(([name, month]) => [name, conditions.reduce((days, condition) => days & condition(month), EVERY_DAY)])
    .filter(([, days]) => days !== 0);
  return { kindId, topics: all ? topicsOf(index, all) : [], matches, months: new Map(months) };
};

/** The found `dates` of a month, their number `inYear`, the `last` of all, and the `nearest` other month with any. */
export const foundAround = ({ months }, month) => {
  const names = [...months.keys()];
  const ofYear = names.filter((name) => yearOf(name) === yearOf(month));
  return {
    dates: datesIn(month, months.get(month)),
    inYear: ofYear.reduce((count, name) => count + countDays(months.get(name)), 0),
    last: datesIn(names[0], months.get(names[0])).at(-1) ?? null,
    nearest: names.find((name) => name < month) ?? names.at(-1) ?? null,
  };
};

/**
 * What a day was found by, as `{ subject, ingredient, item, whole, text }`. Without `matches`, the foods and activities
 * that it held. A part is left out beside its whole.
 */
export const foundOnDay = (day, matches) => {
  const isHeld = ({ kind }) => kind === 'food' || kind === 'activity';
  const found = subjectsOfDay(day)
    .map((one) => ({ ...one, subject: subjectOf(one.key), ...matches?.get(one.key) }))
    .filter(({ key, subject }) => (matches ? matches.has(key) : isHeld(subject)));
  return found.filter(({ whole }) => !whole || !found.some(({ item }) => item === whole));
};

/** The kinds of food that the diary holds. */
export const kindsLogged = (index, context) =>
  Object.keys(FOOD_KINDS).filter((kindId) => holdsKind(index, kindId, context));
