import { clockOf, shiftDate, stampAt } from '../../basics/dates.js';
import { slotAtHour } from '../draft.js';
import { inSection, isTextSection, placedItems, sectionsOf, textSectionKey } from '../sections.js';

// What a text says of its meals' slots, days and times. Each is set only when it is newly said, so that reading again
// never undoes a choice made since, and goes back to what the logger opened with when its words are deleted.

const headingOf = ({ slot, dayOffset, time }) => `${slot} ${dayOffset} ${time}`;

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

const saidOf = (meals, draft, { today, opened }) =>
  meals.map(({ slot, dayOffset, time }, place) => {
    // "Yesterday" counts from today, so it moves neither a saved meal nor one that was opened for another day.
    const date = !draft.editsMealId && opened.date === today ? shiftDate(today, dayOffset ?? 0) : opened.date;
    // Several meals were not all eaten just now.
    const keepsClock = date === opened.date && (draft.editsMealId ? place === 0 : meals.length === 1);
    return {
      slot: slot ?? (time && slotAtHour(Number(time.slice(0, 2)))),
      date,
      clock: time ?? (keepsClock ? clockOf(opened.time) : null),
    };
  });

const following = (section, said, saidBefore, opened) => {
  const date = section.date === saidBefore.date ? said.date : section.date;
  const [clock, stamp] =
    said.clock === saidBefore.clock ? [clockOf(section.time), section.time] : [said.clock, opened.time];
  return {
    slot: said.slot === saidBefore.slot ? section.slot : (said.slot ?? opened.slot),
    date,
    time: stampAt(date, clock, stamp),
  };
};

/** `{ sections, items }` for a text that held the meals `before` and now holds `meals`. Items stay with their meal. */
export const followMeals = (draft, meals, before, { today, opened = draft }) => {
  const present = sectionsOf(draft);
  const ofText = present.filter(isTextSection);
  const [said, saidBefore] = [meals, before].map((list) => saidOf(list, draft, { today, opened }));
  const newKeys = new Map(ofText.map(({ key }) => [key, null]));
  const sections = earlierPlaces(meals, before).map((earlier, place) => {
    const key = textSectionKey(place);
    const section = ofText[earlier];
    if (!section) return { key, ...following(ofText[0], said[place], { date: saidBefore[0].date }, opened) };
    newKeys.set(section.key, key);
    return { key, ...following(section, said[place], saidBefore[earlier], opened) };
  });
  return {
    sections: [...sections, ...present.filter((section) => !isTextSection(section))],
    items: placedItems(draft).map((item) =>
      newKeys.has(item.section) ? inSection(item, newKeys.get(item.section)) : item,
    ),
  };
};
