// The words that say when: "for lunch", "gisteravond", "13:00". Those that stand together are one cue,
// {from, to, slot, timeOfDay, day, clock}, over the text's words.

const KINDS = ['slot', 'timeOfDay', 'day', 'clock'];
const IN_DAY_ORDER = ['breakfast', 'lunch', 'dinner'];
const OPENS_A_FOOD = ['one', 'number', 'with', 'and', 'size', 'shop'];

export const comesBefore = (slot, other) =>
  IN_DAY_ORDER.slice(0, Math.max(0, IN_DAY_ORDER.indexOf(other))).includes(slot);

/** A breakfast burrito may be eaten at any hour, but in "lunch chicken dinner pasta" the dinner is the next meal. */
const opensMeal = (words, place, sure) => {
  const [before, { is, name }, after] = [words[place - 1], words[place], words[place + 1]];
  const isTaken = (other) =>
    other.is.slot === is.slot || (other.start < words[place].start && comesBefore(is.slot, other.is.slot));
  if (sure.length === 0 || sure.some(isTaken) || !after || after.parting > 0 || after.is.with) return false;
  return name === 'goes on' || !OPENS_A_FOOD.includes(before?.wordClass);
};

/** "Soup that I made on Sunday" and "soep, gisteren gemaakt" do not say when it was eaten. */
const saysWhenMade = (words, place) => {
  const isNearest = ({ is }) => !is.on && !is.the && !is.day && !is.timeOfDay;
  const [before, [verb, next]] = [words.slice(0, place), words.slice(place + 1).filter(isNearest)];
  const isMade = before.findLast(isNearest)?.is.made || (verb?.is.made && (!next || next.parting > 0));
  return Boolean(isMade) && before.some(({ isFood }) => isFood);
};

const saidAt = (words, place, sure) => {
  const { is, name, isPossessive } = words[place];
  const before = words[place - 1];
  // "Chili from last night", "yesterday's soup" and "my Sunday pancakes" are eaten today.
  const isOrigin =
    ((is.day || is.timeOfDay) && saysWhenMade(words, place)) ||
    ((isPossessive || (is.weekday && (before?.isPossessive || before?.is.definite))) && words[place + 1]?.isFood) ||
    (words[place - 2]?.isFood && !before.is.at && (before.is.from || (before.is.of && is.day)));
  if (before?.is.without || isOrigin || (name && !opensMeal(words, place, sure))) return [];
  return KINDS.filter((kind) => is[kind]).map((kind) => [kind, is[kind]]);
};

/** What is eaten "after lunch" is a snack. */
const besideMeal = (words, place) => {
  const from = words.slice(0, place).findLastIndex(({ is }) => !is.of && !is.the);
  return words[place].is.slot && words[from]?.is.beside ? { from, slot: 'snack' } : null;
};

export const slotOf = (cue) => cue.slot ?? cue.timeOfDay ?? null;

/** Whether two cues can be of one meal: "a snack this morning". */
export const agree = (one, other) =>
  KINDS.every((kind) => !one[kind] || !other[kind] || one[kind] === other[kind]) &&
  !comesBefore(slotOf(one), slotOf(other));

export const cuesOf = (words) => {
  const sure = words.filter(({ is, name }) => is.slot && !name);
  const cues = [];
  words.forEach((word, place) => {
    const last = cues.at(-1);
    // "Comí" is "I ate", but after a breakfast it is "I had lunch".
    const isLunch =
      word.is.lunched && last?.slot === 'breakfast' && words.slice(last.to, place).some(({ isFood }) => isFood);
    const said = isLunch ? [['timeOfDay', 'lunch']] : saidAt(words, place, sure);
    if (said.length === 0) return;
    const cue = { from: place, to: place + 1, ...Object.fromEntries(said), ...besideMeal(words, place) };
    const closesFood = last && words.slice(0, last.from).findLast((one) => one.isFood || one.parting > 0)?.isFood;
    const isApart = (one) =>
      one.isFood ||
      (one.is.same && slotOf(cue) && slotOf(last)) ||
      (one.parting > 0 && (closesFood || (slotOf(cue) && slotOf(cue) === slotOf(last))));
    if (!last || !agree(last, cue) || words.slice(last.to, place).some(isApart)) cues.push(cue);
    else Object.assign(last, cue, { from: last.from });
  });
  return cues;
};
