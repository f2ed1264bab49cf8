// Cuts a day's text into meals: between each two cues, at the place that scores best.
import { agree, comesBefore, cuesOf, slotOf } from './cues.js';
import { readDay } from './days.js';
import { withRepeats } from './repeats.js';
import { hasFood, wordsOf } from './words.js';

const NEEDS_NEXT = ['number', 'one', 'fraction', 'size', 'with', 'madeOf', 'on', 'of', 'the', 'without', 'descriptor'];
const OPENS_AMOUNT = ['number', 'one', 'fraction', 'unit'];
const SCORES = { heading: 5, closing: 1.5, leading: 1.4, amount: 0.3, insideFood: -2, emptyMeal: -9 };
/** An hour under this is in the afternoon or evening: "lunch at 1". */
const EARLIEST_HOURS = { breakfast: 0, lunch: 6, dinner: 12, snack: 6 };

const MEAL_BEFORE = { lunch: 'breakfast', dinner: 'lunch' };

/** How far the cue is from the nearest food in these words, which run away from it. */
const distanceIn = (words) => {
  const food = words.findIndex(({ isFood }) => isFood);
  return food < 0 ? Infinity : Math.max(0, ...words.slice(0, food).map(({ parting }) => Math.floor(parting)));
};

/** A cue is a 'heading' ("lunch: soup"), 'leading' ("for lunch soup") or 'closing' ("soup for lunch, …"). */
const stanceOf = (cues, place, words) => {
  const { from, to } = cues[place];
  const before = words.slice(cues[place - 1]?.to ?? 0, from).reverse();
  const after = words.slice(to, cues[place + 1]?.from);
  if (':-–—'.includes(after[0]?.sign) || after.some(({ is }) => is.same || is.nothing)) return 'heading';
  if (distanceIn(before) < Math.min(distanceIn(after), 2) && !words.slice(from, to).some(({ is }) => is.same))
    return 'closing';
  return before[0]?.type === 'word' && !before[0].isFood && before[0].parting === 0 ? 'leading' : 'heading';
};

const bestCut = (words, start, cue, next) => {
  const isBeside = (from, to) => !hasFood(words, from, to);
  const scoreOf = (at) =>
    words[at - 1].parting +
    (next.stance !== 'closing' && isBeside(at, next.from) ? SCORES[next.stance] : 0) +
    (cue.stance !== 'heading' && hasFood(words, start, cue.from) && isBeside(cue.to, at) ? SCORES.closing : 0) +
    (OPENS_AMOUNT.includes(words[at].wordClass) ? (isBeside(at, next.from) ? -1 : SCORES.amount) : 0) +
    (words[at].name === 'goes on' || NEEDS_NEXT.includes(words[at - 1].wordClass) ? SCORES.insideFood : 0) *
      Number(!isBeside(at, next.from)) +
    (isBeside(start, at) || (next.stance === 'closing' && isBeside(at, next.from)) ? SCORES.emptyMeal : 0);
  let best = { at: next.from, score: scoreOf(next.from) };
  for (let at = next.from - 1; at >= Math.max(1, cue.to); at--)
    if (scoreOf(at) > best.score) best = { at, score: scoreOf(at) };
  return best.at;
};

/** The porridge of "porridge. lunch soup" is the meal before. */
const impliedBefore = ([first, second], words) => {
  const opensSentence = distanceIn(words.slice(0, first.from).reverse()) > 1;
  const isApart =
    first.stance === 'heading'
      ? second || opensSentence || words[first.to]?.sign === ':'
      : first.stance === 'leading' && opensSentence;
  const slot = MEAL_BEFORE[slotOf(first)];
  return slot && isApart && hasFood(words, 0, first.from) ? [{ from: 0, to: 0, slot, stance: 'heading' }] : [];
};

/** `{ cue, words }` for each stretch. The "yesterday" of "lunch soup and an apple yesterday" opens no other. */
const stretchesOf = (words) => {
  const cues = cuesOf(words).map((cue, place, all) => ({ ...cue, stance: stanceOf(all, place, words) }));
  if (cues.length > 0) cues.unshift(...impliedBefore(cues, words));
  const stretches = [{ cue: cues[0] ?? {}, from: 0 }];
  cues.slice(1).forEach((cue) => {
    const last = stretches.at(-1);
    const isParted = words.slice(last.cue.to, cue.from).some(({ parting }) => parting > (cue.clock ? 0 : 1.5));
    const addsTo = cue.stance === 'closing' && last.cue.stance !== 'closing' && !isParted && agree(last.cue, cue);
    if (addsTo) last.cue = { ...last.cue, ...cue };
    else stretches.push({ cue, from: bestCut(words, last.from, last.cue, cue) });
  });
  return stretches.map(({ cue, from }, place) => ({ cue, words: words.slice(from, stretches[place + 1]?.from) }));
};

const timeOf = ({ hour, minute, isExact }, slot, before) => {
  const earliest = EARLIEST_HOURS[slot ?? 'snack'];
  const isPast = (!slot || slot === 'snack') && before?.time && hour < Number(before.time.slice(0, 2));
  const isLate = !isExact && hour < 12 && (hour < earliest || isPast);
  return [hour + (isLate ? 12 : 0), minute].map((part) => String(part).padStart(2, '0')).join(':');
};

/**
 * `{ start, end, cue, isGuessed, changes, when }` for each meal. `cue` is where its words for when stand, and `when` is
 * `{ slot, dayOffset, weekday?, time, repeats }`.
 */
export const mealsIn = (context) => {
  const words = wordsOf(context);
  const stretches = withRepeats(stretchesOf(words));
  const meals = [];
  let day = null;
  stretches.forEach(({ cue, repeats = null, changes, words: own }, place) => {
    const before = meals.at(-1)?.when;
    const slot = slotOf(cue);
    // After "last night pizza", a breakfast is today's.
    const isNextDay = comesBefore(slot, before?.slot) && (cue.timeOfDay || stretches[place - 1].cue.timeOfDay);
    day = cue.day ?? (isNextDay ? null : day);
    const time = cue.clock ? timeOf(cue.clock, slot, before) : null;
    meals.push({
      start: meals.at(-1)?.end ?? 0,
      end: stretches[place + 1]?.words[0].start ?? context.text.length,
      cue: cue.to ? { start: words[cue.from].start, end: words[cue.to - 1].end } : { start: 0, end: 0 },
      isGuessed: own.some(({ is }) => is.guess),
      changes,
      when: { slot, ...(day ? readDay(day) : { dayOffset: null }), time, repeats },
    });
  });
  return meals;
};
