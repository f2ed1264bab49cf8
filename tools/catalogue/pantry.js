// What the recipe reader knows beyond the diary's catalogue: curation/pantry.
import { LANGUAGES } from '../../model/foods/names.js';
import { words } from '../../model/foods/text.js';
import { countsInName } from '../../model/recipes/paste/words/index.js';
import { readCurationFile, splitList, splitWeights } from './curationFiles.js';
import { portionProblems } from './entries.js';

const STATES = 'bought fresh dried ground tinned juice zest onBone lean spooned poured counted bulk'.split(' ');

const keyOf = (name, lang) =>
  words(name)
    .filter((word) => countsInName(word, lang))
    .join(' ');

const objectOf = (pairs) => (pairs.length > 0 ? Object.fromEntries(pairs) : undefined);

/** Readers of a row's cells, which report what is wrong with them. */
const cellsOf = ({ place }, { report, idOf }) => {
  const food = (name = '') => idOf(name) ?? void report(place, `unknown food "${name}"`);
  return {
    food,
    portions: (cell) => {
      const weights = splitWeights(cell);
      portionProblems(weights).forEach((problem) => problem && report(place, problem));
      return objectOf(weights.map(({ name, grams }) => [name, grams]));
    },
    twins: (cell) => {
      const twins = splitList(cell).map((twin) => twin.split('='));
      twins.forEach(([state]) => STATES.includes(state) || report(place, `unknown twin "${state}"`));
      return objectOf(twins.map(([state, name]) => [state, food(name)]));
    },
    share: (cell) => {
      if (cell && !(Number(cell) > 0 && Number(cell) <= 1)) report(place, `"${cell}" is no share between 0 and 1`);
      return cell ? Number(cell) : undefined;
    },
  };
};

const onlyOnce = (report) => {
  const places = new Map();
  return (key, name, place) => {
    if (places.has(key)) report(place, `"${name}" is also at ${places.get(key)}`);
    places.set(key, place);
  };
};

const readNames = (curation, lang) => {
  const claim = onlyOnce(curation.report);
  const rows = readCurationFile(curation.folder, `pantry/${lang}.psv`, ['names', 'food', 'portions'], curation.report);
  return rows.map((row) => {
    const cells = cellsOf(row, curation);
    const keys = [...new Set(splitList(row.names).map((name) => keyOf(name, lang)))];
    keys.forEach((key) => claim(key, key, row.place));
    return [keys.join(';'), cells.food(row.food), cells.portions(row.portions)].filter(Boolean);
  });
};

const readFoods = (curation, sorts) => {
  const claim = onlyOnce(curation.report);
  const columns = ['foods', 'twins', 'portions', 'drained', 'edible'];
  return readCurationFile(curation.folder, 'pantry/foods.psv', columns, curation.report).flatMap((row) => {
    const cells = cellsOf(row, curation);
    const facts = {
      twins: cells.twins(row.twins),
      portions: cells.portions(row.portions),
      drained: cells.share(row.drained),
      edible: cells.share(row.edible),
    };
    return splitList(row.foods).map((name) => {
      const id = name.startsWith('sort:') && name.slice('sort:'.length) in sorts ? name : cells.food(name);
      claim(id ?? name, name, row.place);
      return [id, facts];
    });
  });
};

/** `{ names: { lang: [[names, id, portions]] }, foods: { id: { twins, portions, drained, edible } } }` */
export const readPantry = (curation, sorts) => ({
  names: Object.fromEntries(LANGUAGES.map((lang) => [lang, readNames(curation, lang)])),
  foods: Object.fromEntries(readFoods(curation, sorts)),
});
