import { clockOf, isSmallHours, stampAt } from '../../basics/dates.js';
import { dateOfDay } from '../../parsing/day/days.js';
import { moveDraft, slotAtHour } from '../draft.js';
import { inSection, isTextSection, placedItems, sectionsOf, textSectionKey } from '../sections.js';

// What a text says of its meals' slots, days and times. Each is set only when it is newly said, so that reading again
// never undoes a choice made since, and goes back to what the logger opened with when its words are deleted.

const headingOf = ({ slot, dayOffset, weekday, time }) => `${slot} ${dayOffset} ${weekday} ${time}`;

/** For each meal, its place among those `before`: the one under the same heading, or else one that is left over. */
export const earlierPlaces = (meals, before) => {
  const free = new Set(before.keys());
  const take = (matches) => {
    const place = [...free].find(matches);
    free.delete(place);
    return place;
  };
  return meals
    .map((meal) => take((place) => headingOf(before[place]) === headingOf(meal)))
    .map((place) => place ?? take(() => true));
};

const slotOf = ({ slot, time }) => slot ?? (time && slotAtHour(Number(time.slice(0, 2))));

/** Several meals with a lunch or dinner, typed just after midnight, are of the day that has ended. */
const isOfEndedDay = (meals, opened) =>
  meals.length > 1 &&
  opened.time != null &&
  isSmallHours(new Date(opened.time)) &&
  meals.every(({ dayOffset }) => dayOffset == null) &&
  meals.some((meal) => ['lunch', 'dinner'].includes(slotOf(meal)));

const saidOf = (meals, draft, { today, opened }) =>
  meals.map((meal) => {
    const dayOffset = meal.dayOffset ?? (isOfEndedDay(meals, opened) ? -1 : 0);
    // "Yesterday" counts from today, so it moves neither a saved meal nor one that was opened for another day.
    const date = !draft.editsMealId && opened.date === today ? dateOfDay({ ...meal, dayOffset }, today) : opened.date;
    // Several meals were not all eaten just now.
    const keepsClock = date === opened.date && (draft.editsMealId || meals.length === 1);
    return { slot: slotOf(meal), date, clock: meal.time, assumedClock: keepsClock ? clockOf(opened.time) : null };
  });

const followingClock = (clock, said, saidBefore) => {
  if (said.clock !== saidBefore.clock) return said.clock ?? said.assumedClock;
  return said.clock == null && clock === saidBefore.assumedClock ? said.assumedClock : clock;
};

const following = (section, said, saidBefore, opened) => {
  const date = section.date === saidBefore.date ? said.date : section.date;
  const clock = followingClock(clockOf(section.time), said, saidBefore);
  return {
    slot: said.slot === saidBefore.slot ? section.slot : (said.slot ?? opened.slot),
    date,
    time: stampAt(date, clock, clock === clockOf(section.time) ? section.time : opened.time),
  };
};

/** A resumed draft no longer knows how it was opened, but its text tells whether it counts from today. */
const asOpened = (draft, [first], today) =>
  dateOfDay(first, today) === draft.date ? { ...draft, date: today } : draft;

/** `{ sections, items }` for a text that held the meals `before` and now holds `meals`. Items stay with their meal. */
export const followMeals = (draft, meals, before, context) => {
  const opened = context.opened ?? asOpened(draft, before, context.today);
  const present = sectionsOf(draft);
  const ofText = present.filter(isTextSection);
  const [said, saidBefore] = [meals, before].map((list) => saidOf(list, draft, { today: context.today, opened }));
  const newKeys = new Map(ofText.map(({ key }) => [key, null]));
  const sections = earlierPlaces(meals, before).map((earlier, place) => {
    const key = textSectionKey(place);
    const section = ofText[earlier];
    if (!section) {
      return {
        key,
        ...following(ofText[0], { ...said[place], assumedClock: null }, { date: saidBefore[0].date }, opened),
      };
    }
    newKeys.set(section.key, key);
    return { key, ...following(section, said[place], saidBefore[earlier], opened) };
  });
  // A meal that an item was moved to goes along when the whole text leaves its day.
  const isLeftBehind = ({ date }) => date === ofText[0].date && sections.every((section) => section.date !== date);
  const movedTo = present
    .filter((section) => !isTextSection(section))
    .map((section) => (isLeftBehind(section) ? moveDraft(section, sections[0].date) : section));
  return {
    sections: [...sections, ...movedTo],
    items: placedItems(draft).map((item) =>
      newKeys.has(item.section) ? inSection(item, newKeys.get(item.section)) : item,
    ),
  };
};
