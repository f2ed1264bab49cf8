// Cuts a day's text into meals: between each two cues, at the place that scores best.
import { agree, comesBefore, cuesOf, slotOf } from './cues.js';
import { wordsOf } from './words.js';

const NEEDS_NEXT = ['number', 'one', 'fraction', 'size', 'with', 'madeOf', 'on', 'of', 'the', 'without', 'descriptor'];
const OPENS_AMOUNT = ['number', 'one', 'fraction', 'unit'];
const SCORES = { heading: 5, closing: 1.5, leading: 1.4, amount: 0.3, insideFood: -2, emptyMeal: -9 };
/** An hour under this is in the afternoon or evening: "lunch at 1". */
const EARLIEST_HOURS = { breakfast: 0, lunch: 6, dinner: 12, snack: 6 };

const MEAL_BEFORE = { lunch: 'breakfast', dinner: 'lunch' };

const hasFood = (words, from, to) => words.slice(from, to).some(({ isFood }) => isFood);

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

const says = ({ words }, kind) => words.some(({ is }) => is[kind]);

/** "Lunch: yesterday's dinner" and "yesterday's dinner for lunch" name two slots, and one meal. */
const borrowed = (one, other) => {
  if (!other || !slotOf(one.cue) || !slotOf(other.cue) || says(one, 'nothing')) return null;
  const words = [...one.words, ...other.words];
  const day = one.cue.day ?? other.cue.day;
  const slots = words.flatMap(({ is }, place) => (is.slot || is.timeOfDay ? place : []));
  const between = words.slice(slots[0], slots.at(-1) + 1);
  if (hasFood(words) || between.some(({ parting }) => parting > 0) || (one.cue.day && other.cue.day)) return null;
  if (!day && !says({ words }, 'same')) return null;
  const isSourceLast =
    other.cue.day || between.at(-2)?.is.day || between.some(({ is, sign }) => is.same || sign === ':');
  const [target, source] = isSourceLast ? [one.cue, other.cue] : [other.cue, one.cue];
  return { cue: { slot: slotOf(target) }, words, repeats: { slot: slotOf(source), dayOffset: Number(day ?? 0) } };
};

/** "Same as yesterday plus an apple" adds to the earlier meal. */
const isJoinedAfterDay = (words) => {
  const [day, food] = [words.findIndex(({ is }) => is.day), words.findIndex(({ isFood }) => isFood)];
  return words.slice(day, Math.max(day, food)).some(({ is, parting }) => parting > 0 || is.with || is.without);
};

/** With no food, "same as yesterday" and "yesterday's dinner" repeat a meal. */
const withRepeats = (stretches) => {
  const all = [];
  for (let place = 0; place < stretches.length; place++) {
    const stretch = stretches[place];
    const { cue, words } = stretch;
    const pair = borrowed(stretch, stretches[place + 1]);
    const isSame = says(stretch, 'same') || says(stretch, 'like');
    const addsTo = says(stretch, 'same') && isJoinedAfterDay(words);
    const isRepeat =
      cue.day < 0 && (addsTo || (!hasFood(words) && !says(stretch, 'nothing') && (isSame || slotOf(cue))));
    const repeats = isRepeat ? { slot: slotOf(cue), dayOffset: Number(cue.day) } : null;
    // "Pizza, same as yesterday" is today's pizza.
    const isToday = isRepeat || (isSame && cue.stance === 'closing');
    all.push(pair ?? (isToday ? { cue: { ...cue, day: undefined }, words, repeats } : stretch));
    if (pair) place += 1;
  }
  return all;
};

const timeOf = ({ hour, minute, isExact }, slot, before) => {
  const earliest = EARLIEST_HOURS[slot ?? 'snack'];
  const isPast = (!slot || slot === 'snack') && before?.time && hour < Number(before.time.slice(0, 2));
  const isLate = !isExact && hour < 12 && (hour < earliest || isPast);
  return [hour + (isLate ? 12 : 0), minute].map((part) => String(part).padStart(2, '0')).join(':');
};

/** `{ start, end, cue, hasFood, isGuessed, slot, dayOffset, time, repeats }` for each meal. `cue` is where its words for when stand. */
export const mealsIn = (context) => {
  const words = wordsOf(context);
  const stretches = withRepeats(stretchesOf(words));
  const meals = [];
  stretches.forEach(({ cue, repeats = null, words: own }, place) => {
    const before = meals.at(-1);
    const slot = slotOf(cue);
    // After "last night pizza", a breakfast is today's.
    const isNextDay = comesBefore(slot, before?.slot) && (cue.timeOfDay || stretches[place - 1].cue.timeOfDay);
    const carriedDay = isNextDay ? null : (before?.dayOffset ?? null);
    meals.push({
      start: before?.end ?? 0,
      end: stretches[place + 1]?.words[0].start ?? context.text.length,
      cue: cue.to ? { start: words[cue.from].start, end: words[cue.to - 1].end } : { start: 0, end: 0 },
      hasFood: hasFood(own),
      isGuessed: own.some(({ is }) => is.guess),
      slot,
      dayOffset: cue.day ? Number(cue.day) : carriedDay,
      time: cue.clock ? timeOf(cue.clock, slot, before) : null,
      repeats,
    });
  });
  return meals;
};
