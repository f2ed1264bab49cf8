// Reads marked entries (docs/parsing.md has the format) into their text and labelled stretches.
import { readdirSync, readFileSync } from 'node:fs';
import { bundledFoods } from '../../model/foods/bundled.js';
import { hashOf } from '../../model/foods/match/index/packing.js';
import { once } from '../../model/basics/memo.js';
import { namesIn } from '../../model/foods/names.js';
import { wordsKey } from '../../model/foods/text.js';

const FOLDER = new URL('./corpus/', import.meta.url);
const MARKED = /\[([+>^-]?)([^\]=]+)(?:=(~?)([^\]]*))?\]|\{([<!]?)([^}=]+)(?:=g)?\}/g;
const FOOD_ROLES = { '': 'item', '+': 'added', '>': 'leading', '^': 'repeat', '-': 'denied' };
const AMOUNT_ROLES = { '': 'next', '<': 'previous', '!': 'either' };
const KEPT_ASIDE_ONE_IN = 8;

const idsByName = once(
  () =>
    new Map(
      bundledFoods()
        .catalogue.all()
        .flatMap((food) => namesIn(food, 'en').map((name) => [wordsKey(name), food.id])),
    ),
);

const foodsNamed = (typed, names, { foods, lang }) => {
  if (names === '?') return [];
  const found = names
    ? names.split(';').map((name) => foods.byId(idsByName().get(wordsKey(name)) ?? ''))
    : [foods.search(typed, { lang, limit: 1 })[0]?.food];
  if (!found.every(Boolean)) throw new Error(`The corpus names no catalogue food in "${typed}=${names ?? ''}".`);
  return found;
};

/** `{ line, text, lang, foods, labels }`. A label is `{ kind, role, start, end }`, and a food's has its right `foods`. */
export const readEntry = (line) => {
  const [, lang, region, escaped] = line.normalize('NFC').match(/^(\w\w)(?:-(\w\w))?\|(.*)$/);
  const marked = escaped.replaceAll('\\n', '\n');
  const entry = { line, lang, foods: bundledFoods(region), labels: [] };
  let removed = 0;
  entry.text = marked.replace(MARKED, (whole, foodRole, foodText, near, names, amountRole, amountText, at) => {
    const typed = foodText ?? amountText;
    const place = { start: at - removed, end: at - removed + typed.length };
    entry.labels.push(
      foodText
        ? {
            kind: 'food',
            role: FOOD_ROLES[foodRole],
            foods: foodsNamed(typed, names, entry),
            isNear: Boolean(near),
            ...place,
          }
        : { kind: 'amount', role: AMOUNT_ROLES[amountRole], ...place },
    );
    removed += whole.length - typed.length;
    return typed;
  });
  return entry;
};

/** An entry's own text decides its part, so that adding entries moves none. */
const isKeptAside = ({ text }) => hashOf(wordsKey(text)) % KEPT_ASIDE_ONE_IN === 0;

/** The written entries: those to `learn` from, and those `keptAside` to tune the doubt and to measure. */
export const readCorpus = () => {
  const entries = readdirSync(FOLDER)
    .sort()
    .flatMap((file) => readFileSync(new URL(file, FOLDER), 'utf8').split('\n'))
    .filter((line) => line.trim() !== '')
    .map(readEntry);
  return { learn: entries.filter((entry) => !isKeptAside(entry)), keptAside: entries.filter(isKeptAside) };
};
