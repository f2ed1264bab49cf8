import { t } from '@lingui/core/macro';
import { shiftDate } from '../../model/basics/dates.js';
import { formatNumber } from '../../model/basics/format.js';
import { withRememberedAmount } from '../../model/meals/lessons.js';
import { applyParsedText, applyWhen, hasUnparsedText, withShownItems } from '../../model/meals/parsedText.js';
import { sectionsOf } from '../../model/meals/sections.js';
import { lacksRepeatedMeal } from '../../model/meals/text/repeats.js';
import { cursorAfterKey, readyText } from '../../model/meals/text/typing.js';
import { reachOf } from '../../model/parsing/day/days.js';
import { MAX_MEAL_TEXT, parseMeal } from '../../model/parsing/parseMeal.js';
import { loadSavedMeals } from '../../model/storage/meals.js';
import { diaryQuery, readAhead } from '../common/queries.js';
import { foodContext, mealContext, useFoodContext } from './foods.js';
import { useMealDraft } from './mealDraft.js';
import { refineOnline } from './onlineParse.js';

// Describe's text is read on the device as it is typed. Only Parse asks the server.

/** After a keystroke, which is drawn first. */
const READ_AFTER_MS = 40;
/** By now the word under the cursor is finished too. */
const SETTLED_AFTER_MS = 1200;
const PARSES_KEPT = 6;

const parses = new WeakMap();

/** Each keystroke needs the parse of the text as it was before typing began, so the latest are kept. */
export const parsedOf = (typed, context = foodContext()) => {
  const text = typed ?? '';
  const latest = parses.get(context) ?? [];
  const parse = () => {
    const parsed = parseMeal(text, context);
    return { ...parsed, text, phrases: parsed.phrases.map((phrase) => withRememberedAmount(phrase, context)) };
  };
  const parsed = latest.find((kept) => kept.text === text) ?? parse();
  parses.set(context, [parsed, ...latest.filter((kept) => kept !== parsed)].slice(0, PARSES_KEPT));
  return parsed;
};

export const isTooLong = (text) => text?.length > MAX_MEAL_TEXT;

export const textProblem = (text) => {
  if (!isTooLong(text)) return null;
  const [most, length] = [MAX_MEAL_TEXT, text.length].map((count) => formatNumber(count));
  return t`Use at most ${most} characters; this is ${length}.`;
};

/** A recipe's text has a reader of its own. */
export const readTextOf = ({ editsRecipeId, parsedText }) =>
  editsRecipeId || isTooLong(parsedText) ? null : parsedText;

/** The parse that the rows were made from. */
export const useParsedText = () => parsedOf(useMealDraft(readTextOf), useFoodContext());

export const useLacksRepeatedMeal = () => useMealDraft(lacksRepeatedMeal);

const repeatsAMeal = (parsed) => parsed.meals.some(({ repeats }) => repeats);

const datesOf = (draft) => sectionsOf(draft).map(({ date }) => date);

/** Those that a text about these dates can repeat. None when the read fails, which `readAhead` reports. */
const mealsAround = async (dates, { meals }, before = { meals: [] }) => {
  const reach = reachOf(meals) + reachOf(meals.flatMap(({ repeats }) => repeats ?? []));
  const inOrder = [...dates].sort();
  // The words `before` may have dated the draft back, and just after midnight a whole day moves by one more.
  const [first, last] = [shiftDate(inOrder[0], -reach - 1), shiftDate(inOrder.at(-1), reachOf(before.meals) + 1)];
  const [read] = await readAhead(
    diaryQuery(['meals around', first, last], (session) => loadSavedMeals(session, first, last), { savedOnly: true }),
  );
  return read.value ?? [];
};

/**
 * Makes rows of `text`, at once unless it repeats a meal. That is part of the typing, so it starts again from the draft
 * before the first keystroke: a correction outlasts whatever its words pass through, and one Undo takes back both.
 */
const read = async (meal, text) => {
  const { sourceText, parsedText } = meal.current();
  if (text === (parsedText ?? '')) return;
  const parsed = parsedOf(text);
  const earlierMeals = repeatsAMeal(parsed)
    ? await mealsAround(datesOf(meal.current()), parsed, parsedOf(readTextOf(meal.current())))
    : [];
  const shown = meal.current();
  if (shown.sourceText !== sourceText) return;
  meal.edit((draft) => {
    const context = { ...mealContext(meal), opened: meal.original, earlierMeals };
    const applied = applyParsedText(
      { ...draft, sourceText: text || null },
      parsed,
      parsedOf(readTextOf(draft)),
      context,
    );
    return withShownItems({ ...applied, sourceText }, shown);
  }, 'text');
};

const timers = new WeakMap();

const stopTimers = (meal) => timers.get(meal)?.forEach(clearTimeout);

const isReadable = ({ editsRecipeId, sourceText }) => !editsRecipeId && !isTooLong(sourceText);

/** Reads whatever has not been read. */
export const takeInText = async (meal) => {
  stopTimers(meal);
  const draft = meal.current();
  if (isReadable(draft) && hasUnparsedText(draft)) await read(meal, draft.sourceText ?? '');
};

export const typeMealText = (meal, text) => {
  const shown = meal.current();
  const cursor = cursorAfterKey(shown.sourceText ?? '', text);
  meal.edit(() => ({ ...shown, sourceText: text || null }), 'text');
  const readWhatIsReady = () => {
    const draft = meal.current();
    if ((draft.sourceText ?? '') !== text || !isReadable(draft)) return;
    read(meal, readyText(text, cursor, draft.parsedText ?? '', parsedOf));
  };
  stopTimers(meal);
  timers.set(meal, [setTimeout(readWhatIsReady, READ_AFTER_MS), setTimeout(() => takeInText(meal), SETTLED_AFTER_MS)]);
};

export const parseMealText = async (meal) => {
  await takeInText(meal);
  const parsed = parsedOf(meal.current().parsedText);
  // Nothing waits for the server.
  refineOnline(meal, parsed.phrases);
};

/** Applies `change(draft)`, an edit of slots, days or times, which decide what "same as yesterday" is. */
export const changeWhen = async (meal, change) => {
  const parsed = parsedOf(readTextOf(meal.current()));
  const follows = !meal.current().editsMealId && repeatsAMeal(parsed);
  const earlierMeals = follows ? await mealsAround(datesOf(change(meal.current())), parsed) : [];
  meal.edit((draft) =>
    follows && draft.parsedText === parsed.text
      ? applyWhen(draft, change, parsed, { ...mealContext(meal), earlierMeals })
      : change(draft),
  );
};
