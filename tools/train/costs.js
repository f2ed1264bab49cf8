// How far a step is from an entry's labels. The costs are graded, since the lattice may lack the labelled reading:
// the trainer then learns from the nearest one that it has.
import { differClearly } from '../../model/foods/facts.js';
import { isExact } from '../../model/parsing/lattice/names.js';

const WRONG = 1.5;
const UNLINKED = 1.5;
const SLIGHT = 0.15;
const FOOD_WORDS = ['indexed', 'unknown', 'emoji'];
const TAIL_WORDS = ['with', 'madeOf', 'on', 'edge'];
const SOLID_AMOUNT_WORDS = ['number', 'fraction', 'multiplier', 'unit'];

/** A step that costs this much makes a reading wrong. */
export const LEAST_FAULT = 0.6;

const roleCost = (role, wanted) => {
  if (role === wanted) return 0;
  const roles = [role, wanted];
  if (roles.includes('denied')) return WRONG;
  if (roles.includes('repeat')) return roles.includes('added') ? 0.55 : 1.2;
  return roles.includes('item') ? 0.45 : 0.3;
};

/** The labels are older than some local names, so such a name typed in full is as good as its label. */
const isLocalName = ({ core }, label) =>
  core?.match.entry.regions > 0 && isExact(core) && core.from <= label.places[0] && core.to > label.places.at(-1);

const linkCost = (span, label) => {
  const { food } = span;
  if (label.role === 'repeat' || label.role === 'denied') return food || label.role === 'denied' ? 0 : 0.5;
  if (!food) return label.foods.length > 0 ? UNLINKED : 0;
  if (label.foods.some(({ id }) => id === food.id)) return 0;
  const isClose = label.foods.some((right) => !differClearly(food, right) && right.group === food.group);
  if (isLocalName(span, label) && (isClose || label.isNear || label.foods.length === 0)) return 0;
  const isKin = label.foods.some(({ sort }) => sort === food.sort);
  return isClose ? (isKin ? 0.3 : 0.55) : isKin ? 0.8 : WRONG;
};

/** What follows "with" or a comma inside a food's label may as well be read as said again: it is the label's tail. */
const placedIn = (tokens, label) => {
  const all = tokens.flatMap(({ start, end }, place) => (start < label.end && end > label.start ? place : []));
  const tailAt =
    label.kind === 'food' ? all.findIndex((place, at) => at > 0 && TAIL_WORDS.includes(tokens[place].wordClass)) : -1;
  const withPlaces = (places, more) => {
    const telling = places.filter((place) => FOOD_WORDS.includes(tokens[place].wordClass) && !tokens[place].isLink);
    return { ...label, places, telling: telling.length > 0 ? telling : places, ...more };
  };
  if (tailAt < 0) return withPlaces(all);
  return [withPlaces(all.slice(0, tailAt)), withPlaces(all.slice(tailAt), { role: 'repeat', isTail: true })];
};

/** `{ ofSpan(span), ofRole(span, role), labelOf(span) }` for an entry and the tokens of its text. */
export const costsOf = ({ labels }, tokens) => {
  const placed = labels.flatMap((label) => placedIn(tokens, label));
  const labelAt = tokens.map((_, place) => placed.find(({ places }) => places.includes(place)));
  const shareIn = ({ from, to }, { telling }) =>
    telling.filter((place) => place >= from && place < to).length / telling.length;
  const foodLabelsIn = ({ from, to }) =>
    [...new Set(labelAt.slice(from, to))].filter((label) => label?.kind === 'food');
  const labelOf = (span) => {
    const fit = (label) => shareIn(span, label) - linkCost(span, label) / 10 - (label.role === 'repeat' ? 0.5 : 0);
    return foodLabelsIn(span)
      .filter((label) => shareIn(span, label) > 0)
      .sort((a, b) => fit(b) - fit(a))[0];
  };
  const sumOver = ({ from, to }, costAt) =>
    tokens.slice(from, to).reduce((sum, token, at) => sum + costAt(token, labelAt[from + at], from + at), 0);
  const lostAmount = ({ wordClass }) =>
    SOLID_AMOUNT_WORDS.includes(wordClass) ? (wordClass === 'unit' ? 0.4 : 1) : SLIGHT;
  const lostFoodWord = (label, place) =>
    label.telling.includes(place)
      ? (label.role === 'repeat' ? 0.3 * !label.isTail : WRONG) / label.telling.length
      : SLIGHT * !label.isTail;

  const foodCost = (span) => {
    const main = labelOf(span);
    const others = sumOver(span, (token, label, place) => {
      if (label === main && main) return 0;
      if (label?.kind === 'amount') return lostAmount(token);
      if (label) return lostFoodWord(label, place);
      return token.type === 'mark' || token.isLink ? 0 : SLIGHT;
    });
    return others + (main ? linkCost(span, main) + (main.role === 'repeat' ? 0 : 1 - shareIn(span, main)) : 0);
  };

  const otherCost = (span) =>
    sumOver(span, (token, label, place) => {
      if (token.type === 'mark') return 0;
      if (label?.kind === 'food')
        return token.type === 'number' && span.kind === 'amount' ? 1 : lostFoodWord(label, place);
      if (span.kind === 'aside') return label ? lostAmount(token) : 0;
      return label ? 0 : token.wordClass === 'number' ? 1 : SLIGHT / 2;
    });

  const ofRole = (span, role) => {
    if (span.kind !== 'amount')
      return labelOf(span) ? roleCost(role, labelOf(span).role) : span.food ? (role === 'repeat' ? 0.55 : 2) : 0.8;
    const wanted = labelAt.slice(span.from, span.to).find((label) => label?.kind === 'amount')?.role;
    if (role === 'lone') return 1;
    if (role === 'another') return wanted === 'next' ? 0 : 1;
    const isElided = role === 'next' && tokens[span.to]?.wordClass === 'with';
    return (wanted && wanted !== 'either' && wanted !== role) || isElided ? 1 : 0;
  };

  const known = new Map();
  const ofSpan = (span) => {
    if (!known.has(span))
      known.set(span, span.kind === 'food' || span.kind === 'unknown' ? foodCost(span) : otherCost(span));
    return known.get(span);
  };
  return { ofSpan, ofRole, labelOf, ofStep: ({ span, role }) => ofSpan(span) + (role ? ofRole(span, role) : 0) };
};
