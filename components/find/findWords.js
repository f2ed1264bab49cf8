import { t } from '@lingui/core/macro';
import { details, formatDay } from '../../model/basics/format.js';
import { yearOf } from '../../model/diary/calendar.js';
import { ratingOfDay } from '../../model/find/wordIndex.js';
import { shownName } from '../../model/foods/names.js';
import { countText } from '../../viewmodel/foods/amountWords.js';
import { tagsText } from '../../viewmodel/find/tagWords.js';
import { itemName } from '../../viewmodel/foods/foodNames.js';
import { currentLanguage } from '../../viewmodel/language/language.js';
import { formatDuration } from '../../viewmodel/language/phrases.js';
import { countDays } from '../../viewmodel/month/calendarWords.js';
import { ratingsText, shortened } from '../day/entryWords.js';

export const topicName = ({ id, subject }, { foods, nameOf }) => {
  if (id === 'inDishes') return t`Inside dishes`;
  if (id === 'inNotes') return t`In notes`;
  if (subject.kind !== 'food') return nameOf(subject);
  const food = foods.catalogue.byId(subject.foodId);
  return food ? shownName(food, currentLanguage()) : subject.name || subject.label;
};

/** "10 days · 94 in 2026 · last on Thu 31 December" */
export const daysText = ({ dates, inYear, last }, month, today) => {
  if (!last) return t`No day matches`;
  const [year, lastDay] = [String(yearOf(month)), formatDay(last, today)];
  return details(
    countDays(dates.length),
    t({ message: `${inYear} in ${year}`, comment: 'A number of days in a year: 94 in 2026' }),
    t({ message: `last on ${lastDay}`, comment: 'The latest day that was found' }),
  );
};

const statedAmount = (item) => item && !item.amountAssumed && countText(item);

const loggedName = ({ subject, item }) => (item ? itemName(item) : subject.label);

const foodText = ({ subject, ingredient, item, whole }) => {
  const name = loggedName({ subject, item });
  const food = ingredient ? shownName(ingredient, currentLanguage()) : name;
  const dish = ingredient ? name : whole && itemName(whole);
  if (dish) return `${dish} (${food})`;
  return [food, statedAmount(item)].filter(Boolean).join(', ');
};

/** What a day was found by. With `namesOnly` it lists all that the day held, and so leaves out the amounts. */
export const foundText = (found, namesOnly, { nameOf }) => {
  const textOf = (one) => {
    if (one.subject.kind === 'food') return namesOnly ? loggedName(one) : foodText(one);
    if (one.subject.kind !== 'note') return nameOf(one.subject);
    const note = shortened(one.text);
    return t`“${note}”`;
  };
  return [...new Set(found.map(textOf))].join(namesOnly ? ', ' : ' · ');
};

/** "Mood: Good · Energy: Low · Sleep: 8 h 5 m", and the day's tags below. */
export const dayFactsText = (day, { sleep }, tags) => {
  const duration = formatDuration(sleep.minutes);
  const ratings = ratingsText({ mood: ratingOfDay(day, 'mood'), energy: ratingOfDay(day, 'energy') });
  const tagIds = day.moods.flatMap((entry) => entry.tagIds);
  const lines = [details(ratings, sleep.minutes != null && t`Sleep: ${duration}`), tagsText(tags, tagIds)];
  return lines.filter(Boolean).join('\n');
};
